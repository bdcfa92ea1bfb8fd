import { clampValue } from '../../engine/primitives/boxGeometry';
import { sumValues } from '../../engine/primitives/statistics';
import type { AnswerRun } from '../../types/chat';

/** In points. It is that of a digit, so that an amount fits on one line. */
const CHARACTER_WIDTH = 9.5;
const MIN_LINE_LENGTH = 5;
/** A longer cell wraps. */
const MAX_LINE_LENGTH = 14;

export function estimateColumnWidths(rows: AnswerRun[][][], fontScale: number): number[] {
  return rows[0].map((_, columnIndex) => {
    const lengths = rows.map((cells) => sumValues(cells[columnIndex], (run) => run.text.length));
    return (
      clampValue(Math.max(...lengths), MIN_LINE_LENGTH, MAX_LINE_LENGTH) *
      CHARACTER_WIDTH *
      fontScale
    );
  });
}
