import { type Detection, DETECTION_TYPES, type DetectionType } from '../../types/detection';
import type { Page } from '../../types/document';
import { normalizeValue } from '../detection/valueMatcher';
import { isRegion } from '../redaction/coverage';

export type ValueGroup = { key: string; detections: Detection[] };
export type TypeGroup = { type: DetectionType; values: ValueGroup[] };

// Detections are immutable, so a toggle normalizes only the detections that it replaces.
const keysByDetection = new WeakMap<Detection, string>();

/** Equal values share a key. Regions have no value, and share one with their own kind only. */
function getValueKey(detection: Detection): string {
  let key = keysByDetection.get(detection);
  if (key === undefined) {
    const { source, type, subtype } = detection;
    key = isRegion(detection)
      ? `region:${source}:${type}:${subtype}`
      : `text:${normalizeValue(detection)}`;
    keysByDetection.set(detection, key);
  }
  return key;
}

export function getEqualDetections(pages: Page[], detection: Detection): Detection[] {
  const key = getValueKey(detection);
  return pages.flatMap((page) => page.detections.filter((other) => getValueKey(other) === key));
}

/** Groups by value, under the type of each value's first occurrence. */
export function groupDetections(pages: Page[]): TypeGroup[] {
  const groupsByKey = new Map<string, ValueGroup>();
  for (const detection of pages.flatMap((page) => page.detections)) {
    const key = getValueKey(detection);
    const group = groupsByKey.get(key) ?? { key, detections: [] };
    group.detections.push(detection);
    groupsByKey.set(key, group);
  }
  const groups = [...groupsByKey.values()];
  return DETECTION_TYPES.map((type) => ({
    type,
    values: groups.filter((group) => group.detections[0].type === type),
  })).filter(({ values }) => values.length > 0);
}

/** Returns what a type's toggle changes. Showing all dates leaves birth dates covered. */
export function getTypeToggleTargets({ values }: TypeGroup, redacted: boolean): Detection[] {
  return values
    .filter(
      (group) => redacted || !group.detections.some(({ subtype }) => subtype === 'birth_date'),
    )
    .flatMap((group) => group.detections)
    .filter((detection) => detection.redacted !== redacted);
}
