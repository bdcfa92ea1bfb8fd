import type { Point } from '../../types/geometry';
import { getWeightedQuantile } from '../primitives/statistics';
import { type CenterPoint, createTextLine, type TextLine } from './textLine';

/** A horizontal piece of a line's center band, `width` page pixels long. */
export type BandSample = CenterPoint & { width: number };

/** `length` is in cap heights. */
type Band = { samples: BandSample[]; center: CenterPoint; angle: number; length: number };

const KNOT_SPACING = 7;
/** A band shorter than this shows roughly where it points, but not its exact angle. */
const MIN_LENGTH_FOR_ANGLE = 6;
/** A band shorter than this is one character, and follows the page's direction. */
const MIN_LENGTH_FOR_DIRECTION = 1.7;
const MAX_SNAP_ANGLE = 0.3;
/** The two halves of one band are 0.3 cap heights apart, and two lines at least 1.2. */
const MIN_LINE_PITCH = 0.7;

function getMeanPoint(samples: BandSample[]): CenterPoint {
  let x = 0;
  let y = 0;
  let capHeight = 0;
  let width = 0;
  for (const sample of samples) {
    x += sample.x * sample.width;
    y += sample.y * sample.width;
    capHeight += sample.capHeight * sample.width;
    width += sample.width;
  }
  return { x: x / width, y: y / width, capHeight: capHeight / width };
}

/** Finds the band's principal axis. */
function measureBand(samples: BandSample[]): Band {
  const center = getMeanPoint(samples);
  let xx = 0;
  let xy = 0;
  let yy = 0;
  let totalWidth = 0;
  for (const { x, y, width } of samples) {
    xx += width * ((x - center.x) ** 2 + width ** 2 / 12);
    xy += width * (x - center.x) * (y - center.y);
    yy += width * (y - center.y) ** 2;
    totalWidth += width;
  }
  const variance = (xx + yy + Math.hypot(xx - yy, 2 * xy)) / (2 * totalWidth);
  const length = Math.sqrt(12 * variance) / center.capHeight;
  return { samples, center, angle: Math.atan2(2 * xy, xx - yy) / 2, length };
}

function getAngleRemainder(angle: number): number {
  return angle - Math.round(angle / (Math.PI / 2)) * (Math.PI / 2);
}

function estimatePageAngle(bands: Band[]): number {
  const getMedian = (getValue: (angle: number) => number): number =>
    getWeightedQuantile(
      bands
        .filter(({ length }) => length >= MIN_LENGTH_FOR_DIRECTION)
        .map(({ angle, length }) => ({ value: getValue(angle), weight: length })),
    );
  const isVertical = getMedian(Math.abs) > Math.PI / 4;
  return getMedian(getAngleRemainder) + (isVertical ? Math.PI / 2 : 0);
}

function chooseAngle({ angle, length }: Band, pageAngle: number): number {
  if (length < MIN_LENGTH_FOR_DIRECTION) return pageAngle;
  const deviation = getAngleRemainder(angle - pageAngle);
  const isSnapped = length < MIN_LENGTH_FOR_ANGLE && Math.abs(deviation) < MAX_SNAP_ANGLE;
  return isSnapped ? angle - deviation : angle;
}

function projectPoint({ x, y }: CenterPoint, direction: Point): number {
  return x * direction.x + y * direction.y;
}

/** Cuts the band into bins of about `KNOT_SPACING`, from `start` to `end` along `direction`. */
function sliceBand(
  { samples, center }: Band,
  direction: Point,
): { start: number; end: number; bins: BandSample[][] } {
  let start = Infinity;
  let end = -Infinity;
  for (const sample of samples) {
    const reach = Math.max(Math.abs(direction.x * sample.width) / 2, 1);
    const position = projectPoint(sample, direction);
    start = Math.min(start, position - reach);
    end = Math.max(end, position + reach);
  }
  const binCount = Math.max(1, Math.round((end - start) / (center.capHeight * KNOT_SPACING)));
  const bins = Array.from({ length: binCount }, (): BandSample[] => []);
  for (const sample of samples) {
    const share = (projectPoint(sample, direction) - start) / (end - start);
    bins[Math.floor(share * binCount)].push(sample);
  }
  return { start, end, bins: bins.filter((bin) => bin.length > 0) };
}

/** Returns the position along `normal` that separates two lines in `bin`, if it holds two. */
function findDivide(bin: BandSample[], center: CenterPoint, normal: Point): number | undefined {
  const middle = projectPoint(center, normal);
  const [upper, lower] = partitionSamples(bin, normal, middle);
  if (upper.length === 0 || lower.length === 0) return undefined;
  const [top, bottom] = [upper, lower].map((half) => projectPoint(getMeanPoint(half), normal));
  return bottom - top > MIN_LINE_PITCH * center.capHeight ? (top + bottom) / 2 : undefined;
}

function partitionSamples(samples: BandSample[], direction: Point, divide: number): BandSample[][] {
  const halves: BandSample[][] = [[], []];
  for (const sample of samples)
    halves[Number(projectPoint(sample, direction) > divide)].push(sample);
  return halves;
}

/** Returns the band's center line, or several where the bands of neighboring lines touch. */
function traceLines(band: Band, pageAngle: number): TextLine[] {
  const angle = chooseAngle(band, pageAngle);
  const direction = { x: Math.cos(angle), y: Math.sin(angle) };
  const normal = { x: -direction.y, y: direction.x };
  const { start, end, bins } = sliceBand(band, direction);
  const knots = bins.map(getMeanPoint);
  for (const [index, bin] of bins.entries()) {
    const divide = findDivide(bin, knots[index], normal);
    if (divide === undefined) continue;
    const halves = partitionSamples(band.samples, normal, divide);
    return halves.flatMap((half) => traceLines(measureBand(half), pageAngle));
  }

  const moveKnot = (knot: CenterPoint, position: number): CenterPoint => {
    const distance = position - projectPoint(knot, direction);
    return { ...knot, x: knot.x + distance * direction.x, y: knot.y + distance * direction.y };
  };
  const lastKnot = knots[knots.length - 1];
  return [createTextLine([moveKnot(knots[0], start), ...knots, moveKnot(lastKnot, end)])];
}

/** Fits lines to the bands. A line may point against its reading direction. */
export function fitLines(samplesByBand: BandSample[][]): TextLine[] {
  const bands = samplesByBand.map(measureBand);
  const pageAngle = estimatePageAngle(bands);
  return bands.flatMap((band) => traceLines(band, pageAngle));
}
