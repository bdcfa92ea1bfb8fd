import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from '../../theme/icons';
import { LAYOUT, MAX_FONT_SCALES } from '../../theme/metrics';
import { type Tone, TONES } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { Label } from './Label';

type BadgeProps = { text: string; tone: Tone; icon?: LucideIcon; isOutlined?: boolean };

export function Badge({ text, tone, icon, isOutlined }: BadgeProps): ReactElement {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  const colors = { backgroundColor: palette[background], borderColor: palette[foreground] };
  return (
    <View style={[styles.badge, colors, isOutlined && styles.outlined]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Label
        variant="captionStrong"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
        style={LAYOUT.shrink}
      >
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 999,
  },
  outlined: { borderWidth: 1, paddingHorizontal: 10, paddingVertical: 6 },
});
