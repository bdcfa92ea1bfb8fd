import { readFile } from 'node:fs/promises';
import { init } from '@embedpdf/pdfium';
import { bufferSize, compressSync, FORMAT_RGBX, SAMP_420 } from '@julusian/jpeg-turbo';
import {
  createPdfiumRasterizer,
  PAGE_JPEG_QUALITY,
  type PixelEncoder,
} from '../../src/engine/import/pdfium/pdfiumRasterizer';
import type { PdfRasterizer } from '../../src/engine/import/pdfRasterizer';
import { createLazyLoader } from '../../src/engine/runtime/lazyLoader';

/** A native JPEG encoder with the settings of the WebView's canvas, which does this on the phone. */
function createPixelEncoder(): PixelEncoder {
  // The encoder needs room for the worst case, which is many times the size of a page's file.
  let output = Buffer.alloc(0);
  return async ({ buffer, byteOffset, length }, size) => {
    const options = {
      ...size,
      format: FORMAT_RGBX,
      subsampling: SAMP_420,
      quality: PAGE_JPEG_QUALITY,
    };
    if (output.length < bufferSize(options)) output = Buffer.alloc(bufferSize(options));
    return new Uint8Array(compressSync(Buffer.from(buffer, byteOffset, length), output, options));
  };
}

/** PDFium loads when the first PDF is opened. */
export function createNodePdfRasterizer(): PdfRasterizer {
  const loadRasterizer = createLazyLoader(async () => {
    const wasm = await readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm'));
    const pdfium = await init({ wasmBinary: new Uint8Array(wasm).buffer });
    return createPdfiumRasterizer(pdfium, createPixelEncoder());
  });
  return { open: async (bytes, password) => (await loadRasterizer()).open(bytes, password) };
}
