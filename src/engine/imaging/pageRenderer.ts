import type { Size } from '../../types/geometry';
import { getStoredSize } from '../import/pageSize';
import { isConvexQuad } from '../redaction/boxGeometry';
import { yieldToEventLoop } from '../runtime/scheduling';
import { withDisposalScope } from './disposal';
import { applyDocumentFilter } from './documentFilter';
import type { ImagingRuntime } from './imagingRuntime';
import { withDecodedImage } from './jpegRendering';
import { encodeJpeg } from './pageImage';
import { createPaperColorEstimator } from './paperColor';
import { estimatePaperSize } from './paperSize';
import { getRectifiedSize } from './perspective';
import { drawRectified, getImageSize, limitSize, resizeImage, scaleSize } from './resampling';
import type { Scanner } from './scanner';
import { drawImageInStrips } from './stripDrawing';

function swapSides({ width, height }: Size): Size {
  return { width: height, height: width };
}

export function createPageRenderer(runtime: ImagingRuntime): Scanner['renderPage'] {
  const { skia } = runtime;
  const estimatePaperColor = createPaperColorEstimator(runtime);

  return (file, { corners, filter, rotation }, maxSide = Infinity) =>
    withDisposalScope(async (track) => {
      if (!isConvexQuad(corners)) throw new RangeError('corners is not a convex, clockwise quad');
      // The copy is at the page's resolution, and spares native Skia a decode for each draw.
      const { photo, size } = withDecodedImage(skia, file, (image) => {
        const fullSize = getRectifiedSize(corners, getImageSize(image));
        const pageSize = limitSize(getStoredSize(fullSize), maxSide);
        const scale = pageSize.width < fullSize.width - 1 ? pageSize.width / fullSize.width : 1;
        const copy = resizeImage(skia, image, scaleSize(getImageSize(image), scale));
        return { photo: track(copy), size: pageSize };
      });
      await yieldToEventLoop();

      const paper = filter === 'document' ? track(await estimatePaperColor(photo, corners)) : null;
      const rotatedSize = rotation % 180 === 0 ? size : swapSides(size);
      const page = await drawImageInStrips(skia, rotatedSize, (canvas) => {
        canvas.clear(skia.Color('white'));
        canvas.translate(rotatedSize.width / 2, rotatedSize.height / 2);
        canvas.rotate(rotation, 0, 0);
        canvas.translate(-size.width / 2, -size.height / 2);
        canvas.save();
        drawRectified(canvas, photo, corners, size);
        canvas.restore();
        if (paper) applyDocumentFilter(skia, canvas, paper, size);
      });
      const bytes = encodeJpeg(track(page));
      return { bytes, ...rotatedSize, ...estimatePaperSize(rotatedSize), textLayer: [] };
    });
}
