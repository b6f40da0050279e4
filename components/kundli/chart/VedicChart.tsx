import { useMemo, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { ChartStyle } from '@/lib/chart-drawing/frames';
import { formatChartTitle, formatHouses } from '@/lib/i18n/descriptions/birth-chart';
import { useI18n } from '@/lib/i18n/use-i18n';
import { listAspectedHouses } from '@/lib/jyotish/aspects';
import type { ChartKind } from '@/lib/jyotish/chart-types';
import { addTransits, buildChartDiagram } from '@/lib/jyotish/diagram';
import { getPlanetHouse } from '@/lib/jyotish/house-facts';
import { isNode, type House, type Planet } from '@/lib/jyotish/zodiac';
import { formatTownName } from '@/lib/people/person';
import { PlanetSheet } from '../planets/PlanetSheet';
import type { SectionProps } from '../section-props';
import { ChartLegend } from './ChartLegend';
import { HouseSheet } from './HouseSheet';
import { KundliChart } from './KundliChart';

interface VedicChartProps extends Pick<SectionProps, 'person' | 'chart'> {
  kind: ChartKind;
  chartStyle: ChartStyle;
  transitInstant: Date | null;
}

/** One chart with its legend and the sheets that a tap opens. */
export function VedicChart({ person, chart, kind, chartStyle, transitInstant }: VedicChartProps) {
  const formatter = useI18n();
  const { t, formatDate, formatTime } = formatter;
  const [openHouse, setOpenHouse] = useState<House>();
  const [selectedPlanet, setSelectedPlanet] = useState<Planet>();
  const [isPlanetSheetOpen, setIsPlanetSheetOpen] = useState(false);
  const diagram = useMemo(() => {
    const natalDiagram = buildChartDiagram(chart, kind);
    return transitInstant ? addTransits(natalDiagram, transitInstant) : natalDiagram;
  }, [chart, kind, transitInstant]);
  const title = formatChartTitle(formatter, chart, kind);
  const birthTime = person.birthTime === null ? '' : `\n${formatTime(person.birthTime)}`;

  function openPlanet(planet: Planet) {
    setOpenHouse(undefined);
    setSelectedPlanet(planet);
    setIsPlanetSheetOpen(true);
  }

  function describeAspects(planet: Planet): string {
    const houses = listAspectedHouses(planet, getPlanetHouse(diagram, planet));
    return t('kundli.aspectsShown', {
      body: t(`zodiac.bodies.${planet}`),
      houses: formatHouses(formatter, houses),
    });
  }

  return (
    <>
      <KundliChart
        diagram={diagram}
        chartStyle={chartStyle}
        title={title}
        subtitle={`${formatDate(person.birthDate)}${birthTime}\n${formatTownName(person, formatter)}`}
        selectedHouse={openHouse}
        aspectingPlanet={selectedPlanet}
        onPressHouse={setOpenHouse}
        onPressPlanet={openPlanet}
      />
      <ChartLegend diagram={diagram} />
      {selectedPlanet && !isNode(selectedPlanet) && (
        <Banner
          icon="eye-outline"
          message={describeAspects(selectedPlanet)}
          action={{ label: t('kundli.hideAspects'), onPress: () => setSelectedPlanet(undefined) }}
        />
      )}
      {openHouse && (
        <HouseSheet
          diagram={diagram}
          chartTitle={title}
          house={openHouse}
          chalitChart={kind === 'chalit' ? chart : undefined}
          onSelectPlanet={openPlanet}
          onClose={() => setOpenHouse(undefined)}
        />
      )}
      {selectedPlanet && isPlanetSheetOpen && (
        <PlanetSheet
          chart={chart}
          body={selectedPlanet}
          isOverChart
          onClose={() => setIsPlanetSheetOpen(false)}
        />
      )}
    </>
  );
}
