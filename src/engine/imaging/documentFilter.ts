import type { InferenceRuntime, Tensor } from '../runtime/inference';
import { createModelLoader } from '../runtime/verifiedModel';
import type { Strip } from './strips';

/** Divides a strip's `pixels` by `paper`, which removes shadows, and deepens the ink. */
type DocumentFilter = (pixels: Tensor, paper: Tensor, strip: Strip) => Promise<Tensor>;

export function createDocumentFilter(inference: InferenceRuntime): DocumentFilter {
  const loadModel = createModelLoader(inference, 'document-filter.onnx', async (session) => {
    const dims = [1, 1, 4];
    const pixels: Tensor = { type: 'uint8', data: Uint8Array.of(0, 64, 128, 255), dims };
    const paper: Tensor = { type: 'float32', data: Float32Array.of(0.5, 0.5, 0.5, 1), dims };
    const center: Tensor = { type: 'float32', data: Float32Array.of(0.5), dims: [1] };
    const { filtered } = await session.run({ pixels, paper, rows: center, columns: center });
    return [0, 90, 255, 255].every((level, index) => filtered.data[index] === level);
  });

  return async (pixels, paper, strip) => {
    const session = await loadModel();
    return (await session.run({ pixels, paper, ...strip })).filtered;
  };
}
