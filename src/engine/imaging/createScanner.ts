import { yieldToEventLoop } from '../runtime/scheduling';
import { withDisposalScope } from './disposal';
import type { ImagingRuntime } from './imagingRuntime';
import { withDecodedImage } from './jpegRendering';
import { createPageFinder } from './pageFinder';
import { createPageRenderer } from './pageRenderer';
import { createRectifier } from './rectifier';
import { getImageSize, limitSize, readPixelTensor, resizeImage } from './resampling';
import { FULL_FRAME, type Scanner } from './scanner';
import { createSharpnessMeter } from './sharpness';

const MAX_INSPECTED_SIDE = 1600;
const MIN_SHARPNESS = 0.3;

/** Each model loads at its first use. */
export function createScanner(runtime: ImagingRuntime): Scanner {
  const { skia, inference } = runtime;
  const findPage = createPageFinder(runtime);
  const rectifyStrip = createRectifier(inference);
  const measureSharpness = createSharpnessMeter(runtime, rectifyStrip);
  return {
    inspectPhoto: (file) =>
      withDisposalScope(async (track) => {
        const { size, photo } = withDecodedImage(skia, file, (image) => {
          const fullSize = getImageSize(image);
          const copy = resizeImage(skia, image, limitSize(fullSize, MAX_INSPECTED_SIDE));
          return { size: fullSize, photo: track(copy) };
        });
        await yieldToEventLoop();
        const corners = await findPage(photo);
        const sharpness = await measureSharpness(readPixelTensor(photo), corners ?? FULL_FRAME);
        return { size, corners, isBlurred: sharpness < MIN_SHARPNESS };
      }),
    renderPage: createPageRenderer(runtime, rectifyStrip),
  };
}
