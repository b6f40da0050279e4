import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { listIdealRooms, ZONE_ELEMENTS, type VastuZone } from '@/lib/jyotish/vastu';
import { getZoneColor } from './zone-colors';

export function ZoneCard({ zone }: { zone: VastuZone }) {
  const { t } = useI18n();
  const element = t(`tools.vastu.elements.${ZONE_ELEMENTS[zone]}`);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Heading className="shrink">{t(`tools.vastu.zones.${zone}.theme`)}</Heading>
        <Badge color={getZoneColor(zone)} label={t('tools.vastu.elementLabel', { element })} />
      </View>
      <Text>{t(`tools.vastu.zones.${zone}.advice`)}</Text>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Caption weight="semibold">{t('tools.vastu.suits')}</Caption>
        {listIdealRooms(zone).map((room) => (
          <Badge key={room} color="primary" label={t(`tools.vastu.rooms.${room}`)} />
        ))}
      </View>
    </Card>
  );
}
