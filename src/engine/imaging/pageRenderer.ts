import { isConvexQuad } from '../primitives/boxGeometry';
import { createDocumentFilter } from './documentFilter';
import type { ImagingRuntime } from './imagingRuntime';
import { encodeAndDisposeImage, withDecodedImage } from './jpegRendering';
import { createImageFromPixels } from './pageImage';
import { getStoredSize } from './pageSize';
import { createPaperColorEstimator } from './paperColor';
import { estimatePaperSize } from './paperSize';
import { getRectifiedSize, shiftCorners } from './perspective';
import type { Rectifier } from './rectifier';
import { getImageSize, limitSize, renderResizedTensor, scaleSize } from './resampling';
import type { Scanner } from './scanner';
import { renderInStrips } from './strips';

export function createPageRenderer(
  runtime: ImagingRuntime,
  rectifyStrip: Rectifier,
): Scanner['renderPage'] {
  const { skia, inference } = runtime;
  const estimatePaperColor = createPaperColorEstimator(runtime, rectifyStrip);
  const applyDocumentFilter = createDocumentFilter(inference);

  return async (file, adjustments, maxSide = Infinity) => {
    // Each clockwise quarter turn brings the previous corner to the top left.
    const corners = shiftCorners(adjustments.corners, 4 - adjustments.rotation / 90);
    if (!isConvexQuad(corners)) throw new RangeError('corners is not a convex, clockwise quad');
    const { photo, size } = withDecodedImage(skia, file, (image) => {
      const fullSize = getRectifiedSize(corners, getImageSize(image));
      const pageSize = limitSize(getStoredSize(fullSize), maxSide);
      // The rectifier would skip pixels of a photo that is larger than its page.
      const scale = pageSize.width < fullSize.width - 1 ? pageSize.width / fullSize.width : 1;
      const photoSize = scaleSize(getImageSize(image), scale);
      return { photo: renderResizedTensor(skia, image, photoSize), size: pageSize };
    });

    const paper =
      adjustments.filter === 'document' ? await estimatePaperColor(photo, corners) : null;
    const page = await renderInStrips(size, async (strip) => {
      const pixels = await rectifyStrip({ photo, corners, background: 'white' }, strip);
      return paper ? applyDocumentFilter(pixels, paper, strip) : pixels;
    });
    const bytes = encodeAndDisposeImage(createImageFromPixels(skia, size, page.data));
    return { bytes, ...size, ...estimatePaperSize(size), textLayer: [] };
  };
}
