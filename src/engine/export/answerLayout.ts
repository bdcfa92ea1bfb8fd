import type { AnswerBlock, AnswerRun } from '../../types/chat';
import type { TypefaceName } from './typefaces';

const INDENT = 20;
const CELL_GAP = 8;

type PositionedText = { text: string; x: number; typeface: TypefaceName };
export type AnswerLine = { pieces: PositionedText[]; hasRuleBelow?: boolean };
type TextMeasurer = (text: string, typeface: TypefaceName) => number;

function getTypeface(run: AnswerRun): TypefaceName {
  if (run.isCode) return 'mono';
  return run.isBold ? 'semibold' : 'regular';
}

function wrapRuns(
  runs: AnswerRun[],
  left: number,
  right: number,
  measureText: TextMeasurer,
): AnswerLine[] {
  const lines: AnswerLine[] = [{ pieces: [] }];
  let x = left;
  for (const run of runs) {
    const typeface = getTypeface(run);
    const tokens = (run.text.replaceAll('\t', '  ').match(/\s|\S+/g) ?? []).flatMap((token) =>
      measureText(token, typeface) > right - left ? [...token] : [token],
    );
    for (const text of tokens) {
      const width = text === '\n' ? 0 : measureText(text, typeface);
      if (text === '\n' || (text.trim() && x > left && x + width > right)) {
        lines.push({ pieces: [] });
        x = left;
      }
      if (text.trim()) lines[lines.length - 1].pieces.push({ text, x, typeface });
      x += width;
    }
  }
  return lines;
}

function layoutTableRow(
  cells: AnswerRun[][],
  width: number,
  measureText: TextMeasurer,
): AnswerLine[] {
  const cellWidth = width / cells.length;
  const columns = cells.map((runs, index) =>
    wrapRuns(runs, index * cellWidth, (index + 1) * cellWidth - CELL_GAP, measureText),
  );
  const lineCount = Math.max(...columns.map((lines) => lines.length));
  return Array.from({ length: lineCount }, (_, index) => ({
    pieces: columns.flatMap((lines) => lines[index]?.pieces ?? []),
    hasRuleBelow: index === lineCount - 1,
  }));
}

function layoutBlock(block: AnswerBlock, width: number, measureText: TextMeasurer): AnswerLine[] {
  if (block.kind === 'rule') return [{ pieces: [], hasRuleBelow: true }];
  if (block.kind === 'table') {
    return block.rows.flatMap((cells) => layoutTableRow(cells, width, measureText));
  }
  const left = Math.min(block.depth * INDENT, width / 2);
  const lines = wrapRuns(block.runs, left, width, measureText);
  if (block.marker)
    lines[0].pieces.push({ text: block.marker, x: left - INDENT, typeface: 'regular' });
  return lines;
}

/** Breaks an answer into lines of equal height, with an empty line between blocks. */
export function layoutAnswer(
  blocks: AnswerBlock[],
  width: number,
  measureText: TextMeasurer,
): AnswerLine[] {
  return blocks
    .flatMap((block) => [{ pieces: [] }, ...layoutBlock(block, width, measureText)])
    .slice(1);
}
