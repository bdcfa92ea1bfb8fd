import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type LucideIcon, TriangleAlert } from '../../theme/icons';
import { LAYOUT, MAX_FONT_SCALES, RADII } from '../../theme/metrics';
import { type Tone, TONES } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { ButtonRow } from './ButtonRow';
import { Icon } from './Icon';
import { Label } from './Label';

/** `children` are its buttons. */
type BannerProps = PropsWithChildren<{ message: string; tone?: Tone; icon?: LucideIcon }>;

export function Banner({
  message,
  tone = 'warning',
  icon = TriangleAlert,
  children,
}: BannerProps): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: usePalette()[background] }]}
    >
      <View style={LAYOUT.row}>
        <Icon icon={icon} color={foreground} size={18} />
        <Label
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SCALES.control}
          style={LAYOUT.fill}
        >
          {message}
        </Label>
      </View>
      {children && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { gap: 8, padding: 12, borderRadius: RADII.control } });
