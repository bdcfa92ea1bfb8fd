import { clampValue } from '../redaction/boxGeometry';
import { decodeRuns, groupRuns, type Run } from './bands';
import { type GrayPage, selectLevel } from './grayPage';
import { type BandSample, fitLines } from './lineFitting';
import type { RecognitionModels } from './models';
import { getWeightedQuantile, sumValues } from './statistics';
import { getLineCenter, type TextLine } from './textLine';

const SIDE_MULTIPLE = 16;
const MASK_STRIDE = 2;
/** A Letter page at 150 dpi. */
const PREFERRED_PIXELS = 2_100_000;
const MAX_PIXELS = 13_000_000;
const MIN_SCALE = 0.5;
const MAX_SCALE = 1.5;
/** Cap heights, in the detector's own pixels. It is trained on 6 to 56. */
const MIN_CAP_HEIGHT = 7.5;
const PREFERRED_CAP_HEIGHT = 12;
const MAX_CAP_HEIGHT = 42;
const LARGE_TEXT_REDUCTION = 4;
/** In cap heights. */
const MAX_BAND_GAP = 0.5;
/** In square cap heights. The band of a lone "1" covers 0.33. */
const MIN_BAND_AREA = 0.06;
const CELLS_PER_SAMPLE = 8;

async function detectAtScale(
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

/** `largeLines` are too large for the first pass, and may overlap fragments of it in `lines`. */
export async function detectLines(
  models: RecognitionModels,
  page: GrayPage,
): Promise<{ lines: TextLine[]; largeLines: TextLine[] }> {
  const getScale = (pixelCount: number): number =>
    Math.sqrt(pixelCount / (page.width * page.height));
  let scale = clampValue(getScale(PREFERRED_PIXELS), MIN_SCALE, MAX_SCALE);
  let lines = await detectAtScale(models, page, scale);

  const smallCapHeight = getWeightedQuantile(
    lines.map((line) => ({ value: getLineCenter(line).capHeight, weight: line.length })),
    0.15,
  );
  if (lines.length > 0 && smallCapHeight * scale < MIN_CAP_HEIGHT) {
    scale = Math.min(PREFERRED_CAP_HEIGHT / smallCapHeight, getScale(MAX_PIXELS));
    lines = await detectAtScale(models, page, scale);
  }

  const coarseLines = await detectAtScale(models, page, scale / LARGE_TEXT_REDUCTION);
  const isLarge = (line: TextLine): boolean =>
    getLineCenter(line).capHeight * scale > MAX_CAP_HEIGHT;
  return { lines, largeLines: coarseLines.filter(isLarge) };
}
