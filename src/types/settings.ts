import type { SpecialistChoice } from './specialist';

export type Appearance = 'system' | 'light' | 'dark';

/** The providers' keys are in the keystore, not here. */
export type Settings = {
  providerA: boolean;
  providerB: boolean;
  allowCopy: boolean;
  appLock: boolean;
  appearance: Appearance;
  specialist: SpecialistChoice;
  hasSeenIntroduction: boolean;
};
