import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/** Every AsyncStorage key with this prefix is removed at sign-out. */
export const ACCOUNT_KEY_PREFIX = 'account.';
const STORE_KEY_PREFIX = `${ACCOUNT_KEY_PREFIX}store.`;

const stores: { reset(): void; rehydrate(): unknown }[] = [];
const savedValues = new Map<string, string | null>();

// A store is created at its first use. Reads are synchronous, so that render sees the saved state.
const storage: StateStorage = {
  getItem: (key) => savedValues.get(key) ?? null,
  setItem(key, value) {
    savedValues.set(key, value);
    return AsyncStorage.setItem(key, value);
  },
  removeItem(key) {
    savedValues.delete(key);
    return AsyncStorage.removeItem(key);
  },
};

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Creates a store that is saved on the phone and belongs to the signed-in account. */
export function createAccountStore<State extends object>(
  name: string,
  version: number,
  initialState: State,
) {
  const useStore = create<State>()(
    persist(() => initialState, {
      name: STORE_KEY_PREFIX + name,
      version,
      storage: createJSONStorage(() => storage),
    }),
  );
  stores.push({
    reset: () => useStore.setState(initialState, true),
    rehydrate: useStore.persist.rehydrate,
  });
  return useStore;
}

/** Reads the saved state of every account store. Start-up awaits it before the first screen. */
export async function restoreAccountStores() {
  const entries = await AsyncStorage.multiGet(await listKeys(STORE_KEY_PREFIX));
  entries.forEach(([key, value]) => savedValues.set(key, value));
  stores.forEach((store) => store.rehydrate());
}

export async function clearAccountStores() {
  stores.forEach((store) => store.reset());
  savedValues.clear();
  await AsyncStorage.multiRemove(await listKeys(ACCOUNT_KEY_PREFIX));
}
