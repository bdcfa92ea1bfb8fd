import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import type { Engine } from '../src/engine/engine';
import { decodeImage } from '../src/engine/imaging/pageImage';
import type { PageImage } from '../src/types/page';

export async function readPdfPages(engine: Engine, pdf: Uint8Array): Promise<PageImage[]> {
  const source = await engine.importer.open(pdf);
  const pages: PageImage[] = [];
  for (let index = 0; index < source.pageCount; index += 1)
    pages.push(await source.renderPage(index));
  await source.close();
  return pages;
}

/** Reads `page` without its text layer. */
export async function recognizePixels(engine: Engine, page: PageImage): Promise<string> {
  const image = decodeImage(engine.skia, page.bytes);
  const { text } = await engine.recognizer.recognize(image, []);
  image.dispose();
  return text;
}

/** Returns the operands of the text operators of a PDF that the app wrote. */
export async function readSearchableText(pdf: Uint8Array): Promise<string> {
  const { context } = await PDFDocument.load(pdf);
  const contentStreams = context
    .enumerateIndirectObjects()
    .flatMap(([, object]) =>
      object instanceof PDFRawStream && !object.dict.has(PDFName.of('Width'))
        ? [decodePDFRawStream(object).decode()]
        : [],
    );
  const operands =
    Buffer.concat(contentStreams)
      .toString()
      .match(/(?<=<)\w+(?=> Tj)/g) ?? [];
  return Buffer.from(operands.join(''), 'hex').toString('latin1').trim();
}
