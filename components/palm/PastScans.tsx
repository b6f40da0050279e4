import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ErrorBanner, Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { usePeople } from '@/lib/api/people';
import { useScans, type ScanSummary } from '@/lib/api/scans';
import { useVisibleCount } from '@/lib/hooks/use-visible-count';
import { useI18n } from '@/lib/i18n/use-i18n';
import { LineDot } from './LineDot';
import { useScanLabels } from './use-scan-labels';

function ScanRow({ scan }: { scan: ScanSummary }) {
  const { t } = useI18n();
  const { dateLabel } = useScanLabels(scan);
  return (
    <ListRow
      leading={<IconTile name={`hand-${scan.hand}-outline`} />}
      title={t(`palm.palms.${scan.hand}`)}
      subtitle={`${dateLabel} · ${t('palm.home.lineCount', { count: scan.foundLines.length })}`}
      trailing={
        <View className="flex-row items-center gap-0.5">
          {scan.foundLines.map((type) => (
            <LineDot key={type} type={type} />
          ))}
          <Icon name="chevron-forward" size={18} color="mutedForeground" />
        </View>
      }
      onPress={() => router.navigate(`/palm/${scan.id}`)}
    />
  );
}

function ScanList({ scans }: { scans: ScanSummary[] }) {
  const { t } = useI18n();
  const { visibleCount, showMore } = useVisibleCount(5);
  return (
    <ListCard>
      {scans.slice(0, visibleCount).map((scan) => (
        <ScanRow key={scan.id} scan={scan} />
      ))}
      {scans.length > visibleCount && (
        <Button variant="plain" label={t('common.showMore')} onPress={showMore} />
      )}
    </ListCard>
  );
}

/** Every person's scans, those of `firstPersonId` first. Renders nothing when there are none. */
export function PastScans({ firstPersonId }: { firstPersonId: string }) {
  const { t } = useI18n();
  const { data: people = [] } = usePeople();
  const { data: scans, error, refetch } = useScans();
  if (!scans) {
    if (error) return <ErrorBanner error={error} onRetry={() => void refetch()} />;
    return <Skeleton heights={[72]} />;
  }

  const groups = people
    .map((person) => ({ person, scans: scans.filter(({ personId }) => personId === person.id) }))
    .filter((group) => group.scans.length > 0)
    .sort((a, b) => Number(b.person.id === firstPersonId) - Number(a.person.id === firstPersonId));
  if (groups.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('palm.home.pastScans')} />
      {groups.map((group) => (
        <View key={group.person.id} className="gap-1.5">
          <Text size="caption" weight="semibold" color="mutedForeground" numberOfLines={1}>
            {group.person.name}
          </Text>
          <ScanList scans={group.scans} />
        </View>
      ))}
    </>
  );
}
