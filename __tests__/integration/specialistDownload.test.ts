import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { appendFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CHUNK_BYTES } from '../../src/services/downloads/downloadModel';
import { createSpecialistStore } from '../../src/store/specialistStore';
import { startDevRelay } from '../../test/devRelay';
import { computeFileSha256, createDiskModelCache } from '../../test/diskModelCache';
import { createMemoryStorage } from '../../test/memoryStores';

const MODEL_MEGABYTES = 183;

let directory, relay, proxy;

/** Forwards to the relay. A function in `interruptions` takes over that request's response. */
async function startProxy(interruptions) {
  const ranges = [];
  proxy = http.createServer((request, response) => {
    const { range } = request.headers;
    const interrupt = range && interruptions[ranges.push(range)];
    http.get(relay.url + request.url, { headers: range ? { range } : {} }, (upstream) => {
      response.writeHead(upstream.statusCode, upstream.headers);
      if (!interrupt) return void upstream.pipe(response);
      upstream.once('data', (data) => response.write(data, () => interrupt(response)));
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return { ranges, relayUrl: `http://127.0.0.1:${proxy.address().port}` };
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'inkover-download-'));
  await mkdir(path.join(directory, 'cache'));
  for (let index = 0; index < MODEL_MEGABYTES; index++) {
    await appendFile(path.join(directory, 'insurance.onnx'), randomBytes(1e6));
  }
  relay = await startDevRelay(directory);
});

afterAll(async () => {
  proxy?.close().closeAllConnections();
  relay?.stopRelay();
  await rm(directory, { recursive: true });
});

it('finishes a 183 MB download after a dropped connection, a pause and a kill', async () => {
  const modelCache = createDiskModelCache(path.join(directory, 'cache'));
  const storage = createMemoryStorage();
  let storageAtKill;
  const { ranges, relayUrl } = await startProxy({
    40: (response) => response.destroy(),
    80: () => firstLaunch.pauseDownload('insurance'),
    120: () => {
      storageAtKill = createMemoryStorage(new Map(storage.items));
      firstLaunch.pauseDownload('insurance');
    },
  });
  const dependencies = { fetch, relayUrl, modelCache };

  const firstLaunch = createSpecialistStore({ ...dependencies, storage }).getState();
  await firstLaunch.initialize();
  expect(await firstLaunch.startDownload(await firstLaunch.fetchRelease('insurance'))).toBe(false);
  expect(await firstLaunch.resumeDownload('insurance')).toBe(false);
  const secondLaunch = createSpecialistStore({
    ...dependencies,
    storage: storageAtKill,
  }).getState();
  await secondLaunch.initialize();
  expect(await secondLaunch.resumeDownload('insurance')).toBe(true);

  expect(await computeFileSha256(await secondLaunch.findModelUri('insurance'))).toBe(
    await computeFileSha256(path.join(directory, 'insurance.onnx')),
  );
  expect(ranges).toHaveLength(Math.ceil((MODEL_MEGABYTES * 1e6) / CHUNK_BYTES) + 3);
});
