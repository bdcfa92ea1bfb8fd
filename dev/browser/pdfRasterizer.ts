import { fromByteArray, toByteArray } from 'base64-js';
import { getPdfAssetUris } from '../../src/services/pdf/pdfAssets';
import type { PdfPageEvents } from '../../src/services/pdf/pdfPageConnection';
import { createWebViewRasterizer } from '../../src/services/pdf/webViewRasterizer';

const BRIDGE_SCRIPT =
  "<script>ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };</script>";

function mountFrame(html: string, events: PdfPageEvents): () => void {
  const frame = document.createElement('iframe');
  const handleMessage = ({ source, data }: MessageEvent<string>): void => {
    if (source === frame.contentWindow) events.onMessage(data);
  };
  frame.hidden = true;
  frame.sandbox.add('allow-scripts');
  frame.srcdoc = html + BRIDGE_SCRIPT;
  frame.onload = () => events.onLoad((message) => frame.contentWindow?.postMessage(message, '*'));
  window.addEventListener('message', handleMessage);
  document.body.append(frame);
  return () => {
    window.removeEventListener('message', handleMessage);
    frame.remove();
  };
}

/** The phone's own PDF page, with an iframe in place of the WebView. */
export const browserPdfRasterizer = createWebViewRasterizer({
  async readAssets() {
    const { htmlUri, wasmUri } = await getPdfAssetUris();
    const [html, wasm] = await Promise.all([fetch(htmlUri), fetch(wasmUri)]);
    return { html: await html.text(), wasm: new Uint8Array(await wasm.arrayBuffer()) };
  },
  mountPage: mountFrame,
  fromByteArray,
  toByteArray,
});
