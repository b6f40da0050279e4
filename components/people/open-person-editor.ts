import { router } from 'expo-router';
import type { Person } from '@/lib/api/people';

export function openPersonEditor({ id }: Pick<Person, 'id'>) {
  router.navigate(`/people/${id}`);
}
