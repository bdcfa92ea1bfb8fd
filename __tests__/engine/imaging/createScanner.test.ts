import sharp from 'sharp';
import { getIntersectionOverUnion } from '../../../evaluation/imaging/measurements';
import { createNodeEngine } from '../../../evaluation/runtime/nodeEngine';
import { createScanner } from '../../../src/engine/imaging/createScanner';
import { FULL_FRAME } from '../../../src/engine/imaging/scanner';
import { breakModel } from '../../../test/brokenInference';

const toQuad = (...points) => points.map(([x, y]) => ({ x, y }));
const PAGE = toQuad([0.2, 0.15], [0.82, 0.18], [0.9, 0.85], [0.12, 0.82]);
const TEXT = Array.from(
  { length: 12 },
  (_, row) =>
    `<path d="M.3 ${0.3 + row * 0.02}H.7" stroke="#222" stroke-width=".006" stroke-dasharray=".006 .004"/>`,
).join('');
const RED_MARK = '<rect x=".25" y=".2" width=".1" height=".07" fill="#d02020"/>';
const SHADOW = '<rect y=".6" width="1" height="1" opacity=".45"/>';

let engine;

beforeAll(async () => {
  engine = await createNodeEngine();
});

async function drawPhoto({ corners = PAGE, desk = '#6b4a2f', content = TEXT, blur = 0.4 } = {}) {
  const points = corners.map(({ x, y }) => `${x},${y}`).join(' ');
  const svg = `<svg width="600" height="800" viewBox="0 0 1 1" preserveAspectRatio="none">
    <rect width="1" height="1" fill="${desk}"/><polygon points="${points}" fill="#e6e2da"/>${content}
  </svg>`;
  return new Uint8Array(await sharp(Buffer.from(svg)).blur(blur).jpeg({ quality: 92 }).toBuffer());
}

async function renderPage(adjustments, maxSide?) {
  const photo = await drawPhoto({ content: TEXT + RED_MARK + SHADOW });
  const defaults = { corners: PAGE, filter: 'photo', rotation: 0 };
  return engine.scanner.renderPage(photo, { ...defaults, ...adjustments }, maxSide);
}

async function readColor(page, x, y) {
  const [left, top] = [Math.floor(x * page.width), Math.floor(y * page.height)];
  const pixel = sharp(page.bytes).extract({ left, top, width: 1, height: 1 });
  const [red, green, blue] = await pixel.raw().toBuffer();
  return { red, green, blue };
}

function createBrokenScanner(assetPath) {
  return createScanner({ ...engine, inference: breakModel(engine.inference, assetPath) });
}

describe('inspectPhoto', () => {
  test('the corners start at the top left and run clockwise', async () => {
    const { corners } = await engine.scanner.inspectPhoto(await drawPhoto());
    expect(corners).toEqual(
      PAGE.map(({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) })),
    );
  });

  test.each([
    ['on a desk of nearly its own color', { desk: '#dedbd6' }],
    ['with a shadow across it', { content: TEXT + SHADOW }],
    [
      'with a corner out of frame',
      { corners: toQuad([0.25, 0.1], [1.08, 0.25], [0.8, 0.9], [0.05, 0.7]) },
    ],
    [
      'with a thumb on a side',
      { content: `${TEXT}<ellipse cx=".14" cy=".6" rx=".1" ry=".035" fill="#c98f6d"/>` },
    ],
  ])('a page %s is found', async (_, options) => {
    const { corners } = await engine.scanner.inspectPhoto(await drawPhoto(options));
    expect(getIntersectionOverUnion(corners, options.corners ?? PAGE)).toBeGreaterThan(0.97);
  });

  test('an empty desk has no corners', async () => {
    const photo = await drawPhoto({ corners: [], content: '' });
    expect((await engine.scanner.inspectPhoto(photo)).corners).toBeNull();
  });

  test('a page that fills the frame has no corners', async () => {
    const photo = await drawPhoto({ corners: FULL_FRAME });
    expect((await engine.scanner.inspectPhoto(photo)).corners).toBeNull();
  });

  test('a photo of one pixel has no corners', async () => {
    const photo = await sharp(await drawPhoto())
      .resize(1, 1)
      .toBuffer();
    expect((await engine.scanner.inspectPhoto(photo)).corners).toBeNull();
  });

  test.each([
    ['sharp', {}, false],
    ['blank', { content: '' }, false],
    ['defocused', { blur: 2.5 }, true],
  ])('the blur hint of a %s page', async (_, options, expected) => {
    expect((await engine.scanner.inspectPhoto(await drawPhoto(options))).isBlurred).toBe(expected);
  });

  test.each(['page-finder.onnx', 'edge-fit.onnx', 'sharpness.onnx'])(
    'a broken %s is reported',
    async (assetPath) => {
      const inspection = createBrokenScanner(assetPath).inspectPhoto(await drawPhoto());
      await expect(inspection).rejects.toThrow(`${assetPath} failed`);
    },
  );
});

describe('renderPage', () => {
  test('no desk remains at a corner', async () => {
    expect((await readColor(await renderPage({}), 0.99, 0.01)).blue).toBeGreaterThan(200);
  });

  test('the Photo filter keeps a shadow', async () => {
    expect((await readColor(await renderPage({}), 0.5, 0.9)).green).toBeLessThan(140);
  });

  test('the Document filter turns shaded paper white', async () => {
    const page = await renderPage({ filter: 'document' });
    expect((await readColor(page, 0.5, 0.9)).blue).toBeGreaterThan(250);
  });

  test('the Document filter keeps a colored mark', async () => {
    const { red, green } = await readColor(await renderPage({ filter: 'document' }), 0.17, 0.14);
    expect(red - green).toBeGreaterThan(150);
  });

  test.each([
    [90, 'top right', 0.86, 0.17],
    [180, 'bottom right', 0.83, 0.86],
    [270, 'bottom left', 0.14, 0.83],
  ])('a rotation by %i degrees moves the top left to the %s', async (rotation, _, x, y) => {
    const { red, green } = await readColor(await renderPage({ rotation }), x, y);
    expect(red - green).toBeGreaterThan(150);
  });

  test('a quarter turn swaps the width and the height', async () => {
    const { width, height } = await renderPage({});
    expect(await renderPage({ rotation: 90 })).toMatchObject({ width: height, height: width });
  });

  test.each(['photo', 'document'])(
    'the %s filter leaves white what is out of frame',
    async (filter) => {
      const corners = [{ x: -0.2, y: 0.15 }, ...PAGE.slice(1)];
      const page = await renderPage({ corners, filter });
      expect(await readColor(page, 0.02, 0.02)).toEqual({ red: 255, green: 255, blue: 255 });
    },
  );

  test('maxSide bounds the longer side', async () => {
    const { width, height } = await renderPage({}, 200);
    expect(Math.max(width, height)).toBe(200);
  });

  test('crossed corners are refused', async () => {
    const corners = [PAGE[1], PAGE[0], PAGE[2], PAGE[3]];
    await expect(renderPage({ corners })).rejects.toThrow(RangeError);
  });

  test.each(['rectifier.onnx', 'paper-color.onnx', 'document-filter.onnx'])(
    'a broken %s is reported',
    async (assetPath) => {
      const adjustments = { corners: PAGE, filter: 'document', rotation: 0 } as const;
      const page = createBrokenScanner(assetPath).renderPage(await drawPhoto(), adjustments);
      await expect(page).rejects.toThrow(`${assetPath} failed`);
    },
  );
});
