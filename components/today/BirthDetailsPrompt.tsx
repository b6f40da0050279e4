import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorBanner, Skeleton } from '@/components/ui/States';
import { Heading, Text } from '@/components/ui/Text';
import { usePeople } from '@/lib/api/people';
import { useI18n } from '@/lib/i18n/use-i18n';

/** Replaces the daily reading while the account holder is loading, failed to load or is unsaved. */
export function BirthDetailsPrompt() {
  const { t } = useI18n();
  const people = usePeople();
  if (people.data) {
    return (
      <Card>
        <Heading>{t('today.prompt.title')}</Heading>
        <Text>{t('today.prompt.message')}</Text>
        <Button
          label={t('people.empty.action')}
          onPress={() => router.navigate('/profile-setup')}
          className="mt-1"
        />
      </Card>
    );
  }
  if (people.isError && !people.isFetching) {
    return (
      <Card>
        <Heading>{t('readings.yourDay')}</Heading>
        <ErrorBanner error={people.error} onRetry={() => void people.refetch()} />
      </Card>
    );
  }
  return <Skeleton heights={[180]} />;
}
