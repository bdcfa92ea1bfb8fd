import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { LAYOUT, RADII } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { Label } from './Label';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useThemedStyles(createStyles).card, style]} />;
}

type SectionProps = PropsWithChildren<{ title?: string; note?: string }>;

export function SectionFrame({ title, note, children }: SectionProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={LAYOUT.stack}>
      {title !== undefined && (
        <Label role="heading" variant="captionStrong" color="textMuted" style={styles.caption}>
          {title}
        </Label>
      )}
      {children}
      {note !== undefined && (
        <Label variant="caption" color="textMuted" style={styles.caption}>
          {note}
        </Label>
      )}
    </View>
  );
}

/** A card of rows with dividers. */
export function Section({ children, ...texts }: SectionProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <SectionFrame {...texts}>
      <Card>
        {Children.map(
          children,
          (row, index) => row && <View style={index > 0 && styles.divider}>{row}</View>,
        )}
      </Card>
    </SectionFrame>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.divider,
      borderRadius: RADII.card,
      backgroundColor: palette.surface,
    },
    divider: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.divider },
    caption: { paddingHorizontal: 4 },
  });
