import { useState } from 'react';
import { StackHeader } from '@/components/navigation/Headers';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EmptyState } from '@/components/ui/States';
import { TextField } from '@/components/ui/TextField';
import { useI18n } from '@/lib/i18n/use-i18n';
import { findNamesByIds, searchNames, type GenderFilter } from '@/lib/names/find-names';
import { useNameShortlistStore } from '@/lib/stores/name-shortlist';
import type { BirthInput } from './BirthStarSheet';
import { NakshatraNames } from './NakshatraNames';
import { GenderFilterRow, NameList, type GenderFilterProps } from './NameList';
import type { StarSelection } from './SyllableCard';

const TABS = ['browse', 'search', 'shortlist'] as const;

function SearchResults({ query, ...genderFilter }: GenderFilterProps & { query: string }) {
  const { t } = useI18n();
  const names = searchNames(query, genderFilter.gender);
  return (
    // The key returns the list to its best match whenever the query changes.
    <NameList
      key={query}
      names={names}
      header={<GenderFilterRow {...genderFilter} nameCount={names.length} />}
      emptyState={
        <EmptyState
          icon="search-outline"
          title={t('tools.names.noResults.title')}
          message={t('tools.names.noResults.message')}
        />
      }
    />
  );
}

function Shortlist({ onBrowse }: { onBrowse: () => void }) {
  const { t } = useI18n();
  const ids = useNameShortlistStore((state) => state.ids);
  return (
    <NameList
      names={findNamesByIds(ids)}
      emptyState={
        <EmptyState
          icon="heart-outline"
          title={t('tools.names.emptyShortlist.title')}
          message={t('tools.names.emptyShortlist.message')}
          action={{ label: t('tools.names.emptyShortlist.action'), onPress: onBrowse }}
        />
      }
    />
  );
}

export function NamesScreen() {
  const { t } = useI18n();
  const [tab, setTab] = useState<(typeof TABS)[number]>('browse');
  const [gender, setGender] = useState<GenderFilter>('all');
  const [star, setStar] = useState<StarSelection | null>(null);
  const [birth, setBirth] = useState<BirthInput>({ date: null, time: null, city: null });
  const [query, setQuery] = useState('');
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <StackHeader title={t('tools.names.title')} />
          <SegmentedControl
            label={t('tools.names.title')}
            options={TABS.map((value) => ({ value, label: t(`tools.names.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'search' && (
            <TextField
              label={t('tools.names.searchLabel')}
              placeholder={t('tools.names.searchPlaceholder')}
              icon="search-outline"
              value={query}
              onChangeText={setQuery}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="search"
            />
          )}
        </>
      }
    >
      {tab === 'browse' && (
        <NakshatraNames
          star={star}
          onChangeStar={setStar}
          birth={birth}
          onChangeBirth={setBirth}
          gender={gender}
          onChangeGender={setGender}
        />
      )}
      {tab === 'search' && (
        <SearchResults query={query} gender={gender} onChangeGender={setGender} />
      )}
      {tab === 'shortlist' && <Shortlist onBrowse={() => setTab('browse')} />}
    </Screen>
  );
}
