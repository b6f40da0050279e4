import { router } from 'expo-router';
import { Emblem } from '@/components/brand/Emblem';
import { EmptyState, ErrorState, Skeleton } from '@/components/ui/States';
import { usePeople } from '@/lib/api/people';
import { useI18n } from '@/lib/i18n/use-i18n';

/** What a screen shows in place of a person: loading, a failed load, or no birth details yet. */
export function MissingPersonState() {
  const { t } = useI18n();
  const people = usePeople();
  if (people.data) {
    return (
      <EmptyState
        picture={<Emblem size={200} />}
        title={t('people.empty.title')}
        message={t('people.empty.message')}
        action={{
          label: t('people.empty.action'),
          onPress: () => router.navigate('/profile-setup'),
        }}
      />
    );
  }
  if (people.isError && !people.isFetching)
    return <ErrorState error={people.error} onRetry={() => void people.refetch()} />;
  return <Skeleton heights={[44, 320, 72]} />;
}
