import type { Detection, DetectionEdit } from '../../types/detection';
import type { Page } from '../../types/document';

/** Returns the same object for a page that `edit` does not touch, so that its views do not update. */
export function applyEdit<T extends Page>(page: T, { removed, added }: DetectionEdit): T {
  const isOnPage = (detection: Detection): boolean => detection.pageId === page.id;
  const changedIds = new Set([...removed, ...added].filter(isOnPage).map(({ id }) => id));
  if (changedIds.size === 0) return page;
  const detections = [
    ...page.detections.filter(({ id }) => !changedIds.has(id)),
    ...added.filter(isOnPage),
  ].sort((first, second) => first.charStart - second.charStart || (first.id < second.id ? -1 : 1));
  return { ...page, detections };
}

export function invertEdit({ removed, added }: DetectionEdit): DetectionEdit {
  return { removed: added, added: removed };
}

export function createUpdateEdit(
  detections: Detection[],
  changes: Partial<Pick<Detection, 'redacted' | 'type' | 'subtype'>>,
): DetectionEdit {
  return {
    removed: detections,
    added: detections.map((detection) => ({ ...detection, ...changes })),
  };
}

/** `edits` must concern different detections. */
export function mergeEdits(...edits: DetectionEdit[]): DetectionEdit {
  return {
    removed: edits.flatMap((edit) => edit.removed),
    added: edits.flatMap((edit) => edit.added),
  };
}
