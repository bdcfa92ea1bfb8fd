import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';
import type { AnswerBlock } from '../../types/chat';
import { withDisposalScope } from '../imaging/disposal';
import { renderJpeg } from '../imaging/jpegRendering';
import { type AnswerLine, layoutAnswer } from './answerLayout';
import { writePdf } from './pdfWriter';
import type { ExportRuntime, TypefaceName } from './typefaces';

// In points, on US Letter.
const PAGE_WIDTH = 612;
const PAGE_HEIGHT = 792;
const MARGIN = 60;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const FONT_SIZE = 10;
const LINE_HEIGHT = 16;
const LINES_PER_PAGE = Math.floor((PAGE_HEIGHT - 2 * MARGIN) / LINE_HEIGHT);
const PIXELS_PER_POINT = 3;

const toPixels = (points: number): number => points * PIXELS_PER_POINT;

function drawLines(
  canvas: SkCanvas,
  lines: AnswerLine[],
  fonts: Record<TypefaceName, SkFont>,
  paint: SkPaint,
): void {
  canvas.translate(toPixels(MARGIN), toPixels(MARGIN));
  for (const { pieces, hasRuleBelow } of lines) {
    for (const { text, x, typeface } of pieces) {
      canvas.drawText(text, toPixels(x), toPixels(FONT_SIZE + 2), paint, fonts[typeface]);
    }
    canvas.translate(0, toPixels(LINE_HEIGHT));
    if (hasRuleBelow) canvas.drawLine(0, 0, toPixels(CONTENT_WIDTH), 0, paint);
  }
}

/** The pages are images with no text layer, since restored values are never copyable. */
export function buildAnswerPdf(
  { skia, loadTypeface }: ExportRuntime,
  blocks: AnswerBlock[],
): Promise<Uint8Array> {
  return withDisposalScope(async (track) => {
    const loadFont = async (name: TypefaceName): Promise<SkFont> =>
      track(skia.Font(await loadTypeface(name), toPixels(FONT_SIZE)));
    const fonts = {
      regular: await loadFont('regular'),
      semibold: await loadFont('semibold'),
      mono: await loadFont('mono'),
    };
    const paint = track(skia.Paint());
    const lines = layoutAnswer(
      blocks,
      CONTENT_WIDTH,
      (text, typeface) => fonts[typeface].getTextWidth(text) / PIXELS_PER_POINT,
    );
    const pageCount = Math.max(1, Math.ceil(lines.length / LINES_PER_PAGE));
    const size = { width: toPixels(PAGE_WIDTH), height: toPixels(PAGE_HEIGHT) };

    return writePdf(pageCount, async (pageIndex) => {
      const pageLines = lines.slice(pageIndex * LINES_PER_PAGE, (pageIndex + 1) * LINES_PER_PAGE);
      const jpeg = renderJpeg(skia, size, (canvas) => {
        canvas.clear(skia.Color('white'));
        drawLines(canvas, pageLines, fonts, paint);
      });
      return { jpeg, widthPoints: PAGE_WIDTH, heightPoints: PAGE_HEIGHT };
    });
  });
}
