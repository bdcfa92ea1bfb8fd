import type { SkTypeface } from '@shopify/react-native-skia';
import type { SkiaApi } from '../runtime/skia';

export type TypefaceName = 'regular' | 'semibold' | 'mono';

/** What drawing an export needs. Typefaces stay loaded for the life of the process. */
export type ExportRuntime = {
  skia: SkiaApi;
  loadTypeface(name: TypefaceName): Promise<SkTypeface>;
};

export function createTypefaceLoader(
  skia: SkiaApi,
  readFontFile: (name: TypefaceName) => Promise<Uint8Array>,
): ExportRuntime['loadTypeface'] {
  const typefaces = new Map<TypefaceName, SkTypeface>();
  return async (name) => {
    const typeface =
      typefaces.get(name) ??
      skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(await readFontFile(name)));
    if (!typeface) throw new Error(`Skia could not parse the font file of typeface "${name}"`);
    typefaces.set(name, typeface);
    return typeface;
  };
}
