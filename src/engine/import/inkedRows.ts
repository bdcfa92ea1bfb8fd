import type { RowRange } from '../../types/page';

/** Opaque white, as one signed integer. */
const WHITE = -1;
/** The height of a JPEG file's blocks. Compression leaves a white block white. */
const BLOCK_HEIGHT = 16;
/** Skipping fewer rows than this saves less than another strip costs. */
const MIN_GAP_HEIGHT = 96;

/** On the phone this loop runs in the PDF engine's WebView, which has a JIT. */
function hasInk(pixels: Int32Array): boolean {
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index] !== WHITE) return true;
  }
  return false;
}

/** Returns ranges of whole blocks, outside which every one of the RGBA `pixels` is white. */
export function findInkedRows(pixels: Int32Array, width: number): RowRange[] {
  const ranges: RowRange[] = [];
  for (let top = 0; top * width < pixels.length; top += BLOCK_HEIGHT) {
    const bottom = top + BLOCK_HEIGHT;
    if (!hasInk(pixels.subarray(top * width, bottom * width))) continue;
    const previous = ranges.at(-1);
    if (previous && top - previous.bottom < MIN_GAP_HEIGHT) previous.bottom = bottom;
    else ranges.push({ top, bottom });
  }
  return ranges;
}
