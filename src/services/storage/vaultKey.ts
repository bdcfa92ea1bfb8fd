import { VAULT_KEY_NAME } from './storageKeys';
import type { SecretStore } from './stores';

const KEY_BYTE_COUNT = 32;
const RETRY_DELAYS_MS = [100, 400];

/** The part of the Web Crypto API that the phone, Node and the browser all provide. */
export type WebCrypto = Pick<Crypto, 'subtle' | 'getRandomValues' | 'randomUUID'>;

export class KeystoreLockedError extends Error {
  constructor(cause: unknown) {
    super(`The keystore rejected every read of "${VAULT_KEY_NAME}"`, { cause });
  }
}

async function readStoredKey(secretStore: SecretStore): Promise<string | null> {
  for (let attempt = 0; ; attempt += 1) {
    try {
      return await secretStore.getSecret(VAULT_KEY_NAME);
    } catch (error) {
      if (attempt === RETRY_DELAYS_MS.length) throw new KeystoreLockedError(error);
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAYS_MS[attempt]));
    }
  }
}

async function createStoredKey(secretStore: SecretStore, crypto: WebCrypto): Promise<string> {
  const keyBytes = crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  const hexKey = Array.from(keyBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secretStore.setSecret(VAULT_KEY_NAME, hexKey);
  return hexKey;
}

/** Creates a key only when the keystore answers that it has none, never after an error. */
export async function loadVaultKey(
  secretStore: SecretStore,
  crypto: WebCrypto,
): Promise<CryptoKey> {
  const hexKey = (await readStoredKey(secretStore)) ?? (await createStoredKey(secretStore, crypto));
  const keyBytes = Uint8Array.from(hexKey.match(/../g) ?? [], (pair) => parseInt(pair, 16));
  return crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
}
