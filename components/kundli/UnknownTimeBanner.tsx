import { router } from 'expo-router';
import { Banner } from '@/components/ui/Banner';
import { describeUnknownTime } from '@/lib/i18n/descriptions/birth-chart';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { SectionProps } from './section-props';

export function UnknownTimeBanner({ person, chart }: Pick<SectionProps, 'person' | 'chart'>) {
  const formatter = useI18n();
  const { t } = formatter;
  return (
    <Banner
      tone="notice"
      icon="time-outline"
      title={t('kundli.unknownTime.title')}
      message={describeUnknownTime(formatter, chart)}
      action={{
        label: t('kundli.unknownTime.action'),
        onPress: () => router.push(`/people/${person.id}`),
      }}
    />
  );
}
