import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/States';
import { useI18n } from '@/lib/i18n/use-i18n';

export function MissingReadingState() {
  const { t } = useI18n();
  return (
    <EmptyState
      icon="book-outline"
      title={t('readings.missing.title')}
      message={t('readings.missing.message')}
      action={{ label: t('readings.missing.action'), onPress: () => router.dismissTo('/readings') }}
    />
  );
}
