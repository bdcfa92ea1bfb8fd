import type { GrayPage } from './grayPage';
import { cropStrip } from './lineCropper';
import { detectLines } from './lineDetector';
import type { RecognitionModels } from './models';
import {
  type CenterPoint,
  createTextLine,
  getLineAngle,
  getLineCenter,
  hasSimilarAngle,
  locateDepth,
  locateOffset,
  projectOntoLine,
  type TextLine,
} from './textLine';

/** In cap heights. */
const WINDOW_HEIGHT = 8;
const WINDOW_MARGIN = 24;
const MIN_SEED_LENGTH = 2;
/** In a window's pixels. */
const WINDOW_CAP_HEIGHT = 12;
const MAX_WINDOW_COUNT = 48;

/** Returns the center line of a window around `seed`. */
function createWindowAxis(seed: TextLine): TextLine {
  const { x, y, capHeight } = getLineCenter(seed);
  const angle = getLineAngle(seed);
  const reach = (seed.length / 2 + WINDOW_MARGIN) * capHeight;
  return createTextLine(
    [-reach, reach].map((distance) => ({
      x: x + distance * Math.cos(angle),
      y: y + distance * Math.sin(angle),
      capHeight,
    })),
  );
}

function isInsideWindow(line: TextLine, axis: TextLine): boolean {
  const containsKnot = (knot: CenterPoint): boolean => {
    const { offset, depth } = projectOntoLine(axis, knot);
    return offset > 0 && offset < axis.length && Math.abs(depth) < WINDOW_HEIGHT / 2 - 1;
  };
  return hasSimilarAngle(line, getLineAngle(axis)) && line.knots.every(containsKnot);
}

async function detectInWindow(
  models: RecognitionModels,
  page: GrayPage,
  axis: TextLine,
): Promise<TextLine[]> {
  const width = Math.round(axis.length * WINDOW_CAP_HEIGHT);
  const height = WINDOW_HEIGHT * WINDOW_CAP_HEIGHT;
  const crop = { line: axis, start: 0, firstColumn: 0, columnCount: width };
  const grayStrip = await cropStrip(models, page, [crop], {
    outputName: 'grayStrip',
    height,
    rowsPerCapHeight: WINDOW_CAP_HEIGHT,
    columnsPerCapHeight: WINDOW_CAP_HEIGHT,
  });
  const toPagePoint = (point: CenterPoint): CenterPoint => {
    const position = locateOffset(axis, point.x / WINDOW_CAP_HEIGHT);
    const depth = (point.y - height / 2) / WINDOW_CAP_HEIGHT;
    const scale = position.capHeight / WINDOW_CAP_HEIGHT;
    return { ...locateDepth(position, depth), capHeight: point.capHeight * scale };
  };
  const levels = [{ image: grayStrip, scale: 1 }];
  const lines = await detectLines(models, { width, height, levels }, 1);
  return lines.map(({ knots }) => createTextLine(knots.map(toPagePoint)));
}

/** Runs the detector again around `seeds`, each time level and at the size that suits it best. */
export async function detectAroundLines(
  models: RecognitionModels,
  page: GrayPage,
  seeds: TextLine[],
): Promise<TextLine[]> {
  const axes: TextLine[] = [];
  const lines: TextLine[] = [];
  for (const seed of [...seeds].sort((first, second) => second.length - first.length)) {
    if (seed.length < MIN_SEED_LENGTH || axes.length === MAX_WINDOW_COUNT) break;
    if (axes.some((axis) => isInsideWindow(seed, axis))) continue;
    const axis = createWindowAxis(seed);
    axes.push(axis);
    lines.push(...(await detectInWindow(models, page, axis)));
  }
  return lines;
}
