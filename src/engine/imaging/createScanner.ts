import { yieldToEventLoop } from '../runtime/scheduling';
import { withDisposalScope } from './disposal';
import type { ImagingRuntime } from './imagingRuntime';
import { withDecodedImage } from './jpegRendering';
import { createPageFinder } from './pageFinder';
import { createPageRenderer } from './pageRenderer';
import { getImageSize, limitSize, resizeImage } from './resampling';
import { FULL_FRAME, type Scanner } from './scanner';
import { createSharpnessMeter } from './sharpness';

const MAX_INSPECTED_SIDE = 1600;
const MIN_SHARPNESS = 0.3;

/** Each model loads at its first use. */
export function createScanner(runtime: ImagingRuntime): Scanner {
  const { skia } = runtime;
  const findPage = createPageFinder(runtime);
  const measureSharpness = createSharpnessMeter(runtime);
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
        const sharpness = await measureSharpness(photo, corners ?? FULL_FRAME);
        return { size, corners, isBlurred: sharpness < MIN_SHARPNESS };
      }),
    renderPage: createPageRenderer(runtime),
  };
}
