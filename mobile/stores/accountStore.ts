import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '@/services/accountStorage';

/** How the session opens and closes a store. */
export interface AccountBound {
  open(storage: KeyValueStorage): Promise<void>;
  close(): void;
  countUnsent(): number;
  wipeFiles(userId: string): Promise<void>;
}

interface AccountStoreOptions<State> {
  /** How many things sign-out would lose. */
  countUnsent?(state: State): number;
  /** Deletes what the store keeps outside the key-value storage. */
  wipeFiles?(userId: string): Promise<void>;
}

const nowhere = createJSONStorage<never>(() => ({ getItem: () => null, setItem() {}, removeItem() {} }));

/** State that is stored on the device for the signed-in account alone. List it in `accountStores`. */
export function createAccountStore<State extends object>(
  name: string,
  empty: State,
  { countUnsent, wipeFiles }: AccountStoreOptions<State> = {},
): UseBoundStore<StoreApi<State>> & AccountBound {
  // A released shape must stay readable: to change one, raise the version and add a `migrate`.
  const store = create<State>()(persist(() => empty, { name, version: 1, storage: nowhere, skipHydration: true }));
  return Object.assign(store, {
    async open(storage: KeyValueStorage) {
      store.persist.setOptions({ storage: createJSONStorage(() => storage) });
      await store.persist.rehydrate();
    },
    close() {
      store.persist.setOptions({ storage: nowhere });
      store.setState(empty, true);
    },
    countUnsent: () => countUnsent?.(store.getState()) ?? 0,
    wipeFiles: async (userId: string) => wipeFiles?.(userId),
  });
}
