import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { createNodeEngine } from '../../../evaluation/runtime/nodeEngine';
import { restoreAnswerBlocks } from '../../../src/engine/chat/answerBlocks';
import { buildAnswerPdf } from '../../../src/engine/export/answerPdf';
import { burnInPage } from '../../../src/engine/export/burnIn';
import { buildOriginalPdf, buildRedactedPdf } from '../../../src/engine/export/documentExports';
import { convertToJpeg } from '../../../src/engine/imaging/jpegRendering';
import { protectText } from '../../../src/engine/placeholders/protectText';
import { TokenMap } from '../../../src/engine/placeholders/tokenMap';
import { getMarkedText } from '../../../src/engine/redaction/coverage';
import { readSearchableText, recognizePdf } from '../../../test/pdfContents';
import { createAnalyzedPage } from '../../../test/textPages';

let engine;

beforeAll(async () => {
  engine = await createNodeEngine();
});

/** The upper half has `topColor`, and the lower half is white. */
function createImage(topColor = 'white') {
  const create = { width: 200, height: 100, channels: 3, background: topColor };
  return sharp({ create }).extend({ bottom: 100, background: 'white' }).png().toBuffer();
}

const protectPage = (page) => protectText(getMarkedText(page), new TokenMap());
const exportPage = (page) =>
  buildRedactedPdf(engine, [page], [protectPage(page)], () => createImage());

async function burnInMarkup(markup, topColor) {
  const page = createAnalyzedPage(markup);
  return burnInPage(engine, await createImage(topColor), page, protectPage(page));
}

async function getSearchableText(markup) {
  return readSearchableText(await exportPage(createAnalyzedPage(markup)));
}

describe('a burned-in page', () => {
  test('does not depend on the pixels under a covered value', async () => {
    expect(await burnInMarkup('{name:Ada}\nowe', 'red')).toEqual(
      await burnInMarkup('{name:Ada}\nowe', 'blue'),
    );
  });

  test('keeps the pixels under a shown value', async () => {
    const pixels = await sharp(await burnInMarkup('{!name:Ada}\nowe', 'red'))
      .raw()
      .toBuffer();
    expect([...pixels.subarray(0, 3)].map((level) => level > 128)).toEqual([true, false, false]);
  });
});

describe('a redacted PDF', () => {
  test('has the protected text as its text layer', async () => {
    expect(await getSearchableText('To:{name:Ada Byron}, who\nowes {!account:7730} today')).toBe(
      'To:[NAME_1], who owes 7730 today',
    );
  });

  test('keeps a letter outside its font searchable without the accent', async () => {
    expect(await getSearchableText('café Dvořák 日本')).toBe('café Dvorák');
  });

  test('has no document information', async () => {
    const pdf = await PDFDocument.load(await exportPage(createAnalyzedPage('Text')), {
      updateMetadata: false,
    });
    expect(pdf.context.trailerInfo.Info).toBeUndefined();
  });
});

test.each([
  ['redacted', exportPage],
  ['original', (page) => buildOriginalPdf(engine.skia, [page], () => createImage())],
])('a page of the %s PDF keeps its physical size', async (_, buildPdf) => {
  const page = { ...createAnalyzedPage('Text'), widthPoints: 226, heightPoints: 900 };
  const pdf = await PDFDocument.load(await buildPdf(page));
  expect(pdf.getPage(0).getSize()).toEqual({ width: 226, height: 900 });
});

describe('an original PDF', () => {
  const exportOriginal = async (image) =>
    Buffer.from(
      await buildOriginalPdf(engine.skia, [createAnalyzedPage('Text')], async () => image),
    );

  test('holds a stored JPEG without encoding it again', async () => {
    const jpeg = await sharp(await createImage('red'))
      .jpeg()
      .toBuffer();
    expect((await exportOriginal(jpeg)).includes(jpeg)).toBe(true);
  });

  test('holds no EXIF data of an imported photo', async () => {
    const photo = await sharp(await createImage())
      .withExif({ IFD0: { Artist: 'Odette' } })
      .jpeg()
      .toBuffer();
    const { bytes } = await (await engine.importer.open(photo)).renderPage(0);
    expect(photo.includes('Odette')).toBe(true);
    expect((await exportOriginal(bytes)).includes('Odette')).toBe(false);
  });
});

test('an exported JPG has no EXIF data', async () => {
  const photo = await sharp(await createImage())
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect((await sharp(convertToJpeg(engine.skia, photo)).metadata()).exif).toBeUndefined();
});

describe('an answer PDF', () => {
  const entries = [{ placeholder: '[NAME_1]', value: 'Odette Marchbanks' }];
  const exportAnswer = (answer) => buildAnswerPdf(engine, restoreAnswerBlocks(answer, entries));

  test('shows the restored value', async () => {
    const pdf = await exportAnswer('| Tenant | Rent |\n| - | - |\n| [NAME_1] | 900 |');
    expect(await recognizePdf(engine, pdf)).toContain('Odette Marchbanks');
  });

  test('has no text to copy', async () => {
    expect(await readSearchableText(await exportAnswer('[NAME_1] pays.'))).toBe('');
  });

  test('continues a long answer on a second page', async () => {
    const pdf = await PDFDocument.load(await exportAnswer('A paragraph.\n\n'.repeat(30)));
    expect(pdf.getPageCount()).toBe(2);
  });
});
