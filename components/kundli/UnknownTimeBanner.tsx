import { openPersonEditor } from '@/components/people/open-person-editor';
import { Banner } from '@/components/ui/Banner';
import type { Person } from '@/lib/api/people';
import { useI18n } from '@/lib/i18n/use-i18n';

interface UnknownTimeBannerProps {
  person: Person;
  /** One line, for sections that say for themselves what is affected. */
  isBrief: boolean;
}

export function UnknownTimeBanner({ person, isBrief }: UnknownTimeBannerProps) {
  const { t } = useI18n();
  return (
    <Banner
      tone="notice"
      icon="time-outline"
      message={t(isBrief ? 'kundli.unknownTime.brief' : 'kundli.unknownTime.message')}
      action={{ label: t('kundli.unknownTime.action'), onPress: () => openPersonEditor(person) }}
    />
  );
}
