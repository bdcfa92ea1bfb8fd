// Runs in the hidden WebView, since the app's own JavaScript engine has no WebAssembly.
// scripts/buildPdfPage.mjs bundles it into index.html.
import { init } from '@embedpdf/pdfium';
import { fromByteArray, toByteArray } from 'base64-js';
import { ImportError } from '../../../engine/import/importer';
import { stripJpegMetadata } from '../../../engine/import/jpegSegments';
import {
  createPdfiumRasterizer,
  PAGE_JPEG_QUALITY,
} from '../../../engine/import/pdfium/pdfiumRasterizer';
import type { PdfDocument, PdfRasterizer } from '../../../engine/import/pdfRasterizer';
import type { Size } from '../../../types/geometry';
import type { PdfPageMethods, PdfRequest, PdfResponse } from '../pdfMessages';

declare const ReactNativeWebView: { postMessage(message: string): void };

const chunks: Uint8Array[] = [];
const documents: PdfDocument[] = [];
// One canvas serves every page, since iOS limits the total memory of all canvases.
const canvas = document.createElement('canvas');
let rasterizer: PdfRasterizer;

async function encodePixels(pixels: Uint8Array, { width, height }: Size): Promise<Uint8Array> {
  Object.assign(canvas, { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`The WebView has no 2D context for a ${width} x ${height} canvas`);
  context.putImageData(new ImageData(new Uint8ClampedArray(pixels), width, height), 0, 0);
  const [, base64] = canvas.toDataURL('image/jpeg', PAGE_JPEG_QUALITY / 100).split(',');
  return stripJpegMetadata(toByteArray(base64));
}

/** Joins the chunks by hand, since a browser may page a `Blob` out to disk in the clear. */
function consumeChunks(): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks.splice(0)) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

const methods: PdfPageMethods = {
  async appendChunk(base64) {
    chunks.push(toByteArray(base64));
  },
  async loadEngine() {
    // With `locateFile` set, the loader does not resolve a URL against the blank page.
    const pdfium = await init({ wasmBinary: consumeChunks().buffer, locateFile: (name) => name });
    rasterizer = createPdfiumRasterizer(pdfium, encodePixels);
  },
  async openDocument(password) {
    const pdf = await rasterizer.open(consumeChunks(), password);
    return { documentId: documents.push(pdf) - 1, pageCount: pdf.pageCount };
  },
  async renderPage(documentId, pageIndex) {
    const { bytes, ...page } = await documents[documentId].renderPage(pageIndex);
    return { ...page, base64: fromByteArray(bytes) };
  },
  closeDocument: (documentId) => documents[documentId].close(),
};

async function handleRequest({ id, method, parameters }: PdfRequest): Promise<PdfResponse> {
  try {
    return { id, result: await Reflect.apply(methods[method], methods, parameters) };
  } catch (error) {
    const code = error instanceof ImportError ? error.code : undefined;
    return { id, error: { code, name: (error as Error).name } };
  }
}

// Android dispatches messages on `document` and iOS on `window`. The capture phase sees both.
window.addEventListener(
  'message',
  async ({ data }: MessageEvent<string>) =>
    ReactNativeWebView.postMessage(JSON.stringify(await handleRequest(JSON.parse(data)))),
  { capture: true },
);
