import { router } from 'expo-router';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { Caption, Text } from '@/components/ui/Text';
import type { Person } from '@/lib/api/people';
import type { ReadingSummary } from '@/lib/api/readings';
import { formatReadingPeriod } from '@/lib/i18n/descriptions/reading';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getFirstName } from '@/lib/people/person';
import { isOutdated, listReadingPeople } from '@/lib/readings/reading-status';
import { KIND_ICONS } from './reading-styles';

export function SavedReadingRow({
  reading,
  people,
}: {
  reading: ReadingSummary;
  people: readonly Person[];
}) {
  const formatter = useI18n();
  const { t, language } = formatter;
  // A couple's names are its headline, and a single person needs no name.
  const showsName = people.length > 1 && reading.partnerId === null;
  const names = showsName ? listReadingPeople(reading, people).map(getFirstName) : [];
  return (
    <Card className="mb-2 py-0">
      <ListRow
        leading={<IconTile {...KIND_ICONS[reading.kind]} />}
        title={
          <View className="items-start">
            <Caption>{[t(`readings.kinds.${reading.kind}.title`), ...names].join(' · ')}</Caption>
            <Text weight="semibold">{reading.headline[language]}</Text>
            <Caption>{formatReadingPeriod(formatter, reading)}</Caption>
            {isOutdated(reading, people) && (
              <Badge label={t('readings.outdated.badge')} color="accent" />
            )}
          </View>
        }
        onPress={() => router.navigate(`/readings/${reading.id}`)}
      />
    </Card>
  );
}
