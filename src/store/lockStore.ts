import { createStore, type StoreApi } from 'zustand';
import type { System } from '../services/system/system';

/** A picker or a share sheet sends the app to the background, and should not lock it. */
const GRACE_PERIOD_MS = 30_000;

export type LockState = {
  /** Applies only while the app lock setting is on. */
  isLocked: boolean;
  /** Resolves to whether the app is unlocked. */
  unlockApp(promptMessage: string): Promise<boolean>;
  setForeground(isForeground: boolean): void;
};

export function createLockStore(system: System): StoreApi<LockState> {
  let backgroundTime: number | null = null;
  return createStore<LockState>()((set) => ({
    isLocked: true,
    async unlockApp(promptMessage) {
      // Removing the phone's passcode takes that passcode, and must not lock the owner out.
      const isAuthenticated =
        !(await system.canAuthenticateUser()) || (await system.authenticateUser(promptMessage));
      if (isAuthenticated) {
        backgroundTime = null;
        set({ isLocked: false });
      }
      return isAuthenticated;
    },
    setForeground(isForeground) {
      if (
        isForeground &&
        backgroundTime !== null &&
        Math.abs(Date.now() - backgroundTime) > GRACE_PERIOD_MS
      ) {
        set({ isLocked: true });
      }
      backgroundTime = isForeground ? null : (backgroundTime ?? Date.now());
    },
  }));
}
