import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from '../../theme/icons';
import { MAX_FONT_SCALES, RADII } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';

type ActionTileProps = {
  icon: LucideIcon;
  title: string;
  hint: string;
  isPrimary?: boolean;
  onPress: () => void;
};

export function ActionTile({
  icon,
  title,
  hint,
  isPrimary,
  onPress,
}: ActionTileProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      label={title}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.tile, isPrimary && styles.primary]}
    >
      <Icon icon={icon} color={isPrimary ? 'onPrimary' : 'primary'} size={30} />
      <View>
        <Label variant="title" color={isPrimary ? 'onPrimary' : 'text'}>
          {title}
        </Label>
        <Label
          variant="caption"
          color={isPrimary ? 'onPrimary' : 'textMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        >
          {hint}
        </Label>
      </View>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      alignItems: 'stretch',
      justifyContent: 'flex-start',
      gap: 20,
      padding: 16,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.divider,
      borderRadius: RADII.card,
      backgroundColor: palette.surface,
    },
    primary: { borderColor: palette.primary, backgroundColor: palette.primary },
  });
