import type {
  AlphaType,
  ColorType,
  ImageFormat,
  SkCanvas,
  SkImage,
} from '@shopify/react-native-skia';
import type { Size } from '../../types/geometry';
import type { SkiaApi } from '../runtime/skia';

// The engine imports only Skia's types, so the compiler checks these values against its enums.
const JPEG_FORMAT: ImageFormat.JPEG = 3;
const RGBA_COLOR_TYPE: ColorType.RGBA_8888 = 4;
const PREMULTIPLIED_ALPHA: AlphaType.Premul = 2;
const DEFAULT_JPEG_QUALITY = 90;

/** Decodes a JPEG, PNG or WebP file and applies its EXIF orientation. The caller disposes of it. */
export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  // Native Skia reads a view's whole buffer.
  const isView = bytes.byteLength !== bytes.buffer.byteLength;
  const data = skia.Data.fromBytes(isView ? new Uint8Array(bytes) : bytes);
  try {
    const image = skia.Image.MakeImageFromEncoded(data);
    if (!image) throw new Error(`Skia cannot decode an image from ${bytes.length} bytes`);
    return image;
  } finally {
    data.dispose();
  }
}

/** Runs `draw` on a transparent CPU surface. The caller disposes of the returned image. */
export function drawImage(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Skia cannot allocate a ${size.width} x ${size.height} surface`);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Copies opaque RGBA `pixels` into an image. The caller disposes of it. */
export function createImageFromPixels(skia: SkiaApi, size: Size, pixels: Uint8Array): SkImage {
  const { width, height } = size;
  const data = skia.Data.fromBytes(pixels);
  try {
    const info = { width, height, colorType: RGBA_COLOR_TYPE, alphaType: PREMULTIPLIED_ALPHA };
    const image = skia.Image.MakeImage(info, data, width * 4);
    if (!image) throw new Error(`${pixels.length} bytes are not a ${width} x ${height} RGBA image`);
    return image;
  } finally {
    data.dispose();
  }
}

/** `quality` is from 1 to 100. The file carries no EXIF, GPS or XMP data. */
export function encodeJpeg(image: SkImage, quality = DEFAULT_JPEG_QUALITY): Uint8Array {
  return image.encodeToBytes(JPEG_FORMAT, quality);
}

/** Returns four bytes a pixel, row by row from row `top`. `size` limits the area that is read. */
export function readRgbaPixels(image: SkImage, size?: Size, top = 0): Uint8Array {
  const { width, height, alphaType } = { ...image.getImageInfo(), ...size };
  const pixels = image.readPixels(0, top, { width, height, alphaType, colorType: RGBA_COLOR_TYPE });
  if (!pixels) throw new Error(`Skia cannot read the pixels of a ${width} x ${height} image`);
  return pixels as Uint8Array;
}
