import type { AnswerBlock } from '../../types/chat';
import { renderJpeg } from '../imaging/jpegRendering';
import { layoutAnswer } from './answerLayout';
import { writePdf } from './pdfWriter';
import type { ExportRuntime } from './typefaces';

// In points, on US Letter.
const PAGE_WIDTH = 612;
const PAGE_HEIGHT = 792;
const MARGIN = 60;
const FONT_SIZE = 10;
const LINE_HEIGHT = 16;
const LINES_PER_PAGE = Math.floor((PAGE_HEIGHT - 2 * MARGIN) / LINE_HEIGHT);
const PIXELS_PER_POINT = 3;

/** The pages are images with no text layer, since restored values are never copyable. */
export async function buildAnswerPdf(
  { skia, loadTypeface }: ExportRuntime,
  blocks: AnswerBlock[],
): Promise<Uint8Array> {
  const toPixels = (points: number): number => points * PIXELS_PER_POINT;
  const fonts = {
    regular: skia.Font(await loadTypeface('regular'), toPixels(FONT_SIZE)),
    semibold: skia.Font(await loadTypeface('semibold'), toPixels(FONT_SIZE)),
    mono: skia.Font(await loadTypeface('mono'), toPixels(FONT_SIZE)),
  };
  const paint = skia.Paint();
  const contentWidth = PAGE_WIDTH - 2 * MARGIN;
  const lines = layoutAnswer(
    blocks,
    contentWidth,
    (text, typeface) => fonts[typeface].getTextWidth(text) / PIXELS_PER_POINT,
  );
  const pageCount = Math.max(1, Math.ceil(lines.length / LINES_PER_PAGE));
  const size = { width: toPixels(PAGE_WIDTH), height: toPixels(PAGE_HEIGHT) };

  try {
    return await writePdf(pageCount, async (pageIndex) => {
      const pageLines = lines.slice(pageIndex * LINES_PER_PAGE, (pageIndex + 1) * LINES_PER_PAGE);
      const jpeg = renderJpeg(skia, size, (canvas) => {
        canvas.clear(skia.Color('white'));
        canvas.translate(toPixels(MARGIN), toPixels(MARGIN));
        for (const { pieces, hasRuleBelow } of pageLines) {
          for (const { text, x, typeface } of pieces) {
            canvas.drawText(text, toPixels(x), toPixels(FONT_SIZE + 2), paint, fonts[typeface]);
          }
          canvas.translate(0, toPixels(LINE_HEIGHT));
          if (hasRuleBelow) canvas.drawLine(0, 0, toPixels(contentWidth), 0, paint);
        }
      });
      return { jpeg, widthPoints: PAGE_WIDTH, heightPoints: PAGE_HEIGHT };
    });
  } finally {
    for (const resource of [paint, ...Object.values(fonts)]) resource.dispose();
  }
}
