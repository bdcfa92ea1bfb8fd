import { clampValue } from '../primitives/boxGeometry';
import { BLANK_CLASS, CLASS_COUNT, decodeCharacter, encodeText, SPACE_CLASS } from './alphabet';
import type { LineRange, LineWord } from './textLine';

/** A model's CTC output for a line. Frame 0 begins at the offset `start`, and is `step` long. */
export type Frames = {
  start: number;
  step: number;
  /** `CLASS_COUNT` values for each frame. */
  probabilities: Float32Array;
  bestClasses: Int32Array;
  accentClasses?: Int32Array;
};

export type DecodedWord = LineWord & {
  /** From the space before the word to the space after it. */
  range: LineRange;
  /** A PDF's own, slightly different spelling, which the reader did not accept. */
  layerText?: string;
};

export const NEGLIGIBLE_PROBABILITY = 1e-6;
/** A narrow space spreads its probability over frames in which the blank is best. */
const MIN_SPACE_PROBABILITY = 0.3;

export function getFrameIndex(frames: Frames, offset: number): number {
  const index = Math.round((offset - frames.start) / frames.step);
  return clampValue(index, 0, frames.bestClasses.length);
}

export function getFrameOffset(frames: Frames, index: number): number {
  return frames.start + index * frames.step;
}

/** Runs the CTC forward algorithm. A space counts as a blank. */
function scoreClasses(frames: Frames, range: LineRange, classes: number[]): number {
  const { probabilities } = frames;
  // Index n holds the paths that have emitted n characters.
  const endingInBlank = new Float64Array(classes.length + 1);
  const endingInCharacter = new Float64Array(classes.length + 1);
  endingInBlank[0] = 1;
  // Paths outside these counts are negligible.
  let minCount = 1;
  let maxCount = 1;
  const endFrame = getFrameIndex(frames, range.end);
  for (let frame = getFrameIndex(frames, range.start); frame < endFrame; frame++) {
    const row = frame * CLASS_COUNT;
    const blank = probabilities[row + BLANK_CLASS] + probabilities[row + SPACE_CLASS];
    for (let count = Math.min(maxCount, classes.length); count >= minCount; count--) {
      const isRepeat = count > 1 && classes[count - 1] === classes[count - 2];
      const entering = endingInBlank[count - 1] + (isRepeat ? 0 : endingInCharacter[count - 1]);
      const staying = endingInCharacter[count];
      endingInCharacter[count] = (staying + entering) * probabilities[row + classes[count - 1]];
      endingInBlank[count] = (endingInBlank[count] + staying) * blank;
    }
    endingInBlank[0] *= blank;
    if (endingInCharacter[maxCount] > NEGLIGIBLE_PROBABILITY) maxCount++;
    const trailing = endingInBlank[0] + endingInBlank[minCount] + endingInCharacter[minCount];
    if (trailing < NEGLIGIBLE_PROBABILITY) minCount++;
  }
  return Math.min(1, endingInBlank[classes.length] + endingInCharacter[classes.length]);
}

/** Returns the probability that `range` shows `text`, apart from its spaces and accents. */
export function scoreText(frames: Frames, range: LineRange, text: string): number {
  const classes = encodeText(text)?.filter((characterClass) => characterClass !== SPACE_CLASS);
  return classes ? scoreClasses(frames, range, classes) : 0;
}

/** Decodes greedily. A word reaches from the middle of its first character to that of its last. */
export function decodeWords(
  frames: Frames,
  { start, end }: LineRange,
  minSpaceProbability = MIN_SPACE_PROBABILITY,
): DecodedWord[] {
  const { probabilities, bestClasses, accentClasses } = frames;
  const words: DecodedWord[] = [];
  const endFrame = getFrameIndex(frames, end);
  let rangeStart = start;
  let characterFrames: number[] = [];

  const finishWord = (rangeEnd: number): void => {
    if (characterFrames.length === 0) return;
    const range = { start: rangeStart, end: rangeEnd };
    const classes = characterFrames.map((frame) => bestClasses[frame]);
    words.push({
      text: characterFrames
        .map((frame) => decodeCharacter(bestClasses[frame], accentClasses?.[frame]))
        .join(''),
      start: getFrameOffset(frames, characterFrames[0]),
      end: getFrameOffset(frames, characterFrames[characterFrames.length - 1] + 1),
      confidence: scoreClasses(frames, range, classes),
      range,
    });
    rangeStart = rangeEnd;
    characterFrames = [];
  };

  let previousClass = BLANK_CLASS;
  for (let frame = getFrameIndex(frames, start); frame < endFrame; frame++) {
    const bestClass = bestClasses[frame];
    const isFaintSpace =
      bestClass === BLANK_CLASS &&
      probabilities[frame * CLASS_COUNT + SPACE_CLASS] > minSpaceProbability;
    if (bestClass === SPACE_CLASS || isFaintSpace) finishWord(getFrameOffset(frames, frame + 1));
    else if (bestClass !== BLANK_CLASS && bestClass !== previousClass) characterFrames.push(frame);
    previousClass = bestClass;
  }
  finishWord(end);
  return words;
}

/** Stretches `parts` so that they cover `word` with no gap, and gives them its confidence. */
export function divideWord(word: DecodedWord, parts: DecodedWord[]): DecodedWord[] {
  return parts.map((part, index) => ({
    ...part,
    start: index === 0 ? word.start : part.range.start,
    end: index === parts.length - 1 ? word.end : part.range.end,
    confidence: word.confidence,
  }));
}
