import type { Methods, WrappedPdfiumModule } from '@embedpdf/pdfium';
import { ImportError } from '../importer';

export type Pdfium = WrappedPdfiumModule;

export type WasmFunctions = Record<keyof Methods, (...parameters: number[]) => number>;

/** The same functions without the wrappers that convert strings, which take longer than a getter. */
export function getWasmFunctions({ pdfium }: Pdfium): WasmFunctions {
  return pdfium.wasmExports as typeof pdfium.wasmExports & WasmFunctions;
}

export function allocateBytes(pdfium: Pdfium, byteCount: number): number {
  const pointer = pdfium.pdfium.wasmExports.malloc(byteCount);
  if (!pointer) throw new ImportError('size-limit');
  return pointer;
}

export function freeBytes(pdfium: Pdfium, pointer: number): void {
  pdfium.pdfium.wasmExports.free(pointer);
}
