import { createAccountStore } from './account-store';

/** The Devanagari spellings of the shortlisted baby names, newest first. */
export const useNameShortlistStore = createAccountStore<{ ids: string[] }>('nameShortlist', 1, {
  ids: [],
});

export function toggleShortlistedName(id: string) {
  useNameShortlistStore.setState(({ ids }) => ({
    ids: ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [id, ...ids],
  }));
}
