import type { PageImage } from '../../types/page';
import { renderJpeg, withDecodedImage } from '../imaging/jpegRendering';
import { getPhysicalSize, getStoredSize } from '../imaging/pageSize';
import { drawResized, getImageSize } from '../imaging/resampling';
import type { SkiaApi } from '../runtime/skia';
import type { ImageHeader } from './imageHeader';
import { stripJpegMetadata } from './jpegSegments';

/** Returns the image as a viewer shows it: upright, on white, and without its metadata. */
export function renderImagePage(skia: SkiaApi, file: Uint8Array, header: ImageHeader): PageImage {
  const storedSize = getStoredSize(header);
  const isWithinBounds = storedSize.width === header.width && storedSize.height === header.height;
  if (header.isPlainJpeg && isWithinBounds) {
    const bytes = stripJpegMetadata(file);
    return { bytes, ...storedSize, ...getPhysicalSize(header, header.dpi), textLayer: [] };
  }
  return withDecodedImage(skia, file, (image) => {
    const uprightSize = getImageSize(image);
    const size = getStoredSize(uprightSize);
    const bytes = renderJpeg(skia, size, (canvas) => {
      canvas.clear(skia.Color('white'));
      drawResized(canvas, image, size);
    });
    return { bytes, ...size, ...getPhysicalSize(uprightSize, header.dpi), textLayer: [] };
  });
}
