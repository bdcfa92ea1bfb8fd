/** Small operating system features. */
export interface System {
  /** Runs once at launch: hides the app in the app switcher and deletes pickers' clear copies. */
  applyLaunchProtections(): Promise<void>;
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  /** Whether the phone has biometrics or a passcode set up. */
  canAuthenticateUser(): Promise<boolean>;
  authenticateUser(promptMessage: string): Promise<boolean>;
  writeClipboard(text: string): Promise<void>;
  readClipboard(): Promise<string>;
  playHaptic(): void;
  openAppSettings(): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
}
