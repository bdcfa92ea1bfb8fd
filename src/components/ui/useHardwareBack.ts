import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button away from the navigator while the caller is mounted. */
export function useHardwareBack(onBack?: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
