import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import { analyzeFile, exportFile } from '../../evaluation/runtime/fileRedaction';
import { createNodeEngine } from '../../evaluation/runtime/nodeEngine';
import expectations from '../../test/fixtures/files/expected.json';
import { readSearchableText, recognizePdf } from '../../test/pdfContents';
import { readFixture } from '../../test/recognition/fixtureFiles';

let engine;

beforeAll(async () => {
  engine = await createNodeEngine();
});

function normalizeText(text) {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findValues(text, values) {
  return values.filter((value) => normalizeText(text).includes(normalizeText(value)));
}

async function redactFixture(name) {
  const file = await analyzeFile(engine, readFixture(name), {
    password: expectations[name].password,
  });
  return { pageCount: file.pages.length, ...(await exportFile(engine, file)) };
}

describe('ordinary files', () => {
  const acceptedNames = Object.keys(expectations).filter((name) => !expectations[name].refusal);

  test.each(acceptedNames)('the protected text of %s has only what is to be kept', async (name) => {
    const { covered, kept, pageCount } = expectations[name];
    const result = await redactFixture(name);
    expect(findValues(result.text, [...covered, ...kept])).toEqual(kept);
    expect(result.pageCount).toBe(pageCount);
  });

  test('a PDF past the page limit is refused, not cut', async () => {
    await expect(redactFixture('51-pages.pdf')).rejects.toMatchObject({ code: 'page-limit' });
  });
});

describe.each(['metadata-and-attachment.pdf', 'sideways-scan.pdf'])('the export of %s', (name) => {
  const { covered, kept } = expectations[name];
  let pdf;

  beforeAll(async () => {
    ({ pdf } = await redactFixture(name));
  });

  test('shows no covered value in its pixels', async () => {
    expect(findValues(await recognizePdf(engine, pdf), [...covered, ...kept])).toEqual(kept);
  });

  test('has no covered value in its text layer', async () => {
    expect(findValues(await readSearchableText(pdf), [...covered, ...kept])).toEqual(kept);
  });

  test('has no covered value in its bytes or its decompressed streams', async () => {
    const { context } = await PDFDocument.load(pdf);
    const streams = context
      .enumerateIndirectObjects()
      .map(([, object]) => object)
      .filter((object) => object instanceof PDFRawStream && !object.dict.has(PDFName.of('Width')))
      .map((stream) => decodePDFRawStream(stream).decode());
    const words = covered.flatMap((value) => value.split(' '));
    const encodings = words.flatMap((word) => [word, Buffer.from(word).toString('hex')]);
    expect(findValues(Buffer.concat([pdf, ...streams]).toString('latin1'), encodings)).toEqual([]);
  });
});
