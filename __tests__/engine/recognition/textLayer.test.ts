import { degrees, grayscale, setCharacterSpacing } from '@cantoo/pdf-lib';
import { createNodeEngine } from '../../../evaluation/runtime/nodeEngine';
import { rotatePageClockwise } from '../../../src/engine/imaging/jpegRendering';
import { createRecognizer } from '../../../src/engine/recognition/createRecognizer';
import { interceptModel } from '../../../test/brokenInference';
import { drawPage, recognizePage } from '../../../test/recognition/drawnPages';

/** Its short words hold every character of the values below, which therefore are never samples. */
const SAMPLES = 'Codes 01- 23 45 67 89 wal nut';
const VALUE = '412-67-3908';
const VALUE_POSITION = { x: 72, y: 500 };

let engine;

beforeAll(async () => {
  engine = await createNodeEngine();
});

function drawSamplesAnd(draw) {
  return drawPage(engine, (page) => {
    page.drawText(SAMPLES, { x: 72, y: 700 });
    draw(page);
  });
}

function drawValue(text, options = {}) {
  return (page) => page.drawText(text, { ...VALUE_POSITION, ...options });
}

/** Returns the text below `SAMPLES` on a page whose text layer is that of `drawLayer`. */
async function readText(drawPixels, drawLayer = drawPixels) {
  const page = await drawSamplesAnd(drawPixels);
  const { textLayer } = await drawSamplesAnd(drawLayer);
  const { text } = await recognizePage(engine, { ...page, textLayer });
  return text.replace(SAMPLES, '').trim();
}

describe('visible words', () => {
  test('have confidence 1', async () => {
    const { words } = await recognizePage(
      engine,
      await drawSamplesAnd(drawValue(VALUE, { size: 6 })),
    );
    expect(new Set(words.map((word) => word.confidence))).toEqual(new Set([1]));
  });

  test('keep letters that look the same apart', async () => {
    expect(await readText(drawValue('KlIq'))).toBe('KlIq');
  });

  test.each([7, 11, 15])('of %d points beside a large number are read once', async (size) => {
    const text = await readText((page) => {
      page.drawText('Form', { x: 108 - 2.4 * size, y: 500, size });
      page.drawText('941', { x: 112, y: 500, size: 24 });
    });
    expect(text.split(/\s/)).toEqual(['Form', '941']);
  });

  test('in a ruled table need no line detection', async () => {
    const onDetectorRun = jest.fn();
    const inference = interceptModel(engine.inference, 'line-detector.onnx', onDetectorRun);
    const watchedEngine = { ...engine, recognizer: createRecognizer({ ...engine, inference }) };
    const page = await drawSamplesAnd((pdf) => {
      for (const x of [60, 200]) {
        const border = { borderWidth: 0.7, borderColor: grayscale(0) };
        pdf.drawRectangle({ x, y: 490, width: 140, height: 26, color: grayscale(0.9), ...border });
        pdf.drawText(VALUE, { x: x + 12, y: 500 });
      }
    });
    await recognizePage(watchedEngine, page);
    // The first use ran the known-answer test.
    expect(onDetectorRun).toHaveBeenCalled();
    onDetectorRun.mockClear();
    await recognizePage(watchedEngine, page);
    expect(onDetectorRun).not.toHaveBeenCalled();
  });

  test('are found after the user rotates the page', async () => {
    const page = rotatePageClockwise(engine.skia, await drawSamplesAnd(drawValue(VALUE)));
    expect(await recognizePage(engine, page)).toMatchObject({
      text: `${SAMPLES}\n${VALUE}`,
      rotation: 90,
    });
  });

  test('are read from a stored layer that has no glyph runs', async () => {
    const page = await drawSamplesAnd(drawValue(VALUE));
    const textLayer = page.textLayer.map(({ text, box }) => ({ text, box }));
    expect((await recognizePage(engine, { ...page, textLayer })).text).toBe(`${SAMPLES}\n${VALUE}`);
  });
});

describe('a hidden word is not read when it is', () => {
  test.each([
    ['white', { color: grayscale(1) }],
    ['almost white', { color: grayscale(0.99) }],
    ['transparent', { opacity: 0 }],
    ['half a point high', { size: 0.5 }],
    ['outside the page', { x: 700 }],
  ])('%s', async (_, options) => {
    expect(await readText(drawValue('walnut', options))).toBe('');
  });

  test.each([0, 1])('under a rectangle of gray level %d', async (level) => {
    const text = await readText((page) => {
      drawValue('walnut')(page);
      page.drawRectangle({ x: 70, y: 496, width: 80, height: 14, color: grayscale(level) });
    });
    expect(text).toBe('');
  });

  test('partly covered', async () => {
    const text = await readText((page) => {
      drawValue(VALUE)(page);
      page.drawRectangle({ x: 70, y: 496, width: 40, height: 14, color: grayscale(1) });
    });
    expect(text).toBe('3908');
  });

  test('covered by its correction', async () => {
    const text = await readText((page) => {
      drawValue('412-67-3906')(page);
      page.drawRectangle({ x: 70, y: 496, width: 80, height: 14, color: grayscale(1) });
      drawValue(VALUE)(page);
    });
    expect(text).toBe(VALUE);
  });
});

describe('a wrong layer is overruled', () => {
  test.each([...'012345679'])('when it has %s for a last digit of 8', async (digit) => {
    expect(await readText(drawValue(VALUE), drawValue(`412-67-390${digit}`))).toBe(VALUE);
  });

  test.each(['412-67-390', '412-67-3908walnut'])('when its word is %s', async (layerText) => {
    expect(await readText(drawValue(VALUE), drawValue(layerText))).toBe(VALUE);
  });

  test.each([
    ['3', '8'],
    ['1', 'l'],
    ['0', 'O'],
    ['2', '\u0301'],
    ['7', '\ue001'],
  ])('when its character map turns %j into %j', async (character, mappedCharacter) => {
    const page = await drawSamplesAnd(drawValue(VALUE));
    const textLayer = page.textLayer.map((word) => ({
      ...word,
      text: word.text.replaceAll(character, mappedCharacter),
    }));
    expect((await recognizePage(engine, { ...page, textLayer })).text).toBe(`${SAMPLES}\n${VALUE}`);
  });

  test('when it has a number in pieces that are drawn out of order', async () => {
    const text = await readText((page) => {
      drawValue('3908', { x: 109.9 })(page);
      page.drawText('walnut', { x: 72, y: 400 });
      drawValue('412-67-')(page);
    });
    expect(text).toBe(`${VALUE}\nwalnut`);
  });

  test.each([1, 2, 3])('when letters are %d points apart', async (spacing) => {
    const text = await readText((page) => {
      page.pushOperators(setCharacterSpacing(spacing));
      drawValue('PEGGY QUIGLEY')(page);
    });
    expect(text).toBe('PEGGY QUIGLEY');
  });
});

describe('print that the layer lacks is read when it is', () => {
  const drawNothing = () => {};

  test.each([
    ['small', { size: 4.5 }],
    ['large', { size: 60 }],
    ['faint', { color: grayscale(0.88) }],
    ['vertical', { rotate: degrees(90) }],
  ])('%s', async (_, options) => {
    expect(await readText(drawValue(VALUE, options), drawNothing)).toBe(VALUE);
  });

  test('light on a dark fill', async () => {
    const text = await readText((page) => {
      page.drawRectangle({ x: 50, y: 470, width: 300, height: 70, color: grayscale(0) });
      drawValue('111-11-1711', { color: grayscale(1) })(page);
    }, drawNothing);
    expect(text).toBe('111-11-1711');
  });

  test("between two of the layer's words", async () => {
    const drawNeighbors = (page) => [36, 138].map((x) => drawValue('walnut', { x })(page));
    const text = await readText(
      (page) => [drawNeighbors(page), drawValue(VALUE)(page)],
      drawNeighbors,
    );
    expect(text).toBe(`walnut ${VALUE} walnut`);
  });
});
