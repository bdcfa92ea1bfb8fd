import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALES, RADII, TOUCH_TARGET } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { usePalette, useThemedStyles } from '../../theme/usePalette';
import { Label } from './Label';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isCompact?: boolean;
  error?: string;
};

/** Autocorrection is off, so that the keyboard does not learn clients' names. */
export function TextField({
  label,
  isCompact,
  error,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const palette = usePalette();
  return (
    <View style={styles.field}>
      {!isCompact && (
        <Label variant="captionStrong" color="textMuted">
          {label}
        </Label>
      )}
      <TextInput
        aria-label={label}
        placeholder={isCompact ? label : undefined}
        placeholderTextColor={palette.textHint}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        {...props}
        style={[styles.input, error !== undefined && styles.invalid, style]}
      />
      {error !== undefined && (
        <Label role="alert" variant="caption" color="error">
          {error}
        </Label>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: 4 },
    input: {
      minHeight: TOUCH_TARGET,
      paddingHorizontal: 12,
      paddingVertical: 12,
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: RADII.control,
      backgroundColor: palette.surface,
      color: palette.text,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 16,
    },
    invalid: { borderColor: palette.error },
  });
