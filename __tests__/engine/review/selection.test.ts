import { findTapTarget } from '../../../src/engine/review/hitTest';
import { splitTextLines } from '../../../src/engine/review/textLines';
import { selectTappedWord } from '../../../src/engine/review/wordSelection';
import { createAnalyzedPage } from '../../../test/textPages';

describe('a tap on the page', () => {
  const page = createAnalyzedPage('{name:Ada} paid\n\n\n');

  test('on a word selects it, although a detection is near', () => {
    expect(findTapTarget(page, { x: 0.55, y: 0.1 }, 0.3)).toBe(page.analysis.pageText.words[1]);
  });

  test('near both a detection and a word selects the detection', () => {
    expect(findTapTarget(page, { x: 0.48, y: 0.1 }, 0.3)).toBe(page.detections[0]);
  });

  test('far from any word selects nothing', () => {
    expect(findTapTarget(page, { x: 0.5, y: 0.9 }, 0.3)).toBeUndefined();
  });
});

describe('tapping words', () => {
  const { text, words } = createAnalyzedPage('See (Project Heron), then pay.').analysis.pageText;

  function tapWords(...wordIndexes) {
    const span = wordIndexes.reduce(
      (selection, index) => selectTappedWord(text, words[index], selection),
      undefined,
    );
    return text.slice(span.charStart, span.charEnd);
  }

  test('leaves out the punctuation around a word', () => {
    expect(tapWords(2)).toBe('Heron');
  });

  test('extends the selection to a neighbouring word', () => {
    expect(tapWords(2, 1)).toBe('Project Heron');
  });

  test('moves the selection to a distant word', () => {
    expect(tapWords(1, 4)).toBe('pay');
  });
});

test('the text pane shows a wrapped value as one run on each of its lines', () => {
  const lines = splitTextLines(createAnalyzedPage('At {address:8 Elm Road\nTacoma}.'));
  expect(lines.map((runs) => runs.filter((run) => run.detection).map((run) => run.text))).toEqual([
    ['8 Elm Road'],
    ['Tacoma'],
  ]);
});
