import { createAccountStore } from './account-store';

/** The person whom the Kundli, Palm and Ask tabs show; null means the account holder. */
export const useSelectedPersonStore = createAccountStore<{ personId: string | null }>(
  'selectedPerson',
  1,
  { personId: null },
);

export function selectPerson(personId: string) {
  useSelectedPersonStore.setState({ personId });
}
