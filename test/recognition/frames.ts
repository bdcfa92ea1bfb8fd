import { BLANK_CLASS, CLASS_COUNT, encodeText } from '../../src/engine/recognition/alphabet';
import type { Frames } from '../../src/engine/recognition/ctc';

export const WHOLE_LINE = { start: 0, end: 100 };

function getClass(character: string): number {
  return character === '_' ? BLANK_CLASS : encodeText(character)![0];
}

/**
 * A frame is a certain character, or maps characters to probabilities with the best first.
 * "_" is the blank.
 */
export function createFrames(frames: Iterable<string | Record<string, number>>): Frames {
  const distributions = [...frames].map((frame) =>
    typeof frame === 'string' ? { [frame]: 1 } : frame,
  );
  const probabilities = new Float32Array(distributions.length * CLASS_COUNT);
  distributions.forEach((distribution, frame) => {
    for (const [character, probability] of Object.entries(distribution)) {
      probabilities[frame * CLASS_COUNT + getClass(character)] = probability;
    }
  });
  const bestClasses = Int32Array.from(distributions, (frame) => getClass(Object.keys(frame)[0]));
  return { start: 0, step: 1, probabilities, bestClasses };
}
