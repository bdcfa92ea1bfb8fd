import type { Detection, DetectionEdit, DetectionType } from '../../types/detection';
import type { AnalyzedPage } from '../../types/document';
import type { Box } from '../../types/geometry';
import type { TextSpan } from '../../types/page';
import { getSpanBoxes } from '../recognition/spanBoxes';
import { getDetectionMarks } from '../redaction/coverage';
import { applyEdit, createUpdateEdit, mergeEdits } from '../redaction/detectionEdit';
import { propagateValues } from '../redaction/propagation';

/** What the user points at: words of a page's text, or a box on its image. */
export type CoverTarget = { pageId: string } & ({ span: TextSpan } | { box: Box });

function createManualDetection(pages: AnalyzedPage[], target: CoverTarget, id: string): Detection {
  const base = {
    id,
    pageId: target.pageId,
    type: 'other',
    redacted: true,
    source: 'manual',
  } as const;
  if ('box' in target) return { ...base, value: '', charStart: 0, charEnd: 0, boxes: [target.box] };

  const page = pages.find((candidate) => candidate.id === target.pageId);
  if (!page) throw new Error(`No page has id "${target.pageId}"`);
  const { pageText } = page.analysis;
  const { charStart, charEnd } = target.span;
  const value = pageText.text.slice(charStart, charEnd);
  return { ...base, value, charStart, charEnd, boxes: getSpanBoxes(pageText, target.span) };
}

/** Adds `detections`, and covers their values wherever else they occur. */
function createAdditionEdit(
  pages: AnalyzedPage[],
  detections: Detection[],
  createId: () => string,
): DetectionEdit {
  const addition = { removed: [], added: detections };
  const values = pages.flatMap((page) =>
    detections
      .filter((detection) => detection.pageId === page.id && detection.redacted)
      .flatMap((detection) => getDetectionMarks(page, detection)),
  );
  const updatedPages = pages.map((page) => applyEdit(page, addition));
  // Automatic detections inside a repeat stay, so that deleting the manual cover exposes nothing.
  const repeats = propagateValues(updatedPages, values, createId).added.map((detection) => ({
    ...detection,
    originId: detections[0].id,
  }));
  return { removed: [], added: [...detections, ...repeats] };
}

/** The user can delete a manual detection and its repeats; any other can only be shown. */
export function isUserMade(detection: Detection): boolean {
  return detection.source === 'manual' || detection.originId !== undefined;
}

function getDetectionWithRepeats(pages: AnalyzedPage[], detection: Detection): Detection[] {
  const originId = detection.originId ?? detection.id;
  return pages
    .flatMap((page) => page.detections)
    .filter((candidate) => (candidate.originId ?? candidate.id) === originId);
}

export function createCoverEdit(
  pages: AnalyzedPage[],
  targets: CoverTarget[],
  createId: () => string,
): DetectionEdit {
  const detections = targets.map((target) => createManualDetection(pages, target, createId()));
  return createAdditionEdit(pages, detections, createId);
}

export function createDeleteEdit(pages: AnalyzedPage[], detection: Detection): DetectionEdit {
  return { removed: getDetectionWithRepeats(pages, detection), added: [] };
}

export function createTypeEdit(
  pages: AnalyzedPage[],
  detection: Detection,
  type: DetectionType,
): DetectionEdit {
  return createUpdateEdit(getDetectionWithRepeats(pages, detection), { type, subtype: undefined });
}

/** Gives a manual detection a new box. Its repeats follow the words that are now under it. */
export function createMoveEdit(
  pages: AnalyzedPage[],
  detection: Detection,
  box: Box,
  createId: () => string,
): DetectionEdit {
  const deletion = createDeleteEdit(pages, detection);
  const region = { ...detection, value: '', charStart: 0, charEnd: 0, boxes: [box] };
  const remainingPages = pages.map((page) => applyEdit(page, deletion));
  return mergeEdits(deletion, createAdditionEdit(remainingPages, [region], createId));
}
