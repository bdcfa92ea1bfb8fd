import AsyncStorage from '@react-native-async-storage/async-storage';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { fromByteArray } from 'base64-js';
import type CanvasKitInit from 'canvaskit-wasm';
import { createOnnxSession, type OnnxApi } from '../../src/engine/runtime/onnxSession';
import type { SkiaApi } from '../../src/engine/runtime/skia';
import { createAssetServices } from '../../src/services/assetServices';
import { anthropicApi } from '../../src/services/providers/anthropicApi';
import { createDirectProvider } from '../../src/services/providers/directProvider';
import { connectSocketUpdates } from '../../src/services/relay/socketUpdates';
import type { Services } from '../../src/services/services';
import { createSampleCamera } from '../sampleCamera';
import { createBrowserModelCache } from './modelCache';
import { browserPdfRasterizer } from './pdfRasterizer';
import { browserPickers } from './pickers';
import { browserSharing } from './sharing';
import { browserFileStore, browserSecretStore } from './stores';
import { browserSystem } from './system';

type VendorGlobals = { CanvasKitInit: typeof CanvasKitInit; ort: OnnxApi };

/** scripts/copyBrowserRuntimes.ts puts these scripts in dev/public/vendor. */
function loadVendorScript(fileName: string): Promise<VendorGlobals> {
  return new Promise((resolve, reject) => {
    const onload = (): void => resolve(globalThis as unknown as VendorGlobals);
    document.head.append(
      Object.assign(document.createElement('script'), {
        src: `/vendor/${fileName}`,
        onload,
        onerror: reject,
      }),
    );
  });
}

async function readUri(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export async function loadBrowserServices(): Promise<Omit<Services, 'billing'>> {
  const { ort } = await loadVendorScript('ort.wasm.min.js');
  const canvasKit = await (await loadVendorScript('canvaskit.js')).CanvasKitInit();
  Object.assign(globalThis, { CanvasKit: canvasKit });
  return {
    ...createAssetServices({
      skia: JsiSkApi(canvasKit) as unknown as SkiaApi,
      pdfRasterizer: browserPdfRasterizer,
      loadModelFile: (uri) => createOnnxSession(ort, uri, { logSeverityLevel: 3 }),
      readUri,
    }),
    platform: 'ios',
    crypto,
    encodeBase64: fromByteArray,
    storage: AsyncStorage,
    secretStore: browserSecretStore,
    fileStore: browserFileStore,
    modelCache: createBrowserModelCache(),
    camera: createSampleCamera(readUri),
    pickers: browserPickers,
    sharing: browserSharing,
    system: browserSystem,
    relayUrl: process.env.EXPO_PUBLIC_RELAY_URL ?? '',
    fetch(url, init) {
      const corsHeaders = url === anthropicApi.url && {
        'anthropic-dangerous-direct-browser-access': 'true',
      };
      return fetch(url, { ...init, headers: { ...init.headers, ...corsHeaders } });
    },
    connectLiveUpdates: connectSocketUpdates,
    createDirectProvider,
  };
}
