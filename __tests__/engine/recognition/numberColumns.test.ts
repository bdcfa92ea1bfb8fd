import { createNodeEngine } from '../../../evaluation/runtime/nodeEngine';
import { decodeImage } from '../../../src/engine/imaging/pageImage';
import { createGrayPageReader } from '../../../src/engine/recognition/grayPage';
import { readLines } from '../../../src/engine/recognition/lineReader';
import { getWholeArea, searchLines } from '../../../src/engine/recognition/lineSearch';
import { loadRecognitionModels } from '../../../src/engine/recognition/models';
import { readAsColumn } from '../../../src/engine/recognition/numberColumns';
import { createTextLine, joinTexts } from '../../../src/engine/recognition/textLine';
import { drawPage } from '../../../test/recognition/drawnPages';

test('line numbers that were detected as one vertical line are read row by row', async () => {
  const engine = await createNodeEngine();
  const models = await loadRecognitionModels(engine.inference, async () => {});
  const { bytes } = await drawPage(engine, (pdf) => {
    pdf.drawText('24\n25\n26', { x: 72, y: 720 });
    pdf.drawText('Rents\nTaxes\nInterest', { x: 100, y: 720 });
  });
  const page = await createGrayPageReader(engine.inference)(decodeImage(engine.skia, bytes));
  const column = createTextLine([178, 278].map((y) => ({ x: 217, y, capHeight: 30 })));
  const [misreadLine] = await readLines(models, page, [column]);
  const search = await searchLines(models, page, getWholeArea(page));

  const rows = await readAsColumn(models, search, misreadLine);

  expect(rows.map(({ words }) => joinTexts(words))).toEqual(['24', '25', '26']);
});
