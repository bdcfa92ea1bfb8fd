import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { Label } from '../ui/Label';
import { useHardwareBack } from '../ui/useHardwareBack';
import { pushOverlay } from './overlayStack';

export type SheetHeading = { title: string; message?: string };

type SheetProps = PropsWithChildren<
  SheetHeading & {
    onDismiss: () => void;
    /** Ignores a tap outside, which would lose typed text. */
    hasInput?: boolean;
  }
>;

export function Sheet({ title, message, onDismiss, hasInput, children }: SheetProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  useHardwareBack(onDismiss);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
      <Pressable
        accessible={false}
        focusable={false}
        disabled={hasInput}
        onPress={onDismiss}
        style={styles.outside}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        entering={FadeInDown.duration(160)}
        onAccessibilityEscape={onDismiss}
        style={styles.sheet}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 12 }]}
        >
          <Label role="heading" variant="title" numberOfLines={3}>
            {title}
          </Label>
          {message !== undefined && <Label color="textMuted">{message}</Label>}
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Shows what `render` returns until it calls `close`, and resolves to that call's argument. */
export function showSheet<T>(render: (close: (result: T) => void) => ReactElement): Promise<T> {
  return new Promise((resolve) => {
    const removeOverlay = pushOverlay(
      render((result) => {
        removeOverlay();
        resolve(result);
      }),
    );
  });
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: palette.scrim },
    outside: { flexGrow: 1, minHeight: 24 },
    sheet: {
      flexShrink: 1,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.divider,
      borderTopLeftRadius: 20,
      borderTopRightRadius: 20,
      backgroundColor: palette.navigationBar,
    },
    content: { gap: 12, paddingHorizontal: 16, paddingTop: 20 },
  });
