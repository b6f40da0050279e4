import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ErrorBanner, Skeleton } from '@/components/ui/States';
import { usePeople, type Person } from '@/lib/api/people';
import type { ScanSummary } from '@/lib/api/scans';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getFirstName } from '@/lib/people/person';
import { LineDot } from './LineDot';
import { ScanListCard } from './ScanListCard';
import { useScanLabels } from './use-scan-labels';
import { useScanList } from './use-scan-list';

function ScanRow({ scan }: { scan: ScanSummary }) {
  const { t } = useI18n();
  const { dateLabel } = useScanLabels(scan);
  const isCramped = useIsTextCramped();
  return (
    <ListRow
      leading={<IconTile name={`hand-${scan.hand}-outline`} />}
      title={t(`palm.palms.${scan.hand}`)}
      subtitle={`${dateLabel} · ${t('palm.home.lineCount', { count: scan.foundLines.length })}`}
      trailing={
        <View className="flex-row items-center gap-0.5">
          {!isCramped && scan.foundLines.map((type) => <LineDot key={type} type={type} />)}
          <Icon name="chevron-forward" size={18} color="mutedForeground" />
        </View>
      }
      onPress={() => router.navigate(`/palm/${scan.id}`)}
    />
  );
}

/** Renders nothing for a person without scans. Only the selected person has loading and error states. */
function PersonScans({ person, isSelected }: { person: Person; isSelected: boolean }) {
  const { t } = useI18n();
  const list = useScanList({ personId: person.id }, 5);
  const { scans, pages, hasMore } = list;
  const heading = (
    <SectionHeading title={t('palm.home.pastScans', { name: getFirstName(person) })} />
  );
  if (!scans) {
    if (!isSelected) return null;
    if (pages.error) {
      return (
        <>
          {heading}
          <ErrorBanner error={pages.error} onRetry={() => void pages.refetch()} />
        </>
      );
    }
    return <Skeleton heights={[72]} />;
  }
  if (scans.length === 0 && !hasMore) return null;

  return (
    <>
      {heading}
      <ScanListCard list={list}>
        {scans.map((scan) => (
          <ScanRow key={scan.id} scan={scan} />
        ))}
      </ScanListCard>
    </>
  );
}

/** Every person's scans, those of `selectedPerson` first. */
export function PastScans({ selectedPerson }: { selectedPerson: Person }) {
  const { data: people = [] } = usePeople();
  const otherPeople = people.filter(({ id }) => id !== selectedPerson.id);
  return [selectedPerson, ...otherPeople].map((person) => (
    <PersonScans key={person.id} person={person} isSelected={person === selectedPerson} />
  ));
}
