import { FactRow } from '@/components/ui/Facts';
import { ListCard, ListRow } from '@/components/ui/List';
import { PlanetTile } from '@/components/ui/PlanetTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { listMarks } from '@/lib/chart-drawing/label-text';
import { describeChalitExtent, formatLongitude } from '@/lib/i18n/descriptions/birth-chart';
import { formatAngle } from '@/lib/i18n/numbers';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart, ChartDiagram, DiagramPlacement } from '@/lib/jyotish/chart-types';
import { getHouseFacts } from '@/lib/jyotish/house-facts';
import { getPlanet, type House, type Planet } from '@/lib/jyotish/zodiac';

interface HouseSheetProps {
  diagram: ChartDiagram;
  chartTitle: string;
  house: House;
  /** Set for the Chalit chart, whose houses span two signs. Adds the extent and each planet's sign. */
  chalitChart?: BirthChart;
  onSelectPlanet: (planet: Planet) => void;
  onClose: () => void;
}

function OccupantRow({
  placement,
  chalitChart,
  onSelectPlanet,
}: { placement: DiagramPlacement } & Pick<HouseSheetProps, 'chalitChart' | 'onSelectPlanet'>) {
  const formatter = useI18n();
  const { t } = formatter;
  const { body, isTransit } = placement;
  const name = t(`zodiac.bodies.${body}`);
  const position =
    chalitChart && body !== 'ascendant'
      ? formatLongitude(formatter, getPlanet(chalitChart.planets, body).longitude)
      : formatAngle(placement.degreeInSign, 'second');
  const details = [position, ...listMarks(placement).map((mark) => t(`kundli.marks.${mark}.name`))];
  return (
    <ListRow
      leading={<PlanetTile body={body} />}
      title={isTransit ? t('kundli.transits.body', { body: name }) : name}
      subtitle={details.join(' · ')}
      onPress={body === 'ascendant' || isTransit ? undefined : () => onSelectPlanet(body)}
    />
  );
}

export function HouseSheet({
  diagram,
  chartTitle,
  house,
  chalitChart,
  onSelectPlanet,
  onClose,
}: HouseSheetProps) {
  const formatter = useI18n();
  const { t, formatHouse, formatSign, formatList } = formatter;
  const extent = chalitChart ? describeChalitExtent(formatter, chalitChart, house) : [];
  const facts = getHouseFacts(diagram, house);
  const placements = diagram.placements.filter((placement) => placement.house === house);
  const aspectingNames = facts.aspectingPlanets.map((planet) => t(`zodiac.bodies.${planet}`));
  const houseName =
    diagram.reference === 'moon'
      ? t('kundli.house.fromMoon', { house: formatHouse(house) })
      : formatHouse(house);
  return (
    <Sheet
      title={`${houseName} · ${formatSign(facts.signIndex)}`}
      subtitle={chartTitle}
      onClose={onClose}
    >
      <Text>
        {t('kundli.house.themes', { themes: t(`interpretations.houses.${house}.themes`) })}
      </Text>
      {placements.length > 0 && (
        <ListCard>
          {placements.map((placement, index) => (
            <OccupantRow
              key={index}
              placement={placement}
              chalitChart={chalitChart}
              onSelectPlanet={onSelectPlanet}
            />
          ))}
        </ListCard>
      )}
      <ListCard>
        {facts.occupants.length === 0 && (
          <FactRow label={t('kundli.house.occupants')} value={t('kundli.none')} />
        )}
        <FactRow
          term="houseLord"
          label={t('kundli.house.lord')}
          value={t('kundli.house.lordPosition', {
            lord: t(`zodiac.bodies.${facts.lord}`),
            house: formatHouse(facts.lordHouse),
          })}
        />
        <FactRow
          term="aspect"
          label={t('kundli.house.aspectedBy')}
          value={formatList(aspectingNames) || t('kundli.none')}
        />
        {extent.map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
      </ListCard>
    </Sheet>
  );
}
