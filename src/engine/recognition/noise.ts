import type { LineWord, WordLine } from './textLine';

const MIN_SYMBOL_CONFIDENCE = 0.8;
/** In cap heights. */
const MIN_UNREAD_LINE_LENGTH = 2;

function isNoise({ line, words }: WordLine): boolean {
  const isMeaningful = ({ text, confidence }: LineWord): boolean =>
    /[\p{L}\d]/u.test(text) || (confidence > MIN_SYMBOL_CONFIDENCE && /[^.,'_•]/.test(text));
  return words.length > 0 ? !words.some(isMeaningful) : line.length < MIN_UNREAD_LINE_LENGTH;
}

function removeLeaderDots<Line extends WordLine>(line: Line): Line {
  const { words } = line;
  // A widely spaced decimal point is a word of its own too.
  const isDecimalPoint = (index: number): boolean =>
    /\d \. \d/.test([-1, 0, 1].map((step) => words[index + step]?.text).join(' '));
  return {
    ...line,
    words: words.filter(({ text }, index) => /[^.]/.test(text) || isDecimalPoint(index)),
  };
}

/** Lone specks and leader dots read as punctuation. */
export function removeNoise<Line extends WordLine>(lines: Line[]): Line[] {
  return lines.filter((line) => !isNoise(line)).map(removeLeaderDots);
}
