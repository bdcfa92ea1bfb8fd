import type { Detection, PrivateValue, ValueLists } from '../../types/detection';
import type { Page } from '../../types/document';
import { createValueMatcher, normalizeValue } from '../detection/valueMatcher';

/** Returns the detections whose whole value equals one of `values`. */
export function findListedDetections(pages: Page[], values: PrivateValue[]): Detection[] {
  if (values.length === 0) return [];
  const normalizedValues = new Set(values.map(normalizeValue));
  return pages
    .flatMap((page) => page.detections)
    .filter((detection) => detection.value && normalizedValues.has(normalizeValue(detection)));
}

/** The matcher ignores values such as a single letter, which would be found everywhere. */
export function isMatchableValue(value: string): boolean {
  return createValueMatcher([{ type: 'other', value }]).findMatches(value).length > 0;
}

export function removeListedValue(lists: ValueLists, value: PrivateValue): ValueLists {
  const isOtherValue = (other: PrivateValue): boolean =>
    normalizeValue(other) !== normalizeValue(value);
  return {
    alwaysCover: lists.alwaysCover.filter(isOtherValue),
    neverCover: lists.neverCover.filter(isOtherValue),
  };
}

/** A value is on one list at most. */
export function addListedValue(
  lists: ValueLists,
  listName: keyof ValueLists,
  { type, subtype, value }: PrivateValue,
): ValueLists {
  const otherLists = removeListedValue(lists, { type, value });
  return { ...otherLists, [listName]: [...otherLists[listName], { type, subtype, value }] };
}
