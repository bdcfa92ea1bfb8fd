import { readFile } from 'node:fs/promises';
import { init } from '@embedpdf/pdfium';
import { createImageFromPixels, encodeJpeg } from '../../src/engine/imaging/pageImage';
import { createPdfiumRasterizer } from '../../src/engine/import/pdfium/pdfiumRasterizer';
import type { PdfRasterizer } from '../../src/engine/import/pdfRasterizer';
import type { SkiaApi } from '../../src/engine/runtime/skia';

async function loadRasterizer(skia: SkiaApi): Promise<PdfRasterizer> {
  const wasm = await readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm'));
  const pdfium = await init({ wasmBinary: new Uint8Array(wasm).buffer });
  return createPdfiumRasterizer(pdfium, (pixels, size) => {
    const image = createImageFromPixels(skia, size, pixels);
    try {
      return encodeJpeg(image);
    } finally {
      image.dispose();
    }
  });
}

/** PDFium loads when the first PDF is opened. */
export function createNodePdfRasterizer(skia: SkiaApi): PdfRasterizer {
  let loading: Promise<PdfRasterizer> | undefined;
  return {
    async open(bytes, password) {
      loading ??= loadRasterizer(skia);
      return (await loading).open(bytes, password);
    },
  };
}
