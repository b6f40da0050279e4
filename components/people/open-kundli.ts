import { router } from 'expo-router';
import type { Person } from '@/lib/api/people';
import { selectPerson } from '@/lib/stores/selected-person';

export function openKundli(person: Person) {
  selectPerson(person.id);
  router.dismissTo('/kundli');
}
