import type { Box } from '../../types/geometry';
import { decodeRuns, groupRuns, type Run } from '../primitives/maskRuns';
import { sumValues } from '../primitives/statistics';
import { type GrayImage, selectLevel } from './grayPage';
import { type BandSample, fitLines } from './lineFitting';
import type { RecognitionModels } from './models';
import type { TextLine } from './textLine';

const SIDE_MULTIPLE = 16;
const MASK_STRIDE = 2;
/** In cap heights. */
const MAX_BAND_GAP = 0.5;
/** In square cap heights. The band of a lone "1" covers 0.33. */
const MIN_BAND_AREA = 0.06;
const CELLS_PER_SAMPLE = 8;

/** Runs the detector on `region` of `page`, resized by `scale`. The lines are in page pixels. */
export async function detectLines(
  { detector }: RecognitionModels,
  page: GrayImage,
  scale: number,
  region: Box = { x: 0, y: 0, w: page.width, h: page.height },
): Promise<TextLine[]> {
  const level = selectLevel(page, scale);
  const [, , levelHeight, levelWidth] = level.image.dims;
  const edges = Int32Array.of(
    region.y * level.scale,
    Math.min((region.y + region.h) * level.scale, levelHeight),
    region.x * level.scale,
    Math.min((region.x + region.w) * level.scale, levelWidth),
  );
  const [top, bottom, left, right] = edges.map((edge) => edge / level.scale);
  const size = Int32Array.of(bottom - top, right - left).map(
    (side) => Math.max(2, Math.round((side * scale) / SIDE_MULTIPLE)) * SIDE_MULTIPLE,
  );
  const { runEdges, capHeights } = await detector.run({
    image: level.image,
    region: { type: 'int32', data: edges, dims: [4] },
    size: { type: 'int32', data: size, dims: [2] },
  });
  const [rowCount, columnCount] = size.map((side) => side / MASK_STRIDE);
  const [cellWidth, cellHeight] = [(right - left) / columnCount, (bottom - top) / rowCount];
  // The map of cap heights has half the mask's resolution. The result is in mask cells.
  const getCapHeight = (column: number, row: number): number =>
    capHeights.data[(row >> 1) * (columnCount >> 1) + (column >> 1)] / MASK_STRIDE;

  const sampleRun = ({ row, start, end }: Run): BandSample[] => {
    const samples: BandSample[] = [];
    for (let column = start; column < end; column += CELLS_PER_SAMPLE) {
      const cellCount = Math.min(CELLS_PER_SAMPLE, end - column);
      samples.push({
        x: left + (column + cellCount / 2) * cellWidth,
        y: top + (row + 0.5) * cellHeight,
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
