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

/** Reads the pixels of `pdf`, without its text layer. */
export async function recognizePdf(engine: Engine, pdf: Uint8Array): Promise<string> {
  const texts: string[] = [];
  for (const page of await readPdfPages(engine, pdf)) {
    const image = decodeImage(engine.skia, page.bytes);
    texts.push((await engine.recognizer.recognize(image, { textLayer: [] })).text);
    image.dispose();
  }
  return texts.join('\n');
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
