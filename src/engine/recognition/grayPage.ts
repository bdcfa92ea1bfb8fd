import type { SkImage } from '@shopify/react-native-skia';
import type { Box, Size } from '../../types/geometry';
import type { RowRange } from '../../types/page';
import { readRgbaPixels } from '../imaging/pageImage';
import { clampValue } from '../primitives/boxGeometry';
import type { InferenceRuntime, ModelSession, Tensor } from '../runtime/inference';
import { createModelLoader } from '../runtime/verifiedModel';
import { findInkedRegions } from './inkedRegions';

/** `scale` is the size of `image` relative to its page. */
export type PyramidLevel = { image: Tensor; scale: number };

/** `levels` holds the page in gray at full, half and quarter size. */
export type GrayImage = Size & { levels: PyramidLevel[] };

/** Outside `inkedRegions`, which are in pixels, the page is blank. */
export type GrayPage = GrayImage & { inkedRegions: Box[] };

/** With `inkedRows`, all other rows are taken to be white. */
export type GrayPageReader = (image: SkImage, inkedRows?: RowRange[]) => Promise<GrayPage>;

/** The pyramid halves the page twice, so up to three last rows and columns are left out. */
export const BLOCK_SIDE = 4;
/** training/recognition/gray_pyramid.py takes its RGBA input in rows of this length. */
const BYTES_PER_INPUT_ROW = 64;
const INKED_CELL_SIDE = 16;
const WHITE = 255;
const OUTPUTS = [
  { name: 'full', reduction: 1, blankValue: WHITE },
  { name: 'half', reduction: 2, blankValue: WHITE },
  { name: 'quarter', reduction: BLOCK_SIDE, blankValue: WHITE },
  { name: 'inkedCells', reduction: INKED_CELL_SIDE, blankValue: 0 },
];
const PIXELS_PER_STRIP = 400_000;
const KNOWN_GRAY_LEVEL = 200;

function runPyramid(
  session: ModelSession,
  data: Uint8Array,
  { width, height }: Size,
): Promise<Record<string, Tensor>> {
  return session.run({
    pixels: { type: 'uint8', data, dims: [data.length / BYTES_PER_INPUT_ROW, BYTES_PER_INPUT_ROW] },
    shape: { type: 'int32', data: Int32Array.of(1, 1, height, width), dims: [4] },
  });
}

async function givesKnownAnswer(session: ModelSession): Promise<boolean> {
  const pixels = new Uint8Array(BYTES_PER_INPUT_ROW).fill(KNOWN_GRAY_LEVEL);
  const { quarter } = await runPyramid(session, pixels, { width: BLOCK_SIDE, height: BLOCK_SIDE });
  return quarter.data[0] === KNOWN_GRAY_LEVEL;
}

function createGrayTensor({ width, height }: Size, reduction: number, value: number): Tensor {
  const dims = [1, 1, Math.ceil(height / reduction), Math.ceil(width / reduction)];
  return { type: 'uint8', data: new Uint8Array(dims[2] * dims[3]).fill(value), dims };
}

function splitRows({ top, bottom }: RowRange, { width, height }: Size): RowRange[] {
  const stripHeight = Math.ceil(PIXELS_PER_STRIP / width / INKED_CELL_SIDE) * INKED_CELL_SIDE;
  const end = Math.min(bottom, height);
  const strips: RowRange[] = [];
  for (let row = top; row < end; row += stripHeight) {
    strips.push({ top: row, bottom: Math.min(row + stripHeight, end) });
  }
  return strips;
}

/** Works in strips, so that the page is never in JavaScript's memory at four bytes a pixel. */
async function convertImage(
  session: ModelSession,
  image: SkImage,
  inkedRows: RowRange[] = [{ top: 0, bottom: image.height() }],
): Promise<GrayPage> {
  const [width, height] = [image.width(), image.height()];
  const size = { width: width - (width % BLOCK_SIDE), height: height - (height % BLOCK_SIDE) };
  const tensors = OUTPUTS.map(({ reduction, blankValue }) =>
    createGrayTensor(size, reduction, blankValue),
  );
  for (const { top, bottom } of inkedRows.flatMap((rows) => splitRows(rows, size))) {
    const stripSize = { width: size.width, height: bottom - top };
    const strips = await runPyramid(session, readRgbaPixels(image, stripSize, top), stripSize);
    OUTPUTS.forEach(({ name, reduction }, index) => {
      const { data, dims } = tensors[index];
      data.set(strips[name].data, (top / reduction) * dims[3]);
    });
  }
  const [full, half, quarter, inkedCells] = tensors;
  return {
    width,
    height,
    levels: [full, half, quarter].map((level, index) => ({ image: level, scale: 2 ** -index })),
    inkedRegions: findInkedRegions(inkedCells, INKED_CELL_SIDE, size),
  };
}

/** The reader converts an image once, however many analyzers ask for it. */
export function createGrayPageReader(inference: InferenceRuntime): GrayPageReader {
  const loadPyramid = createModelLoader(inference, 'gray-pyramid.onnx', givesKnownAnswer);
  const pages = new WeakMap<SkImage, GrayPage>();

  return async (image, inkedRows) => {
    const page = pages.get(image) ?? (await convertImage(await loadPyramid(), image, inkedRows));
    pages.set(image, page);
    return page;
  };
}

/** Returns the level that bilinear sampling reduces to `scale` without skipping pixels. */
export function selectLevel({ levels }: GrayImage, scale: number): PyramidLevel {
  return levels[clampValue(Math.floor(-Math.log2(scale)), 0, levels.length - 1)];
}
