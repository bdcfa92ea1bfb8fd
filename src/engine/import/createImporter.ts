import { MAX_FILE_BYTES, MAX_IMAGE_PIXELS } from '../limits';
import type { SkiaApi } from '../runtime/skia';
import { type ImageFormat, type ImageHeader, readImageHeader } from './imageHeader';
import { renderImagePage } from './imagePage';
import { type Importer, ImportError } from './importer';
import type { PdfRasterizer } from './pdfRasterizer';
import { detectSourceFormat } from './sourceFormat';

export type ImporterDependencies = {
  skia: SkiaApi;
  pdfRasterizer: PdfRasterizer;
  /** The platform's HEIC decoder. It returns a JPEG file. */
  convertHeic?: (bytes: Uint8Array) => Promise<Uint8Array>;
};

async function refuseOnFailure<T>(parseFile: () => T | Promise<T>): Promise<T> {
  try {
    return await parseFile();
  } catch {
    throw new ImportError('corrupt-file');
  }
}

async function readCheckedHeader(bytes: Uint8Array, format: ImageFormat): Promise<ImageHeader> {
  const header = await refuseOnFailure(() => readImageHeader(bytes, format));
  const pixelCount = header.width * header.height;
  if (pixelCount === 0) throw new ImportError('corrupt-file');
  if (pixelCount > MAX_IMAGE_PIXELS) throw new ImportError('size-limit');
  return header;
}

/** The page limit is left to the caller, which can offer a page range. */
export function createImporter(dependencies: ImporterDependencies): Importer {
  const { skia, pdfRasterizer, convertHeic } = dependencies;
  const open: Importer['open'] = async (bytes, password) => {
    if (bytes.length === 0) throw new ImportError('empty-file');
    if (bytes.length > MAX_FILE_BYTES) throw new ImportError('size-limit');
    const format = detectSourceFormat(bytes);
    if (!format) throw new ImportError('unsupported-format');
    if (format === 'pdf') return { ...(await pdfRasterizer.open(bytes, password)), format };

    const header = await readCheckedHeader(bytes, format);
    if (format === 'heic') {
      if (!convertHeic) throw new ImportError('unsupported-format');
      return { ...(await open(await refuseOnFailure(() => convertHeic(bytes)))), format };
    }
    return {
      format,
      pageCount: 1,
      renderPage: () => refuseOnFailure(() => renderImagePage(skia, bytes, header)),
      close: async () => {},
    };
  };
  return { open };
}
