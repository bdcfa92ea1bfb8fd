import { decodeImage } from '../imaging/pageImage';
import type { SkiaApi } from '../runtime/skia';
import { scoreText } from './ctc';
import type { GrayPage, GrayPageReader } from './grayPage';
import { searchLines } from './lineSearch';
import type { RecognitionModels } from './models';
import { readPage } from './pageReader';
import { rereadRange } from './rereader';
import { compareGlyphs } from './textLayer/glyphMatcher';
import { findRemainingInk } from './textLayer/remainingInk';

const KNOWN_TEXT = 'Total 482.75';
/** A 192 x 64 PNG file that shows `KNOWN_TEXT`. */
const KNOWN_IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAMAAAABAAQAAAABkF0VyAAABHUlEQVR42u2UMU7DQBBF3xorCRURFUhI7BEiKqqwvgE3AFEgytADGnIB3FLhk4BxRemKlqQiZYIiYSR7l8I4jgJ0dHir0T79/TN/pFWOn49HAxrwByD6BsZKyrqQa4bM1KUC/PJu2gVA7hN7vlDs3gkjgNz17QUbeeFqBQCZfbw9DUAW5jOzNxbwQCko6q6mI6IY5tACMqieeh2YQyiNqgl8gI5BH0PHO1BHhvmmn3/hdIsYSFViLODsSiQC5MKE9yUwFtCuH38AbV9qEIEzNhg9Q4q3NOBNiAXRT/sr6faAYQjhL/twGpgvQG8CwpodyJWByNrKPIt5AfAedsQJ7bxSbIdvJ2eASowy4K9XoKt1YACkTLwFqOYv+XfgE1aqWaGUP4pAAAAAAElFTkSuQmCC';
/** The image's "8" and "5". */
const KNOWN_GLYPHS = [102, 156].map((left) => ({
  shapeId: 0,
  left,
  top: 25,
  right: left + 13,
  bottom: 44,
}));
const MIN_PROBABILITY = 0.3;
const MIN_GLYPH_DIFFERENCE = 0.3;

async function readsKnownText(models: RecognitionModels, page: GrayPage): Promise<boolean> {
  const search = await searchLines(models, page, await findRemainingInk(models, page, []));
  for (const { line, frames } of await readPage(models, search)) {
    const range = { start: frames.start, end: line.length - frames.start };
    const readings = [frames, await rereadRange(models, page, line, range)];
    if (readings.every((reading) => scoreText(reading, range, KNOWN_TEXT) > MIN_PROBABILITY)) {
      return true;
    }
  }
  return false;
}

async function distinguishesKnownGlyphs(
  models: RecognitionModels,
  page: GrayPage,
): Promise<boolean> {
  const { differences } = await compareGlyphs(models, page, KNOWN_GLYPHS, [0, 0]);
  return differences[0] < MIN_GLYPH_DIFFERENCE && differences[1] > MIN_GLYPH_DIFFERENCE;
}

/** Rejects unless every model works, so that a broken runtime cannot report an empty page. */
export async function verifyKnownAnswer(
  skia: SkiaApi,
  readGrayPage: GrayPageReader,
  models: RecognitionModels,
): Promise<void> {
  const bytes = Uint8Array.from(atob(KNOWN_IMAGE_BASE64), (byte) => byte.charCodeAt(0));
  const image = decodeImage(skia, bytes);
  const page = await readGrayPage(image).finally(() => image.dispose());
  if ((await readsKnownText(models, page)) && (await distinguishesKnownGlyphs(models, page)))
    return;
  throw new Error(`The recognition models failed their known-answer test on "${KNOWN_TEXT}"`);
}
