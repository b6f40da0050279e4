import { useState } from 'react';
import { StackHeader } from '@/components/navigation/Headers';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/States';
import { Term } from '@/components/ui/Term';
import { Caption } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getVastuZone, VASTU_ZONES, type VastuZone } from '@/lib/jyotish/vastu';
import { CompassDial } from './CompassDial';
import { RoomCheckSheet, RoomVerdict, type RoomPlacement } from './RoomCheck';
import { useCompass } from './use-compass';
import { ZoneCard } from './ZoneCard';

export function VastuScreen() {
  const { t } = useI18n();
  const compass = useCompass();
  const [manualZone, setManualZone] = useState<VastuZone>('n');
  const [checkedZone, setCheckedZone] = useState<VastuZone | null>(null);
  const [placements, setPlacements] = useState<RoomPlacement[]>([]);
  const isStarting = compass.status === 'starting';
  const angle = compass.status === 'active' ? compass.angle : null;
  const zone = angle === null ? manualZone : getVastuZone(angle);

  function finishRoomCheck(placement: RoomPlacement | null) {
    setCheckedZone(null);
    if (placement)
      setPlacements([placement, ...placements.filter(({ room }) => room !== placement.room)]);
  }

  return (
    <Screen
      header={<StackHeader title={t('tools.vastu.title')} />}
      footer={
        <Button
          icon="home-outline"
          label={t('tools.vastu.roomCheck.title')}
          disabled={isStarting}
          onPress={() => setCheckedZone(zone)}
        />
      }
    >
      {isStarting && <Skeleton heights={[400, 140]} />}
      {angle !== null && <CompassDial angle={angle} />}
      {compass.status === 'active' && compass.needsCalibration && (
        <Banner
          tone="notice"
          icon="infinite-outline"
          title={t('tools.vastu.calibration.title')}
          message={t('tools.vastu.calibration.message')}
        />
      )}
      {compass.status === 'unavailable' && (
        <Banner
          icon="compass-outline"
          title={t('tools.vastu.unavailable.title')}
          message={t('tools.vastu.unavailable.message')}
        />
      )}
      {!isStarting && angle === null && (
        <>
          <SectionHeading title={t('tools.vastu.chooseZone')} />
          <ChipTabs
            label={t('tools.vastu.chooseZone')}
            options={VASTU_ZONES.map((value) => ({
              value,
              label: t(`tools.vastu.zones.${value}.name`),
            }))}
            value={manualZone}
            onChange={setManualZone}
          />
        </>
      )}
      {!isStarting && <ZoneCard zone={zone} />}
      {placements.length > 0 && <SectionHeading title={t('tools.vastu.roomCheck.checked')} />}
      {placements.map((placement) => (
        <RoomVerdict key={placement.room} {...placement} />
      ))}
      {angle !== null && <Caption className="px-1">{t('tools.vastu.calibration.hint')}</Caption>}
      {!isStarting && (
        <Term term="vastu" label={t('tools.vastu.about')} className="self-start px-1" />
      )}
      {checkedZone && <RoomCheckSheet zone={checkedZone} onClose={finishRoomCheck} />}
    </Screen>
  );
}
