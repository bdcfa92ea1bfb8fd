import { createContext, useContext, useMemo } from 'react';
import { LIGHT_PALETTE, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useThemedStyles<T>(createStyles: (palette: Palette) => T): T {
  const palette = usePalette();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}
