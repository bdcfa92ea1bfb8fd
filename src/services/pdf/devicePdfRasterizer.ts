import { File } from 'expo-file-system';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { mountPdfPage } from './mountedPdfPage';
import { getPdfAssetUris } from './pdfAssets';
import { createWebViewRasterizer } from './webViewRasterizer';

/** It needs one `PdfWebView` in the component tree. */
export const devicePdfRasterizer = createWebViewRasterizer({
  async readAssets() {
    const { htmlUri, wasmUri } = await getPdfAssetUris();
    return { html: await new File(htmlUri).text(), wasm: await new File(wasmUri).bytes() };
  },
  mountPage: mountPdfPage,
  fromByteArray,
  toByteArray,
});
