import type { Size } from '../../types/geometry';
import type { PageText } from '../../types/page';
import { getWeightedQuantile } from '../primitives/statistics';

/** Returns how far the lines are turned beyond the text's `rotation`, in clockwise degrees. */
export function getPageSkew({ text, words, rotation }: PageText, page: Size): number {
  const samples = words.slice(1).flatMap(({ box, charStart, isTurned }, index) => {
    if (isTurned || text[charStart - 1] !== ' ') return [];
    const previous = words[index].box;
    const x = (box.x + box.w / 2 - previous.x - previous.w / 2) * page.width;
    const y = (box.y + box.h / 2 - previous.y - previous.h / 2) * page.height;
    const degrees = (Math.atan2(y, x) * 180) / Math.PI - rotation;
    return { value: degrees - 360 * Math.round(degrees / 360), weight: Math.hypot(x, y) };
  });
  return getWeightedQuantile(samples);
}
