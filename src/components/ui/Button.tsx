import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LucideIcon } from '../../theme/icons';
import { LAYOUT, MAX_FONT_SCALES, RADII } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  destructive: 'onPrimary',
  secondary: 'text',
  plain: 'primary',
} as const;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

type ButtonProps = Omit<TouchableProps, 'style'> & { icon?: LucideIcon; variant?: ButtonVariant };

export function Button({ icon, variant = 'primary', ...props }: ButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable {...props} style={[LAYOUT.row, styles.button, styles[variant]]}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Label
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        style={[LAYOUT.shrink, LAYOUT.centeredText]}
      >
        {props.label}
      </Label>
    </Touchable>
  );
}

type IconButtonProps = Omit<TouchableProps, 'style'> & { icon: LucideIcon; isActive?: boolean };

export function IconButton({ icon, isActive, ...props }: IconButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable {...props} aria-selected={isActive} style={isActive && styles.activeIcon}>
      <Icon icon={icon} color={isActive ? 'primary' : 'text'} size={22} />
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: { paddingHorizontal: 14, paddingVertical: 8, borderRadius: RADII.control },
    primary: { backgroundColor: palette.primary },
    destructive: { backgroundColor: palette.error },
    secondary: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.surface },
    plain: { paddingHorizontal: 8 },
    activeIcon: { borderRadius: RADII.control, backgroundColor: palette.primaryContainer },
  });
