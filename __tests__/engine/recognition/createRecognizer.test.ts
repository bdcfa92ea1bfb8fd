import { degrees, grayscale } from '@cantoo/pdf-lib';
import { createNodeEngine } from '../../../evaluation/runtime/nodeEngine';
import { renderJpeg } from '../../../src/engine/imaging/jpegRendering';
import { createRecognizer } from '../../../src/engine/recognition/createRecognizer';
import { getSpanBoxes } from '../../../src/engine/recognition/spanBoxes';
import { CanceledError } from '../../../src/engine/runtime/scheduling';
import { breakModel } from '../../../test/brokenInference';
import { drawPage, measureInkCoverage, recognizePage } from '../../../test/recognition/drawnPages';

const PARAGRAPH = [
  'Please keep this statement with the rest of your records.',
  'The balance of $4,218.75 is due at the end of the month.',
].join('\n');

let engine;

beforeAll(async () => {
  engine = await createNodeEngine();
});

function drawParagraph(page) {
  page.drawText(PARAGRAPH, { x: 72, y: 700 });
}

function getValueBoxes(pageText, value) {
  expect(pageText.text).toContain(value);
  const charStart = pageText.text.indexOf(value);
  return getSpanBoxes(pageText, { charStart, charEnd: charStart + value.length });
}

/** Each test of the groups that use this runs with the PDF's own text and without it. */
const SOURCES = [
  ['a digital PDF', (page) => page],
  ['a page with no text layer', (page) => ({ ...page, textLayer: [] })],
];

describe.each(SOURCES)('reading %s', (_, convertPage) => {
  const readDrawing = async (draw) =>
    recognizePage(engine, convertPage(await drawPage(engine, draw)));

  test('a blank page has no words', async () => {
    expect(await readDrawing(() => {})).toEqual({ text: '', words: [], rotation: 0 });
  });

  test('clean print is read with high confidence', async () => {
    const { text, words } = await readDrawing(drawParagraph);
    expect(text).toBe(PARAGRAPH);
    expect(Math.min(...words.map((word) => word.confidence))).toBeGreaterThan(0.8);
  });

  test('accents are read', async () => {
    const { text } = await readDrawing((page) =>
      page.drawText('José Muñoz Müller', { x: 72, y: 700 }),
    );
    expect(text).toBe('José Muñoz Müller');
  });

  test.each([90, 180, 270])('a page turned by %d degrees is read', async (rotation) => {
    const pageText = await readDrawing((page) => {
      drawParagraph(page);
      page.setRotation(degrees(rotation));
    });
    expect(pageText).toMatchObject({ text: PARAGRAPH, rotation });
  });

  test.each([4.5, 30, 80])('a value at %d points is read once', async (size) => {
    const { text } = await readDrawing((page) => {
      drawParagraph(page);
      page.drawText('412-67-3908', { x: 72, y: 400, size });
    });
    expect(text).toBe(`${PARAGRAPH}\n412-67-3908`);
  });

  test('no number of a table in large print is read twice', async () => {
    const numbers = Array.from({ length: 91 }, (_, index) => `47${index % 10}2`);
    const { text } = await readDrawing((page) =>
      numbers.forEach((number, index) => {
        const position = { x: 40 + 75 * (index % 7), y: 700 - 40 * Math.floor(index / 7) };
        page.drawText(number, { ...position, size: 17 });
      }),
    );
    expect(text.split(/\s/)).toEqual(numbers);
  });

  test('isolated characters are read', async () => {
    const { text } = await readDrawing((page) => {
      drawParagraph(page);
      [...'1749X'].forEach((character, index) =>
        page.drawText(character, { x: 72 + 90 * index, y: 500 }),
      );
    });
    expect(text).toContain('1\t7\t4\t9\tX');
  });

  test('comb boxes are read without their borders', async () => {
    const { text } = await readDrawing((page) =>
      [...'411673918'].forEach((digit, index) => {
        const x = 72 + 15 * index;
        page.drawRectangle({
          x,
          y: 494,
          width: 15,
          height: 20,
          borderWidth: 0.7,
          borderColor: grayscale(0),
        });
        page.drawText(digit, { x: x + 4.5, y: 500 });
      }),
    );
    expect(text.replace(/\s/g, '')).toBe('411673918');
  });

  test('faint print far from other ink is read', async () => {
    const { text } = await readDrawing((page) => {
      drawParagraph(page);
      page.drawText('412-67-3908', { x: 400, y: 100, color: grayscale(0.85) });
    });
    expect(text).toBe(`${PARAGRAPH}\n412-67-3908`);
  });

  test('print at the very corners of the page is read', async () => {
    const { text } = await readDrawing((page) => {
      page.drawText('412-67-3908', { x: 0.5, y: 783 });
      page.drawText('8830417265', { x: 550, y: 1 });
    });
    expect(text).toBe('412-67-3908\n8830417265');
  });

  test.each([
    [1, 1],
    [3, 2001],
    [1003, 17],
  ])('a blank image of %d x %d pixels has no words', async (width, height) => {
    const jpeg = renderJpeg(engine.skia, { width, height }, (canvas) =>
      canvas.clear(engine.skia.Color('white')),
    );
    const source = await engine.importer.open(jpeg);
    expect((await recognizePage(engine, await source.renderPage(0))).words).toEqual([]);
  });

  test('text under a watermark is read', async () => {
    const { text } = await readDrawing((page) => {
      page.drawText('COPY', { x: 80, y: 660, size: 100, color: grayscale(0.8) });
      drawParagraph(page);
    });
    for (const line of PARAGRAPH.split('\n')) expect(text).toContain(line);
  });
});

describe.each(SOURCES)('boxes on %s', (_, convertPage) => {
  const readDrawing = async (draw) =>
    recognizePage(engine, convertPage(await drawPage(engine, draw)));

  test.each([0, 4, 20, 45, 90, 180, 270, 320])(
    'a stamp at %d degrees is covered whole',
    async (angle) => {
      const drawStamp = (page) =>
        page.drawText('Peggy Quigley 412-67-3908', { x: 300, y: 300, rotate: degrees(angle) });
      const pageText = await readDrawing((page) => [drawParagraph(page), drawStamp(page)]);
      const boxes = getValueBoxes(pageText, 'Peggy Quigley 412-67-3908');
      expect(measureInkCoverage(engine, await drawPage(engine, drawStamp), boxes)).toBe(1);
    },
  );

  test.each([0, 90, 180, 270])(
    'part of a word is covered apart from the rest at %d degrees',
    async (angle) => {
      const drawPart = (text, x) => (page) => {
        page.setRotation(degrees(angle));
        page.drawText(text, { x, y: 600 });
      };
      const [drawLabel, drawValue] = [drawPart('Account:', 72), drawPart('412-67-3908', 114.8)];
      const pageText = await readDrawing((page) => [
        drawParagraph(page),
        drawLabel(page),
        drawValue(page),
      ]);
      const boxes = getValueBoxes(pageText, '412-67-3908');
      expect(measureInkCoverage(engine, await drawPage(engine, drawValue), boxes)).toBe(1);
      expect(measureInkCoverage(engine, await drawPage(engine, drawLabel), boxes)).toBeLessThan(
        0.15,
      );
    },
  );

  test('the lines above and below a value stay visible', async () => {
    const drawNeighbors = (page) =>
      page.drawText('paying quickly by\n\nThe Bank Limited', { x: 72, y: 700 });
    const pageText = await readDrawing((page) => {
      drawNeighbors(page);
      page.drawText('Peggy Quigley', { x: 72, y: 686 });
    });
    const boxes = getValueBoxes(pageText, 'Peggy Quigley');
    expect(measureInkCoverage(engine, await drawPage(engine, drawNeighbors), boxes)).toBe(0);
  });
});

describe('failure', () => {
  function createEngineOn(inference) {
    return { ...engine, recognizer: createRecognizer({ ...engine, inference }) };
  }

  test('no model loads before the first use', () => {
    const inference = { loadBundledModel: jest.fn(), readBundledData: jest.fn() };
    createRecognizer({ ...engine, inference });
    expect(inference.readBundledData).not.toHaveBeenCalled();
  });

  test.each([
    'gray-pyramid',
    'line-detector',
    'line-cropper',
    'line-reader',
    'glyph-matcher',
    'ink-finder',
    'vendor/ppocr-recognizer',
  ])('a broken %s model fails the page', async (name) => {
    const brokenEngine = createEngineOn(breakModel(engine.inference, `${name}.onnx`));
    const page = await drawPage(engine, drawParagraph);
    await expect(recognizePage(brokenEngine, page)).rejects.toThrow('known-answer test');
  });

  test('a failed load is tried again', async () => {
    const inference = breakModel(engine.inference, 'line-reader.onnx');
    const flakyEngine = createEngineOn(inference);
    const page = await drawPage(engine, drawParagraph);
    await expect(recognizePage(flakyEngine, page)).rejects.toThrow();
    Object.assign(inference, engine.inference);
    expect((await recognizePage(flakyEngine, page)).text).toBe(PARAGRAPH);
  });

  test('an aborted signal cancels recognition', async () => {
    const page = await drawPage(engine, drawParagraph);
    await expect(recognizePage(engine, page, AbortSignal.abort())).rejects.toThrow(CanceledError);
  });
});
