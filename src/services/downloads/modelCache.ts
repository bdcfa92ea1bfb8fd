/** A flat directory in the cache. The system may delete any file in it at any time. */
export interface ModelCache {
  getFreeBytes(): Promise<number>;
  listFiles(): Promise<string[]>;
  /** Resolves to 0 when the file does not exist. */
  getSize(name: string): Promise<number>;
  /** Creates the file if it does not exist. */
  appendBytes(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to lowercase hexadecimal. */
  computeSha256(name: string): Promise<string>;
  renameFile(name: string, newName: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  /** A location from which ONNX Runtime can load the file. */
  getUri(name: string): Promise<string>;
}
