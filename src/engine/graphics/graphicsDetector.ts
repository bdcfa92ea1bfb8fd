import type { SkImage } from '@shopify/react-native-skia';
import type { Finding } from '../../types/detection';
import type { Box } from '../../types/geometry';
import type { PageText } from '../../types/page';

/** What a page shows that its text does not account for. */
export type PageGraphics = {
  /** Whether `box` holds writing or print outside every confidently read word. */
  hasUnreadInk(box: Box): boolean;
  /** Returns regions of type `other`. Writing that `coveredBoxes` already hide is left out. */
  listFindings(coveredBoxes: Box[]): Finding[];
};

export interface GraphicsDetector {
  /** Rejects when a model fails, so that a failure is never taken for a page with no graphics. */
  detect(image: SkImage, pageText: PageText, signal?: AbortSignal): Promise<PageGraphics>;
}
