import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StackHeader } from '@/components/navigation/Headers';
import { SharePdfButton } from '@/components/pdf/SharePdfButton';
import { MissingPersonState } from '@/components/people/MissingPersonState';
import { openPersonEditor } from '@/components/people/open-person-editor';
import { ReadingRequestRow } from '@/components/readings/ReadingRequestRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EmptyState } from '@/components/ui/States';
import { Caption } from '@/components/ui/Text';
import type { Person } from '@/lib/api/people';
import { useScaledWidth } from '@/lib/hooks/use-scaled-width';
import { describeMatch } from '@/lib/i18n/descriptions/match';
import { useI18n } from '@/lib/i18n/use-i18n';
import { computeMatch } from '@/lib/jyotish/match/match';
import type { Couple } from '@/lib/jyotish/match/moon-profile';
import { createMatchReport } from '@/lib/pdf/match-report';
import { useChartStyle } from '@/lib/stores/chart-style';
import { addRecentMatch } from '@/lib/stores/recent-matches';
import { BothChartsSheet } from './BothChartsSheet';
import { computeCoupleCharts, findCouple, getCoupleNames } from './couple';
import { KootaList } from './KootaList';
import { ManglikComparison } from './ManglikComparison';
import { PoruthamList } from './PoruthamList';
import { ScoreCard } from './ScoreCard';
import { useAdults } from './use-adults';

const TABS = ['kootas', 'poruthams', 'manglik'] as const;
/** In a narrower window, in points at the default text size, the full tab labels wrap. */
const FULL_TAB_LABELS_MIN_WIDTH = 360;

function MatchResult({ bride, groom }: Couple<Person>) {
  const formatter = useI18n();
  const { t } = formatter;
  const [tab, setTab] = useState<(typeof TABS)[number]>('kootas');
  const [showsCharts, setShowsCharts] = useState(false);
  const chartStyle = useChartStyle(groom.isSelf ? groom : bride);
  const tabLabels = useScaledWidth() < FULL_TAB_LABELS_MIN_WIDTH ? 'shortTabs' : 'tabs';
  const couple = { bride, groom };
  const names = getCoupleNames(couple);
  const charts = computeCoupleCharts(couple);
  const match = computeMatch(charts);
  const { unknownTimeNote } = describeMatch(formatter, match, names);
  const createDocument = () =>
    createMatchReport(formatter, { couple, names, charts, match, chartStyle });

  useEffect(() => {
    addRecentMatch({ bride: bride.id, groom: groom.id });
  }, [bride.id, groom.id]);

  return (
    <Screen
      header={
        <StackHeader
          title={t('match.title')}
          actions={<SharePdfButton createDocument={createDocument} />}
        />
      }
    >
      <ScoreCard match={match} names={names} />
      {unknownTimeNote !== null && (
        <Banner
          tone="notice"
          icon="time-outline"
          message={unknownTimeNote}
          action={{
            label: t('kundli.unknownTime.action'),
            onPress: () =>
              openPersonEditor(bride.birthTime === null ? bride : groom, { returnsToCaller: true }),
          }}
        />
      )}
      <SegmentedControl
        label={t('match.title')}
        options={TABS.map((value) => ({ value, label: t(`match.${tabLabels}.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'kootas' && <KootaList match={match} names={names} />}
      {tab === 'poruthams' && <PoruthamList match={match} names={names} />}
      {tab === 'manglik' && <ManglikComparison match={match} names={names} />}
      <ListCard>
        <ReadingRequestRow request={{ kind: 'compatibility', person: bride, partner: groom }} />
      </ListCard>
      <Button
        variant="secondary"
        icon="grid-outline"
        label={t('match.charts.open')}
        onPress={() => setShowsCharts(true)}
      />
      <Caption className="px-1 text-center">{t('match.closingNote')}</Caption>
      {showsCharts && (
        <BothChartsSheet
          couple={couple}
          charts={charts}
          chartStyle={chartStyle}
          onClose={() => setShowsCharts(false)}
        />
      )}
    </Screen>
  );
}

export function MatchResultScreen({ personIds }: { personIds: Couple<string | undefined> }) {
  const { t } = useI18n();
  const adults = useAdults();
  const couple = adults && findCouple(adults, personIds);
  if (couple) return <MatchResult bride={couple.bride} groom={couple.groom} />;
  return (
    <Screen header={<StackHeader title={t('match.title')} />}>
      {adults ? (
        <EmptyState
          icon="heart-outline"
          title={t('match.unavailable.title')}
          message={t('match.unavailable.message')}
          action={{
            label: t('match.unavailable.action'),
            onPress: () => router.dismissTo('/match'),
          }}
        />
      ) : (
        <MissingPersonState />
      )}
    </Screen>
  );
}
