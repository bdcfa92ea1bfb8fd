import type { Box, Size } from '../../types/geometry';
import { createBoxFromCorners, getEnclosingBox } from '../primitives/boxGeometry';
import type { Tensor } from '../runtime/inference';

/** In page pixels. */
const MARGIN = 32;

/**
 * Returns boxes, one below the other, around the inked cells. The tensor has the dimensions
 * [1, 1, row, column] and holds 1 for such a cell. `cellSide` is in page pixels.
 */
export function findInkedRegions({ data, dims }: Tensor, cellSide: number, page: Size): Box[] {
  const [, , rowCount, columnCount] = dims;
  const regions: Box[] = [];
  for (let row = 0; row < rowCount; row++) {
    const cells = data.subarray(row * columnCount, (row + 1) * columnCount);
    if (!cells.includes(1)) continue;
    const box = createBoxFromCorners(
      {
        x: Math.max(cells.indexOf(1) * cellSide - MARGIN, 0),
        y: Math.max(row * cellSide - MARGIN, 0),
      },
      {
        x: Math.min((cells.lastIndexOf(1) + 1) * cellSide + MARGIN, page.width),
        y: Math.min((row + 1) * cellSide + MARGIN, page.height),
      },
    );
    const previous = regions.at(-1);
    if (previous && box.y <= previous.y + previous.h) {
      regions[regions.length - 1] = getEnclosingBox([previous, box]);
    } else {
      regions.push(box);
    }
  }
  return regions;
}
