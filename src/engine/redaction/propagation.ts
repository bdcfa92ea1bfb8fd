import type { Detection, DetectionEdit, PrivateValue } from '../../types/detection';
import type { AnalyzedPage } from '../../types/document';
import type { TextSpan } from '../../types/page';
import type { MarkedText } from '../../types/protectedText';
import { createLeakFinder, getCoveredValues } from '../placeholders/leakCheck';
import { getSpanBoxes } from '../recognition/spanBoxes';
import { getMarkedText, isRegion } from './coverage';
import { mergeEdits } from './detectionEdit';

/** Leaves out automatic regions: what OCR made of a barcode or a signature is not a value. */
function getMarkedValues(page: AnalyzedPage): MarkedText {
  const detections = page.detections.filter(
    (detection) => detection.source === 'manual' || !isRegion(detection),
  );
  return getMarkedText({ ...page, detections });
}

export function getCoveredPageValues(pages: AnalyzedPage[]): PrivateValue[] {
  return getCoveredValues(pages.map(getMarkedValues));
}

export function isSpanInside(inner: TextSpan, outer: TextSpan): boolean {
  return !isRegion(inner) && outer.charStart <= inner.charStart && inner.charEnd <= outer.charEnd;
}

/** Returns the edit that covers every occurrence of `values` that has no detection yet. */
export function propagateValues(
  pages: AnalyzedPage[],
  values: PrivateValue[],
  createId: () => string,
): DetectionEdit {
  const findLeaks = createLeakFinder(values);
  const edits = pages.map((page): DetectionEdit => {
    const added = findLeaks(getMarkedValues(page)).map((mark): Detection => ({
      ...mark,
      id: createId(),
      pageId: page.id,
      boxes: getSpanBoxes(page.analysis.pageText, mark),
      source: 'auto',
    }));
    const removed = page.detections.filter(
      (detection) =>
        detection.source === 'auto' && added.some((outer) => isSpanInside(detection, outer)),
    );
    return { removed, added };
  });
  return mergeEdits(...edits);
}
