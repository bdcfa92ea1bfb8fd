import { BLANK_CLASS, CLASS_COUNT, decodeCharacter, SPACE_CLASS } from './alphabet';
import { type Frames, getFrameIndex, scoreText } from './ctc';
import knownWords from './knownWords.json';
import type { LineRange } from './textLine';

type Path = { text: string; lastClass: number; probability: number };

/** How much more probable than an arbitrary string a text is, before its pixels are seen. */
const KNOWN_WORD_PRIOR = 50;
const AMOUNT_PRIOR = 5;
const MIXED_CASE_PRIOR = 0.1;
const MIN_PATH_PROBABILITY = 1e-4;
/** Without it, an illegible name would become whichever word fits it least badly. */
const MIN_WORD_PROBABILITY = 0.003;
const MAX_PATH_COUNT = 12;

/** Letters in one of the three usual cases, with punctuation around them. */
const WORD_SHAPE = /^[("']?([A-Z]?[a-z]*|[A-Z]+)([)"'.,:;!?]{0,2})$/;
const AMOUNT_SHAPE = /^[-(]?[$€£]?-?(?:0|[1-9]\d{0,2}(?:,?\d{3})*)\.\d\d[).,-]?$/;
const MIXED_CASE = /[a-z][A-Z]|[A-Z]{2}[a-z]|[a-z]\d+[a-z]/;

let sortedWords: string[] | undefined;

/** Returns the first known word that is not before `letters`, by binary search. */
function findCeilingWord(letters: string): string {
  sortedWords ??= knownWords.words.split(' ');
  let low = 0;
  let high = sortedWords.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedWords[middle] < letters) low = middle + 1;
    else high = middle;
  }
  return sortedWords[low] ?? '';
}

export function isKnownWord(text: string): boolean {
  const letters = WORD_SHAPE.exec(text)?.[1].toLowerCase();
  return letters !== undefined && findCeilingWord(letters) === letters;
}

function startsKnownWord(text: string): boolean {
  const letters = WORD_SHAPE.exec(text)?.[1].toLowerCase();
  return letters !== undefined && findCeilingWord(letters).startsWith(letters);
}

export function getTextPrior(text: string): number {
  if (isKnownWord(text)) return KNOWN_WORD_PRIOR;
  if (AMOUNT_SHAPE.test(text)) return AMOUNT_PRIOR;
  return MIXED_CASE.test(text) ? MIXED_CASE_PRIOR : 1;
}

/** A path's probability is relative to the best path's, so that long words are not pruned early. */
function extendPaths(paths: Path[], frames: Frames, frame: number): Path[] {
  const row = frames.probabilities.subarray(frame * CLASS_COUNT, (frame + 1) * CLASS_COUNT);
  const extended = new Map<string, Path>();
  for (let lastClass = 0; lastClass < CLASS_COUNT; lastClass++) {
    if (row[lastClass] < MIN_PATH_PROBABILITY) continue;
    for (const path of paths) {
      const probability = (path.probability * row[lastClass]) / row[frames.bestClasses[frame]];
      if (probability < MIN_PATH_PROBABILITY) break;
      const isSilent = [BLANK_CLASS, SPACE_CLASS, path.lastClass].includes(lastClass);
      const text = isSilent ? path.text : path.text + decodeCharacter(lastClass);
      const key = `${lastClass} ${text}`;
      const isBest = probability > (extended.get(key)?.probability ?? 0);
      if (isBest && (isSilent || startsKnownWord(text))) {
        extended.set(key, { text, lastClass, probability });
      }
    }
  }
  return [...extended.values()]
    .sort((first, second) => second.probability - first.probability)
    .slice(0, MAX_PATH_COUNT);
}

/** Returns the known words that `range` may show, by beam search. */
export function findKnownWords(frames: Frames, range: LineRange): string[] {
  let paths: Path[] = [{ text: '', lastClass: BLANK_CLASS, probability: 1 }];
  const endFrame = getFrameIndex(frames, range.end);
  for (let frame = getFrameIndex(frames, range.start); frame < endFrame; frame++) {
    paths = extendPaths(paths, frames, frame);
    if (paths.length === 0) break;
  }
  return [...new Set(paths.map(({ text }) => text))].filter(
    (text) => isKnownWord(text) && scoreText(frames, range, text) > MIN_WORD_PROBABILITY,
  );
}
