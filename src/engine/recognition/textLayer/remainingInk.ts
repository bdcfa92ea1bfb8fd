import type { Box } from '../../../types/geometry';
import { clampValue, getEnclosingBox } from '../../primitives/boxGeometry';
import type { Tensor } from '../../runtime/inference';
import { BLOCK_SIDE, type GrayPage } from '../grayPage';
import { findInkedRegions } from '../inkedRegions';
import type { SearchArea } from '../lineSearch';
import type { RecognitionModels } from '../models';
import { getRangeBounds } from '../textLine';
import type { LayerWord } from './layerWords';

/** In page pixels. A cell is a pixel of the pyramid's last level. */
const CELL_SIDE = BLOCK_SIDE;
const ANTIALIASING_MARGIN = 1.5;

/** Returns a view of the cells that `box` touches, for each of its rows. */
function getCellRows({ data, dims }: Tensor, { x, y, w, h }: Box): Tensor['data'][] {
  const [, , rowCount, columnCount] = dims;
  const start = clampValue(Math.floor(x / CELL_SIDE), 0, columnCount);
  const end = clampValue(Math.ceil((x + w) / CELL_SIDE), 0, columnCount);
  const endRow = Math.min((y + h) / CELL_SIDE, rowCount);
  const rows = [];
  for (let row = Math.max(Math.floor(y / CELL_SIDE), 0); row < endRow; row++) {
    rows.push(data.subarray(row * columnCount + start, row * columnCount + end));
  }
  return rows;
}

function getInkBox({ glyphs, left, right }: LayerWord): Box {
  let top = Infinity;
  let bottom = -Infinity;
  for (const glyph of glyphs) {
    top = Math.min(top, glyph.top);
    bottom = Math.max(bottom, glyph.bottom);
  }
  return {
    x: left - ANTIALIASING_MARGIN,
    y: top - ANTIALIASING_MARGIN,
    w: right - left + 2 * ANTIALIASING_MARGIN,
    h: bottom - top + 2 * ANTIALIASING_MARGIN,
  };
}

/** Returns the part of `page` that has ink apart from `words`, fills and straight rules. */
export async function findRemainingInk(
  { inkFinder }: RecognitionModels,
  page: GrayPage,
  words: LayerWord[],
): Promise<SearchArea> {
  const { image } = page.levels[page.levels.length - 1];
  const mask: Tensor = { type: 'uint8', data: new Uint8Array(image.data.length), dims: image.dims };
  for (const word of words) {
    for (const cells of getCellRows(mask, getInkBox(word))) cells.fill(1);
  }
  const { marks } = await inkFinder.run({ image, mask });
  // A region takes the whole width of the page's ink, so that it cuts no line short.
  const { x, w } = getEnclosingBox(page.inkedRegions);
  return {
    regions: findInkedRegions(marks, CELL_SIDE, page).map((region) => ({ ...region, x, w })),
    includesLine: (line) =>
      getCellRows(marks, getRangeBounds(line, { start: 0, end: line.length })).some((cells) =>
        cells.includes(1),
      ),
  };
}
