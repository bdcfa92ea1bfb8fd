import type { SkImage } from '@shopify/react-native-skia';
import type { Box, Size } from '../../types/geometry';
import { readRgbaPixels } from '../imaging/pageImage';
import { clampValue } from '../redaction/boxGeometry';
import type { InferenceRuntime, ModelSession, Tensor } from '../runtime/inference';
import { createModelLoader } from '../runtime/verifiedModel';
import { findInkedRegions } from './inkedRegions';

/** `scale` is the size of `image` relative to its page. */
export type PyramidLevel = { image: Tensor; scale: number };

/** `levels` holds the page in gray at full, half and quarter size. */
export type GrayImage = Size & { levels: PyramidLevel[] };

/** Outside `inkedRegions`, which are in pixels, the page is blank. */
export type GrayPage = GrayImage & { inkedRegions: Box[] };

export type GrayPageReader = (image: SkImage) => Promise<GrayPage>;

/** The pyramid halves the page twice, so up to three last rows and columns are left out. */
const BLOCK_SIDE = 4;
/** training/recognition/gray_pyramid.py takes its RGBA input in rows of this length. */
const BYTES_PER_INPUT_ROW = 64;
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

/** The reader converts an image once, however many analyzers ask for it. */
export function createGrayPageReader(inference: InferenceRuntime): GrayPageReader {
  const loadPyramid = createModelLoader(inference, 'gray-pyramid.onnx', givesKnownAnswer);
  const pages = new WeakMap<SkImage, GrayPage>();

  async function convertImage(image: SkImage): Promise<GrayPage> {
    const [width, height] = [image.width(), image.height()];
    const size = { width: width - (width % BLOCK_SIDE), height: height - (height % BLOCK_SIDE) };
    const session = await loadPyramid();
    const { full, half, quarter, inkedCells } = await runPyramid(
      session,
      readRgbaPixels(image, size),
      size,
    );
    const levels = [full, half, quarter].map((level, index) => ({
      image: level,
      scale: 2 ** -index,
    }));
    return { width, height, levels, inkedRegions: findInkedRegions(inkedCells, size) };
  }

  return async (image) => {
    const page = pages.get(image) ?? (await convertImage(image));
    pages.set(image, page);
    return page;
  };
}

/** Returns the level that bilinear sampling reduces to `scale` without skipping pixels. */
export function selectLevel({ levels }: GrayImage, scale: number): PyramidLevel {
  return levels[clampValue(Math.floor(-Math.log2(scale)), 0, levels.length - 1)];
}
