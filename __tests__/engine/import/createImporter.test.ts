import fc from 'fast-check';
import { createNodeEngine } from '../../../evaluation/runtime/nodeEngine';
import { drawImage } from '../../../src/engine/imaging/pageImage';
import { createImporter } from '../../../src/engine/import/createImporter';
import { ImportError } from '../../../src/engine/import/importer';
import { MAX_FILE_BYTES } from '../../../src/engine/limits';
import { drawPage } from '../../../test/recognition/drawnPages';
import { readFixture } from '../../../test/recognition/fixtureFiles';

const SKIA_FORMATS = { jpeg: 3, png: 4, webp: 6 };

let engine;

beforeAll(async () => {
  engine = await createNodeEngine();
});

function encodeImage(format, quality = 90) {
  const size = { width: 300, height: 150 };
  const image = drawImage(engine.skia, size, (canvas) => canvas.clear(engine.skia.Color('tan')));
  return Buffer.from(image.encodeToBytes(SKIA_FORMATS[format], quality));
}

function createHeicHeader(width, height) {
  const header = Buffer.from(
    `\0\0\0\x10ftypheic\0\0\0\0\0\0\0\x14ispe${'\0'.repeat(12)}`,
    'latin1',
  );
  header.writeUInt32BE(width, 28);
  header.writeUInt32BE(height, 32);
  return header;
}

async function renderFirstPage(bytes, importer = engine.importer) {
  const source = await importer.open(bytes);
  return source.renderPage(0).finally(() => source.close());
}

describe('refusals', () => {
  test.each([
    ['empty.pdf', 'empty-file'],
    ['truncated.pdf', 'corrupt-file'],
    ['letter.rtf', 'unsupported-format'],
    ['password-missing.pdf', 'password-required'],
    ['poster-144-megapixels.png', 'size-limit'],
  ])('%s is refused as %s', async (name, code) => {
    await expect(engine.importer.open(readFixture(name))).rejects.toMatchObject({ code });
  });

  test('a wrong password is asked for again', async () => {
    const opening = engine.importer.open(readFixture('user-password.pdf'), 'autumn');
    await expect(opening).rejects.toMatchObject({ code: 'password-required' });
  });

  test('a file past the byte limit is refused', async () => {
    const opening = engine.importer.open(new Uint8Array(MAX_FILE_BYTES + 1));
    await expect(opening).rejects.toMatchObject({ code: 'size-limit' });
  });

  test.each(['skewed.jpg', 'transparent.png', 'download.webp'])(
    'half of %s is refused, not shown in part',
    async (name) => {
      const bytes = readFixture(name);
      const rendering = renderFirstPage(bytes.slice(0, bytes.length / 2));
      await expect(rendering).rejects.toMatchObject({ code: 'corrupt-file' });
    },
  );

  test('a damaged file gives a page or an ImportError', async () => {
    const files = [
      readFixture('crop-box.pdf'),
      ...Object.keys(SKIA_FORMATS).map((format) => encodeImage(format)),
    ];
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 8 });
    const property = fc.asyncProperty(fc.constantFrom(...files), damage, async (file, changes) => {
      const bytes = Uint8Array.from(file);
      for (const [offset, value] of changes) bytes[offset % bytes.length] = value;
      await renderFirstPage(bytes).then(
        (page) => expect(page.width).toBeGreaterThan(0),
        (error) => expect(error).toBeInstanceOf(ImportError),
      );
    });
    await fc.assert(property, { seed: 7, numRuns: 60 });
  });
});

describe('images', () => {
  test.each([
    ['jpeg', 90],
    ['png', 100],
    ['webp', 90],
    ['webp', 100],
  ])('a %s file of quality %d keeps its size', async (format, quality) => {
    const page = await renderFirstPage(encodeImage(format, quality));
    expect(page).toMatchObject({ width: 300, height: 150 });
  });

  test('the format comes from the content', async () => {
    const source = await engine.importer.open(readFixture('png-named-jpg.jpg'));
    expect(source.format).toBe('png');
  });

  test('the EXIF orientation is applied', async () => {
    const page = await renderFirstPage(readFixture('exif-orientation.jpg'));
    expect(page).toMatchObject({ width: 1700, height: 2200, widthPoints: 612, heightPoints: 792 });
  });

  test('metadata and appended data of a JPEG are removed', async () => {
    const jpeg = encodeImage('jpeg');
    const segments = Buffer.from('\xff\xe1\0\x08secret\xff\xfe\0\x08secret', 'latin1');
    const file = Buffer.concat([jpeg.subarray(0, 2), segments, jpeg.subarray(2), segments]);
    const { bytes } = await renderFirstPage(file);
    expect(Buffer.from(bytes).includes('secret')).toBe(false);
  });

  test("a scanner's declared resolution gives the physical size", async () => {
    const jpeg = encodeImage('jpeg');
    jpeg.set([1, 0, 150, 0, 150], jpeg.indexOf('JFIF') + 7);
    expect(await renderFirstPage(jpeg)).toMatchObject({ widthPoints: 144, heightPoints: 72 });
  });
});

describe('HEIC', () => {
  test("it goes through the platform's decoder", async () => {
    const importer = createImporter({ ...engine, convertHeic: async () => encodeImage('jpeg') });
    expect((await renderFirstPage(createHeicHeader(300, 150), importer)).width).toBe(300);
  });

  test('it is unsupported without a decoder', async () => {
    const opening = engine.importer.open(createHeicHeader(300, 150));
    await expect(opening).rejects.toMatchObject({ code: 'unsupported-format' });
  });

  test('its pixel limit is checked before decoding', async () => {
    const opening = engine.importer.open(createHeicHeader(16_000, 12_000));
    await expect(opening).rejects.toMatchObject({ code: 'size-limit' });
  });
});

describe('PDFs', () => {
  test('a Letter page is rendered at 200 dpi and keeps its physical size', async () => {
    const page = await drawPage(engine, () => {});
    expect(page).toMatchObject({ width: 1700, height: 2200, widthPoints: 612, heightPoints: 792 });
  });

  test('a poster is rendered at a bounded size', async () => {
    const { width, height } = await drawPage(engine, (page) => page.setSize(14_400, 14_400));
    expect(width * height).toBeLessThan(13_100_000);
  });

  test('a page past the batch limit can be rendered, for a page range', async () => {
    const source = await engine.importer.open(readFixture('51-pages.pdf'));
    expect((await source.renderPage(50)).width).toBeGreaterThan(0);
  });

  test('a closed document renders nothing', async () => {
    const source = await engine.importer.open(readFixture('crop-box.pdf'));
    await source.close();
    await expect(source.renderPage(0)).rejects.toThrow('after close()');
  });

  test('the text layer has boxes in fractions from the top left', async () => {
    const { textLayer } = await drawPage(engine, (page) =>
      page.drawText('Hello', { x: 306, y: 594 }),
    );
    const [{ text, box }] = textLayer;
    expect([text, box.x, box.y + box.h]).toEqual([
      'Hello',
      expect.closeTo(0.5),
      expect.closeTo(0.25),
    ]);
  });
});
