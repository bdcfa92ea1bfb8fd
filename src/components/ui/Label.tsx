import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALES, TYPOGRAPHY } from '../../theme/metrics';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';

type LabelProps = Omit<TextProps, 'selectable'> & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
};

/** All of the app's text. It is never selectable, so nothing private can be copied. */
export function Label({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: LabelProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant === 'headline' ? 'control' : 'content']}
      {...props}
      style={[TYPOGRAPHY[variant], { color: palette[color], userSelect: 'none' }, style]}
    />
  );
}
