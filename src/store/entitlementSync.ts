import type { Purchase } from '../services/billing/billing';
import type { ConnectLiveUpdates } from '../services/relay/liveUpdates';
import { RelayError } from '../services/relay/relayApi';
import type { RelayClient } from '../services/relay/relayClient';
import { CREDENTIAL_KEYS } from '../services/storage/storageKeys';
import type { SecretStore } from '../services/storage/stores';
import type { Entitlement } from '../types/entitlement';

/** `rejected` is the store's final verdict on the receipt. Every other failure is `pending`. */
export type VerificationResult = 'active' | 'expired' | 'pending' | 'rejected';

export type SyncDependencies = {
  secretStore: SecretStore;
  relayUrl: string;
  platform: 'ios' | 'android';
  connectLiveUpdates: ConnectLiveUpdates;
};

/** None of these rejects: after a failure, the stored state holds until the next sync. */
export interface EntitlementSync {
  submitPurchase(purchase: Purchase): Promise<VerificationResult>;
  syncWithRelay(): Promise<void>;
  setForeground(isForeground: boolean): void;
}

export function createEntitlementSync(
  { secretStore, relayUrl, platform, connectLiveUpdates }: SyncDependencies,
  client: RelayClient,
  get: () => Entitlement,
  set: (changes: Partial<Entitlement>) => void,
): EntitlementSync {
  let isForeground = true;
  let disconnectLiveUpdates: (() => void) | null = null;

  async function verifyReceipt(receipt: string): Promise<VerificationResult> {
    try {
      const { installId } = get();
      const subscription = await client.verifyPurchase({ installId, platform, receipt });
      if (!subscription) return 'pending';
      set({ subscription });
      return subscription.state;
    } catch (error) {
      const isRejected = error instanceof RelayError && error.code === 'invalid_receipt';
      return isRejected ? 'rejected' : 'pending';
    }
  }

  async function verifyPendingReceipt(receipt: string): Promise<VerificationResult> {
    const { pendingPlan } = get();
    const result = await verifyReceipt(receipt);
    // Another plan may have been bought during the request.
    if (result !== 'pending' && get().pendingPlan === pendingPlan) {
      set({ pendingPlan: null });
      await secretStore.deleteSecret(CREDENTIAL_KEYS.receipt).catch(ignoreError);
    }
    return result;
  }

  async function retryPendingPurchase(): Promise<void> {
    if (!get().pendingPlan) return;
    const receipt = await secretStore.getSecret(CREDENTIAL_KEYS.receipt);
    if (receipt === null) set({ pendingPlan: null });
    else await verifyPendingReceipt(receipt);
  }

  async function refreshSubscription(): Promise<void> {
    const previous = get().subscription;
    if (!previous) return;
    const subscription = await client.fetchEntitlement().catch(ignoreError);
    // A purchase, an answer or a live update that arrived during the request is more recent.
    if (subscription && get().subscription === previous) set({ subscription });
  }

  async function startLiveUpdates(): Promise<void> {
    if (!get().subscription || !(await client.readToken()) || !isForeground) return;
    disconnectLiveUpdates ??= connectLiveUpdates({
      relayUrl,
      readToken: client.readToken,
      refreshSubscription,
      onSubscription: (subscription) => set({ subscription }),
    });
  }

  async function syncWithRelay(): Promise<void> {
    await retryPendingPurchase().catch(ignoreError);
    await refreshSubscription();
    await startLiveUpdates().catch(ignoreError);
  }

  return {
    async submitPurchase({ plan, receipt }) {
      await secretStore.setSecret(CREDENTIAL_KEYS.receipt, receipt).catch(ignoreError);
      set({ pendingPlan: plan });
      const result = await verifyPendingReceipt(receipt);
      await startLiveUpdates().catch(ignoreError);
      return result;
    },
    syncWithRelay,
    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      disconnectLiveUpdates?.();
      disconnectLiveUpdates = null;
      if (isForeground) void syncWithRelay();
    },
  };
}

function ignoreError(): undefined {}
