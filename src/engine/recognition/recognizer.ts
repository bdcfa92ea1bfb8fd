import type { SkImage } from '@shopify/react-native-skia';
import type { PageText, TextLayerWord } from '../../types/page';

export interface Recognizer {
  /** Rejects when recognition fails, so that a failure is never taken for an empty page. */
  recognize(image: SkImage, textLayer: TextLayerWord[], signal?: AbortSignal): Promise<PageText>;
}
