import type { Size } from '../../../types/geometry';
import type { PageImage } from '../../../types/page';
import { getRenderedSize } from '../../imaging/pageSize';
import { ImportError, type ImportErrorCode } from '../importer';
import { findInkedRows } from '../inkedRows';
import type { PdfDocument, PdfRasterizer } from '../pdfRasterizer';
import { allocateBytes, freeBytes, type Pdfium } from './pdfiumMemory';
import { readTextLayer } from './pdfiumText';

/** Encodes opaque RGBA `pixels` as a JPEG file. They are valid only until its first `await`. */
export type PixelEncoder = (pixels: Uint8Array, size: Size) => Promise<Uint8Array>;

type DocumentContext = {
  pdfium: Pdfium;
  encodePixels: PixelEncoder;
  document: number;
  form: number;
};

/** From 1 to 100. */
export const PAGE_JPEG_QUALITY = 90;

const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const RENDER_FLAGS = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
const OPAQUE_WHITE = 0xffffffff;
/** FPDF_ERR_PASSWORD, and FPDF_ERR_SECURITY for certificates and rights management. */
const ERROR_CODES: Record<number, ImportErrorCode> = {
  4: 'password-required',
  5: 'unsupported-format',
};

function drawPage(
  { pdfium, form, encodePixels }: DocumentContext,
  page: number,
  size: Size,
): Promise<Pick<PageImage, 'bytes' | 'inkedRows'>> {
  const { width, height } = size;
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 0);
  if (!bitmap) throw new ImportError('size-limit');
  try {
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RENDER_FLAGS);
    pdfium.FPDF_FFLDraw(form, bitmap, page, 0, 0, width, height, 0, RENDER_FLAGS);
    const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
    const end = start + width * height * 4;
    const { HEAP32, HEAPU8 } = pdfium.pdfium;
    const inkedRows = findInkedRows(HEAP32.subarray(start / 4, end / 4), width);
    return encodePixels(HEAPU8.subarray(start, end), size).then((bytes) => ({ bytes, inkedRows }));
  } finally {
    pdfium.FPDFBitmap_Destroy(bitmap);
  }
}

function renderPage(context: DocumentContext, pageIndex: number): Promise<PageImage> {
  const { pdfium, document, form } = context;
  const page = pdfium.FPDF_LoadPage(document, pageIndex);
  if (!page) throw new ImportError('corrupt-file');
  // The form environment draws the fields that were saved without an appearance.
  pdfium.FORM_OnAfterLoadPage(page, form);
  try {
    const widthPoints = pdfium.FPDF_GetPageWidthF(page);
    const heightPoints = pdfium.FPDF_GetPageHeightF(page);
    const size = getRenderedSize({ width: widthPoints, height: heightPoints });
    const details = {
      ...size,
      widthPoints,
      heightPoints,
      textLayer: readTextLayer(pdfium, page, size),
    };
    // Without an `await`, the page is closed before any other call can close its document.
    return drawPage(context, page, size).then((image) => ({ ...image, ...details }));
  } finally {
    pdfium.FORM_OnBeforeClosePage(page, form);
    pdfium.FPDF_ClosePage(page);
  }
}

/** The rasterizer that Node and the phone's WebView share. This build runs no PDF JavaScript. */
export function createPdfiumRasterizer(pdfium: Pdfium, encodePixels: PixelEncoder): PdfRasterizer {
  pdfium.PDFiumExt_Init();
  return {
    async open(bytes, password = ''): Promise<PdfDocument> {
      const file = allocateBytes(pdfium, bytes.length);
      pdfium.pdfium.HEAPU8.set(bytes, file);
      const document = pdfium.FPDF_LoadMemDocument(file, bytes.length, password);
      const errorCode = document ? undefined : ERROR_CODES[pdfium.FPDF_GetLastError()];
      const pageCount = pdfium.FPDF_GetPageCount(document);
      if (pageCount === 0) {
        pdfium.FPDF_CloseDocument(document);
        freeBytes(pdfium, file);
        throw new ImportError(errorCode ?? 'corrupt-file');
      }
      const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
      const form = pdfium.PDFiumExt_InitFormFillEnvironment(document, formInfo);
      let isClosed = false;
      return {
        pageCount,
        async renderPage(pageIndex) {
          if (isClosed) throw new Error(`renderPage(${pageIndex}) was called after close()`);
          return renderPage({ pdfium, encodePixels, document, form }, pageIndex);
        },
        async close() {
          if (isClosed) return;
          isClosed = true;
          pdfium.PDFiumExt_ExitFormFillEnvironment(form);
          pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
          pdfium.FPDF_CloseDocument(document);
          freeBytes(pdfium, file);
        },
      };
    },
  };
}
