import type { Detection } from '../../types/detection';
import type { AnalyzedPage } from '../../types/document';
import type { Box, Point } from '../../types/geometry';
import type { Word } from '../../types/page';

/** Distances are in fractions of the page's width. */
function findNearest<T>(
  page: AnalyzedPage,
  items: T[],
  getBoxes: (item: T) => Box[],
  { x, y }: Point,
  maxDistance: number,
): T | undefined {
  const getDistance = (box: Box): number =>
    Math.hypot(
      Math.max(box.x - x, 0, x - box.x - box.w),
      (Math.max(box.y - y, 0, y - box.y - box.h) * page.height) / page.width,
    );
  const candidates = items.flatMap((item) =>
    getBoxes(item).map((box) => ({ item, distance: getDistance(box), area: box.w * box.h })),
  );
  return candidates
    .filter(({ distance }) => distance <= maxDistance)
    .sort((first, second) => first.distance - second.distance || first.area - second.area)[0]?.item;
}

export function findWordAt(
  page: AnalyzedPage,
  point: Point,
  maxDistance: number,
): Word | undefined {
  return findNearest(page, page.analysis.pageText.words, (word) => [word.box], point, maxDistance);
}

/** A direct hit wins over a near one; between equals, a detection wins over a word. */
export function findTapTarget(
  page: AnalyzedPage,
  point: Point,
  maxDistance: number,
): Detection | Word | undefined {
  const findWithin = (distance: number): Detection | Word | undefined =>
    findNearest(page, page.detections, (detection) => detection.boxes, point, distance) ??
    findWordAt(page, point, distance);
  return findWithin(0) ?? findWithin(maxDistance);
}
