import { rgb } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { createNodeEngine } from '../../../evaluation/runtime/nodeEngine';
import { rotatePageClockwise } from '../../../src/engine/imaging/jpegRendering';
import { decodeImage } from '../../../src/engine/imaging/pageImage';
import { findInkedRows } from '../../../src/engine/import/inkedRows';
import { createGrayPageReader } from '../../../src/engine/recognition/grayPage';
import { drawPage } from '../../../test/recognition/drawnPages';

const WIDTH = 7;
const HEIGHT = 1000;

function createPixels(inkedByteOffsets) {
  const bytes = new Uint8Array(WIDTH * HEIGHT * 4).fill(255);
  for (const offset of inkedByteOffsets) bytes[offset] = 254;
  return new Int32Array(bytes.buffer);
}

describe('findInkedRows', () => {
  test('includes every row with a channel below white', () => {
    const offsetLists = fc.array(fc.nat(WIDTH * HEIGHT * 4 - 1), { minLength: 1 });
    fc.assert(
      fc.property(offsetLists, (offsets) => {
        const ranges = findInkedRows(createPixels(offsets), WIDTH);
        const rows = offsets.map((offset) => Math.floor(offset / 4 / WIDTH));
        expect(
          rows.filter((row) => !ranges.some(({ top, bottom }) => row >= top && row < bottom)),
        ).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  test('joins near rows and leaves out a long white stretch', () => {
    const pixels = createPixels([20, 70, 900].map((row) => row * WIDTH * 4));
    expect(findInkedRows(pixels, WIDTH)).toEqual([
      { top: 16, bottom: 80 },
      { top: 896, bottom: 912 },
    ]);
  });
});

describe('a rendered PDF page', () => {
  let engine;
  let page;

  beforeAll(async () => {
    engine = await createNodeEngine();
    page = await drawPage(engine, (pdf) => {
      pdf.drawText('Statement', { x: 72, y: 700 });
      pdf.drawRectangle({ x: 72, y: 300, width: 200, height: 150, color: rgb(0.8, 0.8, 0.8) });
      pdf.drawText('Page 1', { x: 72, y: 1 });
    });
  });

  async function readGrayPixels(inkedRows?) {
    const image = decodeImage(engine.skia, page.bytes);
    const { levels } = await createGrayPageReader(engine.inference)(image, inkedRows);
    image.dispose();
    return Buffer.concat(levels.map((level) => level.image.data));
  }

  test('has one range for each part that stands apart', () => {
    expect(page.inkedRows).toHaveLength(3);
  });

  test('has the same gray pixels when only its inked rows are read', async () => {
    expect(Buffer.compare(await readGrayPixels(page.inkedRows), await readGrayPixels())).toBe(0);
  });

  test('loses its inked rows when it is rotated', () => {
    expect(rotatePageClockwise(engine.skia, page).inkedRows).toBeUndefined();
  });
});
