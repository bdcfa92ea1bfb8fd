import { getEnclosingBox } from '../primitives/boxGeometry';
import { type GrayPage, selectLevel } from '../recognition/grayPage';
import type { InferenceRuntime, ModelSession, Tensor } from '../runtime/inference';
import { createModelLoader } from '../runtime/verifiedModel';
import { getBoxProbability, type Segmentation } from './segmentation';

/** Segments `page`, resized by `scale`. */
export type Segmenter = (page: GrayPage, scale: number) => Promise<Segmentation>;

/** The model's input has sides in multiples of this. */
const BLOCK_SIDE = 32;
const FIRST_PIXEL = { x: 0, y: 0, w: 1, h: 1 };
/** One character for each module of a linear barcode. */
const KNOWN_BARS = '1101001000010011101100101110011001100100111010001101110110001110';

/** Returns the resized `side`, and the start and the end of its part that holds ink. */
function resizeAxis(side: number, inkStart: number, inkLength: number, scale: number): number[] {
  const blockCount = Math.max(Math.round((side * scale) / BLOCK_SIDE), 1);
  const firstBlock = Math.floor((inkStart / side) * blockCount);
  const endBlock = Math.ceil(((inkStart + inkLength) / side) * blockCount);
  return [blockCount, firstBlock, endBlock].map((count) => count * BLOCK_SIDE);
}

async function segmentPage(
  session: ModelSession,
  page: GrayPage,
  scale: number,
): Promise<Segmentation> {
  const ink = page.inkedRegions.length > 0 ? getEnclosingBox(page.inkedRegions) : FIRST_PIXEL;
  const [height, top, bottom] = resizeAxis(page.height, ink.y, ink.h, scale);
  const [width, left, right] = resizeAxis(page.width, ink.x, ink.w, scale);
  const { runEdges, probabilities } = await session.run({
    image: selectLevel(page, scale).image,
    size: { type: 'int32', data: Int32Array.of(height, width), dims: [2] },
    region: { type: 'int32', data: Int32Array.of(top, bottom, left, right), dims: [4] },
  });
  return {
    width: probabilities.dims[3],
    height: probabilities.dims[2],
    runEdges: runEdges.data as Int32Array,
    probabilities: probabilities.data as Uint8Array,
  };
}

/** The image has bars in its upper half and nothing in its lower half. */
async function givesKnownAnswer(session: ModelSession): Promise<boolean> {
  const side = 2 * KNOWN_BARS.length;
  const data = new Uint8Array(side * side).fill(255);
  const bars = [...KNOWN_BARS].flatMap((module) => (module === '1' ? [0, 0] : [255, 255]));
  for (let row = 0; row < side / 2; row++) data.set(bars, row * side);
  const image: Tensor = { type: 'uint8', data, dims: [1, 1, side, side] };
  const inkedRegions = [{ x: 0, y: 0, w: side, h: side }];
  const page = { width: side, height: side, levels: [{ image, scale: 1 }], inkedRegions };
  const result = await segmentPage(session, page, 1);
  const getProbability = (y: number): number =>
    getBoxProbability(result, 'barcode', { x: 0, y, w: 1, h: 0.4 });
  return result.runEdges.length > 0 && getProbability(0) > 0.7 && getProbability(0.6) < 0.1;
}

export function createSegmenter(inference: InferenceRuntime): Segmenter {
  const loadModel = createModelLoader(inference, 'graphics-segmenter.onnx', givesKnownAnswer);
  return async (page, scale) => segmentPage(await loadModel(), page, scale);
}
