import type { Box } from '../../../types/geometry';
import type { PageText, Word } from '../../../types/page';
import { clampValue, createBoxFromCorners } from '../../primitives/boxGeometry';
import { WHOLE_PAGE } from '../../primitives/boxOperations';

/** Words farther than this from the region, in line heights, have little weight in its mapping. */
const NEIGHBORHOOD_RADIUS = 12;
/** Below this, the words are on one line and define no map, so the whole page is covered. */
const MIN_RELATIVE_DETERMINANT = 1e-9;

/** The weighted sums of a coordinate, and of its products with the layout's x and y. */
type Moments = { sum: number; withX: number; withY: number };

/** Sums over the centers of `words`. The layout's x and y run from the center of `region`. */
function sumMoments(words: Word[], region: Box) {
  const [centerX, centerY] = [region.x + region.w / 2, region.y + region.h / 2];
  let [totalWeight, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  const pageX: Moments = { sum: 0, withX: 0, withY: 0 };
  const pageY: Moments = { sum: 0, withX: 0, withY: 0 };
  for (const { layoutBox, box } of words) {
    const x = layoutBox.x + layoutBox.w / 2 - centerX;
    const y = layoutBox.y + layoutBox.h / 2 - centerY;
    const squaredDistance = (x * x + y * y) / (NEIGHBORHOOD_RADIUS * NEIGHBORHOOD_RADIUS);
    const weight = 1 / (1 + squaredDistance * squaredDistance);
    const weightedPageX = weight * (box.x + box.w / 2);
    const weightedPageY = weight * (box.y + box.h / 2);
    totalWeight += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
    sumYY += weight * y * y;
    pageX.sum += weightedPageX;
    pageX.withX += weightedPageX * x;
    pageX.withY += weightedPageX * y;
    pageY.sum += weightedPageY;
    pageY.withX += weightedPageY * x;
    pageY.withY += weightedPageY * y;
  }
  return { totalWeight, sumX, sumY, sumXX, sumXY, sumYY, pageX, pageY };
}

/**
 * Converts `region` from layout units to page fractions, with the affine map that fits the nearby
 * words best by weighted least squares. That accounts for rotation, skew and a photo's perspective.
 */
export function mapToPage({ words }: PageText, region: Box): Box {
  const { totalWeight, sumX, sumY, sumXX, sumXY, sumYY, pageX, pageY } = sumMoments(words, region);
  const [meanX, meanY] = [sumX / totalWeight, sumY / totalWeight];
  const [xx, xy, yy] = [sumXX - sumX * meanX, sumXY - sumX * meanY, sumYY - sumY * meanY];
  const determinant = xx * yy - xy * xy;
  if (determinant <= MIN_RELATIVE_DETERMINANT * sumXX * sumYY) return WHOLE_PAGE;
  const mapEdges = ({ sum, withX, withY }: Moments): number[] => {
    const [centeredWithX, centeredWithY] = [withX - sum * meanX, withY - sum * meanY];
    const slopeX = (centeredWithX * yy - centeredWithY * xy) / determinant;
    const slopeY = (centeredWithY * xx - centeredWithX * xy) / determinant;
    const center = sum / totalWeight - slopeX * meanX - slopeY * meanY;
    const halfSize = (Math.abs(slopeX) * region.w + Math.abs(slopeY) * region.h) / 2;
    return [clampValue(center - halfSize, 0, 1), clampValue(center + halfSize, 0, 1)];
  };
  const [[left, right], [top, bottom]] = [mapEdges(pageX), mapEdges(pageY)];
  return createBoxFromCorners({ x: left, y: top }, { x: right, y: bottom });
}
