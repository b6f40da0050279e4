import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/List';
import { PlanetTile } from '@/components/ui/PlanetTile';
import { TermRow } from '@/components/ui/Term';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  describeMoon,
  describePosition,
  formatLongitude,
} from '@/lib/i18n/descriptions/birth-chart';
import { useI18n } from '@/lib/i18n/use-i18n';
import { computeAvasthas } from '@/lib/jyotish/avastha';
import type { BirthChart, PlanetPosition, ZodiacPosition } from '@/lib/jyotish/chart-types';
import type { Planet } from '@/lib/jyotish/zodiac';
import type { SectionProps } from '../section-props';
import { DignityBadge } from './DignityBadge';
import { PlanetSheet } from './PlanetSheet';

const EXPLAINED_TERMS = ['nakshatra', 'pada', 'starLord', 'subLord', 'dignity', 'avastha'] as const;

interface PositionRowProps {
  body: Planet | 'ascendant';
  position: ZodiacPosition;
  /** Follows the nakshatra. */
  note?: string | null;
  children?: ReactNode;
}

function PositionRow({ body, position, note, children }: PositionRowProps) {
  const formatter = useI18n();
  const { t } = formatter;
  const { nakshatra, starLord, subLord } = describePosition(formatter, position);
  return (
    <View className="flex-row gap-3 py-3">
      <PlanetTile body={body} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text weight="semibold">{t(`zodiac.bodies.${body}`)}</Text>
          <Text>{formatLongitude(formatter, position.longitude)}</Text>
        </View>
        <Caption>{[nakshatra, note].filter(Boolean).join(' · ')}</Caption>
        <Caption>{t('kundli.planet.kpLords', { starLord, subLord })}</Caption>
        {children}
      </View>
    </View>
  );
}

function PlanetRow({ chart, planet }: { chart: BirthChart; planet: PlanetPosition }) {
  const formatter = useI18n();
  const { t, formatHouse } = formatter;
  const { baladi } = computeAvasthas(planet, chart.planets);
  return (
    <PositionRow
      body={planet.body}
      position={planet}
      note={planet.house && formatHouse(planet.house)}
    >
      {planet.body === 'moon' && !chart.ascendant && (
        <Caption color="accent">
          {t('kundli.unknownTime.moonRange', describeMoon(formatter, chart))}
        </Caption>
      )}
      <View className="flex-row flex-wrap gap-1.5 pt-1.5">
        {planet.dignity && <DignityBadge dignity={planet.dignity} />}
        <Badge
          label={t('kundli.planet.avasthaName', {
            name: t(`interpretations.avasthas.${baladi}.name`),
          })}
        />
        {planet.isRetrograde && <Badge label={t('kundli.marks.retrograde.name')} color="saturn" />}
        {planet.isCombust && <Badge label={t('kundli.marks.combust.name')} color="sun" />}
      </View>
    </PositionRow>
  );
}

export function PlanetsSection({ chart }: SectionProps) {
  const [openPlanet, setOpenPlanet] = useState<Planet>();
  return (
    <>
      <ListCard>
        {chart.ascendant && <PositionRow body="ascendant" position={chart.ascendant} />}
        {chart.planets.map((planet) => (
          <Touchable key={planet.body} onPress={() => setOpenPlanet(planet.body)}>
            <PlanetRow chart={chart} planet={planet} />
          </Touchable>
        ))}
      </ListCard>
      <TermRow terms={EXPLAINED_TERMS} />
      {openPlanet && (
        <PlanetSheet chart={chart} body={openPlanet} onClose={() => setOpenPlanet(undefined)} />
      )}
    </>
  );
}
