import type { Glyph } from '../../../types/page';
import type { GrayImage } from '../grayPage';
import type { RecognitionModels } from '../models';

/** One value for each glyph. A difference is from 0 to 1, and a contrast is in gray levels. */
export type GlyphComparison = { differences: Float32Array; contrasts: Float32Array };

const EDGE_COUNT = 4;

/** Compares the pixels of each glyph with those of the glyph at its index in `referenceIndexes`. */
export async function compareGlyphs(
  { glyphMatcher }: RecognitionModels,
  page: GrayImage,
  glyphs: Glyph[],
  referenceIndexes: number[],
): Promise<GlyphComparison> {
  const edges: number[] = [];
  for (const { left, top, right, bottom } of glyphs) edges.push(left, top, right, bottom);
  const { differences, contrasts } = await glyphMatcher.run({
    image: page.levels[0].image,
    edges: { type: 'float32', data: new Float32Array(edges), dims: [glyphs.length, EDGE_COUNT] },
    referenceIndexes: {
      type: 'int32',
      data: new Int32Array(referenceIndexes),
      dims: [glyphs.length],
    },
  });
  return {
    differences: differences.data as Float32Array,
    contrasts: contrasts.data as Float32Array,
  };
}
