import { router } from 'expo-router';

/** Returns the function behind every "Add person" control. */
export function useAddPerson({ returnsToCaller = false } = {}) {
  return () => router.push(returnsToCaller ? '/people/new?afterSave=back' : '/people/new');
}
