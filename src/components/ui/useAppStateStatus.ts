import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useAppStateStatus(): AppStateStatus {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}
