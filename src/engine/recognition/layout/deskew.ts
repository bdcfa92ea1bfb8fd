import type { Point, Size } from '../../../types/geometry';
import { getWeightedQuantile, sumValues } from '../../primitives/statistics';
import { CAP_HEIGHTS_PER_LINE, getLineAngle, getLineCenter, type TextLine } from '../textLine';

/** A line that deviates further from the page's skew, in radians, is a stamp or a note. */
const MAX_PERSPECTIVE_ANGLE = 0.12;
/** The weight of the assumption that lines are parallel, as that of a line of 12 cap heights. */
const PARALLEL_PRIOR_WEIGHT = 12 ** 2 * 0.1 ** 2;

/** Fits the slope of the lines as a linear function of y, by weighted least squares. */
function fitSlopes(
  samples: { y: number; slope: number; weight: number }[],
  pageHeight: number,
): (y: number) => number {
  const totalWeight = sumValues(samples, ({ weight }) => weight);
  const meanY = sumValues(samples, ({ y, weight }) => y * weight) / totalWeight;
  const meanSlope = sumValues(samples, ({ slope, weight }) => slope * weight) / totalWeight;
  const covariance = sumValues(samples, ({ y, slope, weight }) => (y - meanY) * slope * weight);
  const variance = sumValues(samples, ({ y, weight }) => (y - meanY) ** 2 * weight);
  const gradient = covariance / (variance + PARALLEL_PRIOR_WEIGHT * pageHeight ** 2);
  return (y) => meanSlope + gradient * (y - meanY);
}

/**
 * Returns the map from page pixels to layout units, in which rows are level, also where a photo's
 * perspective makes them converge, and the median line is 1 high. `lines` must not be empty.
 */
export function createLayoutTransform(lines: TextLine[], page: Size): (point: Point) => Point {
  const getMedian = (getValue: (line: TextLine) => number): number =>
    getWeightedQuantile(lines.map((line) => ({ value: getValue(line), weight: line.length })));
  const lineHeight = getMedian((line) => getLineCenter(line).capHeight) * CAP_HEIGHTS_PER_LINE;
  const skew = getMedian(getLineAngle);
  const [cos, sin] = [Math.cos(skew), Math.sin(skew)];
  const [centerX, centerY] = [page.width / 2, page.height / 2];
  const removeSkew = ({ x, y }: Point): Point => ({
    x: (x - centerX) * cos + (y - centerY) * sin,
    y: (y - centerY) * cos - (x - centerX) * sin,
  });

  const samples = lines.map((line) => ({
    y: removeSkew(getLineCenter(line)).y,
    slope: getLineAngle(line) - skew,
    weight: line.length ** 2,
  }));
  const getSlope = fitSlopes(
    samples.filter(({ slope }) => Math.abs(slope) < MAX_PERSPECTIVE_ANGLE),
    page.height,
  );
  return (point) => {
    const { x, y } = removeSkew(point);
    return { x: (x + centerX) / lineHeight, y: (y - getSlope(y) * x + centerY) / lineHeight };
  };
}
