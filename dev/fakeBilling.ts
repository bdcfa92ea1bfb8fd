import { type Billing, BillingError, type Purchase } from '../src/services/billing/billing';
import type { KeyValueStorage } from '../src/services/storage/stores';
import type { PaidPlan } from '../src/types/entitlement';

export const FAKE_BILLING_MODES = ['confirm', 'cancel', 'fail'] as const;

export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export interface FakeBilling extends Billing {
  setMode(mode: FakeBillingMode): void;
  /** Completes a purchase outside the app, as a deferred payment does. */
  emitPurchase(plan: PaidPlan): Promise<void>;
}

const ACCOUNT_KEY = 'inkover.dev.store-account';

type Account = { plan: PaidPlan; subscriptionId: string };

/** `storage` stands in for the store account, so that Restore works after a reload. */
type Dependencies = { storage: KeyValueStorage; createId(): string };

export function createFakeBilling({ storage, createId }: Dependencies): FakeBilling {
  const listeners = new Set<(purchase: Purchase) => void>();
  let mode: FakeBillingMode = 'confirm';

  async function readAccount(): Promise<Account | null> {
    return JSON.parse((await storage.getItem(ACCOUNT_KEY)) ?? 'null');
  }

  async function subscribeToPlan(plan: PaidPlan): Promise<Purchase> {
    const account = { plan, subscriptionId: (await readAccount())?.subscriptionId ?? createId() };
    await storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
    return buildPurchase(account);
  }

  return {
    setMode: (value) => void (mode = value),
    async purchase(plan) {
      if (mode !== 'confirm') throw new BillingError(mode === 'cancel' ? 'canceled' : 'failed');
      return subscribeToPlan(plan);
    },
    async restore() {
      if (mode === 'fail') throw new BillingError('failed');
      const account = await readAccount();
      return account && buildPurchase(account);
    },
    onUpdate(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emitPurchase(plan) {
      const purchase = await subscribeToPlan(plan);
      listeners.forEach((listener) => listener(purchase));
    },
  };
}

function buildPurchase({ plan, subscriptionId }: Account): Purchase {
  return { plan, receipt: `fake:${plan}:${subscriptionId}` };
}
