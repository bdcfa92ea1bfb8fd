import type { Detection } from '../../types/detection';
import type { AnalyzedPage, Page } from '../../types/document';
import type { Box } from '../../types/geometry';
import type { TextSpan, Word } from '../../types/page';
import type { Mark, MarkedText } from '../../types/protectedText';
import type { RecognizedTaxForm } from '../../types/taxForm';
import { getSpanText } from '../primitives/spans';
import { getSpanBoxes } from '../recognition/spanBoxes';

/** A box must reach this share of a word's text height into it, on both axes, to cover it. */
const MIN_OVERLAP_RATIO = 0.45;

export function isAnalyzedPage(page: Page): page is AnalyzedPage {
  return page.analysis !== null;
}

/** Throws for a page that was not read, so that it can never pass for a page with no values. */
export function requireAnalyzedPages(pages: Page[]): AnalyzedPage[] {
  if (pages.every(isAnalyzedPage)) return pages;
  throw new Error('pages contains a page whose analysis is null');
}

/** A region is defined by its box, and covers whatever words are under it. */
export function isRegion(detection: TextSpan): boolean {
  return detection.charStart === detection.charEnd;
}

function isWordUnderBox(page: Page, { box: wordBox }: Word, box: Box): boolean {
  const overlapX = Math.min(wordBox.x + wordBox.w, box.x + box.w) - Math.max(wordBox.x, box.x);
  const overlapY = Math.min(wordBox.y + wordBox.h, box.y + box.h) - Math.max(wordBox.y, box.y);
  const shorterSide = Math.min(wordBox.w * page.width, wordBox.h * page.height);
  return Math.min(overlapX * page.width, overlapY * page.height) > shorterSide * MIN_OVERLAP_RATIO;
}

/** Returns one span for each run of words under `boxes` within a table cell or a line. */
function findSpansUnderBoxes(page: AnalyzedPage, boxes: Box[]): TextSpan[] {
  const { text, words } = page.analysis.pageText;
  const spans: TextSpan[] = [];
  for (const word of words) {
    if (!boxes.some((box) => isWordUnderBox(page, word, box))) continue;
    const previous = spans.at(-1);
    if (previous && text.slice(previous.charEnd, word.charStart) === ' ') {
      previous.charEnd = word.charEnd;
    } else {
      spans.push({ charStart: word.charStart, charEnd: word.charEnd });
    }
  }
  return spans;
}

/** Returns the text that a detection stands for. */
export function getDetectionMarks(page: AnalyzedPage, detection: Detection): Mark[] {
  const { type, subtype, redacted, charStart, charEnd } = detection;
  const spans = isRegion(detection)
    ? findSpansUnderBoxes(page, detection.boxes)
    : [{ charStart, charEnd }];
  return spans.map((span) => {
    const value = getSpanText(page.analysis.pageText.text, span);
    return { type, subtype, redacted, value, ...span };
  });
}

/** Returns the pixels that a detection hides. A region also hides the rest of a word that it cuts. */
export function getDetectionBoxes(page: AnalyzedPage, detection: Detection): Box[] {
  if (!isRegion(detection)) return detection.boxes;
  const wordBoxes = findSpansUnderBoxes(page, detection.boxes).flatMap((span) =>
    getSpanBoxes(page.analysis.pageText, span),
  );
  return [...detection.boxes, ...wordBoxes];
}

/** `taxFormPlan` is the highest plan whose tax forms get box names. */
export function getMarkedText(
  page: AnalyzedPage,
  taxFormPlan: RecognizedTaxForm['plan'] = 'pro',
): MarkedText {
  const { pageText, taxForm } = page.analysis;
  // Showing a region, such as a signature, is no decision about the words that it overlaps.
  const marks = page.detections
    .filter((detection) => detection.redacted || !isRegion(detection))
    .flatMap((detection) => getDetectionMarks(page, detection));
  const hasBoxNames = taxFormPlan === 'pro' || taxForm?.plan === 'personal';
  return { text: pageText.text, marks, taxFormBoxes: hasBoxNames ? taxForm?.boxes : undefined };
}
