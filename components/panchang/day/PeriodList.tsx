import { ListCard } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { DayPeriodsProps } from '../DayTimeline';
import { PeriodRow } from './PeriodRow';

const UNFAVOURABLE_PERIODS = ['rahuKaal', 'yamaganda', 'gulika'] as const;

export function PeriodList({ periods, now, clock }: DayPeriodsProps) {
  const { t } = useI18n();
  return (
    <>
      <SectionHeading title={t('panchang.periods.title')} />
      <ListCard>
        <PeriodRow
          name={t('panchang.periods.abhijit')}
          term="abhijit"
          interval={periods.abhijit}
          quality={periods.isAbhijitObserved ? 'good' : 'neutral'}
          note={periods.isAbhijitObserved ? undefined : t('panchang.periods.abhijitWednesday')}
          now={now}
          clock={clock}
        />
        {UNFAVOURABLE_PERIODS.map((period) => (
          <PeriodRow
            key={period}
            name={t(`panchang.periods.${period}`)}
            term={period}
            interval={periods[period]}
            quality="unfavourable"
            now={now}
            clock={clock}
          />
        ))}
      </ListCard>
    </>
  );
}
