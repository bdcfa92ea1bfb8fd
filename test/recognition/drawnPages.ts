import { PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import type { NodeEngine } from '../../evaluation/runtime/nodeEngine';
import { withDecodedImage } from '../../src/engine/imaging/jpegRendering';
import { decodeImage, readRgbaPixels } from '../../src/engine/imaging/pageImage';
import { containsPoint } from '../../src/engine/recognition/textLine';
import type { Box } from '../../src/types/geometry';
import type { PageImage, PageText } from '../../src/types/page';

/** Renders a Letter page whose default font is Helvetica at 11 points. */
export async function drawPage(
  engine: NodeEngine,
  draw: (page: PDFPage) => unknown,
): Promise<PageImage> {
  const document = await PDFDocument.create();
  const page = document.addPage([612, 792]);
  page.setFontSize(11);
  page.setLineHeight(14);
  await draw(page);
  const source = await engine.importer.open(await document.save());
  return source.renderPage(0).finally(() => source.close());
}

export function recognizePage(
  engine: NodeEngine,
  page: PageImage,
  signal?: AbortSignal,
): Promise<PageText> {
  const image = decodeImage(engine.skia, page.bytes);
  return engine.recognizer.recognize(image, page, signal).finally(() => image.dispose());
}

/** Returns the share of the dark pixels of `page` that lie under `boxes`. */
export function measureInkCoverage(engine: NodeEngine, page: PageImage, boxes: Box[]): number {
  const pixels = withDecodedImage(engine.skia, page.bytes, readRgbaPixels);
  let [inkCount, coveredCount] = [0, 0];
  for (let index = 0; index < page.width * page.height; index++) {
    if (pixels[index * 4] > 100) continue;
    const x = ((index % page.width) + 0.5) / page.width;
    const y = (Math.floor(index / page.width) + 0.5) / page.height;
    inkCount++;
    if (boxes.some((box) => containsPoint(box, { x, y }))) coveredCount++;
  }
  return coveredCount / inkCount;
}
