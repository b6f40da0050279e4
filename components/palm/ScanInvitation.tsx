import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { openPlans } from '@/components/billing/open-plans';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { hasUnlock, useEntitlement, type Entitlement } from '@/lib/api/entitlement';
import type { Person } from '@/lib/api/people';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useNow } from '@/lib/hooks/use-now';
import { useScaledWidth } from '@/lib/hooks/use-scaled-width';
import { useI18n } from '@/lib/i18n/use-i18n';
import { isAdult } from '@/lib/people/person';
import { HandIllustration } from './HandIllustration';

const ILLUSTRATION_SHARE_OF_WIDTH = 0.31;
const MIN_WIDTH_FOR_SIDE_MESSAGE = 360;

/** Null when scans are not counted, and while the entitlement is unknown: the server decides. */
function getFreeScanStatus(entitlement: Entitlement | undefined, personId: string) {
  if (!entitlement || entitlement.limits.palmScans === null) return null;
  if (hasUnlock(entitlement, 'handStars', [personId])) return null;
  return entitlement.usage.palmScans < entitlement.limits.palmScans ? 'freeScan' : 'scanUsed';
}

export function ScanInvitation({ person }: { person: Person }) {
  const { t } = useI18n();
  const { width } = useWindowDimensions();
  const isOnline = useIsOnline();
  const isChild = !isAdult(person, useNow());
  const freeScanStatus = getFreeScanStatus(useEntitlement().data, person.id);
  const isLocked = freeScanStatus === 'scanUsed';
  const isMessageBeside = useScaledWidth() >= MIN_WIDTH_FOR_SIDE_MESSAGE;
  const message = <Text color="mutedForeground">{t('palm.home.message')}</Text>;

  return (
    <>
      {isChild && <Banner message={t('palm.home.child')} />}
      {!isOnline && (
        <Banner
          tone="notice"
          icon="cloud-offline-outline"
          title={t('errors.offlineTitle')}
          message={t('palm.home.offline')}
        />
      )}
      <HeroCard className="gap-3">
        <View className="flex-row items-center gap-4">
          <HandIllustration width={width * ILLUSTRATION_SHARE_OF_WIDTH} />
          <View className="flex-1 gap-1">
            <Heading>{t('palm.home.title')}</Heading>
            {isMessageBeside && message}
          </View>
        </View>
        {!isMessageBeside && message}
        <Button
          icon={isLocked ? 'lock-closed-outline' : 'camera-outline'}
          label={t('palm.home.scan')}
          disabled={isChild || !isOnline}
          onPress={() =>
            isLocked ? openPlans('palmScans', [person.id]) : router.navigate('/palm/capture')
          }
        />
        {freeScanStatus && !isChild && (
          <Caption className="text-center">{t(`palm.home.${freeScanStatus}`)}</Caption>
        )}
      </HeroCard>
    </>
  );
}
