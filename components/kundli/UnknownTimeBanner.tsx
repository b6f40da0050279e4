import { router } from 'expo-router';
import { Banner } from '@/components/ui/Banner';
import { describeUnknownTime } from '@/lib/i18n/descriptions/birth-chart';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { SectionProps } from './section-props';

interface UnknownTimeBannerProps extends Pick<SectionProps, 'person' | 'chart'> {
  /** One line, for sections that say for themselves what is affected. */
  isBrief: boolean;
}

export function UnknownTimeBanner({ person, chart, isBrief }: UnknownTimeBannerProps) {
  const formatter = useI18n();
  const { t } = formatter;
  return (
    <Banner
      tone="notice"
      icon="time-outline"
      title={isBrief ? undefined : t('kundli.unknownTime.title')}
      message={isBrief ? t('kundli.unknownTime.brief') : describeUnknownTime(formatter, chart)}
      action={
        isBrief
          ? undefined
          : {
              label: t('kundli.unknownTime.action'),
              onPress: () => router.navigate(`/people/${person.id}`),
            }
      }
    />
  );
}
