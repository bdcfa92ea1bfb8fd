import type { AnalyzedPage, Page } from '../../types/document';
import type { Segment } from '../../types/protectedText';
import { convertToJpeg } from '../imaging/jpegRendering';
import { detectSourceFormat } from '../import/sourceFormat';
import type { SkiaApi } from '../runtime/skia';
import { burnInPage } from './burnIn';
import { writePdf } from './pdfWriter';
import { layoutProtectedWords } from './searchableText';
import { getStraightening, straightenBox } from './straightening';
import type { ExportRuntime } from './typefaces';

type PageImageReader = (pageId: string) => Promise<Uint8Array>;

/** `sections` holds each page's protected text. */
export function buildRedactedPdf(
  runtime: ExportRuntime,
  pages: AnalyzedPage[],
  sections: Segment[][],
  readPageImage: PageImageReader,
): Promise<Uint8Array> {
  return writePdf(pages.length, async (pageIndex) => {
    const page = pages[pageIndex];
    const segments = sections[pageIndex];
    const { pageText } = page.analysis;
    const straightening = getStraightening(page);
    const words = layoutProtectedWords(pageText.words, segments).map(({ text, box }) => ({
      text,
      box: straightenBox(box, straightening),
    }));
    return {
      jpeg: await burnInPage(runtime, await readPageImage(page.id), page, segments),
      widthPoints: page.widthPoints,
      heightPoints: page.heightPoints,
      searchableText: { words, rotation: pageText.rotation },
    };
  });
}

/** A stored JPEG has no metadata, so it is embedded as it is. */
export function buildOriginalPdf(
  skia: SkiaApi,
  pages: Page[],
  readPageImage: PageImageReader,
): Promise<Uint8Array> {
  return writePdf(pages.length, async (pageIndex) => {
    const { id, widthPoints, heightPoints } = pages[pageIndex];
    const image = await readPageImage(id);
    const jpeg = detectSourceFormat(image) === 'jpeg' ? image : convertToJpeg(skia, image);
    return { jpeg, widthPoints, heightPoints };
  });
}
