/** Non-secret settings and counters. AsyncStorage has this shape. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The device keystore. `null` means that the item is absent; a rejection may be transient. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

/** Private app storage that is left out of backups. Paths are relative, with `/` separators. */
export interface FileStore {
  /** Resolves to `null` when the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Creates parent directories. It is not atomic: an interruption can leave a partial file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves a directory atomically into `parentPath`, which is created if needed. */
  moveDirectory(path: string, parentPath: string): Promise<void>;
  /** Returns the names of the direct children; none when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree, if it exists. */
  deletePath(path: string): Promise<void>;
}
