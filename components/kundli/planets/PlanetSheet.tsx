import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { FactColumns, FactRow } from '@/components/ui/Facts';
import { ListCard, ListRow } from '@/components/ui/List';
import { PlanetTile } from '@/components/ui/PlanetTile';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { Term, TermButton } from '@/components/ui/Term';
import { Text } from '@/components/ui/Text';
import {
  describePosition,
  formatHouses,
  formatLongitude,
} from '@/lib/i18n/descriptions/birth-chart';
import { formatAngle } from '@/lib/i18n/numbers';
import { useI18n } from '@/lib/i18n/use-i18n';
import { listAspectedHouses } from '@/lib/jyotish/aspects';
import { computeAvasthas } from '@/lib/jyotish/avastha';
import type { BirthChart, PlanetPosition } from '@/lib/jyotish/chart-types';
import { listRuledHouses } from '@/lib/jyotish/house-facts';
import { getVargaLongitude } from '@/lib/jyotish/vargas';
import { getPlanet, getSign, type Planet } from '@/lib/jyotish/zodiac';
import { DignityBadge } from './DignityBadge';

interface PlanetProps {
  chart: BirthChart;
  planet: PlanetPosition;
}

function PlanetBadges({ planet }: Pick<PlanetProps, 'planet'>) {
  const { t } = useI18n();
  const marks = [
    { mark: 'retrograde', isShown: planet.isRetrograde, icon: 'return-up-back', color: 'saturn' },
    { mark: 'combust', isShown: planet.isCombust, icon: 'sunny-outline', color: 'sun' },
    { mark: 'vargottama', isShown: planet.isVargottama, icon: 'diamond-outline', color: 'primary' },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {planet.dignity && (
        <TermButton term={planet.dignity === 'moolatrikona' ? 'moolatrikona' : 'dignity'}>
          <DignityBadge dignity={planet.dignity} />
        </TermButton>
      )}
      {marks
        .filter(({ isShown }) => isShown)
        .map(({ mark, icon, color }) => (
          <TermButton key={mark} term={mark}>
            <Badge label={t(`kundli.marks.${mark}.name`)} icon={icon} color={color} />
          </TermButton>
        ))}
    </View>
  );
}

function PlacementFacts({ chart, planet }: PlanetProps) {
  const formatter = useI18n();
  const { t } = formatter;
  const ruledHouses = chart.ascendant
    ? listRuledHouses(planet.body, chart.ascendant.signIndex)
    : [];
  const aspectedHouses = planet.house ? listAspectedHouses(planet.body, planet.house) : [];
  return (
    <ListCard>
      {ruledHouses.length > 0 && (
        <FactRow
          term="houseLord"
          label={t('kundli.planet.rules')}
          value={formatHouses(formatter, ruledHouses)}
        />
      )}
      {aspectedHouses.length > 0 && (
        <FactRow
          term="aspect"
          label={t('kundli.planet.aspects')}
          value={formatHouses(formatter, aspectedHouses)}
        />
      )}
      {(['d9', 'd10'] as const).map((varga) => (
        <FactRow
          key={varga}
          term={varga}
          label={t(`kundli.kinds.${varga}.title`)}
          value={formatLongitude(formatter, getVargaLongitude(planet.longitude, varga), 'minute')}
        />
      ))}
      <FactRow
        label={t('kundli.planet.dailyMotion')}
        value={`${planet.dailySpeed < 0 ? '−' : ''}${formatAngle(Math.abs(planet.dailySpeed), 'second')}`}
      />
    </ListCard>
  );
}

function AvasthaList({ chart, planet }: PlanetProps) {
  const { t } = useI18n();
  const { baladi, jagradadi, deeptadi, flags } = computeAvasthas(planet, chart.planets);
  const rows = [
    { system: 'baladi', avastha: baladi } as const,
    { system: 'jagradadi', avastha: jagradadi } as const,
    ...[deeptadi, ...flags].map((avastha) => ({ system: 'deeptadi', avastha }) as const),
  ];
  return (
    <ListCard>
      {rows.map(
        ({ system, avastha }) =>
          avastha && (
            <ListRow
              key={avastha}
              title={
                <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                  <Text weight="semibold">{t(`interpretations.avasthas.${avastha}.name`)}</Text>
                  <Term term={system} />
                </View>
              }
              subtitle={t(`interpretations.avasthas.${avastha}.meaning`)}
            />
          ),
      )}
    </ListCard>
  );
}

interface PlanetSheetProps {
  chart: BirthChart;
  body: Planet;
  /** Keeps the sheet low and the backdrop clear, so that the chart's aspects stay visible. */
  isOverChart?: boolean;
  onClose: () => void;
}

export function PlanetSheet({ chart, body, isOverChart = false, onClose }: PlanetSheetProps) {
  const formatter = useI18n();
  const { t, formatSign, formatHouse } = formatter;
  const planet = getPlanet(chart.planets, body);
  const { nakshatra, starLord, subLord } = describePosition(formatter, planet);
  const isApproximate = body === 'moon' && !chart.ascendant;
  const details = [
    formatAngle(planet.longitude % 30, 'second'),
    planet.house ? formatHouse(planet.house) : t('kundli.unknownTime.atNoon'),
  ];
  return (
    <Sheet
      title={t('kundli.planet.inSign', {
        body: t(`zodiac.bodies.${body}`),
        sign: formatSign(planet.signIndex),
      })}
      subtitle={details.join(' · ')}
      leading={<PlanetTile body={body} size={44} />}
      maxHeightFraction={isOverChart ? 0.4 : undefined}
      backdropOpacity={isOverChart ? 0.08 : undefined}
      onClose={onClose}
    >
      <PlanetBadges planet={planet} />
      {isApproximate && (
        <Text color="accent" size="caption">
          {t('kundli.unknownTime.moonApproximate')}
        </Text>
      )}
      <FactColumns
        facts={[
          { term: 'nakshatra', label: t('kundli.summary.nakshatra'), value: nakshatra },
          { term: 'starLord', label: t('kundli.planet.starLord'), value: starLord },
          { term: 'subLord', label: t('kundli.planet.subLord'), value: subLord },
        ]}
      />
      <Text>{t(`interpretations.planetInSign.${body}.${getSign(planet.signIndex)}`)}</Text>
      {planet.house && <Text>{t(`interpretations.planetInHouse.${body}.${planet.house}`)}</Text>}
      <PlacementFacts chart={chart} planet={planet} />
      <SectionHeading title={t('kundli.planet.avastha')} term="avastha" />
      <AvasthaList chart={chart} planet={planet} />
    </Sheet>
  );
}
