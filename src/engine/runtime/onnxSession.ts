import type * as Onnx from 'onnxruntime-common';
import type { ModelSession, Tensor } from './inference';

/** The part of the API that the phone, Node and browser builds of ONNX Runtime share. */
export type OnnxApi = Pick<typeof Onnx, 'InferenceSession' | 'Tensor'>;

export async function createOnnxSession(
  onnx: OnnxApi,
  modelUri: string,
  options: Onnx.InferenceSession.SessionOptions,
): Promise<ModelSession> {
  const session = await onnx.InferenceSession.create(modelUri, options);
  return {
    async run(inputs, outputNames = [...session.outputNames]) {
      const feeds = Object.entries(inputs).map(([name, { type, data, dims }]) => [
        name,
        new onnx.Tensor(type, data, dims),
      ]);
      return (await session.run(Object.fromEntries(feeds), outputNames)) as Record<string, Tensor>;
    },
    release: () => session.release(),
  };
}
