import AsyncStorage from '@react-native-async-storage/async-storage';
import { Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { InferenceSession, Tensor } from 'onnxruntime-react-native';
import { Platform } from 'react-native';
import { fromByteArray } from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';
import { createOnnxSession } from '../engine/runtime/onnxSession';
import { createAssetServices } from './assetServices';
import { unavailableBilling } from './billing/unavailableBilling';
import { deviceCamera } from './camera/deviceCamera';
import { encodePlatformJpeg } from './camera/platformJpeg';
import { deviceModelCache } from './downloads/deviceModelCache';
import { devicePdfRasterizer } from './pdf/devicePdfRasterizer';
import { devicePickers } from './pickers/devicePickers';
import { createDirectProvider } from './providers/directProvider';
import { connectSocketUpdates } from './relay/socketUpdates';
import type { Services } from './services';
import { deviceSharing } from './share/deviceSharing';
import { deviceFileStore, deviceSecretStore } from './storage/deviceStores';
import type { WebCrypto } from './storage/vaultKey';
import { deviceSystem } from './system/deviceSystem';

/** Two threads leave cores free for the interface. */
const SESSION_OPTIONS = { executionProviders: ['cpu'], intraOpNumThreads: 2 };

export function createDeviceServices(): Services {
  return {
    ...createAssetServices({
      skia: Skia,
      pdfRasterizer: devicePdfRasterizer,
      convertHeic: (bytes) => encodePlatformJpeg(`data:image/heic;base64,${fromByteArray(bytes)}`),
      // The runtime strips `file://`, but does not decode the rest of the URI.
      loadModelFile: (uri) =>
        createOnnxSession({ InferenceSession, Tensor }, decodeURI(uri), SESSION_OPTIONS),
      readUri: (uri) => new File(uri).bytes(),
    }),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    // The library implements Web Crypto, with its own declarations of the types.
    crypto: QuickCrypto as unknown as WebCrypto,
    encodeBase64: (bytes) => fromByteArray(bytes),
    storage: AsyncStorage,
    secretStore: deviceSecretStore,
    fileStore: deviceFileStore,
    modelCache: deviceModelCache,
    camera: deviceCamera,
    pickers: devicePickers,
    sharing: deviceSharing,
    system: deviceSystem,
    relayUrl: process.env.EXPO_PUBLIC_RELAY_URL ?? '',
    fetch,
    connectLiveUpdates: connectSocketUpdates,
    createDirectProvider,
    billing: unavailableBilling,
  };
}
