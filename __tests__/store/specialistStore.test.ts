import { createFakeRelay } from '../../dev/fakeRelay';
import { CHUNK_BYTES } from '../../src/services/downloads/downloadModel';
import { createSpecialistStore } from '../../src/store/specialistStore';
import { offlineFetch, unresponsiveFetch } from '../../test/fetchStubs';
import { computeSha256, createMemoryModelCache } from '../../test/memoryModelCache';
import { createMemoryStorage } from '../../test/memoryStores';

const KIND = 'insurance';
const CONTENT = Buffer.alloc(2.5 * CHUNK_BYTES, 'first version');
const NEW_CONTENT = Buffer.alloc(1.5 * CHUNK_BYTES, 'second version');

let relay, modelCache, storage, getState;
/** Answers the requests for every chunk after the first. */
let laterChunkFetch;

async function launchApp(relayUrl = 'https://relay.test') {
  const fetch = (url, init) =>
    (/^bytes=[1-9]/.test(init.headers?.Range) ? laterChunkFetch : relay.fetch)(url, init);
  ({ getState } = createSpecialistStore({ storage, modelCache, relayUrl, fetch }));
  await getState().initialize();
}

const publishModel = (content) => relay.setSpecialist(KIND, content, computeSha256(content));
const startDownload = async () => getState().startDownload(await getState().fetchRelease(KIND));
const getModel = () => getState().models[KIND];
const listCachedHashes = () => [...modelCache.files.values()].map(computeSha256);
const countChunkRequests = () => relay.requests.filter(({ headers }) => headers.Range).length;
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Starts a download whose second request never ends. */
async function downloadFirstChunk() {
  laterChunkFetch = unresponsiveFetch;
  void startDownload();
  await flushPromises();
  laterChunkFetch = relay.fetch;
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  relay = createFakeRelay();
  modelCache = createMemoryModelCache();
  storage = createMemoryStorage();
  laterChunkFetch = relay.fetch;
  publishModel(CONTENT);
  await launchApp();
});

afterEach(() => jest.useRealTimers());

describe('manifest', () => {
  it('is not fetched at launch or when looking for a model', async () => {
    await getState().findModelUri(KIND);

    expect(relay.requests).toEqual([]);
  });

  it('gives the real size', async () => {
    expect((await getState().fetchRelease(KIND)).bytes).toBe(CONTENT.length);
  });

  it('reports a model that the relay does not have', async () => {
    await expect(getState().fetchRelease('veterinary')).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  it('reports a build without a relay address', async () => {
    await launchApp('');

    await expect(getState().fetchRelease(KIND)).rejects.toMatchObject({ code: 'not-configured' });
  });
});

describe('download', () => {
  it('installs a model that is still ready after a relaunch', async () => {
    expect(await startDownload()).toBe(true);
    await launchApp();

    expect(getModel()).toMatchObject({ state: 'ready', bytes: CONTENT.length });
    expect(listCachedHashes()).toEqual([computeSha256(CONTENT)]);
  });

  it('reports progress, and offers no unfinished model', async () => {
    await downloadFirstChunk();

    expect(getModel()).toMatchObject({ state: 'downloading', progress: 0.4 });
    expect(await getState().findModelUri(KIND)).toBeNull();
  });

  it('runs once when it is started twice', async () => {
    await Promise.all([startDownload(), startDownload()]);

    expect(countChunkRequests()).toBe(3);
  });

  it('stays paused across a relaunch, and resumes without repeating a chunk', async () => {
    await downloadFirstChunk();
    await getState().pauseDownload(KIND);
    await launchApp();
    expect(getModel()).toMatchObject({ state: 'paused', progress: 0.4 });

    expect(await getState().resumeDownload(KIND)).toBe(true);
    expect(countChunkRequests()).toBe(3);
  });

  it('resumes by itself after a kill', async () => {
    await downloadFirstChunk();

    await launchApp();
    await flushPromises();

    expect([getModel().state, countChunkRequests()]).toEqual(['ready', 3]);
  });

  it('reports a lost connection, and resumes on the next refresh', async () => {
    laterChunkFetch = offlineFetch;
    void startDownload();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(getModel()).toMatchObject({ state: 'error', errorCode: 'network' });

    laterChunkFetch = relay.fetch;
    await getState().refreshModels();
    await flushPromises();

    expect([getModel().state, countChunkRequests()]).toEqual(['ready', 3]);
  });

  it('deletes the partial file on cancel', async () => {
    await downloadFirstChunk();

    await getState().cancelDownload(KIND);

    expect([getModel().state, modelCache.files.size]).toEqual(['absent', 0]);
  });

  it.each([
    ['has another ETag', NEW_CONTENT],
    ['is shorter than the partial file', Buffer.from('short')],
  ])('restarts when the file on the relay %s', async (_change, content) => {
    await downloadFirstChunk();
    await getState().pauseDownload(KIND);
    publishModel(content);

    expect(await getState().resumeDownload(KIND)).toBe(true);
    expect(listCachedHashes()).toEqual([computeSha256(content)]);
  });

  it('discards a file whose SHA-256 does not match', async () => {
    relay.setSpecialist(KIND, Buffer.from(CONTENT).fill(0, 10, 11), computeSha256(CONTENT));

    await startDownload();

    expect(getModel()).toMatchObject({ state: 'error', errorCode: 'corrupt', installed: null });
    expect(modelCache.files.size).toBe(0);
  });

  it('does not start without enough free space', async () => {
    jest.spyOn(modelCache, 'getFreeBytes').mockResolvedValue(CONTENT.length - 1);

    await startDownload();

    expect([getModel().errorCode, countChunkRequests()]).toEqual(['no-space', 0]);
  });

  it('resumes after the disk fills up in the middle of a write', async () => {
    const { appendBytes } = modelCache;
    jest.spyOn(modelCache, 'appendBytes').mockImplementationOnce(async (name, bytes) => {
      await appendBytes(name, bytes.slice(0, 1000));
      throw new Error('ENOSPC');
    });
    await startDownload();
    expect(getModel().errorCode).toBe('no-space');

    expect(await getState().resumeDownload(KIND)).toBe(true);
  });

  it('starts over when the system clears the cache during a request', async () => {
    laterChunkFetch = jest.fn(relay.fetch).mockImplementationOnce((url, init) => {
      modelCache.files.clear();
      return relay.fetch(url, init);
    });

    expect(await startDownload()).toBe(true);
  });
});

describe('installed model', () => {
  beforeEach(startDownload);

  it('is reported as cleared once the system has deleted it', async () => {
    modelCache.files.clear();

    expect(await getState().findModelUri(KIND)).toBeNull();
    expect(getModel()).toMatchObject({ state: 'absent', wasCleared: true });
  });

  it('is deleted without touching the other specialist', async () => {
    relay.setSpecialist('veterinary', NEW_CONTENT, computeSha256(NEW_CONTENT));
    await getState().startDownload(await getState().fetchRelease('veterinary'));

    await getState().deleteModel(KIND);

    expect(getModel()).toMatchObject({ state: 'absent', wasCleared: false });
    expect(listCachedHashes()).toEqual([computeSha256(NEW_CONTENT)]);
  });

  it('has no update while the relay has the same file', async () => {
    expect(await getState().checkForUpdates()).toEqual([]);
  });

  it('is replaced by an update, under another URI', async () => {
    const previousUri = await getState().findModelUri(KIND);
    publishModel(NEW_CONTENT);

    await getState().startDownload((await getState().checkForUpdates())[0]);

    expect(await getState().findModelUri(KIND)).not.toBe(previousUri);
    expect(listCachedHashes()).toEqual([computeSha256(NEW_CONTENT)]);
  });

  it('stays usable when an update is canceled', async () => {
    const previousUri = await getState().findModelUri(KIND);
    publishModel(NEW_CONTENT);
    await downloadFirstChunk();

    await getState().cancelDownload(KIND);

    expect(await getState().findModelUri(KIND)).toBe(previousUri);
  });
});
