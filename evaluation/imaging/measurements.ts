import { getDetectionBoxes } from '../../src/engine/redaction/coverage';
import type { AnalyzedPage } from '../../src/types/document';
import type { Point, Quad } from '../../src/types/geometry';

/** `ink` is in pixels from the center of the file's image. */
export type Graphic = { kind: string; ink: Point[] };

const GRID_SIDE = 800;

/** Turns `point` clockwise about the origin. */
export function rotatePoint({ x, y }: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the share of the graphic's ink that the page's boxes hide. */
export function measureCoverage(page: AnalyzedPage, { ink }: Graphic): number {
  const boxes = page.detections.flatMap((detection) => getDetectionBoxes(page, detection));
  const hiddenInk = ink.filter((point) => {
    const [x, y] = [point.x / page.width + 0.5, point.y / page.height + 0.5];
    return boxes.some(
      (box) => box.x <= x && x <= box.x + box.w && box.y <= y && y <= box.y + box.h,
    );
  });
  return hiddenInk.length / ink.length;
}

function isInsideQuad({ x, y }: Point, quad: Quad): boolean {
  return quad.every((start, index) => {
    const end = quad[(index + 1) % 4];
    return (end.x - start.x) * (y - start.y) >= (end.y - start.y) * (x - start.x);
  });
}

/** Counts the parts outside the frame too. */
export function getIntersectionOverUnion(first: Quad, second: Quad): number {
  let [sharedCount, unionCount] = [0, 0];
  for (let y = -0.4; y < 1.4; y += 1.8 / GRID_SIDE) {
    for (let x = -0.4; x < 1.4; x += 1.8 / GRID_SIDE) {
      const count = Number(isInsideQuad({ x, y }, first)) + Number(isInsideQuad({ x, y }, second));
      if (count > 0) unionCount++;
      if (count > 1) sharedCount++;
    }
  }
  return sharedCount / unionCount;
}
