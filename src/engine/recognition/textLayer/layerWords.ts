import type { Size } from '../../../types/geometry';
import type { GlyphRun, TextLayerWord } from '../../../types/page';
import { normalizeTypography } from '../alphabet';
import { createTextLine, type TextLine } from '../textLine';

/** A level word of a PDF's own text. Its ink reaches from `left` to `right`, in page pixels. */
export type LayerWord = GlyphRun & { text: string; left: number; right: number };

/** In pixels. Other print could stand unnoticed between the strokes of larger text. */
const MAX_CAP_HEIGHT = 40;
const MIN_CAP_HEIGHT = 8;
/** In cap heights. A cover reaches this far from the baseline. */
const MAX_ASCENT = 1.33;
const MAX_DESCENT = 0.45;
const MAX_LETTER_GAP = 0.8;
const MIN_SPACE_WIDTH = 0.28;
/** Two characters that are closer than this can be one widely spaced word. */
const MIN_LONE_CHARACTER_GAP = 1.2;
const MIN_LINE_PITCH = 0.9;
/** The words of a row are compared in pairs. No print has this many. */
const MAX_ROW_WORD_COUNT = 400;

function hasOrdinaryShape(word: LayerWord, page: Size): boolean {
  const { glyphs, baseline, capHeight } = word;
  if (word.right <= word.left) return false;
  if (capHeight < MIN_CAP_HEIGHT || capHeight > MAX_CAP_HEIGHT) return false;
  const minTop = Math.max(baseline - MAX_ASCENT * capHeight, 0);
  const maxBottom = Math.min(baseline + MAX_DESCENT * capHeight, page.height);
  return glyphs.every(({ left, top, right, bottom }, index) => {
    const previous = glyphs[Math.max(index - 1, 0)];
    const isInSequence =
      right >= previous.right && left < previous.right + MAX_LETTER_GAP * capHeight;
    return isInSequence && left >= 0 && right <= page.width && top >= minTop && bottom <= maxBottom;
  });
}

function sharesRow(upper: LayerWord, lower: LayerWord | undefined): boolean {
  return lower !== undefined && lower.baseline < upper.baseline + MIN_LINE_PITCH * upper.capHeight;
}

function areCrowded(first: LayerWord, second: LayerWord): boolean {
  const gap = Math.max(first.penStart, second.penStart) - Math.min(first.penEnd, second.penEnd);
  if (gap >= MIN_LONE_CHARACTER_GAP * first.capHeight) return false;
  const isLoneCharacterPair = /^(?:\p{L}\p{L}|\d\d)$/u.test(first.text + second.text);
  return isLoneCharacterPair || gap < MIN_SPACE_WIDTH * first.capHeight;
}

/** Only the pixels can say where words that touch or overlap begin and end. */
function findCrowdedWords(sortedWords: LayerWord[]): Set<LayerWord> {
  const crowdedWords = new Set<LayerWord>();
  sortedWords.forEach((word, index) => {
    for (let other = index + 1; sharesRow(word, sortedWords[other]); other++) {
      if (areCrowded(word, sortedWords[other])) crowdedWords.add(word).add(sortedWords[other]);
    }
  });
  return crowdedWords;
}

/** Returns the words that are set as ordinary print, sorted by baseline and then from the left. */
export function selectOrdinaryWords(textLayer: TextLayerWord[], page: Size): LayerWord[] {
  const words: LayerWord[] = [];
  for (const { text, run } of textLayer) {
    if (!run) continue;
    const { left } = run.glyphs[0];
    const { right } = run.glyphs[run.glyphs.length - 1];
    words.push({ text: normalizeTypography(text), left, right, ...run });
  }
  words.sort((first, second) => first.baseline - second.baseline || first.left - second.left);
  if (words.some((word, index) => sharesRow(word, words[index + MAX_ROW_WORD_COUNT]))) return [];
  const crowdedWords = findCrowdedWords(words);
  return words.filter((word) => !crowdedWords.has(word) && hasOrdinaryShape(word, page));
}

export function createLineThrough(first: LayerWord, last = first): TextLine {
  const { baseline, capHeight } = first;
  const y = baseline - capHeight / 2;
  return createTextLine([first.left, last.right].map((x) => ({ x, y, capHeight })));
}
