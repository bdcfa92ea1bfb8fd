import { useAppStore } from '../../store/hooks';
import type { Entitlement } from '../../types/entitlement';
import { useAppStateStatus } from '../ui/useAppStateStatus';

/** Also updates on a return to the foreground, since a period can end while the app is away. */
export function useEntitlement(): Entitlement {
  useAppStateStatus();
  return useAppStore('entitlement', (state) => state);
}
