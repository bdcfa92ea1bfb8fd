import type { Mark, MarkedText, Segment } from '../../types/protectedText';
import { getSpanText } from '../primitives/spans';
import type { TokenMap } from './tokenMap';

/** Returns the covered marks, sorted, with overlapping ones merged under the first one's type. */
function mergeCoveredMarks({ text, marks }: MarkedText): Mark[] {
  const sortedMarks = marks
    .filter((mark) => mark.redacted && mark.charStart < mark.charEnd)
    .sort((first, second) => first.charStart - second.charStart || second.charEnd - first.charEnd);
  const mergedMarks: Mark[] = [];
  for (const mark of sortedMarks) {
    const previous = mergedMarks.at(-1);
    if (previous && mark.charStart < previous.charEnd) {
      previous.charEnd = Math.max(previous.charEnd, mark.charEnd);
    } else {
      mergedMarks.push({ ...mark });
    }
  }
  return mergedMarks.map((mark) => ({ ...mark, value: getSpanText(text, mark) }));
}

/** A segment that the app adds, such as a heading, and that stands for no clear text. */
export function createInsertedSegment(text: string, offset = 0): Segment {
  return { text, charStart: offset, charEnd: offset, isPlaceholder: false };
}

/** Replaces covered values with placeholders, and names tax form boxes before their values. */
export function protectText(markedText: MarkedText, tokenMap: TokenMap): Segment[] {
  const { text, taxFormBoxes = [] } = markedText;
  const replacements: Segment[] = [
    ...taxFormBoxes.map((box) => createInsertedSegment(`${box.name}: `, box.charStart)),
    ...mergeCoveredMarks(markedText).map((mark) => ({
      text: tokenMap.assignPlaceholder(mark),
      charStart: mark.charStart,
      charEnd: mark.charEnd,
      isPlaceholder: true,
    })),
  ].sort((first, second) => first.charStart - second.charStart || first.charEnd - second.charEnd);

  const segments: Segment[] = [];
  let offset = 0;
  const copyTextUntil = (charEnd: number): void => {
    if (charEnd === offset) return;
    const copiedText = text.slice(offset, charEnd);
    segments.push({ text: copiedText, charStart: offset, charEnd, isPlaceholder: false });
  };
  for (const replacement of replacements) {
    const isInsideCoveredValue = replacement.charStart < offset;
    if (isInsideCoveredValue) continue;
    copyTextUntil(replacement.charStart);
    segments.push(replacement);
    offset = replacement.charEnd;
  }
  copyTextUntil(text.length);
  return segments;
}

export function joinSegments(segments: Segment[]): string {
  return segments.map((segment) => segment.text).join('');
}

/** A section is one page or one earlier chat message. */
export function joinSections(sections: Segment[][]): string {
  return sections.map(joinSegments).join('\n\n');
}
