import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALES, RADII } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { Label } from './Label';
import { Touchable } from './Touchable';

type SegmentedControlProps<T> = {
  label: string;
  options: readonly T[];
  value: T;
  getOptionLabel: (option: T) => string;
  onChange: (option: T) => void;
};

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          label={getOptionLabel(option)}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Label
            maxFontSizeMultiplier={MAX_FONT_SCALES.control}
            variant="captionStrong"
            color={option === value ? 'primary' : 'textMuted'}
          >
            {getOptionLabel(option)}
          </Label>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.divider,
      borderRadius: RADII.control,
      backgroundColor: palette.surface,
    },
    segment: {
      flexGrow: 1,
      paddingHorizontal: 10,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: RADII.control - 1,
    },
    selected: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
  });
