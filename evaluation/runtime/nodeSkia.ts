import type { SkiaApi } from '../../src/engine/runtime/skia';

/** Loads CanvasKit behind React Native Skia's API, as that library's headless mode does. */
export async function loadNodeSkia(): Promise<SkiaApi> {
  const canvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
  Object.assign(globalThis, { CanvasKit: canvasKit });
  return require('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(canvasKit);
}
