import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { getText } from '../../i18n/getText';
import type { LucideIcon } from '../../theme/icons';
import { LAYOUT } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { IconTile } from './Icon';
import { Label } from './Label';

/** `children` are its buttons. */
type EmptyStateProps = PropsWithChildren<{
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  hint: string;
}>;

export function EmptyState({ icon, tone, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Label role="heading" variant="title" style={LAYOUT.centeredText}>
        {title}
      </Label>
      <Label color="textMuted" style={LAYOUT.centeredText}>
        {hint}
      </Label>
      {children}
    </ScrollView>
  );
}

export function LoadingState(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={getText('common.loading')}
      color={usePalette().primary}
      size="large"
      style={LAYOUT.centered}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
});
