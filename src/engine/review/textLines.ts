import type { Detection } from '../../types/detection';
import type { AnalyzedPage } from '../../types/document';
import type { TextSpan } from '../../types/page';
import { isUncertainWord } from '../recognition/legibility';
import { getDetectionMarks, isRegion } from '../redaction/coverage';

/** A detection's text on one line, a word outside every detection, or whitespace. */
export type TextRun = TextSpan & { text: string; detection?: Detection; isUncertain: boolean };

/** Splits a page's text for the text pane. Where detections overlap, a covered one wins. */
export function splitTextLines(page: AnalyzedPage): TextRun[][] {
  const { text, words } = page.analysis.pageText;
  const detectionsByOffset = new Array<Detection | undefined>(text.length);
  const shownDetections = page.detections.filter((item) => !item.redacted && !isRegion(item));
  for (const detection of [
    ...shownDetections,
    ...page.detections.filter((item) => item.redacted),
  ]) {
    for (const mark of getDetectionMarks(page, detection)) {
      detectionsByOffset.fill(detection, mark.charStart, mark.charEnd);
    }
  }
  const uncertainStarts = new Set(words.filter(isUncertainWord).map((word) => word.charStart));

  const lines: TextRun[][] = [[]];
  for (const { 0: token, index } of text.matchAll(/\n|[^\S\n]+|\S+/g)) {
    if (token === '\n') {
      lines.push([]);
      continue;
    }
    const line = lines[lines.length - 1];
    const isUncertain = uncertainStarts.has(index);
    for (let offset = index; offset < index + token.length; offset += 1) {
      const detection = detectionsByOffset[offset];
      const previous = line.at(-1);
      if (previous && previous.detection === detection && (detection || offset > index)) {
        previous.text += text[offset];
        previous.charEnd += 1;
      } else {
        line.push({
          text: text[offset],
          charStart: offset,
          charEnd: offset + 1,
          detection,
          isUncertain,
        });
      }
    }
  }
  return lines.filter((line) => line.length > 0);
}
