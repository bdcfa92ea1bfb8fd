import { getWeightedQuantile } from './statistics';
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

function getMeanPoint(samples: BandSample[]): CenterPoint {
  let [x, y, capHeight, width] = [0, 0, 0, 0];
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
  let [xx, xy, yy, totalWidth] = [0, 0, 0, 0];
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

function traceLine({ samples, center }: Band, angle: number): TextLine {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const project = (point: CenterPoint): number => point.x * cos + point.y * sin;
  let [start, end] = [Infinity, -Infinity];
  for (const sample of samples) {
    const reach = Math.max(Math.abs(cos * sample.width) / 2, 1);
    start = Math.min(start, project(sample) - reach);
    end = Math.max(end, project(sample) + reach);
  }

  const binCount = Math.max(1, Math.round((end - start) / (center.capHeight * KNOT_SPACING)));
  const bins = Array.from({ length: binCount }, (): BandSample[] => []);
  for (const sample of samples) {
    bins[Math.floor(((project(sample) - start) / (end - start)) * binCount)].push(sample);
  }
  const knots = bins.filter((bin) => bin.length > 0).map(getMeanPoint);
  const moveKnot = (knot: CenterPoint, position: number): CenterPoint => ({
    ...knot,
    x: knot.x + (position - project(knot)) * cos,
    y: knot.y + (position - project(knot)) * sin,
  });
  const lastKnot = knots[knots.length - 1];
  return createTextLine([moveKnot(knots[0], start), ...knots, moveKnot(lastKnot, end)]);
}

/** Fits one line to each band. A line may point against its reading direction. */
export function fitLines(samplesByBand: BandSample[][]): TextLine[] {
  const bands = samplesByBand.map(measureBand);
  const pageAngle = estimatePageAngle(bands);
  return bands.map((band) => traceLine(band, chooseAngle(band, pageAngle)));
}
