import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile, type IconName } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/List';
import { Term } from '@/components/ui/Term';
import { Caption, Heading, Text } from '@/components/ui/Text';
import {
  formatFavourableAreas,
  formatForecast,
  formatTransitSource,
} from '@/lib/i18n/descriptions/today';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { GocharEffect } from '@/lib/jyotish/gochar';
import type { ClassicalPlanet } from '@/lib/jyotish/zodiac';
import { useHomeCity } from '@/lib/stores/home-city';
import type { ColorName } from '@/lib/theme/tokens';
import type { Rashifal, RashifalTransit } from '@/lib/today/rashifal';

const COLLAPSED_AREA_COUNT = 1;

const EFFECT_COLORS: Record<GocharEffect, ColorName> = {
  favourable: 'success',
  obstructed: 'jupiter',
  unfavourable: 'moon',
};

const AREA_ICONS: Record<ClassicalPlanet, IconName> = {
  sun: 'briefcase-outline',
  moon: 'moon-outline',
  mars: 'flash-outline',
  mercury: 'chatbubble-outline',
  jupiter: 'leaf-outline',
  venus: 'heart-outline',
  saturn: 'hourglass-outline',
};

const VERDICT_TILES = {
  strong: { name: 'sunny', color: 'success' },
  steady: { name: 'partly-sunny', color: 'jupiter' },
  gentle: { name: 'cloudy', color: 'moon' },
} as const;

function Forecast({ transit, rashifal }: { transit: RashifalTransit; rashifal: Rashifal }) {
  const formatter = useI18n();
  const { t } = formatter;
  const { tzName } = useHomeCity();
  const { planet, effect } = transit;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon name={AREA_ICONS[planet]} size={18} color={planet} />
        <Text weight="semibold" className="grow">
          {t(`today.rashifal.areas.${planet}`)}
        </Text>
        <Badge label={t(`today.rashifal.effects.${effect}`)} color={EFFECT_COLORS[effect]} />
      </View>
      <Text>{formatForecast(formatter, transit, rashifal.date)}</Text>
      <Term
        term={effect === 'obstructed' ? 'vedha' : 'transit'}
        label={formatTransitSource(formatter, transit, rashifal, tzName)}
        className="justify-between gap-3"
      />
    </View>
  );
}

export function RashifalCard({ rashifal }: { rashifal: Rashifal }) {
  const formatter = useI18n();
  const { t } = formatter;
  const [isExpanded, setIsExpanded] = useState(false);
  const { verdict, moon, areas } = rashifal;
  const visibleAreas = isExpanded ? areas : areas.slice(0, COLLAPSED_AREA_COUNT);
  return (
    <Card className="gap-3 pb-1">
      <View className="flex-row items-center gap-3">
        <IconTile {...VERDICT_TILES[verdict]} size={48} />
        <View className="flex-1">
          <Heading>{t(`today.rashifal.verdicts.${verdict}`)}</Heading>
          <Caption>{formatFavourableAreas(formatter, rashifal)}</Caption>
        </View>
      </View>
      {[moon, ...visibleAreas].map((transit) => (
        <Fragment key={transit.planet}>
          <Divider />
          <Forecast transit={transit} rashifal={rashifal} />
        </Fragment>
      ))}
      <View className="gap-1">
        <Divider />
        <Button
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'today.rashifal.collapse' : 'today.rashifal.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </Card>
  );
}
