import { usePeople, type Person } from '@/lib/api/people';
import { useSelectedPersonStore } from '@/lib/stores/selected-person';

export function useAccountHolder(): Person | undefined {
  return usePeople().data?.find((person) => person.isSelf);
}

export function useSelectedPerson(): Person | undefined {
  const personId = useSelectedPersonStore((state) => state.personId);
  const accountHolder = useAccountHolder();
  return usePeople().data?.find((person) => person.id === personId) ?? accountHolder;
}
