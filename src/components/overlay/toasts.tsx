import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { LAYOUT, RADII } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';

/** Clears the header, so that its buttons stay in reach. */
const TOP_OFFSET = 64;

type ToastAction = { label: string; onPress: () => void };
type ToastContentProps = { message: string; action?: ToastAction };

function ToastContent({ message, action }: ToastContentProps): ReactElement {
  const { text: backgroundColor, outline: borderColor } = usePalette();
  return (
    <View testID="toast" style={[LAYOUT.row, styles.toast, { backgroundColor, borderColor }]}>
      <Label color="background" style={[LAYOUT.fill, styles.message]}>
        {message}
      </Label>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Label variant="label" color="primaryContainer">
            {action.label}
          </Label>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: ({ props, isVisible }) => (isVisible ? <ToastContent {...props} /> : null),
};

export function ToastHost(): ReactElement {
  return (
    <Toast type="info" config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />
  );
}

export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ props: { message, action }, visibilityTime: action ? 7000 : 4000 });
}

const styles = StyleSheet.create({
  toast: { width: '92%', paddingHorizontal: 16, borderWidth: 1, borderRadius: RADII.control },
  message: { paddingVertical: 12 },
});
