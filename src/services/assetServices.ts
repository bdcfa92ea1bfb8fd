import { createEngine, type EngineRuntime } from '../engine/engine';
import type { InferenceRuntime } from '../engine/runtime/inference';
import { FONT_ASSETS, getAssetUri } from './inference/bundledAssets';
import type { Services } from './services';

type AssetRuntime = Omit<EngineRuntime, 'inference' | 'readFontFile'> &
  Pick<InferenceRuntime, 'loadModelFile'> & { readUri(uri: string): Promise<Uint8Array> };

/** The services that work from the app's bundled models, fonts and sample. */
export function createAssetServices({
  loadModelFile,
  readUri,
  ...runtime
}: AssetRuntime): Pick<Services, 'engine' | 'readSampleDocument'> {
  const modelAssets = require.context('../../assets/models', true, /\.(onnx|bin)$/);
  const readAsset = async (assetModule: number): Promise<Uint8Array> =>
    readUri(await getAssetUri(assetModule));
  const inference: InferenceRuntime = {
    loadModelFile,
    loadBundledModel: async (assetPath) =>
      loadModelFile(await getAssetUri(modelAssets(`./${assetPath}`))),
    readBundledData: (assetPath) => readAsset(modelAssets(`./${assetPath}`)),
  };
  return {
    engine: createEngine({
      ...runtime,
      inference,
      readFontFile: (name) => readAsset(FONT_ASSETS[name]),
    }),
    readSampleDocument: () => readAsset(require('../../assets/samples/sample-letter.pdf')),
  };
}
