import { createEngine, type Engine, type EngineRuntime } from '../../src/engine/engine';
import { readNodeFontFile } from './nodeFonts';
import { nodeInference } from './nodeInference';
import { createNodePdfRasterizer } from './nodePdfRasterizer';
import { loadNodeSkia } from './nodeSkia';

export type NodeEngine = Engine & EngineRuntime;

/** The app's engine on Node's builds of Skia, ONNX Runtime and PDFium. */
export async function createNodeEngine(): Promise<NodeEngine> {
  const skia = await loadNodeSkia();
  const runtime = {
    skia,
    inference: nodeInference,
    pdfRasterizer: createNodePdfRasterizer(),
    readFontFile: readNodeFontFile,
  };
  return { ...runtime, ...createEngine(runtime) };
}
