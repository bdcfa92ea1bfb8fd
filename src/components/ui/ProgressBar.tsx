import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, MAX_FONT_SCALES } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { Label } from './Label';

/** `progress` is from 0 to 1. */
type ProgressBarProps = { label: string; progress: number };

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

/** Fills the rest of a row. */
export function LabeledProgressBar(props: ProgressBarProps): ReactElement {
  return (
    <View style={[LAYOUT.fill, LAYOUT.stack]}>
      <Label variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
        {props.label}
      </Label>
      <ProgressBar {...props} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: { alignSelf: 'stretch', borderRadius: 3, backgroundColor: palette.divider },
    fill: { height: 6, minWidth: 6, borderRadius: 3, backgroundColor: palette.primary },
  });
