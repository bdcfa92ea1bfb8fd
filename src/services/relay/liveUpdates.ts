import type { Subscription } from '../../types/entitlement';

export type LiveUpdateOptions = {
  relayUrl: string;
  readToken(): Promise<string | null>;
  /** Fetches the subscription over HTTP, which also renews an expired token. Never rejects. */
  refreshSubscription(): Promise<void>;
  onSubscription(subscription: Subscription): void;
};

/** Listens for the relay's entitlement changes. Returns the function that disconnects. */
export type ConnectLiveUpdates = (options: LiveUpdateOptions) => () => void;
