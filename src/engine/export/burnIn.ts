import type { SkRect } from '@shopify/react-native-skia';
import type { Detection } from '../../types/detection';
import type { AnalyzedPage } from '../../types/document';
import type { Box, Size } from '../../types/geometry';
import type { Segment } from '../../types/protectedText';
import { withDisposalScope } from '../imaging/disposal';
import { withDecodedImage } from '../imaging/jpegRendering';
import { drawImage } from '../imaging/pageImage';
import { getPlaceholderLabel } from '../placeholders/placeholderSyntax';
import { getDetectionBoxes, getDetectionMarks } from '../redaction/coverage';
import { isSpanInside } from '../redaction/propagation';
import { BASE_FONT_SIZE, drawLabel, layoutLabels } from './coverLabels';
import { encodeStraightened, getStraightening } from './straightening';
import type { ExportRuntime } from './typefaces';

const MAX_LABEL_TO_PAGE_RATIO = 0.02;

/** A region with no words under it has no number, since the protected text does not mention it. */
function getLabel(page: AnalyzedPage, detection: Detection, segments: Segment[]): string {
  const [mark] = getDetectionMarks(page, detection);
  const segment = mark && segments.find((item) => item.isPlaceholder && isSpanInside(mark, item));
  return segment ? segment.text : `[${getPlaceholderLabel(detection)}]`;
}

/** Rounds outward, so that no edge pixel is a blend of the box and what it hides. */
function toPixelRect(box: Box, { width, height }: Size): SkRect {
  const x = Math.floor(box.x * width);
  const y = Math.floor(box.y * height);
  const right = Math.ceil((box.x + box.w) * width);
  const bottom = Math.ceil((box.y + box.h) * height);
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns the page as a JPEG with its covered detections burned in and labelled. */
export async function burnInPage(
  { skia, loadTypeface }: ExportRuntime,
  imageBytes: Uint8Array,
  page: AnalyzedPage,
  segments: Segment[],
): Promise<Uint8Array> {
  const covers = page.detections
    .filter((detection) => detection.redacted)
    .map((detection) => ({
      label: getLabel(page, detection, segments),
      rects: getDetectionBoxes(page, detection).map((box) => toPixelRect(box, page)),
    }));
  const { rotation } = page.analysis.pageText;
  const maxFontSize = Math.max(page.width, page.height) * MAX_LABEL_TO_PAGE_RATIO;
  const straightening = getStraightening(page);
  const { skewDegrees } = straightening;
  const labels = layoutLabels(covers, { rotation, skewDegrees, maxFontSize });
  return withDisposalScope(async (track) => {
    const font = track(skia.Font(await loadTypeface('mono'), BASE_FONT_SIZE));
    const paint = track(skia.Paint());
    const coveredImage = withDecodedImage(skia, imageBytes, (image) =>
      drawImage(skia, page, (canvas) => {
        canvas.drawImage(image, 0, 0);
        paint.setColor(skia.Color('black'));
        for (const rect of covers.flatMap((cover) => cover.rects)) canvas.drawRect(rect, paint);
        paint.setColor(skia.Color('white'));
        for (const label of labels) drawLabel(canvas, label, paint, font);
      }),
    );
    // Resampling comes after the boxes, so that it cannot carry a hidden pixel outside of one.
    return encodeStraightened(skia, track(coveredImage), straightening);
  });
}
