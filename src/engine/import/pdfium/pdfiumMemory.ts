import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { ImportError } from '../importer';

export type Pdfium = WrappedPdfiumModule;

export function allocateBytes(pdfium: Pdfium, byteCount: number): number {
  const pointer = pdfium.pdfium.wasmExports.malloc(byteCount);
  if (!pointer) throw new ImportError('size-limit');
  return pointer;
}

export function freeBytes(pdfium: Pdfium, pointer: number): void {
  pdfium.pdfium.wasmExports.free(pointer);
}
