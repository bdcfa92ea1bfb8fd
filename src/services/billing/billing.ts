import type { PaidPlan } from '../../types/entitlement';

export type BillingErrorCode = 'canceled' | 'failed' | 'unavailable';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`The store request ended with code ${code}`);
  }
}

export type Purchase = {
  plan: PaidPlan;
  /** StoreKit's signed transaction (JWS) on iOS, and the purchase token on Android. */
  receipt: string;
};

/** The app store's own billing. `purchase` and `restore` reject with a `BillingError`. */
export interface Billing {
  /** Opens the store sheet. For a subscriber, it must replace the current subscription. */
  purchase(plan: PaidPlan): Promise<Purchase>;
  /** Resolves to `null` when the store account has no subscription. */
  restore(): Promise<Purchase | null>;
  /** Reports purchases that complete outside `purchase`. Returns the function that unsubscribes. */
  onUpdate(listener: (purchase: Purchase) => void): () => void;
}
