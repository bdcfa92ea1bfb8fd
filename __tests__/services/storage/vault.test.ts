import { webcrypto } from 'node:crypto';
import { ReplaceableRecord } from '../../../src/services/storage/replaceableRecord';
import { createVault } from '../../../src/services/storage/vault';
import { KeystoreLockedError } from '../../../src/services/storage/vaultKey';
import { createMemoryFileStore, createMemorySecretStore } from '../../../test/memoryStores';

const PATH = 'files/first/summary';
let fileStore, secretStore;

const openVault = () => createVault({ fileStore, secretStore, crypto: webcrypto });

beforeEach(async () => {
  fileStore = createMemoryFileStore();
  secretStore = createMemorySecretStore();
  await openVault().writeRecord(PATH, 'Maria Lopez');
});

test('a record is read back after a relaunch', async () => {
  expect(await openVault().readRecord(PATH)).toBe('Maria Lopez');
});

test('the stored bytes do not hold the clear text', () => {
  expect(Buffer.from(fileStore.files.get(PATH)).includes('Maria')).toBe(false);
});

test('each write has a new nonce', async () => {
  const firstBytes = fileStore.files.get(PATH);
  await openVault().writeRecord(PATH, 'Maria Lopez');
  expect(fileStore.files.get(PATH)).not.toEqual(firstBytes);
});

test('a changed byte is detected', async () => {
  fileStore.files.get(PATH)[20] ^= 1;
  await expect(openVault().readRecord(PATH)).rejects.toMatchObject({ name: 'OperationError' });
});

test('a file that was copied into another saved file is refused', async () => {
  fileStore.files.set('files/second/summary', fileStore.files.get(PATH));
  await expect(openVault().readRecord('files/second/summary')).rejects.toMatchObject({
    name: 'OperationError',
  });
});

describe('the key', () => {
  test('is read again after a keystore error', async () => {
    jest.spyOn(secretStore, 'getSecret').mockRejectedValueOnce(new Error('Locked'));
    expect(await openVault().readRecord(PATH)).toBe('Maria Lopez');
  });

  test('is not replaced while the keystore stays locked', async () => {
    const getSecret = jest.spyOn(secretStore, 'getSecret').mockRejectedValue(new Error('Locked'));
    const vault = openVault();
    await expect(vault.writeRecord('lists/1', [])).rejects.toThrow(KeystoreLockedError);

    getSecret.mockRestore();
    expect(await vault.readRecord(PATH)).toBe('Maria Lopez');
  });

  test('is created once by concurrent first writes', async () => {
    secretStore.items.clear();
    const setSecret = jest.spyOn(secretStore, 'setSecret');
    const vault = openVault();
    await Promise.all([vault.writeRecord('lists/1', []), vault.writeRecord('lists/2', [])]);
    expect(setSecret).toHaveBeenCalledTimes(1);
  });
});

describe('a replaceable record', () => {
  const openRecord = () => new ReplaceableRecord(openVault(), 'lists');

  test('holds the last of several concurrent writes', async () => {
    const record = openRecord();
    await Promise.all(['first', 'second', 'third'].map((data) => record.writeData(data)));
    expect(await openRecord().readData()).toBe('third');
  });

  test('holds the earlier data after a partial write', async () => {
    await openRecord().writeData('first');
    jest.spyOn(fileStore, 'writeFile').mockImplementation(async (path, bytes) => {
      fileStore.files.set(path, bytes.slice(0, 20));
      throw new Error('ENOSPC');
    });
    await expect(openRecord().writeData('second')).rejects.toThrow('ENOSPC');
    expect(await openRecord().readData()).toBe('first');
  });
});
