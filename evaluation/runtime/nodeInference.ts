import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as onnx from 'onnxruntime-node';
import type { InferenceRuntime, ModelSession } from '../../src/engine/runtime/inference';
import { createOnnxSession } from '../../src/engine/runtime/onnxSession';

/** npm runs every script in the repository's root. */
const MODEL_DIRECTORY = 'assets/models';

function loadModelFile(modelPath: string): Promise<ModelSession> {
  return createOnnxSession(onnx, modelPath, { intraOpNumThreads: 1, logSeverityLevel: 3 });
}

export const nodeInference: InferenceRuntime = {
  loadBundledModel: (assetPath) => loadModelFile(path.join(MODEL_DIRECTORY, assetPath)),
  readBundledData: async (assetPath) =>
    new Uint8Array(await readFile(path.join(MODEL_DIRECTORY, assetPath))),
  loadModelFile,
};
