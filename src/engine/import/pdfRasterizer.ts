import type { SourceDocument } from './importer';

export type PdfDocument = Omit<SourceDocument, 'format'>;

export interface PdfRasterizer {
  /** Rejects with an `ImportError` for a corrupt file, or a missing or wrong `password`. */
  open(bytes: Uint8Array, password?: string): Promise<PdfDocument>;
}
