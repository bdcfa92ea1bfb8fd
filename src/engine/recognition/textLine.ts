import type { Box, Point } from '../../types/geometry';

/** A point on a line's center, halfway up its capitals. All values are in page pixels. */
export type CenterPoint = Point & { capHeight: number };

/**
 * A possibly curved line of text, as at least two knots in reading direction. An offset is a
 * distance along the line from its first ink, in cap heights. `length` is the last offset.
 */
export type TextLine = { knots: (CenterPoint & { offset: number })[]; length: number };

/** A point on a line's center, and the vector from there that points one cap height down. */
type LinePosition = CenterPoint & { downX: number; downY: number };

/** A stretch of a line between two offsets. */
export type LineRange = { start: number; end: number };

export type LineWord = LineRange & { text: string; confidence: number };

export type WordLine = { line: TextLine; words: LineWord[] };

/** From the center to above an accent, and to below a descender, in cap heights. */
const ASCENT = 0.74;
const DESCENT = 0.86;
export const CAP_HEIGHTS_PER_LINE = ASCENT + DESCENT;

export function joinTexts(words: { text: string }[]): string {
  return words.map(({ text }) => text).join('');
}

export function createTextLine(points: CenterPoint[]): TextLine {
  let length = 0;
  const knots = points.map(({ x, y, capHeight }, index) => {
    const previous = points[Math.max(index - 1, 0)];
    length += (2 * Math.hypot(x - previous.x, y - previous.y)) / (capHeight + previous.capHeight);
    return { x, y, capHeight, offset: length };
  });
  return { knots, length };
}

export function reverseLine({ knots }: TextLine): TextLine {
  return createTextLine([...knots].reverse());
}

/** Returns the reading direction in clockwise radians. */
export function getLineAngle({ knots }: TextLine): number {
  const [first, last] = [knots[0], knots[knots.length - 1]];
  return Math.atan2(last.y - first.y, last.x - first.x);
}

/** Whether `line` is within 15 degrees of `angle` or of its opposite. */
export function hasSimilarAngle(line: TextLine, angle: number): boolean {
  return Math.abs(Math.sin(getLineAngle(line) - angle)) < Math.sin(Math.PI / 12);
}

export function locateOffset({ knots }: TextLine, offset: number): LinePosition {
  let index = 1;
  while (index < knots.length - 1 && knots[index].offset < offset) index++;
  const from = knots[index - 1];
  const to = knots[index];
  const share = (offset - from.offset) / (to.offset - from.offset);
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const capHeight = from.capHeight + (to.capHeight - from.capHeight) * share;
  const normalScale = capHeight / Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  return {
    x: from.x + deltaX * share,
    y: from.y + deltaY * share,
    capHeight,
    downX: -deltaY * normalScale,
    downY: deltaX * normalScale,
  };
}

export function getLineCenter(line: TextLine): CenterPoint {
  return locateOffset(line, line.length / 2);
}

/** `depth` is in cap heights below the center. */
export function locateDepth({ x, y, downX, downY }: LinePosition, depth: number): Point {
  return { x: x + downX * depth, y: y + downY * depth };
}

function keepPoint(point: Point): Point {
  return point;
}

/** Returns the bounds of the text in `range`, after `transform` is applied to its corners. */
export function getRangeBounds(line: TextLine, range: LineRange, transform = keepPoint): Box {
  const start = locateOffset(line, range.start);
  const end = locateOffset(line, range.end);
  const topLeft = transform(locateDepth(start, -ASCENT));
  const bottomLeft = transform(locateDepth(start, DESCENT));
  const topRight = transform(locateDepth(end, -ASCENT));
  const bottomRight = transform(locateDepth(end, DESCENT));
  const x = Math.min(topLeft.x, bottomLeft.x, topRight.x, bottomRight.x);
  const y = Math.min(topLeft.y, bottomLeft.y, topRight.y, bottomRight.y);
  return {
    x,
    y,
    w: Math.max(topLeft.x, bottomLeft.x, topRight.x, bottomRight.x) - x,
    h: Math.max(topLeft.y, bottomLeft.y, topRight.y, bottomRight.y) - y,
  };
}

/** Returns the offset of `point` along the line's chord, and its distance below, in cap heights. */
export function projectOntoLine(line: TextLine, point: Point): { offset: number; depth: number } {
  const center = getLineCenter(line);
  const angle = getLineAngle(line);
  const [x, y] = [(point.x - center.x) / center.capHeight, (point.y - center.y) / center.capHeight];
  return {
    offset: line.length / 2 + x * Math.cos(angle) + y * Math.sin(angle),
    depth: y * Math.cos(angle) - x * Math.sin(angle),
  };
}

export function containsPoint(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h;
}
