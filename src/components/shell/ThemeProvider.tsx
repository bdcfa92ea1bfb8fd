import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { useAppStore } from '../../store/hooks';
import { LAYOUT } from '../../theme/metrics';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../theme/palette';
import { PaletteContext } from '../../theme/usePalette';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = useAppStore('settings', (state) => state.settings.appearance);
  const palette =
    (appearance === 'system' ? systemScheme : appearance) === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <View style={[LAYOUT.fill, { backgroundColor: palette.background }]}>{children}</View>
    </PaletteContext>
  );
}
