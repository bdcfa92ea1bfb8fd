import type { Detection } from '../../types/detection';
import type { AnalyzedPage } from '../../types/document';
import type { PageImage } from '../../types/page';
import { detectPage } from '../detection/detectPage';
import type { EntityModel } from '../detection/entityModel';
import type { Specialist } from '../detection/specialist';
import type { GraphicsDetector } from '../graphics/graphicsDetector';
import { decodeImage } from '../imaging/pageImage';
import type { Recognizer } from '../recognition/recognizer';
import type { SkiaApi } from '../runtime/skia';

export type PageAnalyzers = {
  skia: SkiaApi;
  recognizer: Recognizer;
  graphicsDetector: GraphicsDetector;
  entityModel: EntityModel;
  specialist?: Specialist;
};

/** Reads one page and finds its private values. All of them start covered. */
export async function analyzePage(
  { skia, recognizer, graphicsDetector, entityModel, specialist }: PageAnalyzers,
  pageId: string,
  { bytes, textLayer, ...geometry }: PageImage,
  signal?: AbortSignal,
): Promise<AnalyzedPage> {
  const image = decodeImage(skia, bytes);
  try {
    const hints = { textLayer, inkedRows: geometry.inkedRows };
    const pageText = await recognizer.recognize(image, hints, signal);
    const graphics = await graphicsDetector.detect(image, pageText, signal);
    const { findings, taxForm } = await detectPage(
      pageText,
      { entityModel, specialist },
      { signal, hasInk: graphics.hasUnreadInk },
    );
    const regions = graphics.listFindings(findings.flatMap(({ boxes }) => boxes));
    const detections = [...findings, ...regions].map((finding, index): Detection => ({
      ...finding,
      id: `${pageId}:${index}`,
      pageId,
      redacted: true,
      source: 'auto',
    }));
    return { ...geometry, id: pageId, analysis: { pageText, taxForm }, detections };
  } finally {
    image.dispose();
  }
}
