import { FREE_DOCUMENT_ALLOWANCE } from '../engine/limits';
import type { Entitlement, EntitlementStatus, Plan, Subscription } from '../types/entitlement';

/** A paid plan holds without the network until its paid period ends. */
function selectActiveSubscription({ subscription }: Entitlement, now: number): Subscription | null {
  if (!subscription || subscription.plan === 'free') return null;
  return now < Date.parse(subscription.expiresAt) ? subscription : null;
}

export function selectPlan(entitlement: Entitlement, now = Date.now()): Plan {
  return selectActiveSubscription(entitlement, now)?.plan ?? 'free';
}

/** During a plan change this is `pending`, while `selectPlan` still gives the verified plan. */
export function selectStatus(entitlement: Entitlement, now = Date.now()): EntitlementStatus {
  if (entitlement.pendingPlan) return 'pending';
  if (!entitlement.subscription) return 'none';
  return selectActiveSubscription(entitlement, now) ? 'active' : 'expired';
}

export function selectFreeDocumentsLeft({ freeUsed }: Entitlement): number {
  return Math.max(FREE_DOCUMENT_ALLOWANCE - freeUsed, 0);
}

export function selectQuestionsLeft(entitlement: Entitlement, now = Date.now()): number {
  const subscription = selectActiveSubscription(entitlement, now);
  if (!subscription) return 0;
  const questionsUsed = now < Date.parse(subscription.resetsAt) ? subscription.questionsUsed : 0;
  return Math.max(subscription.questionLimit - questionsUsed, 0);
}

/** `null` without a paid plan, and after a reset until the relay reports the next one. */
export function selectResetsAt(entitlement: Entitlement, now = Date.now()): string | null {
  const resetsAt = selectActiveSubscription(entitlement, now)?.resetsAt;
  return resetsAt && now < Date.parse(resetsAt) ? resetsAt : null;
}
