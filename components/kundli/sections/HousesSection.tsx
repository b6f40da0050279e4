import { View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListCard } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Caption, Text } from '@/components/ui/Text';
import { describeHouse } from '@/lib/i18n/descriptions/houses';
import { formatPlacements } from '@/lib/i18n/descriptions/placements';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart } from '@/lib/jyotish/chart-types';
import { buildChartDiagram } from '@/lib/jyotish/diagram';
import { getHouseFacts, type HouseFacts } from '@/lib/jyotish/house-facts';
import { HOUSES } from '@/lib/jyotish/zodiac';
import { useTheme } from '@/lib/theme/theme';
import type { SectionProps } from '../section-props';
import { ExpandableRow } from './shared/ExpandableRow';
import { HeroHeading } from './shared/HeroHeading';
import { NeedsBirthTime } from './shared/NeedsBirthTime';
import { NumberTile } from './shared/NumberTile';
import { PlanetNote } from './shared/PlanetNote';

/** "Mo" fits a twelfth of the card in a 320-point window. */
const OCCUPANT_TEXT_STYLE = { fontSize: 11 };

/** One column of the picture: the house's planets stacked above its number. */
function OccupantColumn({ facts: { house, occupants } }: { facts: HouseFacts }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <View className="flex-1 justify-end gap-0.5">
      {occupants.map((planet) => (
        <View
          key={planet}
          className="h-6 items-center justify-center rounded"
          style={{ backgroundColor: colors[planet] }}
        >
          <Text
            size="caption"
            weight="semibold"
            color="onPrimary"
            allowFontScaling={false}
            style={OCCUPANT_TEXT_STYLE}
          >
            {t(`zodiac.abbreviations.${planet}`)}
          </Text>
        </View>
      ))}
      {occupants.length === 0 && <View className="h-6 rounded bg-foreground/10" />}
      <Caption allowFontScaling={false} className="text-center">
        {house}
      </Caption>
    </View>
  );
}

function HouseRow({
  chart,
  facts,
  isInitiallyOpen,
}: {
  chart: BirthChart;
  facts: HouseFacts;
  isInitiallyOpen: boolean;
}) {
  const { title, subtitle, paragraphs, occupantNotes } = describeHouse(useI18n(), chart, facts);
  const header = (
    <>
      <NumberTile value={facts.house} />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Caption>{subtitle}</Caption>
      </View>
    </>
  );
  return (
    <ExpandableRow header={header} isInitiallyOpen={isInitiallyOpen}>
      <View className="gap-3 pb-4">
        {paragraphs.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
        {occupantNotes.map((note) => (
          <PlanetNote key={note.planet} {...note} />
        ))}
      </View>
    </ExpandableRow>
  );
}

export function HousesSection({ person, chart }: SectionProps) {
  const formatter = useI18n();
  const { t, formatHouse } = formatter;
  if (!chart.ascendant)
    return <NeedsBirthTime person={person} message={t('kundliSections.houses.needsTime')} />;

  const diagram = buildChartDiagram(chart, 'd1');
  const houses = HOUSES.map((house) => getHouseFacts(diagram, house));
  const fullest = houses.reduce((best, facts) =>
    facts.occupants.length > best.occupants.length ? facts : best,
  );
  return (
    <>
      <HeroCard className="gap-4 pb-3">
        <HeroHeading
          eyebrow={t('kundliSections.houses.emphasis')}
          title={t(`interpretations.houses.${fullest.house}.title`)}
          detail={t('kundliSections.houses.planetCount', {
            count: fullest.occupants.length,
            house: formatHouse(fullest.house),
          })}
        />
        <View
          accessible
          role="img"
          aria-label={formatPlacements(formatter, chart.planets)}
          className="flex-row gap-0.5"
        >
          {houses.map((facts) => (
            <OccupantColumn key={facts.house} facts={facts} />
          ))}
        </View>
      </HeroCard>
      <SectionHeading title={t('kundliSections.houses.all')} term="bhava" />
      <ListCard>
        {houses.map((facts) => (
          <HouseRow
            key={facts.house}
            chart={chart}
            facts={facts}
            isInitiallyOpen={facts.house === 1}
          />
        ))}
      </ListCard>
    </>
  );
}
