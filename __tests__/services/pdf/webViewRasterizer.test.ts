import { fromByteArray, toByteArray } from 'base64-js';
import { RESPONSE_TIMEOUT_MS } from '../../../src/services/pdf/pdfPageConnection';
import {
  createWebViewRasterizer,
  IDLE_TIMEOUT_MS,
} from '../../../src/services/pdf/webViewRasterizer';

const FILE = Uint8Array.of(1, 2, 3);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The page "renders" a document as the bytes that it received. A `null` response is never sent. */
function createHarness(responses = {}) {
  const mountedPages = new Set();
  const mountPage = (_html, events) => {
    const chunks = [];
    const files = [];
    const methods = {
      appendChunk: (base64) => void chunks.push(toByteArray(base64)),
      loadEngine: () => void chunks.splice(0),
      openDocument: () => ({
        documentId: files.push(Buffer.concat(chunks.splice(0))) - 1,
        pageCount: 1,
      }),
      renderPage: (documentId) => ({ base64: fromByteArray(files[documentId]) }),
      closeDocument: () => {},
    };
    const handleMessage = (message) => {
      const { id, method, parameters } = JSON.parse(message);
      const response =
        method in responses ? responses[method] : { result: methods[method](...parameters) };
      if (response) events.onMessage(JSON.stringify({ id, ...response }));
    };
    mountedPages.add(events);
    Promise.resolve().then(() => events.onLoad(handleMessage));
    return () => mountedPages.delete(events);
  };
  const readAssets = async () => ({ html: '', wasm: Uint8Array.of(9) });
  const rasterizer = createWebViewRasterizer({ readAssets, mountPage, fromByteArray, toByteArray });
  const terminatePage = () => mountedPages.forEach((events) => events.onTerminate());
  return { rasterizer, mountedPages, terminatePage };
}

test('no page is mounted before a PDF is opened', () => {
  expect(createHarness().mountedPages.size).toBe(0);
});

test('two large files that are opened at once arrive intact', async () => {
  const { rasterizer } = createHarness();
  const files = [1, 2].map((value) => Buffer.alloc(2_500_000, value));
  const documents = await Promise.all(files.map((file) => rasterizer.open(file)));
  const pages = await Promise.all(documents.map((document) => document.renderPage(0)));
  expect(pages.map(({ bytes }, index) => files[index].equals(bytes))).toEqual([true, true]);
});

test('a refusal keeps its code', async () => {
  const { rasterizer } = createHarness({ openDocument: { error: { code: 'password-required' } } });
  await expect(rasterizer.open(FILE)).rejects.toMatchObject({ code: 'password-required' });
});

test('pending work is rejected when the renderer process dies', async () => {
  const { rasterizer, terminatePage } = createHarness({ renderPage: null });
  const rendering = (await rasterizer.open(FILE)).renderPage(0);
  terminatePage();
  await expect(rendering).rejects.toThrow('terminated');
});

test('the next file gets a new page after the renderer process died', async () => {
  const { rasterizer, terminatePage } = createHarness();
  await rasterizer.open(FILE);
  terminatePage();
  expect((await rasterizer.open(FILE)).pageCount).toBe(1);
});

test('a page that does not respond times out', async () => {
  const opening = createHarness({ openDocument: null }).rasterizer.open(FILE);
  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);
  await expect(opening).rejects.toThrow('no response');
});

test('a WebAssembly trap removes the page', async () => {
  const { rasterizer, mountedPages } = createHarness({
    openDocument: { error: { name: 'RuntimeError' } },
  });
  await expect(rasterizer.open(FILE)).rejects.toThrow('RuntimeError');
  expect(mountedPages.size).toBe(0);
});

test('the page stays while a document is open', async () => {
  const { rasterizer, mountedPages } = createHarness();
  await rasterizer.open(FILE);
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
  expect(mountedPages.size).toBe(1);
});

test('the page is removed once it is idle', async () => {
  const { rasterizer, mountedPages } = createHarness();
  await (await rasterizer.open(FILE)).close();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
  expect(mountedPages.size).toBe(0);
});
