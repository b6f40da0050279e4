import { router } from 'expo-router';
import { openPlans } from '@/components/billing/open-plans';
import { useEntitlement } from '@/lib/api/entitlement';
import { usePeople } from '@/lib/api/people';

/** Returns the function behind every "Add person" control. At the plan's limit it opens Plans. */
export function useAddPerson({ returnsToCaller = false } = {}) {
  const personCount = usePeople().data?.length ?? 0;
  const personLimit = useEntitlement().data?.limits.people ?? Infinity;
  return () => {
    if (personCount >= personLimit) openPlans('people');
    else router.navigate(returnsToCaller ? '/people/new?afterSave=back' : '/people/new');
  };
}
