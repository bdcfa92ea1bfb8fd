import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Label } from '../ui/Label';
import { Card } from '../ui/Section';
import { useHardwareBack } from '../ui/useHardwareBack';

export function BusyOverlay({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactElement {
  const palette = usePalette();
  useHardwareBack();
  return (
    <View
      testID="busy-overlay"
      aria-busy
      style={[LAYOUT.centered, { backgroundColor: palette.scrim }]}
    >
      <Card style={styles.card}>
        <ActivityIndicator color={palette.primary} size="large" />
        <Label aria-live="polite" numberOfLines={3} style={LAYOUT.centeredText}>
          {message}
        </Label>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ card: { width: 260, gap: 12, padding: 20 } });
