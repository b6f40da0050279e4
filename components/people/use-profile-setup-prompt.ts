import { router } from 'expo-router';
import { useEffect } from 'react';
import { usePeople } from '@/lib/api/people';

/** Opens Profile Setup, once a launch, for an account that has no birth details yet. */
export function useProfileSetupPrompt() {
  const needsSetup = usePeople().data?.length === 0;
  useEffect(() => {
    if (needsSetup) router.navigate('/profile-setup');
  }, [needsSetup]);
}
