import { getAssetUri } from '../inference/bundledAssets';

/** scripts/buildPdfPage.mjs writes both files during `npm ci`. */
export async function getPdfAssetUris(): Promise<{ htmlUri: string; wasmUri: string }> {
  return {
    htmlUri: await getAssetUri(require('../../../assets/generated/pdf-page.html')),
    wasmUri: await getAssetUri(require('../../../assets/generated/pdfium.bin')),
  };
}
