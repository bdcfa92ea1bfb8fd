export const EXPORT_MIME_TYPES = {
  pdf: 'application/pdf',
  zip: 'application/zip',
  jpg: 'image/jpeg',
} as const;

/** `stem` must be neutral: a title can be private. */
export type ExportFile = {
  stem: string;
  extension: keyof typeof EXPORT_MIME_TYPES;
  bytes: Uint8Array;
};

/** The ways in which a file leaves the app. */
export interface Sharing {
  shareFile(file: ExportFile): Promise<void>;
  printPdf(bytes: Uint8Array): Promise<void>;
  requestPhotoPermission(): Promise<boolean>;
  saveToPhotos(file: ExportFile): Promise<void>;
  /** Deletes the staged files that a receiving app can no longer need. */
  deleteExpiredFiles(): void;
}
