import type { FilterMode, MipmapMode } from '@shopify/react-native-skia';
import type { PageImage } from '../../types/page';
import { renderJpeg, withDecodedImage } from '../imaging/jpegRendering';
import type { SkiaApi } from '../runtime/skia';
import type { ImageHeader } from './imageHeader';
import { stripJpegMetadata } from './jpegSegments';
import { getPhysicalSize, getStoredSize } from './pageSize';

const LINEAR_FILTER: FilterMode.Linear = 1;
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;

/** Returns the image as a viewer shows it: upright, on white, and without its metadata. */
export function renderImagePage(skia: SkiaApi, file: Uint8Array, header: ImageHeader): PageImage {
  const storedSize = getStoredSize(header);
  const isWithinBounds = storedSize.width === header.width && storedSize.height === header.height;
  if (header.isPlainJpeg && isWithinBounds) {
    const bytes = stripJpegMetadata(file);
    return { bytes, ...storedSize, ...getPhysicalSize(header, header.dpi), textLayer: [] };
  }
  return withDecodedImage(skia, file, (image) => {
    const uprightSize = { width: image.width(), height: image.height() };
    const size = getStoredSize(uprightSize);
    const bytes = renderJpeg(skia, size, (canvas) => {
      canvas.clear(skia.Color('white'));
      canvas.scale(size.width / uprightSize.width, size.height / uprightSize.height);
      canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, NEAREST_MIPMAP);
    });
    return { bytes, ...size, ...getPhysicalSize(uprightSize, header.dpi), textLayer: [] };
  });
}
