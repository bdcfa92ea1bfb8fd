import { degrees, grayscale } from '@cantoo/pdf-lib';
import { toBuffer } from 'bwip-js/node';
import { decodeBarcodes } from '../../../evaluation/imaging/barcodes';
import { createPaint, loadFont } from '../../../evaluation/imaging/drawing';
import {
  CARD_LAYOUTS,
  generateCardFile,
  PORTRAITS,
} from '../../../evaluation/imaging/evaluateFaces';
import { measureCoverage } from '../../../evaluation/imaging/measurements';
import { analyzeFile } from '../../../evaluation/runtime/fileRedaction';
import { createNodeEngine } from '../../../evaluation/runtime/nodeEngine';
import { createEngine } from '../../../src/engine/engine';
import { burnInPage } from '../../../src/engine/export/burnIn';
import { withDisposalScope } from '../../../src/engine/imaging/disposal';
import { renderJpeg } from '../../../src/engine/imaging/jpegRendering';
import { analyzePage } from '../../../src/engine/redaction/analyzePage';
import { getMarkedText } from '../../../src/engine/redaction/coverage';
import { hasReadableText } from '../../../src/engine/review/readability';
import { breakModel } from '../../../test/brokenInference';
import { drawPage, measureInkCoverage } from '../../../test/recognition/drawnPages';

const SENTENCE = 'Please keep this statement with the rest of your records.';
const ENCODED_TEXT = '531428867';
const SCRAWL =
  'M0 0c30 -36 -4 -40 8 2c14 -16 0 -14 8 -1c12 -30 -2 -26 7 0c10 -13 0 -12 7 1c-2 22 -14 20 7 -1' +
  'c12 -14 0 -13 8 0c16 -32 -2 -30 7 0c9 -12 1 -11 7 0q12 2 26 -9';

const HAND_FONT = '@expo-google-fonts/la-belle-aurore/400Regular/LaBelleAurore_400Regular.ttf';

const emptyRecognizer = { recognize: async () => ({ text: '', words: [], rotation: 0 }) };
let engine;

beforeAll(async () => {
  engine = await createNodeEngine();
});

function drawSentence(page) {
  page.drawText(SENTENCE, { x: 72, y: 720 });
}

function drawScrawl(page) {
  page.drawSvgPath(SCRAWL, { x: 100, y: 600, borderWidth: 0.9 });
}

async function drawBarcode(page, bcid, scale = 1) {
  const image = await page.doc.embedPng(await toBuffer({ bcid, text: ENCODED_TEXT, scale: 8 }));
  page.drawImage(image, { x: 72, y: 300, ...image.scale(scale / 8) });
}

async function analyzeDrawing(draw, analyzers = engine) {
  const image = await drawPage(engine, draw);
  return { image, page: await analyzePage(analyzers, 'page', image) };
}

const listSubtypes = (page) => page.detections.map(({ subtype }) => subtype);
const listBoxes = (page) => page.detections.flatMap(({ boxes }) => boxes);
const listCoveredText = (page) => getMarkedText(page).marks.map(({ value }) => value);
const generateCard = (layout) => generateCardFile(engine, PORTRAITS[1], CARD_LAYOUTS[layout]);

describe('codes', () => {
  test.each([
    ['qrcode', 1],
    ['qrcode', 9],
    ['datamatrix', 0.7],
    ['pdf417', 1.2],
    ['code128', 1.2],
  ])('a %s at scale %d decodes from the page and not from the export', async (bcid, scale) => {
    const { image, page } = await analyzeDrawing((pdfPage) => drawBarcode(pdfPage, bcid, scale));
    expect(await decodeBarcodes(image.bytes)).toContain(ENCODED_TEXT);
    expect(await decodeBarcodes(await burnInPage(engine, image.bytes, page, []))).toEqual([]);
  });

  test('a page with only a code has no readable text', async () => {
    const { page } = await analyzeDrawing((pdfPage) => drawBarcode(pdfPage, 'qrcode'));
    expect(hasReadableText(page)).toBe(false);
  });
});

describe('signatures', () => {
  test('a scrawl is a covered region of type other', async () => {
    const { page } = await analyzeDrawing(drawScrawl);
    expect(page.detections).toContainEqual(
      expect.objectContaining({ type: 'other', subtype: 'signature', value: '', redacted: true }),
    );
  });

  test.each([0, 90, 180])('all its ink is covered on a page turned by %d°', async (angle) => {
    const drawTurnedScrawl = (pdfPage) => {
      pdfPage.setRotation(degrees(angle));
      drawScrawl(pdfPage);
    };
    const { page } = await analyzeDrawing((pdfPage) => {
      drawSentence(pdfPage);
      drawTurnedScrawl(pdfPage);
    });
    const scrawlImage = await drawPage(engine, drawTurnedScrawl);
    expect(measureInkCoverage(engine, scrawlImage, listBoxes(page))).toBe(1);
  });

  test('an amount that touches it stays visible', async () => {
    const { page } = await analyzeDrawing((pdfPage) => {
      drawScrawl(pdfPage);
      pdfPage.drawText('$4,218.75', { x: 142, y: 585 });
    });
    expect(page.analysis.pageText.text).toContain('$4,218.75');
    expect(listCoveredText(page).join()).not.toContain('218');
  });
});

test('a handwritten note in which nothing was read is covered', async () => {
  const bytes = await withDisposalScope((track) => {
    const context = { skia: engine.skia, track };
    const font = loadFont(context, HAND_FONT, 44);
    return renderJpeg(engine.skia, { width: 1700, height: 1100 }, (canvas) => {
      canvas.clear(engine.skia.Color('white'));
      for (const y of [200, 260, 320, 380])
        canvas.drawText(SENTENCE, y - 80, y, createPaint(context, 'navy'), font);
    });
  });
  const image = { bytes, width: 1700, height: 1100, textLayer: [] };
  const page = await analyzePage({ ...engine, recognizer: emptyRecognizer }, 'page', image);
  expect(measureInkCoverage(engine, image, listBoxes(page))).toBeGreaterThan(0.99);
});

describe('print', () => {
  test('text, rules, check boxes and a logo stay visible', async () => {
    const { page } = await analyzeDrawing((pdfPage) => {
      drawSentence(pdfPage);
      pdfPage.drawSvgPath('M0 0h400M0 20h10v10h-10zM40 20h10v10h-10zM42 25l3 3l6 -10', {
        x: 72,
        y: 700,
        borderWidth: 1,
      });
      pdfPage.drawCircle({ x: 500, y: 730, size: 18 });
    });
    expect(page.detections).toEqual([]);
  });

  test('a line that recognition missed is covered', async () => {
    const { image, page } = await analyzeDrawing(drawSentence, {
      ...engine,
      recognizer: emptyRecognizer,
    });
    expect(measureInkCoverage(engine, image, listBoxes(page))).toBe(1);
  });

  test.each([
    ['nearly white words are covered', 0.97, ['send the whole report']],
    ['light gray words stay visible', 0.85, []],
  ])('%s', async (_, level, expected) => {
    const { page } = await analyzeDrawing((pdfPage) => {
      drawSentence(pdfPage);
      pdfPage.drawText('send the whole report', { x: 72, y: 600, color: grayscale(level) });
    });
    expect(listCoveredText(page)).toEqual(expected);
  });

  test('a blank page has no regions', async () => {
    expect((await analyzeDrawing(() => {})).page.detections).toEqual([]);
  });
});

describe('faces', () => {
  test.each(Object.keys(CARD_LAYOUTS))('the face on a %s card is covered', async (layout) => {
    const { file, face } = await generateCard(layout);
    const [page] = (await analyzeFile(engine, file)).pages;
    expect(listSubtypes(page)).toContain('face');
    expect(measureCoverage(page, face)).toBe(1);
  });
});

test.each(['graphics-segmenter.onnx', 'face-detector.onnx'])(
  'a broken %s fails the page',
  async (assetPath) => {
    const inference = breakModel(engine.inference, assetPath);
    const { file } = await generateCard('cropped');
    await expect(analyzeFile(createEngine({ ...engine, inference }), file)).rejects.toThrow(
      `${assetPath} failed`,
    );
  },
);
