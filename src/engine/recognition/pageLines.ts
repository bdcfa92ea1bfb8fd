import type { Rotation } from '../../types/geometry';
import type { TextLayerWord } from '../../types/page';
import { rotateTextLayer, toRotation } from '../imaging/rotation';
import { CanceledError } from '../runtime/scheduling';
import type { GrayPage } from './grayPage';
import { findSidewaysRotation } from './lineDirection';
import type { ReadLine } from './lineReader';
import { getWholeArea, searchLines } from './lineSearch';
import type { RecognitionModels } from './models';
import { findPageRotation } from './orientation';
import { readPage } from './pageReader';
import { rereadDoubtfulWords } from './rereader';
import { buildLayerLines, removeEnlargedCopies } from './textLayer/layerLines';
import { applyTextLayer } from './textLayer/layerSpelling';
import { selectOrdinaryWords } from './textLayer/layerWords';
import { findRemainingInk } from './textLayer/remainingInk';
import { confirmWords } from './textLayer/wordConfirmation';
import type { WordLine } from './textLine';

/** Decides each word's spelling, with the PDF's own text and the rereader. */
async function checkLines(
  models: RecognitionModels,
  page: GrayPage,
  lines: ReadLine[],
  textLayer: TextLayerWord[],
  signal?: AbortSignal,
): Promise<ReadLine[]> {
  const checkedLines: ReadLine[] = [];
  for (const line of applyTextLayer(lines, textLayer, page)) {
    if (signal?.aborted) throw new CanceledError();
    checkedLines.push(await rereadDoubtfulWords(models, page, line));
  }
  return checkedLines;
}

/**
 * Takes the words of `textLayer` that the pixels confirm, and reads the lines that hold other ink.
 * Resolves to the rotation alone when the page proves to be turned.
 */
export async function readUprightPage(
  models: RecognitionModels,
  page: GrayPage,
  textLayer: TextLayerWord[],
  signal?: AbortSignal,
): Promise<{ rotation: Rotation; lines?: WordLine[] }> {
  const layerWords = await confirmWords(models, page, selectOrdinaryWords(textLayer, page), signal);
  const hasLayerWords = layerWords.length > 0;
  const area = hasLayerWords
    ? await findRemainingInk(models, page, layerWords)
    : getWholeArea(page);
  const search = await searchLines(models, page, area, signal);
  const sidewaysRotation = hasLayerWords ? 0 : await findSidewaysRotation(models, search);
  if (sidewaysRotation !== 0) return { rotation: sidewaysRotation };

  const lines = removeEnlargedCopies(await readPage(models, search, signal), layerWords);
  const layerLines = buildLayerLines(page, layerWords, lines);
  const rotation = findPageRotation([...lines, ...layerLines]);
  if (rotation !== 0) return { rotation };
  const checkedLines = await checkLines(models, page, lines, textLayer, signal);
  return { rotation, lines: [...checkedLines, ...layerLines] };
}

/** `page` is upright, after `rotation` was undone, so short lines have no doubtful direction. */
export async function readTurnedPage(
  models: RecognitionModels,
  page: GrayPage,
  textLayer: TextLayerWord[],
  rotation: Rotation,
  signal?: AbortSignal,
): Promise<WordLine[]> {
  const search = await searchLines(models, page, getWholeArea(page), signal);
  const lines = await readPage(models, search, signal);
  return checkLines(models, page, lines, rotateTextLayer(textLayer, toRotation(-rotation)), signal);
}
