import type { Rotation } from '../../types/geometry';
import { toRotation } from '../imaging/rotation';
import { countReliableCharacters } from './legibility';
import { getLineAngle, type WordLine } from './textLine';

export function getLineRotation({ line }: WordLine): Rotation {
  return toRotation((getLineAngle(line) * 180) / Math.PI);
}

/** Returns the rotation in which most of the page's text reads. */
export function findPageRotation(lines: WordLine[]): Rotation {
  const counts = [0, 0, 0, 0];
  for (const line of lines) counts[getLineRotation(line) / 90] += countReliableCharacters(line);
  return toRotation(counts.indexOf(Math.max(...counts)) * 90);
}
