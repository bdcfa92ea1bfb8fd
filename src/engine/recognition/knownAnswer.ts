import { decodeImage } from '../imaging/pageImage';
import type { SkiaApi } from '../runtime/skia';
import { scoreText } from './ctc';
import type { GrayPageReader } from './grayPage';
import { searchLines } from './lineSearch';
import type { RecognitionModels } from './models';
import { readPage } from './pageReader';
import { rereadRange } from './rereader';

const KNOWN_TEXT = 'Total 482.75';
/** A 192 x 64 PNG file that shows `KNOWN_TEXT`. */
const KNOWN_IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAMAAAABAAQAAAABkF0VyAAABHUlEQVR42u2UMU7DQBBF3xorCRURFUhI7BEiKqqwvgE3AFEgytADGnIB3FLhk4BxRemKlqQiZYIiYSR7l8I4jgJ0dHir0T79/TN/pFWOn49HAxrwByD6BsZKyrqQa4bM1KUC/PJu2gVA7hN7vlDs3gkjgNz17QUbeeFqBQCZfbw9DUAW5jOzNxbwQCko6q6mI6IY5tACMqieeh2YQyiNqgl8gI5BH0PHO1BHhvmmn3/hdIsYSFViLODsSiQC5MKE9yUwFtCuH38AbV9qEIEzNhg9Q4q3NOBNiAXRT/sr6faAYQjhL/twGpgvQG8CwpodyJWByNrKPIt5AfAedsQJ7bxSbIdvJ2eASowy4K9XoKt1YACkTLwFqOYv+XfgE1aqWaGUP4pAAAAAAElFTkSuQmCC';
const MIN_PROBABILITY = 0.3;

/** Rejects unless every model works, so that a broken runtime cannot report an empty page. */
export async function verifyKnownAnswer(
  skia: SkiaApi,
  readGrayPage: GrayPageReader,
  models: RecognitionModels,
): Promise<void> {
  const bytes = Uint8Array.from(atob(KNOWN_IMAGE_BASE64), (byte) => byte.charCodeAt(0));
  const image = decodeImage(skia, bytes);
  const page = await readGrayPage(image).finally(() => image.dispose());
  for (const { line, frames } of await readPage(models, await searchLines(models, page))) {
    const range = { start: frames.start, end: line.length - frames.start };
    const readings = [frames, await rereadRange(models, page, line, range)];
    if (readings.every((reading) => scoreText(reading, range, KNOWN_TEXT) > MIN_PROBABILITY))
      return;
  }
  throw new Error(`The recognition models did not read "${KNOWN_TEXT}" in their known-answer test`);
}
