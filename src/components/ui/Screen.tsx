import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getText } from '../../i18n/getText';
import { ChevronLeft } from '../../theme/icons';
import { LAYOUT, MAX_FONT_SCALES } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { IconButton } from './Button';
import { Label } from './Label';

type ScreenProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** A tab has no back button, and the tab bar takes the bottom inset. */
  isTab?: boolean;
  actions?: ReactNode;
  footer?: ReactNode;
}>;

export function Screen({
  title,
  subtitle,
  isTab,
  actions,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.headerBar, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          {!isTab && (
            <IconButton
              icon={ChevronLeft}
              label={getText('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={[LAYOUT.fill, isTab && styles.tabTitle]}>
            <Label
              role="heading"
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
            >
              {title}
            </Label>
            {subtitle !== undefined && (
              <Label
                variant="caption"
                color="textMuted"
                numberOfLines={fontScale > 1 ? 2 : 1}
                maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
              >
                {subtitle}
              </Label>
            )}
          </View>
          {actions}
        </View>
      </View>
      <View style={[LAYOUT.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer && <View style={[styles.footer, { paddingBottom: bottomInset + 12 }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    headerBar: {
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: palette.divider,
      backgroundColor: palette.navigationBar,
    },
    header: { minHeight: 56, padding: 4, flexDirection: 'row', alignItems: 'center' },
    tabTitle: { paddingLeft: 12 },
    footer: {
      gap: 8,
      paddingTop: 12,
      paddingHorizontal: 16,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: palette.divider,
      backgroundColor: palette.navigationBar,
    },
  });
