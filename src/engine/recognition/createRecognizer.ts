import type { SkImage } from '@shopify/react-native-skia';
import type { Rotation } from '../../types/geometry';
import { rotateBox, rotateImage, toRotation } from '../imaging/rotation';
import type { InferenceRuntime } from '../runtime/inference';
import { createLazyLoader } from '../runtime/lazyLoader';
import { CanceledError, yieldToEventLoop } from '../runtime/scheduling';
import type { SkiaApi } from '../runtime/skia';
import { createGrayPageReader, type GrayPage, type GrayPageReader } from './grayPage';
import { verifyKnownAnswer } from './knownAnswer';
import { buildPageText } from './layout/pageText';
import { findSidewaysRotation } from './lineDirection';
import type { ReadLine } from './lineReader';
import { searchLines } from './lineSearch';
import { loadRecognitionModels, type RecognitionModels } from './models';
import { findPageRotation } from './orientation';
import { readPage } from './pageReader';
import type { Recognizer } from './recognizer';
import { rereadDoubtfulWords } from './rereader';
import { applyTextLayer } from './textLayer';

export type RecognizerDependencies = {
  skia: SkiaApi;
  inference: InferenceRuntime;
  readGrayPage?: GrayPageReader;
};

/** A turned page is read a second time upright, where short lines have no doubtful direction. */
async function readUprightPage(
  skia: SkiaApi,
  readGrayPage: GrayPageReader,
  models: RecognitionModels,
  image: SkImage,
  signal?: AbortSignal,
): Promise<{ page: GrayPage; lines: ReadLine[]; rotation: Rotation }> {
  const search = await searchLines(models, await readGrayPage(image), signal);
  let rotation = await findSidewaysRotation(models, search);
  if (rotation === 0) {
    const lines = await readPage(models, search, signal);
    rotation = findPageRotation(lines);
    if (rotation === 0) return { page: search.page, lines, rotation };
  }

  const uprightImage = rotateImage(skia, image, toRotation(-rotation));
  const page = await readGrayPage(uprightImage).finally(() => uprightImage.dispose());
  const lines = await readPage(models, await searchLines(models, page, signal), signal);
  return { page, lines, rotation };
}

/** The models load at first use. After a failed load, the next use tries again. */
export function createRecognizer({
  skia,
  inference,
  readGrayPage = createGrayPageReader(inference),
}: RecognizerDependencies): Recognizer {
  const loadModels = createLazyLoader(() =>
    loadRecognitionModels(inference, (models) => verifyKnownAnswer(skia, readGrayPage, models)),
  );

  return {
    async recognize(image, textLayer, signal) {
      const models = await loadModels();
      await yieldToEventLoop(signal);
      const { page, lines, rotation } = await readUprightPage(
        skia,
        readGrayPage,
        models,
        image,
        signal,
      );
      const uprightLayer = textLayer.map(({ text, box }) => ({
        text,
        box: rotateBox(box, toRotation(-rotation)),
      }));
      const checkedLines: ReadLine[] = [];
      for (const line of applyTextLayer(lines, uprightLayer, page)) {
        if (signal?.aborted) throw new CanceledError();
        checkedLines.push(await rereadDoubtfulWords(models, page, line));
      }
      return buildPageText(checkedLines, page, rotation);
    },
  };
}
