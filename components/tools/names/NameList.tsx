import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomPadding } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Caption } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { GenderFilter } from '@/lib/names/find-names';
import type { BabyName } from '@/lib/names/name-table';
import { SCREEN_PADDING } from '@/lib/theme/tokens';
import { NameRow } from './NameRow';

const GENDER_FILTERS = ['all', 'girl', 'boy'] as const;

export interface GenderFilterProps {
  gender: GenderFilter;
  onChangeGender: (gender: GenderFilter) => void;
}

export function GenderFilterRow({
  gender,
  onChangeGender,
  nameCount,
}: GenderFilterProps & { nameCount: number }) {
  const { t } = useI18n();
  return (
    <View className="flex-row items-center justify-between gap-3">
      <SegmentedControl
        label={t('people.editor.gender')}
        options={GENDER_FILTERS.map((value) => ({
          value,
          label: t(`tools.names.genders.${value}`),
        }))}
        value={gender}
        onChange={onChangeGender}
        className="w-3/5"
      />
      <Caption aria-live="polite" className="shrink pr-1">
        {t('tools.names.count', { count: nameCount })}
      </Caption>
    </View>
  );
}

interface NameListProps {
  names: readonly BabyName[];
  header?: ReactNode;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

export function NameList({ names, header, footer, emptyState }: NameListProps) {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      data={names}
      keyExtractor={(name) => name.devanagari}
      renderItem={({ item }) => <NameRow name={item} />}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      // A changed filter gives a new list, whose position must not follow a row of the old one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
    />
  );
}
