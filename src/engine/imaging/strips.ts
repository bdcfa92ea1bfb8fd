import type { Size } from '../../types/geometry';
import type { Tensor } from '../runtime/inference';
import { yieldToEventLoop } from '../runtime/scheduling';

/** The centers of the pixels of some consecutive rows, in fractions of their image. */
export type Strip = { rows: Tensor; columns: Tensor };

/** Bounds a graph's memory, which ONNX Runtime keeps after a run. */
const PIXELS_PER_STRIP = 200_000;
/** On the phone a graph runs off the JavaScript thread, and each yield waits for a frame. */
const STRIPS_PER_YIELD = 5;

function getPixelCenters(start: number, end: number, pixelCount: number): Tensor {
  const data = new Float32Array(end - start).map((_, index) => (start + index + 0.5) / pixelCount);
  return { type: 'float32', data, dims: [data.length] };
}

/** Joins the RGBA bytes that `renderStrip` gives for each strip of an image. */
export async function renderInStrips(
  { width, height }: Size,
  renderStrip: (strip: Strip) => Promise<Tensor>,
): Promise<Tensor & { type: 'uint8' }> {
  const data = new Uint8Array(height * width * 4);
  const columns = getPixelCenters(0, width, width);
  const stripHeight = Math.ceil(PIXELS_PER_STRIP / width);
  for (let top = 0; top < height; top += stripHeight) {
    if (top % (stripHeight * STRIPS_PER_YIELD) === 0) await yieldToEventLoop();
    const rows = getPixelCenters(top, Math.min(top + stripHeight, height), height);
    data.set((await renderStrip({ rows, columns })).data, top * width * 4);
  }
  return { type: 'uint8', data, dims: [height, width, 4] };
}
