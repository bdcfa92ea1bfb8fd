import { create } from 'zustand';
import { FAKE_BILLING_MODES } from './fakeBilling';
import { FAKE_RELAY_MODES } from './fakeRelay';

/** `local` is the Flask relay. The other relay modes are the in-process fake's. */
export const DEV_OPTIONS = {
  relay: ['local', ...FAKE_RELAY_MODES],
  billing: FAKE_BILLING_MODES,
  permissions: ['granted', 'denied'],
} as const;

export type DevSettings = {
  [Name in keyof typeof DEV_OPTIONS]: (typeof DEV_OPTIONS)[Name][number];
};

export const useDevSettings = create<DevSettings>(() => ({
  relay: 'local',
  billing: 'confirm',
  permissions: 'granted',
}));
