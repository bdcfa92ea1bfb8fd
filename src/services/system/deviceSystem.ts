import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';
import { deleteAllTemporaryCopies } from '../storage/temporaryFiles';
import type { System } from './system';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export const deviceSystem: System = {
  async applyLaunchProtections() {
    // The system takes its snapshot before JavaScript can draw a cover. On Android only
    // FLAG_SECURE prevents that, and it also blocks screenshots.
    if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(1);
    else await preventScreenCaptureAsync();
    deleteAllTemporaryCopies();
  },
  subscribeToConnectivity(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
  canAuthenticateUser: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  async writeClipboard(text) {
    await setStringAsync(text);
  },
  readClipboard: () => getStringAsync(),
  playHaptic: () => void selectionAsync(),
  openAppSettings: () => Linking.openSettings(),
  openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTIONS_URL),
};
