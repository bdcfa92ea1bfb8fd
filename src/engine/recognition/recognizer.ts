import type { SkImage } from '@shopify/react-native-skia';
import type { PageImage, PageText } from '../../types/page';

/** What the importer knows of a page apart from its pixels. */
export type PageHints = Pick<PageImage, 'textLayer' | 'inkedRows'>;

export interface Recognizer {
  /** Rejects when recognition fails, so that a failure is never taken for an empty page. */
  recognize(image: SkImage, hints: PageHints, signal?: AbortSignal): Promise<PageText>;
}
