import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { StackHeader } from '@/components/navigation/Headers';
import { MissingPersonState } from '@/components/people/MissingPersonState';
import { PersonSubtitle } from '@/components/people/PersonSubtitle';
import { useSelectedPerson } from '@/components/people/use-selected-person';
import { IconTile } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen, useBottomPadding } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EmptyState, ErrorBanner, Skeleton } from '@/components/ui/States';
import { usePeople, type Person } from '@/lib/api/people';
import { useReadingPages, type ReadingGroup } from '@/lib/api/readings';
import { useI18n } from '@/lib/i18n/use-i18n';
import { PERSONAL_REPORT_KINDS } from '@/lib/readings/reading-input';
import { SCREEN_PADDING } from '@/lib/theme/tokens';
import { KIND_ICONS } from './reading-styles';
import { ReadingRequestRow } from './ReadingRequestRow';
import { SavedReadingRow } from './SavedReadingRow';

const GROUPS: readonly ReadingGroup[] = ['reports', 'daily'];

function ReadingOffers({ person }: { person: Person }) {
  const { t } = useI18n();
  return (
    <ListCard>
      {PERSONAL_REPORT_KINDS.map((kind) => (
        <ReadingRequestRow key={kind} request={{ kind, person }} />
      ))}
      <ListRow
        leading={<IconTile {...KIND_ICONS.compatibility} />}
        title={t('readings.kinds.compatibility.title')}
        subtitle={t('readings.list.startMatch')}
        onPress={() => router.navigate('/match')}
      />
      <ListRow
        leading={<IconTile name="hand-left-outline" color="sun" />}
        title={t('palm.handAndStars.title')}
        subtitle={t('readings.list.startPalm')}
        onPress={() => router.navigate('/palm')}
      />
    </ListCard>
  );
}

function ListStatus({
  group,
  pages,
}: {
  group: ReadingGroup;
  pages: ReturnType<typeof useReadingPages>;
}) {
  const { t } = useI18n();
  if (pages.isFetchingNextPage || (!pages.data && pages.isFetching))
    return <Skeleton heights={[76, 76]} />;
  if (pages.isFetchNextPageError)
    return <ErrorBanner error={pages.error} onRetry={() => void pages.fetchNextPage()} />;
  if (!pages.data) return <ErrorBanner error={pages.error} onRetry={() => void pages.refetch()} />;
  if (pages.data.pages.some(({ readings }) => readings.length > 0)) return null;
  return (
    <EmptyState
      icon="bookmark-outline"
      title={t('readings.list.emptyTitle')}
      message={t(`readings.list.emptyMessages.${group}`)}
    />
  );
}

function ReadingList({ person }: { person: Person }) {
  const { t } = useI18n();
  const paddingBottom = useBottomPadding();
  const { data: people = [] } = usePeople();
  const [group, setGroup] = useState<ReadingGroup>('reports');
  const pages = useReadingPages(group);
  // The saved list can still name a person who was deleted since it was fetched.
  const isPresent = (id: string | null) => id === null || people.some((known) => known.id === id);
  const readings = pages.data?.pages
    .flatMap((page) => page.readings)
    .filter(({ personId, partnerId }) => isPresent(personId) && isPresent(partnerId));

  function loadNextPage() {
    if (pages.hasNextPage && !pages.isFetching && !pages.isFetchNextPageError)
      void pages.fetchNextPage();
  }

  return (
    <FlashList
      data={readings}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SavedReadingRow reading={item} people={people} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <ReadingOffers person={person} />
          <SectionHeading title={t('readings.list.saved')} />
          <SegmentedControl
            label={t('readings.list.saved')}
            options={GROUPS.map((value) => ({ value, label: t(`readings.list.groups.${value}`) }))}
            value={group}
            onChange={setGroup}
          />
        </View>
      }
      ListFooterComponent={<ListStatus group={group} pages={pages} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
    />
  );
}

export function ReadingsScreen() {
  const { t } = useI18n();
  const person = useSelectedPerson();
  const switcher = person && (
    <PersonSubtitle person={person} label={t('readings.list.forPerson', { name: person.name })} />
  );
  return (
    <Screen
      isScrollable={!person}
      header={<StackHeader title={t('navigation.menu.readings.title')} subtitle={switcher} />}
    >
      {person ? <ReadingList person={person} /> : <MissingPersonState />}
    </Screen>
  );
}
