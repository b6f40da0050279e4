import { usePeople, type Person } from '@/lib/api/people';
import { useNow } from '@/lib/hooks/use-now';
import { isAdult } from '@/lib/people/person';

/** Returns the people who can be matched, or undefined until the list has loaded. */
export function useAdults(): Person[] | undefined {
  const now = useNow();
  return usePeople().data?.filter((person) => isAdult(person, now));
}
