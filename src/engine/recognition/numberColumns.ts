import { isLegible } from './legibility';
import { type ReadLine, readLines } from './lineReader';
import type { LineSearch } from './lineSearch';
import type { RecognitionModels } from './models';
import {
  containsPoint,
  createTextLine,
  getRangeBounds,
  hasSimilarAngle,
  locateOffset,
  projectOntoLine,
  type TextLine,
} from './textLine';

/** In widths of the column. */
const MAX_ROW_PITCH = 2.5;
const MAX_NEIGHBOR_DISTANCE = 3;
const CROSS_LINE_ENDS = [-0.55, 0.55];

/** Returns a short level line across `column` in front of each line that starts beside it. */
function createCrossLines(column: TextLine, lines: TextLine[]): TextLine[] {
  const { x, y, w, h } = getRangeBounds(column, { start: 0, end: column.length });
  const neighborhood = { x: x + w, y, w: MAX_NEIGHBOR_DISTANCE * w, h };
  return lines
    .filter((line) => hasSimilarAngle(line, 0) && containsPoint(neighborhood, line.knots[0]))
    .map(({ knots: [start] }) => {
      const center = locateOffset(column, projectOntoLine(column, start).offset);
      return createTextLine(
        CROSS_LINE_ENDS.map((side) => ({ ...start, x: center.x + side * center.capHeight })),
      );
    });
}

/** Beside vertical text, the detector can take a form's line numbers for one vertical line. */
export async function readAsColumn(
  models: RecognitionModels,
  { page, lines }: LineSearch,
  result: ReadLine,
): Promise<ReadLine[]> {
  const rows = await readLines(models, page, createCrossLines(result.line, lines));
  return rows.filter(isLegible).length * MAX_ROW_PITCH > result.line.length ? rows : [result];
}
