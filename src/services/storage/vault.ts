import { createLazyLoader } from '../../engine/runtime/lazyLoader';
import type { FileStore, SecretStore } from './stores';
import { loadVaultKey, type WebCrypto } from './vaultKey';

const ENVELOPE_VERSION = 1;
const RECORD_VERSION = 1;
const NONCE_BYTE_COUNT = 12;
const HEADER_BYTE_COUNT = 1 + NONCE_BYTE_COUNT;

/** A file store that encrypts each file with AES-256-GCM. See docs/storage-format.md. */
export interface Vault extends Omit<FileStore, 'readFile'> {
  /** Rejects when the file is missing, damaged, or was written under another key. */
  readFile(path: string): Promise<Uint8Array>;
  readRecord<T>(path: string): Promise<T>;
  writeRecord<T>(path: string, data: T): Promise<void>;
}

/** Authenticates a file's name and its parent's, which a directory move leaves as they are. */
function createCipherParameters(path: string, iv: Uint8Array<ArrayBuffer>): AesGcmParams {
  const additionalData = new TextEncoder().encode(path.split('/').slice(-2).join('/'));
  return { name: 'AES-GCM', iv, additionalData };
}

type VaultDependencies = { fileStore: FileStore; secretStore: SecretStore; crypto: WebCrypto };

export function createVault({ fileStore, secretStore, crypto }: VaultDependencies): Vault {
  const getKey = createLazyLoader(() => loadVaultKey(secretStore, crypto));

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
    const parameters = createCipherParameters(path, nonce);
    const ciphertext = await crypto.subtle.encrypt(
      parameters,
      await getKey(),
      bytes as BufferSource,
    );
    const envelope = new Uint8Array(HEADER_BYTE_COUNT + ciphertext.byteLength);
    envelope.set([ENVELOPE_VERSION, ...nonce]);
    envelope.set(new Uint8Array(ciphertext), HEADER_BYTE_COUNT);
    await fileStore.writeFile(path, envelope);
  }

  async function readFile(path: string): Promise<Uint8Array> {
    const key = await getKey();
    const envelope = await fileStore.readFile(path);
    if (envelope?.[0] !== ENVELOPE_VERSION) {
      throw new Error(`"${path}" is missing or is not an envelope of version ${ENVELOPE_VERSION}`);
    }
    const parameters = createCipherParameters(path, envelope.slice(1, HEADER_BYTE_COUNT));
    const ciphertext = envelope.slice(HEADER_BYTE_COUNT);
    return new Uint8Array(await crypto.subtle.decrypt(parameters, key, ciphertext));
  }

  return {
    readFile,
    writeFile,
    async readRecord(path) {
      const { version, data } = JSON.parse(new TextDecoder().decode(await readFile(path)));
      if (version !== RECORD_VERSION) throw new Error(`"${path}" has record version ${version}`);
      return data;
    },
    writeRecord: (path, data) =>
      writeFile(path, new TextEncoder().encode(JSON.stringify({ version: RECORD_VERSION, data }))),
    moveDirectory: (path, parentPath) => fileStore.moveDirectory(path, parentPath),
    listDirectory: (path) => fileStore.listDirectory(path),
    deletePath: (path) => fileStore.deletePath(path),
  };
}
