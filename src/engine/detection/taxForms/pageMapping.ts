import type { Box } from '../../../types/geometry';
import type { PageText, Word } from '../../../types/page';
import { clampValue, createBoxFromCorners } from '../../redaction/boxGeometry';

/** Words farther than this from the region, in line heights, have little say in its mapping. */
const NEIGHBORHOOD_RADIUS = 12;

function getCenter({ x, y, w, h }: Box) {
  return { x: x + w / 2, y: y + h / 2 };
}

/**
 * Converts `region` from layout units to page fractions, with the affine map that fits the nearby
 * words best. That accounts for rotation, skew and a photo's perspective.
 */
export function mapToPage({ words }: PageText, region: Box): Box {
  const origin = getCenter(region);
  const toSample = ({ layoutBox, box }: Word) => {
    const from = getCenter(layoutBox);
    const distance = Math.hypot(from.x - origin.x, from.y - origin.y);
    return { from, to: getCenter(box), weight: 1 / (1 + (distance / NEIGHBORHOOD_RADIUS) ** 4) };
  };
  const samples = words.map(toSample);
  const totalWeight = samples.reduce((sum, { weight }) => sum + weight, 0);
  const average = (getValue: (sample: ReturnType<typeof toSample>) => number) =>
    samples.reduce((sum, sample) => sum + sample.weight * getValue(sample), 0) / totalWeight;

  const [meanX, meanY] = [average(({ from }) => from.x), average(({ from }) => from.y)];
  const xx = average(({ from }) => (from.x - meanX) ** 2);
  const yy = average(({ from }) => (from.y - meanY) ** 2);
  const xy = average(({ from }) => (from.x - meanX) * (from.y - meanY));
  const mapCorners = (axis: 'x' | 'y') => {
    const mean = average(({ to }) => to[axis]);
    const withX = average(({ from, to }) => (from.x - meanX) * to[axis]);
    const withY = average(({ from, to }) => (from.y - meanY) * to[axis]);
    const slopeX = (withX * yy - withY * xy) / (xx * yy - xy * xy);
    const slopeY = (withY * xx - withX * xy) / (xx * yy - xy * xy);
    return [region.x, region.x + region.w].flatMap((x) =>
      [region.y, region.y + region.h].map((y) =>
        clampValue(mean + slopeX * (x - meanX) + slopeY * (y - meanY), 0, 1),
      ),
    );
  };
  const [xs, ys] = [mapCorners('x'), mapCorners('y')];
  return createBoxFromCorners(
    { x: Math.min(...xs), y: Math.min(...ys) },
    { x: Math.max(...xs), y: Math.max(...ys) },
  );
}
