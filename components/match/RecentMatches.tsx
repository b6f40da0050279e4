import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard, ListRow } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Caption, Text } from '@/components/ui/Text';
import type { Person } from '@/lib/api/people';
import { describeMatch } from '@/lib/i18n/descriptions/match';
import { useI18n } from '@/lib/i18n/use-i18n';
import { computeMatch } from '@/lib/jyotish/match/match';
import type { Couple } from '@/lib/jyotish/match/moon-profile';
import { removeRecentMatch, useRecentMatchesStore } from '@/lib/stores/recent-matches';
import { computeCoupleCharts, findCouple, getCoupleNames, openMatchResult } from './couple';

function RecentMatchRow({ bride, groom }: Couple<Person>) {
  const formatter = useI18n();
  const couple = { bride, groom };
  const names = getCoupleNames(couple);
  const { total, headline } = describeMatch(
    formatter,
    computeMatch(computeCoupleCharts(couple)),
    names,
  );
  const title = formatter.formatList([names.bride, names.groom]);
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          title={title}
          subtitle={headline}
          leading={
            <View className="min-h-11 min-w-[52px] items-center justify-center rounded-xl bg-primary/10 px-2">
              <Text weight="bold" color="primary">
                {total}
              </Text>
            </View>
          }
          trailing={null}
          onPress={() => openMatchResult(couple)}
        />
      </View>
      <IconButton
        isPlain
        icon="close"
        color="mutedForeground"
        label={formatter.t('match.setup.remove', { couple: title })}
        onPress={() => removeRecentMatch({ bride: bride.id, groom: groom.id })}
        className="-mr-2.5"
      />
    </View>
  );
}

export function RecentMatches({ adults }: { adults: readonly Person[] }) {
  const { t } = useI18n();
  const coupleIds = useRecentMatchesStore((state) => state.coupleIds);
  const couples = coupleIds.flatMap((ids) => findCouple(adults, ids) ?? []);
  return (
    <>
      <SectionHeading title={t('match.setup.recent')} />
      {couples.length === 0 ? (
        <Caption>{t('match.setup.recentEmpty')}</Caption>
      ) : (
        <ListCard>
          {couples.map(({ bride, groom }) => (
            <RecentMatchRow key={bride.id + groom.id} bride={bride} groom={groom} />
          ))}
        </ListCard>
      )}
    </>
  );
}
