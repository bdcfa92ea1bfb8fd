import { type Billing, BillingError } from './billing';

/** For a build that links no billing library. */
export const unavailableBilling: Billing = {
  purchase: () => Promise.reject(new BillingError('unavailable')),
  restore: () => Promise.reject(new BillingError('unavailable')),
  onUpdate: () => () => {},
};
