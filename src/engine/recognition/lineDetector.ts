import { decodeRuns, groupRuns, type Run } from './bands';
import { type GrayPage, selectLevel } from './grayPage';
import { type BandSample, fitLines } from './lineFitting';
import type { RecognitionModels } from './models';
import { sumValues } from './statistics';
import type { TextLine } from './textLine';

const SIDE_MULTIPLE = 16;
const MASK_STRIDE = 2;
/** In cap heights. */
const MAX_BAND_GAP = 0.5;
/** In square cap heights. The band of a lone "1" covers 0.33. */
const MIN_BAND_AREA = 0.06;
const CELLS_PER_SAMPLE = 8;

/** Runs the detector on `page` resized by `scale`. The lines are in the pixels of `page`. */
export async function detectLines(
  { detector }: RecognitionModels,
  page: GrayPage,
  scale: number,
): Promise<TextLine[]> {
  const size = Int32Array.of(page.height, page.width).map(
    (side) => Math.max(2, Math.round((side * scale) / SIDE_MULTIPLE)) * SIDE_MULTIPLE,
  );
  const { runEdges, capHeights } = await detector.run({
    image: selectLevel(page, scale),
    size: { type: 'int32', data: size, dims: [2] },
  });
  const [rowCount, columnCount] = size.map((side) => side / MASK_STRIDE);
  const [cellWidth, cellHeight] = [page.width / columnCount, page.height / rowCount];
  // The map of cap heights has half the mask's resolution. The result is in mask cells.
  const getCapHeight = (column: number, row: number): number =>
    capHeights.data[(row >> 1) * (columnCount >> 1) + (column >> 1)] / MASK_STRIDE;

  const sampleRun = ({ row, start, end }: Run): BandSample[] => {
    const samples: BandSample[] = [];
    for (let column = start; column < end; column += CELLS_PER_SAMPLE) {
      const cellCount = Math.min(CELLS_PER_SAMPLE, end - column);
      samples.push({
        x: (column + cellCount / 2) * cellWidth,
        y: (row + 0.5) * cellHeight,
        width: cellCount * cellWidth,
        capHeight: getCapHeight(column + cellCount / 2, row) * cellHeight,
      });
    }
    return samples;
  };
  const getArea = (samples: BandSample[]): number =>
    sumValues(samples, ({ width, capHeight }) => (width * cellHeight) / capHeight ** 2);

  const runs = decodeRuns(
    runEdges.data as Int32Array,
    columnCount + 1,
    (column, row) => MAX_BAND_GAP * getCapHeight(column, row),
  );
  const bands = groupRuns(runs).map((group) => group.flatMap(sampleRun));
  return fitLines(bands.filter((samples) => getArea(samples) >= MIN_BAND_AREA));
}
