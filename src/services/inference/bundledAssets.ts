import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { Asset } from 'expo-asset';
import type { TypefaceName } from '../../engine/export/typefaces';

export const FONT_ASSETS: Record<TypefaceName, number> = {
  regular: Inter_400Regular,
  semibold: Inter_600SemiBold,
  mono: JetBrainsMono_400Regular,
};

/** In a release build this copies from the app's own package, and makes no request. */
export async function getAssetUri(assetModule: number): Promise<string> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return asset.localUri ?? asset.uri;
}
