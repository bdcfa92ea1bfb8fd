import { PDFDocument } from '@cantoo/pdf-lib';
import { embedJpeg } from '../../../src/engine/export/pdfImage';
import { readFixture } from '../../../test/recognition/fixtureFiles';

async function buildPdf(embedImage) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.addPage().drawImage(await embedImage(pdf, readFixture('skewed.jpg')));
  return pdf.save({ useObjectStreams: false });
}

test("embedJpeg gives the same file as the library's method", async () => {
  const expected = await buildPdf((pdf, jpeg) => pdf.embedJpg(jpeg));
  expect(Buffer.compare(await buildPdf(embedJpeg), expected)).toBe(0);
});
