import { EmptyState } from '@/components/ui/States';
import { useI18n } from '@/lib/i18n/use-i18n';

/** Replaces a section that rests on the ascendant. The banner above it offers to add the time. */
export function NeedsBirthTime({ message }: { message: string }) {
  const { t } = useI18n();
  return (
    <EmptyState
      icon="time-outline"
      title={t('kundliSections.shared.needsTimeTitle')}
      message={message}
    />
  );
}
