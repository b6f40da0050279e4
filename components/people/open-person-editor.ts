import { router } from 'expo-router';
import type { Person } from '@/lib/api/people';

export function openPersonEditor({ id }: Pick<Person, 'id'>, { returnsToCaller = false } = {}) {
  router.navigate(`/people/${id}${returnsToCaller ? '?afterSave=back' : ''}`);
}
