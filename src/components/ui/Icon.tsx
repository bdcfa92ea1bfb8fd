import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from '../../theme/icons';
import { type ColorName, type Tone, TONES } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number };

export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={usePalette()[color]} size={size} />
    </View>
  );
});

type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'primary', size = 36 }: IconTileProps): ReactElement {
  const backgroundColor = usePalette()[TONES[tone].background];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon icon={icon} color={TONES[tone].foreground} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
