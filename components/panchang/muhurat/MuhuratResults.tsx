import { useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useI18n } from '@/lib/i18n/use-i18n';
import { findMuhuratWindows, listBlockedPeriods, type MuhuratQuery } from '@/lib/panchang/muhurat';
import type { MuhuratWindow } from '@/lib/panchang/muhurat-ranking';
import { BlockedPeriodList } from './BlockedPeriodList';
import { NoMuhuratCard } from './NoMuhuratCard';
import { WindowCard, WindowRow } from './WindowViews';

const ORDERS = ['rank', 'date'] as const;

interface MuhuratResultsProps {
  query: MuhuratQuery;
  personName: string;
  today: string;
  now: Date;
  onSearchFrom: (startDate: string) => void;
  onOpenDay: (date: string) => void;
}

export function MuhuratResults({
  query,
  personName,
  today,
  now,
  onSearchFrom,
  onOpenDay,
}: MuhuratResultsProps) {
  const { t } = useI18n();
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('rank');
  const [openWindow, setOpenWindow] = useState<MuhuratWindow | null>(null);
  const allWindows = useMemo(() => findMuhuratWindows(query), [query]);
  const blockedPeriods = useMemo(() => listBlockedPeriods(query), [query]);
  const rankedWindows = allWindows.filter(({ date, end }) => date !== today || end > now);
  const [bestWindow] = rankedWindows;
  const listedWindows =
    order === 'rank'
      ? rankedWindows
      : [...rankedWindows].sort((first, second) => first.start.getTime() - second.start.getTime());

  return (
    <>
      {bestWindow ? (
        <>
          <WindowCard label={t('muhurat.best')} window={bestWindow} personName={personName} />
          <SectionHeading
            title={t('muhurat.resultCount', { count: rankedWindows.length })}
            term="muhurat"
            trailing={
              <SegmentedControl
                label={t('muhurat.order.label')}
                options={ORDERS.map((value) => ({ value, label: t(`muhurat.order.${value}`) }))}
                value={order}
                onChange={setOrder}
              />
            }
          />
          <ListCard>
            {listedWindows.map((window) => (
              <WindowRow
                key={window.start.getTime()}
                window={window}
                rank={rankedWindows.indexOf(window) + 1}
                onPress={() => setOpenWindow(window)}
              />
            ))}
          </ListCard>
        </>
      ) : (
        <NoMuhuratCard query={query} blockedPeriods={blockedPeriods} onSearchFrom={onSearchFrom} />
      )}
      {blockedPeriods.length > 0 && <BlockedPeriodList periods={blockedPeriods} />}
      {openWindow && (
        <Sheet title={t(`muhurat.events.${query.eventType}`)} onClose={() => setOpenWindow(null)}>
          <WindowCard
            label={t('muhurat.rank', { rank: rankedWindows.indexOf(openWindow) + 1 })}
            window={openWindow}
            personName={personName}
          />
          <Button
            variant="secondary"
            label={t('festivals.openDay')}
            onPress={() => onOpenDay(openWindow.date)}
          />
        </Sheet>
      )}
    </>
  );
}
