import type { TextLayerWord, Word } from '../../types/page';
import type { Segment } from '../../types/protectedText';

/** Positions the protected text on the page. Characters come from `segments` alone. */
export function layoutProtectedWords(words: Word[], segments: Segment[]): TextLayerWord[] {
  const pageSegments = segments.filter((segment) => segment.charStart < segment.charEnd);
  const protectedWords: TextLayerWord[] = [];
  let firstIndex = 0;
  for (const { charStart, charEnd, box } of words) {
    while (pageSegments[firstIndex].charEnd <= charStart) firstIndex += 1;
    const firstSegment = pageSegments[firstIndex];
    const continuesValue = firstSegment.isPlaceholder && firstSegment.charStart < charStart;
    let text = '';
    for (
      let index = continuesValue ? firstIndex + 1 : firstIndex;
      pageSegments[index]?.charStart < charEnd;
      index += 1
    ) {
      const segment = pageSegments[index];
      const startOffset = Math.max(charStart - segment.charStart, 0);
      text += segment.isPlaceholder
        ? segment.text
        : segment.text.slice(startOffset, charEnd - segment.charStart);
    }
    const previousWord = protectedWords.at(-1);
    if (continuesValue && previousWord) previousWord.text += text;
    else protectedWords.push({ text, box });
  }
  return protectedWords;
}
