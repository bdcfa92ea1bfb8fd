import { readFile } from 'node:fs/promises';
import type { TypefaceName } from '../../src/engine/export/typefaces';

const FONT_MODULES: Record<TypefaceName, string> = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  semibold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  mono: '@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf',
};

export async function readNodeFontFile(name: TypefaceName): Promise<Uint8Array> {
  return new Uint8Array(await readFile(require.resolve(FONT_MODULES[name])));
}
