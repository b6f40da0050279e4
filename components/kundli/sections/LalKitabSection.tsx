import { useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/List';
import { PlanetTile } from '@/components/ui/PlanetTile';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Term } from '@/components/ui/Term';
import { Caption, Text } from '@/components/ui/Text';
import { formatPlacements } from '@/lib/i18n/descriptions/placements';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart } from '@/lib/jyotish/chart-types';
import { computeLalKitab, type Debt } from '@/lib/jyotish/lal-kitab';
import { getPlanet, PLANETS } from '@/lib/jyotish/zodiac';
import { useChartStyle } from '@/lib/stores/chart-style';
import { ChartLegend } from '../chart/ChartLegend';
import { KundliChart } from '../chart/KundliChart';
import type { SectionProps } from '../section-props';
import { NeedsBirthTime } from './shared/NeedsBirthTime';
import { RemedyNote } from './shared/RemedyNote';

function DebtCard({ chart, debt: { key, placements } }: { chart: BirthChart; debt: Debt }) {
  const formatter = useI18n();
  const { t } = formatter;
  const positions = placements.map(({ planet }) => getPlanet(chart.planets, planet));
  return (
    <Card>
      <View>
        <Text role="heading" weight="semibold">
          {t(`interpretations.debts.${key}.name`)}
        </Text>
        <Caption>
          {t('kundliSections.lalKitab.shownBy', {
            placements: formatPlacements(formatter, positions),
          })}
        </Caption>
      </View>
      <Text>{t(`interpretations.debts.${key}.meaning`)}</Text>
      <RemedyNote text={t(`interpretations.debts.${key}.remedy`)} />
    </Card>
  );
}

export function LalKitabSection({ person, chart }: SectionProps) {
  const { t } = useI18n();
  const chartStyle = useChartStyle(person);
  const lalKitab = useMemo(() => computeLalKitab(chart), [chart]);
  if (!lalKitab)
    return <NeedsBirthTime person={person} message={t('kundliSections.lalKitab.needsTime')} />;

  const { diagram, debts } = lalKitab;
  return (
    <>
      <KundliChart diagram={diagram} chartStyle={chartStyle} title={t('glossary.lalKitab.name')} />
      <ChartLegend diagram={diagram} />
      <View className="gap-1 px-1">
        <Term term="lalKitab" />
        <Caption>{t('kundliSections.lalKitab.chartNote')}</Caption>
      </View>
      <SectionHeading title={t('kundliSections.lalKitab.debtsTitle')} />
      <Caption>
        {t(`kundliSections.lalKitab.${debts.length > 0 ? 'debtsNote' : 'noDebts'}`)}
      </Caption>
      {debts.map((debt) => (
        <DebtCard key={debt.key} chart={chart} debt={debt} />
      ))}
      <SectionHeading title={t('kundliSections.lalKitab.remediesTitle')} term="upay" />
      <ListCard>
        {PLANETS.map((planet) => (
          <View key={planet} accessible className="flex-row gap-3 py-3">
            <PlanetTile body={planet} />
            <View className="flex-1">
              <Text weight="semibold">{t(`zodiac.bodies.${planet}`)}</Text>
              <Caption>{t(`interpretations.planetRemedies.${planet}`)}</Caption>
            </View>
          </View>
        ))}
      </ListCard>
    </>
  );
}
