import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Every AsyncStorage key with this prefix is removed at sign-out. */
export const ACCOUNT_KEY_PREFIX = 'account.';

const resetFunctions: (() => void)[] = [];

/** Creates a store that is saved on the phone and belongs to the signed-in account. */
export function createAccountStore<State extends object>(
  name: string,
  version: number,
  initialState: State,
) {
  const useStore = create<State>()(
    persist(() => initialState, {
      name: ACCOUNT_KEY_PREFIX + name,
      version,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
  resetFunctions.push(() => useStore.setState(initialState, true));
  return useStore;
}

export async function clearAccountStores() {
  resetFunctions.forEach((reset) => reset());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX)));
}
