export type PaidPlan = 'personal' | 'pro';

export type Plan = 'free' | PaidPlan;

export type EntitlementStatus = 'none' | 'pending' | 'active' | 'expired';

/** What each plan is advertised with. The relay enforces its own `questionLimit`. */
export const MONTHLY_QUESTIONS: Record<Plan, number> = { free: 0, personal: 50, pro: 200 };

/** The relay's latest report on the store subscription. Times are ISO 8601. */
export type Subscription = {
  /** `free` once the subscription has expired or was refunded. */
  plan: Plan;
  questionsUsed: number;
  questionLimit: number;
  periodStart: string;
  resetsAt: string;
  expiresAt: string;
};

export type Entitlement = {
  installId: string;
  freeUsed: number;
  countedDocumentIds: string[];
  subscription: Subscription | null;
  /** A plan that the store has confirmed and the relay has not verified yet. */
  pendingPlan: PaidPlan | null;
};
