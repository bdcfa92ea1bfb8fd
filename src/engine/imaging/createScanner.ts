import type { ImagingRuntime } from './imagingRuntime';
import { withDecodedImage } from './jpegRendering';
import { createPageRenderer } from './pageRenderer';
import { getImageSize } from './resampling';
import type { Scanner } from './scanner';

/** Each model loads at its first use. */
export function createScanner(runtime: ImagingRuntime): Scanner {
  return {
    async inspectPhoto(photo) {
      const size = withDecodedImage(runtime.skia, photo, getImageSize);
      return { size, corners: null, isBlurred: false };
    },
    renderPage: createPageRenderer(runtime),
  };
}
