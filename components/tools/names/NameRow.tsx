import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Caption, Text } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BabyName } from '@/lib/names/name-table';
import { toggleShortlistedName, useNameShortlistStore } from '@/lib/stores/name-shortlist';

const GENDER_COLORS = { girl: 'venus', boy: 'moon', either: 'accent' } as const;

export function NameRow({ name }: { name: BabyName }) {
  const { t, language } = useI18n();
  const isShortlisted = useNameShortlistStore(({ ids }) => ids.includes(name.devanagari));
  const [spelling, otherSpelling] =
    language === 'hi' ? [name.devanagari, name.latin] : [name.latin, name.devanagari];
  return (
    <View className="mb-2 flex-row items-center rounded-card border border-border bg-card py-2.5 pl-4 pr-1.5">
      <View accessible className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text size="title" weight="serif">
            {spelling}
          </Text>
          <Text color="mutedForeground">{otherSpelling}</Text>
        </View>
        <Caption>
          <Caption weight="semibold" color={GENDER_COLORS[name.gender]} style={{ top: 0 }}>
            {t(`tools.names.genders.${name.gender}`)}
          </Caption>
          {` · ${name.meaning[language]}`}
        </Caption>
      </View>
      <IconButton
        isPlain
        icon={isShortlisted ? 'heart' : 'heart-outline'}
        color={isShortlisted ? 'danger' : 'mutedForeground'}
        label={t(`tools.names.${isShortlisted ? 'removeFromShortlist' : 'addToShortlist'}`, {
          name: spelling,
        })}
        onPress={() => toggleShortlistedName(name.devanagari)}
      />
    </View>
  );
}
