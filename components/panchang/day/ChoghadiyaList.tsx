import { useState } from 'react';
import { ListCard } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useI18n } from '@/lib/i18n/use-i18n';
import { containsInstant } from '@/lib/panchang/span';
import type { DayPeriodsProps } from '../DayTimeline';
import { PeriodRow } from './PeriodRow';

const DAY_HALVES = ['day', 'night'] as const;

export function ChoghadiyaList({ periods, now, clock }: DayPeriodsProps) {
  const { t } = useI18n();
  const [chosenHalf, setChosenHalf] = useState<(typeof DAY_HALVES)[number]>();
  const isNight = periods.nightChoghadiyas.some((choghadiya) => containsInstant(choghadiya, now));
  const half = chosenHalf ?? (isNight ? 'night' : 'day');
  return (
    <>
      <SectionHeading
        title={t('panchang.choghadiya.title')}
        term="choghadiya"
        trailing={
          <SegmentedControl
            label={t('panchang.choghadiya.title')}
            options={DAY_HALVES.map((value) => ({
              value,
              label: t(`panchang.choghadiya.${value}`),
            }))}
            value={half}
            onChange={setChosenHalf}
          />
        }
      />
      <ListCard>
        {periods[`${half}Choghadiyas`].map((choghadiya, index) => (
          <PeriodRow
            key={index}
            name={t(`panchang.choghadiya.names.${choghadiya.name}`)}
            interval={choghadiya}
            quality={choghadiya.quality}
            now={now}
            clock={clock}
          />
        ))}
      </ListCard>
    </>
  );
}
