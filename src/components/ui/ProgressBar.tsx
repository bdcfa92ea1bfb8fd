import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';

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

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: { alignSelf: 'stretch', borderRadius: 3, backgroundColor: palette.divider },
    fill: { height: 6, minWidth: 6, borderRadius: 3, backgroundColor: palette.primary },
  });
