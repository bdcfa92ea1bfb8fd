import type { Entitlement, PaidPlan } from '../types/entitlement';
import { selectPlan } from './entitlementSelectors';

/** Free has every feature for its two documents. */
export function getTaxFormPlan(entitlement: Entitlement): PaidPlan {
  return selectPlan(entitlement) === 'personal' ? 'personal' : 'pro';
}
