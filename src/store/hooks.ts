import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';
import type { Document } from '../types/document';
import type { AppRuntime, StoreStates } from './appRuntime';
import { selectDocument } from './batch/batchStore';

export const AppContext = createContext<AppRuntime | null>(null);

export function useApp(): AppRuntime {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp was called outside AppContext');
  return app;
}

export function useAppStore<Name extends keyof StoreStates, T>(
  name: Name,
  selector: (state: StoreStates[Name]) => T,
): T {
  const store: StoreApi<StoreStates[Name]> = useApp().stores[name];
  return useStore(store, selector);
}

export function useDocument(documentId: string): Document | undefined {
  return useAppStore('batch', (state) => selectDocument(state, documentId));
}
