import { showToast } from '../../src/components/overlay/toasts';
import type { System } from '../../src/services/system/system';
import { useDevSettings } from '../devSettings';

export const browserSystem: System = {
  async applyLaunchProtections() {},
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, controller);
    window.addEventListener('offline', reportState, controller);
    reportState();
    return () => controller.abort();
  },
  canAuthenticateUser: async () => true,
  authenticateUser: async () => useDevSettings.getState().permissions === 'granted',
  writeClipboard: (text) => navigator.clipboard.writeText(text),
  readClipboard: () => navigator.clipboard.readText(),
  playHaptic() {},
  openAppSettings: async () => showToast('On a phone, this opens the system settings.'),
  openSubscriptionSettings: async () => showToast('On a phone, this opens the store.'),
};
