import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { FactColumns, type Fact } from '@/components/ui/Facts';
import { ListCard, ListRow } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Term } from '@/components/ui/Term';
import { Caption, Text } from '@/components/ui/Text';
import type { Formatter } from '@/lib/i18n/formatter';
import { formatAngle } from '@/lib/i18n/numbers';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart } from '@/lib/jyotish/chart-types';
import {
  computeWesternChart,
  HOUSE_SYSTEMS,
  type HouseSystem,
  type WesternAspect,
  type WesternHouses,
  type WesternPlanet,
} from '@/lib/jyotish/western/western-chart';
import { getSignIndex } from '@/lib/jyotish/zodiac';
import { GlyphTile } from './Glyph';
import { ASPECT_GLYPHS, BODY_GLYPHS, getBodyColor } from './glyphs';
import { ASPECT_COLORS, WesternWheel } from './WesternWheel';

function formatLongitude({ formatSign }: Formatter, longitude: number): string {
  return `${formatSign(getSignIndex(longitude))} ${formatAngle(longitude % 30)}`;
}

function listAngleFacts(formatter: Formatter, { ascendant, midheaven }: WesternHouses): Fact[] {
  const { t } = formatter;
  return [
    {
      label: t('zodiac.bodies.ascendant'),
      value: formatLongitude(formatter, ascendant),
      term: 'lagna',
    },
    {
      label: t('glossary.midheaven.name'),
      value: formatLongitude(formatter, midheaven),
      term: 'midheaven',
    },
  ];
}

function PlanetRow({
  planet: { body, longitude, house, isRetrograde },
}: {
  planet: WesternPlanet;
}) {
  const formatter = useI18n();
  const { t, formatHouse } = formatter;
  return (
    <ListRow
      leading={<GlyphTile path={BODY_GLYPHS[body]} color={getBodyColor(body)} />}
      title={
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semibold">{t(`zodiac.bodies.${body}`)}</Text>
          {isRetrograde && <Badge label={t('glossary.retrograde.name')} color="saturn" />}
        </View>
      }
      subtitle={[
        formatLongitude(formatter, longitude),
        ...(house ? [formatHouse(house)] : []),
      ].join(' · ')}
    />
  );
}

function AspectRow({ aspect: { kind, first, second, orb } }: { aspect: WesternAspect }) {
  const { t, formatList } = useI18n();
  return (
    <ListRow
      leading={<GlyphTile path={ASPECT_GLYPHS[kind]} color={ASPECT_COLORS[kind]} />}
      title={formatList([first, second].map(({ body }) => t(`zodiac.bodies.${body}`)))}
      subtitle={t('kundliSections.western.orb', {
        aspect: t(`kundliSections.western.aspects.${kind}`),
        meaning: t(`kundliSections.western.aspectMeanings.${kind}`),
        angle: formatAngle(orb),
      })}
    />
  );
}

/** `controls` are shown right below the wheel. */
export function WesternView({ chart, controls }: { chart: BirthChart; controls: ReactNode }) {
  const formatter = useI18n();
  const { t } = formatter;
  const [houseSystem, setHouseSystem] = useState<HouseSystem>('placidus');
  const western = useMemo(() => computeWesternChart(chart, houseSystem), [chart, houseSystem]);
  const { planets, houses, aspects } = western;
  return (
    <>
      {houses && (
        <SegmentedControl
          label={t('kundliSections.western.houseSystem')}
          options={HOUSE_SYSTEMS.map((value) => ({ value, label: t(`glossary.${value}.name`) }))}
          value={houseSystem}
          onChange={setHouseSystem}
        />
      )}
      <WesternWheel western={western} />
      {controls}
      {!houses && <Caption className="px-1">{t('kundliSections.western.unknownTime')}</Caption>}
      {houses && houses.system !== houseSystem && (
        <Banner message={t('kundliSections.western.placidusUndefined')} />
      )}
      {houses && <FactColumns facts={listAngleFacts(formatter, houses)} />}
      <View className="gap-3 px-1">
        <Term
          term="tropical"
          label={t('kundliSections.western.tropicalNote', { angle: formatAngle(chart.ayanamsa) })}
        />
        {houses && <Caption>{t(`glossary.${houses.system}.meaning`)}</Caption>}
      </View>
      <SectionHeading title={t('kundliSections.western.planetsTitle')} />
      <ListCard>
        {planets.map((planet) => (
          <PlanetRow key={planet.body} planet={planet} />
        ))}
      </ListCard>
      <SectionHeading title={t('kundliSections.western.aspectsTitle')} />
      <Caption>{t('kundliSections.western.aspectLegend')}</Caption>
      <ListCard>
        {aspects.map((aspect) => (
          <AspectRow key={`${aspect.first.body}:${aspect.second.body}`} aspect={aspect} />
        ))}
      </ListCard>
    </>
  );
}
