import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Caption, Text } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getRoomFit, ROOM_ZONES, ROOMS, type Room, type VastuZone } from '@/lib/jyotish/vastu';

const FIT_COLORS = { ideal: 'success', acceptable: 'primary', unsuited: 'accent' } as const;

export interface RoomPlacement {
  room: Room;
  zone: VastuZone;
}

export function RoomVerdict({ room, zone }: RoomPlacement) {
  const { t } = useI18n();
  const fit = getRoomFit(room, zone);
  const idealZones = ROOM_ZONES[room].ideal.map((idealZone) =>
    t(`tools.vastu.zones.${idealZone}.name`),
  );
  return (
    <Card className="gap-1">
      <View className="flex-row items-start justify-between gap-2">
        <View className="shrink">
          <Text weight="semibold">{t(`tools.vastu.rooms.${room}`)}</Text>
          <Caption>{t(`tools.vastu.zones.${zone}.name`)}</Caption>
        </View>
        <Badge color={FIT_COLORS[fit]} label={t(`tools.vastu.roomCheck.fits.${fit}`)} />
      </View>
      <Text>
        {t(`tools.vastu.roomCheck.${fit}`, { remedy: t(`tools.vastu.remedies.${room}`) })}
      </Text>
      {fit !== 'ideal' && (
        <Caption>{t('tools.vastu.roomCheck.idealZones', { zones: idealZones.join(', ') })}</Caption>
      )}
    </Card>
  );
}

interface RoomCheckSheetProps {
  /** The zone that was faced when the sheet opened; the phone may move afterwards. */
  zone: VastuZone;
  onClose: (placement: RoomPlacement | null) => void;
}

export function RoomCheckSheet({ zone, onClose }: RoomCheckSheetProps) {
  const { t } = useI18n();
  const [selectedRoom, setSelectedRoom] = useState<Room | null>(null);
  const prompt = t('tools.vastu.roomCheck.prompt');
  const closeSheet = () => onClose(selectedRoom && { room: selectedRoom, zone });
  return (
    <Sheet title={t(`tools.vastu.zones.${zone}.name`)} subtitle={prompt} onClose={closeSheet}>
      <View role="radiogroup" aria-label={prompt} className="flex-row flex-wrap gap-2">
        {ROOMS.map((room) => (
          <Chip
            key={room}
            label={t(`tools.vastu.rooms.${room}`)}
            isSelected={room === selectedRoom}
            onPress={() => setSelectedRoom(room)}
          />
        ))}
      </View>
      {selectedRoom && (
        <>
          <RoomVerdict room={selectedRoom} zone={zone} />
          <Button label={t('common.done')} onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
