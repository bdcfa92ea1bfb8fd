import { analyzeFile, exportFile } from '../../../evaluation/runtime/fileRedaction';
import { createNodeEngine } from '../../../evaluation/runtime/nodeEngine';
import { getStraightening, straightenBox } from '../../../src/engine/export/straightening';
import { getPageSkew } from '../../../src/engine/recognition/pageSkew';
import { readFixture } from '../../../test/recognition/fixtureFiles';
import { createAnalyzedPage } from '../../../test/textPages';

function findWordBox({ analysis: { pageText } }, text) {
  return pageText.words.find((word) => pageText.text.startsWith(text, word.charStart)).box;
}

test('a straight page keeps its scale', () => {
  expect(getStraightening(createAnalyzedPage('Two words'))).toMatchObject({
    skewDegrees: 0,
    scale: 1,
  });
});

describe('the export of a crooked scan', () => {
  let page, exportedPage;

  beforeAll(async () => {
    const engine = await createNodeEngine();
    const file = await analyzeFile(engine, readFixture('skewed.jpg'));
    const { pdf } = await exportFile(engine, file);
    [page] = file.pages;
    [exportedPage] = (await analyzeFile(engine, pdf)).pages;
  });

  test('has level lines', () => {
    expect(Math.abs(getPageSkew(exportedPage.analysis.pageText, exportedPage))).toBeLessThan(1);
  });

  test('has a searchable word where its pixels are', () => {
    const { x, y } = findWordBox(exportedPage, 'Balance');
    const searchableBox = straightenBox(findWordBox(page, 'Balance'), getStraightening(page));
    expect(searchableBox).toMatchObject({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });
  });
});
