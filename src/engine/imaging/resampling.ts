import type { FilterMode, MipmapMode, SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../types/geometry';
import type { Tensor } from '../runtime/inference';
import type { SkiaApi } from '../runtime/skia';
import { drawImage, readRgbaPixels } from './pageImage';

export const LINEAR_FILTER: FilterMode.Linear = 1;
export const NO_MIPMAP: MipmapMode.None = 0;
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Never enlarges. */
export function limitSize(size: Size, maxSide: number): Size {
  return scaleSize(size, Math.min(1, maxSide / Math.max(size.width, size.height)));
}

/** Stretches the whole of `image` over `size`. */
export function drawResized(canvas: SkCanvas, image: SkImage, size: Size): void {
  canvas.scale(size.width / image.width(), size.height / image.height());
  canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, NEAREST_MIPMAP);
}

/** The caller disposes of the returned image. */
export function resizeImage(skia: SkiaApi, image: SkImage, size: Size): SkImage {
  return drawImage(skia, size, (canvas) => drawResized(canvas, image, size));
}

/** Returns RGBA bytes of shape [height, width, 4]. */
export function readPixelTensor(image: SkImage): Tensor {
  return { type: 'uint8', data: readRgbaPixels(image), dims: [image.height(), image.width(), 4] };
}

export function getTensorSize({ dims: [height, width] }: Tensor): Size {
  return { width, height };
}

export function renderPixelTensor(
  skia: SkiaApi,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): Tensor {
  const image = drawImage(skia, size, draw);
  try {
    return readPixelTensor(image);
  } finally {
    image.dispose();
  }
}

export function renderResizedTensor(skia: SkiaApi, image: SkImage, size: Size): Tensor {
  if (size.width === image.width() && size.height === image.height()) return readPixelTensor(image);
  return renderPixelTensor(skia, size, (canvas) => drawResized(canvas, image, size));
}
