import { showToast } from '../../components/overlay/toasts';
import { getText } from '../../i18n/getText';
import type { PaidPlan } from '../../types/entitlement';
import { type FlowContext, runWithOverlay } from './useFlow';

export async function purchasePlan({ stores }: FlowContext, plan: PaidPlan): Promise<void> {
  const result = await runWithOverlay('plans.contactingStore', () =>
    stores.entitlement.getState().purchasePlan(plan),
  );
  showToast(getText(`plans.results.${result}`));
}

export async function restorePurchases({ stores }: FlowContext): Promise<void> {
  const result = await runWithOverlay(
    'plans.contactingStore',
    stores.entitlement.getState().restorePurchases,
  );
  showToast(getText(`plans.results.${result}`));
}

export function retryVerification({ stores }: FlowContext): Promise<void> {
  return runWithOverlay('plans.verifying', stores.entitlement.getState().syncWithRelay);
}
