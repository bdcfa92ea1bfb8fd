import { readFile } from 'node:fs/promises';
import { init } from '@embedpdf/pdfium';
import sharp from 'sharp';
import {
  createPdfiumRasterizer,
  PAGE_JPEG_QUALITY,
  type PixelEncoder,
} from '../../src/engine/import/pdfium/pdfiumRasterizer';
import type { PdfRasterizer } from '../../src/engine/import/pdfRasterizer';

/** A native JPEG encoder with the settings of the WebView's canvas, which does this on the phone. */
function createPixelEncoder(): PixelEncoder {
  // A copy into new memory takes five times as long.
  let spareBuffer: Uint8Array | undefined;
  return async (pixels, size) => {
    const buffer =
      spareBuffer?.length === pixels.length ? spareBuffer : new Uint8Array(pixels.length);
    spareBuffer = undefined;
    buffer.set(pixels);
    const jpeg = await sharp(buffer, { raw: { ...size, channels: 4 } })
      .removeAlpha()
      .jpeg({ quality: PAGE_JPEG_QUALITY, optimiseCoding: false })
      .toBuffer();
    spareBuffer = buffer;
    return new Uint8Array(jpeg);
  };
}

async function loadRasterizer(): Promise<PdfRasterizer> {
  // sharp's cache would keep the pixels of earlier pages in memory.
  sharp.cache(false);
  sharp.concurrency(1);
  const wasm = await readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm'));
  const pdfium = await init({ wasmBinary: new Uint8Array(wasm).buffer });
  return createPdfiumRasterizer(pdfium, createPixelEncoder());
}

/** PDFium loads when the first PDF is opened. */
export function createNodePdfRasterizer(): PdfRasterizer {
  let loading: Promise<PdfRasterizer> | undefined;
  return {
    async open(bytes, password) {
      loading ??= loadRasterizer();
      return (await loading).open(bytes, password);
    },
  };
}
