import { layoutPlainText } from '../src/engine/detection/plainText';
import { getSpanBoxes } from '../src/engine/recognition/spanBoxes';
import type { Detection, DetectionType } from '../src/types/detection';
import type { AnalyzedPage } from '../src/types/document';
import type { Mark, MarkedText } from '../src/types/protectedText';

/**
 * Parses text in which `{name:Ada}` is a covered value, `{!name:Ada}` is a shown one, and
 * `{date/birth_date:1 May}` has a subtype.
 */
export function parseMarkup(markup: string): MarkedText {
  const marks: Mark[] = [];
  let removedLength = 0;
  const pattern = /\{(!?)(\w+)(?:\/(\w+))?:([^}]*)\}/g;
  const text = markup.replace(pattern, (tag, shown, type: DetectionType, subtype, value, index) => {
    const charStart = index - removedLength;
    const charEnd = charStart + value.length;
    marks.push({ type, subtype, value, charStart, charEnd, redacted: !shown });
    removedLength += tag.length - value.length;
    return value;
  });
  return { text, marks };
}

/** A square page whose lines fill it from top to bottom. */
export function createAnalyzedPage(markup: string, id = 'page'): AnalyzedPage {
  const { text, marks } = parseMarkup(markup);
  const pageText = layoutPlainText(text);
  const detections = marks.map((mark, index): Detection => ({
    ...mark,
    id: `${id}:${index}`,
    pageId: id,
    boxes: getSpanBoxes(pageText, mark),
    source: 'auto',
  }));
  const size = { width: 200, height: 200, widthPoints: 400, heightPoints: 400 };
  return { ...size, id, analysis: { pageText, taxForm: null }, detections };
}
