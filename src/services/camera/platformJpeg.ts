import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.92;

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

/**
 * Encodes an image that only the platform can decode: a camera frame or a HEIC file. The module
 * has no in-memory output, so its file is deleted as soon as it is read.
 */
export async function encodePlatformJpeg(source: ImageSource): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(source);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}
