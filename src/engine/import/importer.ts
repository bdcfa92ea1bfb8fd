import type { PageImage } from '../../types/page';

export type ImportErrorCode =
  | 'page-limit'
  | 'size-limit'
  | 'corrupt-file'
  | 'empty-file'
  | 'unsupported-format'
  | 'password-required';

export class ImportError extends Error {
  constructor(readonly code: ImportErrorCode) {
    super(`The file was refused with code ${code}`);
  }
}

export type SourceFormat = 'pdf' | 'jpeg' | 'png' | 'webp' | 'heic';

export interface SourceDocument {
  /** From the file's content, never from its name. */
  format: SourceFormat;
  pageCount: number;
  renderPage(pageIndex: number): Promise<PageImage>;
  close(): Promise<void>;
}

export interface Importer {
  /** Rejects with an `ImportError` for a file that cannot be read or is past a size limit. */
  open(bytes: Uint8Array, password?: string): Promise<SourceDocument>;
}
