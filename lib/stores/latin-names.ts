import { createAccountStore } from './account-store';

/** By person id: the spelling that numerology counts for a name in another script. */
const useLatinNames = createAccountStore<Record<string, string | undefined>>('latinNames', 1, {});

export function useLatinName(personId: string): string {
  return useLatinNames((names) => names[personId]) ?? '';
}

export function setLatinName(personId: string, name: string | undefined) {
  useLatinNames.setState({ [personId]: name });
}
