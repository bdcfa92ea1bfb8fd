import type { Skia } from '@shopify/react-native-skia';

/** Native Skia on the phone; CanvasKit behind the same API in Node and the browser. */
export type SkiaApi = typeof Skia;
