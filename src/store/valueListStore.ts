import { createStore, type StoreApi } from 'zustand';
import { addListedValue, removeListedValue } from '../engine/review/valueLists';
import { ReplaceableRecord } from '../services/storage/replaceableRecord';
import type { Vault } from '../services/storage/vault';
import { KeystoreLockedError } from '../services/storage/vaultKey';
import type { PrivateValue, ValueLists } from '../types/detection';
import type { NoticeListener } from './notices';

export type ValueListState = {
  lists: ValueLists;
  initialize(): Promise<void>;
  addValue(listName: keyof ValueLists, value: PrivateValue): Promise<void>;
  removeValue(value: PrivateValue): Promise<void>;
};

export function createValueListStore(
  vault: Vault,
  onNotice: NoticeListener,
): StoreApi<ValueListState> {
  const record = new ReplaceableRecord<ValueLists>(vault, 'lists');
  return createStore<ValueListState>()((set, get) => {
    async function saveLists(lists: ValueLists): Promise<void> {
      set({ lists });
      await record.writeData(lists);
    }
    return {
      lists: { alwaysCover: [], neverCover: [] },
      async initialize() {
        try {
          set({ lists: (await record.readData()) ?? get().lists });
        } catch (error) {
          if (error instanceof KeystoreLockedError) throw error;
          onNotice({ kind: 'listsUnreadable' });
        }
      },
      addValue: (listName, value) => saveLists(addListedValue(get().lists, listName, value)),
      removeValue: (value) => saveLists(removeListedValue(get().lists, value)),
    };
  });
}
