import { openPersonEditor } from '@/components/people/open-person-editor';
import { EmptyState } from '@/components/ui/States';
import type { Person } from '@/lib/api/people';
import { useI18n } from '@/lib/i18n/use-i18n';

/** Replaces a section that depends on the ascendant. */
export function NeedsBirthTime({ person, message }: { person: Person; message: string }) {
  const { t } = useI18n();
  return (
    <EmptyState
      icon="time-outline"
      title={t('kundliSections.shared.needsTimeTitle')}
      message={message}
      action={{ label: t('kundli.unknownTime.action'), onPress: () => openPersonEditor(person) }}
    />
  );
}
