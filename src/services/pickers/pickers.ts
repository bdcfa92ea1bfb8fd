export interface PickedFile {
  /** `null` for a photo that has no file name. */
  name: string | null;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy, never the user's own file. */
  release?(): void;
}

/** Each resolves to an empty list when the user cancels. */
export interface Pickers {
  pickFiles(): Promise<PickedFile[]>;
  pickPhotos(): Promise<PickedFile[]>;
}
