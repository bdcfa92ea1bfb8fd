import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { type Billing, BillingError, type BillingErrorCode } from '../services/billing/billing';
import type { Fetch } from '../services/http/http';
import type { Provider } from '../services/providers/provider';
import { createRelayClient } from '../services/relay/relayClient';
import { createRelayProvider } from '../services/relay/relayProvider';
import { STORAGE_KEYS } from '../services/storage/storageKeys';
import type { KeyValueStorage } from '../services/storage/stores';
import type { Entitlement, PaidPlan } from '../types/entitlement';
import { selectFreeDocumentsLeft, selectPlan } from './entitlementSelectors';
import {
  createEntitlementSync,
  type SyncDependencies,
  type VerificationResult,
} from './entitlementSync';

export type PurchaseResult = VerificationResult | BillingErrorCode;

export type RestoreResult = PurchaseResult | 'not-found';

export type EntitlementState = Entitlement & {
  /** Resolves once the stored state is loaded. Network work continues in the background. */
  initialize(): Promise<void>;
  /** The store assumes the foreground at launch. */
  setForeground(isForeground: boolean): void;
  /** Retries a pending verification and refreshes the plan. Sends nothing without a purchase. */
  syncWithRelay(): Promise<void>;
  /** Counts a document once. Returns `false` when the free allowance blocks it. */
  countDocument(documentId: string): boolean;
  purchasePlan(plan: PaidPlan): Promise<PurchaseResult>;
  restorePurchases(): Promise<RestoreResult>;
  /** Calling it again with the same arguments after a failure is a retry, charged at most once. */
  askRelay: Provider['ask'];
};

export type EntitlementDependencies = SyncDependencies & {
  storage: KeyValueStorage;
  fetch: Fetch;
  billing: Billing;
  createId(): string;
};

export function createEntitlementStore(
  dependencies: EntitlementDependencies,
): StoreApi<EntitlementState> {
  const { storage, secretStore, fetch, relayUrl, billing, createId } = dependencies;
  const client = createRelayClient({ fetch, relayUrl, secretStore });

  return createStore<EntitlementState>()(
    persist(
      (set, get, api) => {
        const sync = createEntitlementSync(dependencies, client, get, set);
        const relayProvider = createRelayProvider({
          client,
          createId,
          getInstallId: () => get().installId,
          onSubscription: (subscription) => set({ subscription }),
        });
        let unsubscribeFromBilling: (() => void) | undefined;

        return {
          installId: '',
          freeUsed: 0,
          countedDocumentIds: [],
          subscription: null,
          pendingPlan: null,

          async initialize() {
            await api.persist.rehydrate();
            // Writing the defaults would reset the allowance and forget the plan.
            if (!api.persist.hasHydrated()) {
              throw new Error(`Reading "${STORAGE_KEYS.entitlement}" failed`);
            }
            if (!get().installId) set({ installId: createId() });
            unsubscribeFromBilling?.();
            unsubscribeFromBilling = billing.onUpdate(sync.submitPurchase);
            void sync.syncWithRelay();
          },
          setForeground: sync.setForeground,
          syncWithRelay: sync.syncWithRelay,
          countDocument(documentId) {
            const { freeUsed, countedDocumentIds } = get();
            if (selectPlan(get()) !== 'free' || countedDocumentIds.includes(documentId))
              return true;
            if (selectFreeDocumentsLeft(get()) === 0) return false;
            set({
              freeUsed: freeUsed + 1,
              countedDocumentIds: [...countedDocumentIds, documentId],
            });
            return true;
          },
          purchasePlan: (plan) => billing.purchase(plan).then(sync.submitPurchase, getBillingCode),
          async restorePurchases() {
            try {
              const purchase = await billing.restore();
              return purchase ? sync.submitPurchase(purchase) : 'not-found';
            } catch (error) {
              return getBillingCode(error);
            }
          },
          askRelay: relayProvider.ask,
        };
      },
      {
        name: STORAGE_KEYS.entitlement,
        version: 1,
        storage: createJSONStorage(() => storage),
        partialize: selectPersistedFields,
        skipHydration: true,
      },
    ),
  );
}

function selectPersistedFields(state: EntitlementState): Entitlement {
  const { installId, freeUsed, countedDocumentIds, subscription, pendingPlan } = state;
  return { installId, freeUsed, countedDocumentIds, subscription, pendingPlan };
}

function getBillingCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'failed';
}
