import { rotateImage, toRotation } from '../imaging/rotation';
import type { InferenceRuntime } from '../runtime/inference';
import { createLazyLoader } from '../runtime/lazyLoader';
import { yieldToEventLoop } from '../runtime/scheduling';
import type { SkiaApi } from '../runtime/skia';
import { createGrayPageReader, type GrayPageReader } from './grayPage';
import { verifyKnownAnswer } from './knownAnswer';
import { buildPageText } from './layout/pageText';
import { loadRecognitionModels } from './models';
import { readTurnedPage, readUprightPage } from './pageLines';
import type { Recognizer } from './recognizer';

export type RecognizerDependencies = {
  skia: SkiaApi;
  inference: InferenceRuntime;
  readGrayPage?: GrayPageReader;
};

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
    async recognize(image, { textLayer, inkedRows }, signal) {
      const models = await loadModels();
      await yieldToEventLoop(signal);
      const page = await readGrayPage(image, inkedRows);
      const { rotation, lines } = await readUprightPage(models, page, textLayer, signal);
      if (lines) return buildPageText(lines, page, rotation);

      const uprightImage = rotateImage(skia, image, toRotation(-rotation));
      const uprightPage = await readGrayPage(uprightImage).finally(() => uprightImage.dispose());
      const uprightLines = await readTurnedPage(models, uprightPage, textLayer, rotation, signal);
      return buildPageText(uprightLines, uprightPage, rotation);
    },
  };
}
