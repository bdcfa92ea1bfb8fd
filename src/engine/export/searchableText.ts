import type { TextLayerWord, Word } from '../../types/page';
import type { Segment } from '../../types/protectedText';

/** Positions the protected text on the page. Characters come from `segments` alone. */
export function layoutProtectedWords(words: Word[], segments: Segment[]): TextLayerWord[] {
  const pageSegments = segments.filter((segment) => segment.charStart < segment.charEnd);
  let firstIndex = 0;
  return words.flatMap(({ charStart, charEnd, box }) => {
    while (pageSegments[firstIndex].charEnd <= charStart) firstIndex += 1;
    let text = '';
    for (let index = firstIndex; pageSegments[index]?.charStart < charEnd; index += 1) {
      const segment = pageSegments[index];
      const startOffset = Math.max(charStart - segment.charStart, 0);
      if (!segment.isPlaceholder) {
        text += segment.text.slice(startOffset, charEnd - segment.charStart);
      } else if (index > firstIndex || startOffset === 0) {
        text += segment.text;
      }
    }
    return text ? [{ text, box }] : [];
  });
}
