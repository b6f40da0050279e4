import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Divider, ListRow } from '@/components/ui/List';
import { ErrorBanner, Skeleton } from '@/components/ui/States';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Person } from '@/lib/api/people';
import { useDailyReading, type Reading } from '@/lib/api/readings';
import { useI18n } from '@/lib/i18n/use-i18n';
import { buildDailyInput } from '@/lib/readings/reading-input';
import { selectPerson } from '@/lib/stores/selected-person';
import { CitedParagraphs } from './CitedParagraphs';
import { useReadingDay } from './use-reading-day';

function DailyReading({ reading }: { reading: Reading }) {
  const { t, language } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const allParagraphs = reading.body.sections.flatMap((section) => section.paragraphs);
  const paragraphs = isExpanded ? allParagraphs : allParagraphs.slice(0, 1);
  return (
    <>
      <View>
        <Caption>{t('readings.yourDay')}</Caption>
        <Heading>{reading.headline[language]}</Heading>
      </View>
      <CitedParagraphs paragraphs={paragraphs} personId={reading.personId} />
      {paragraphs.length < allParagraphs.length && (
        <Touchable hitSlop={12} onPress={() => setIsExpanded(true)} className="self-start">
          <Text size="caption" weight="bold" color="primary" className="underline">
            {t('readings.readMore')}
          </Text>
        </Touchable>
      )}
    </>
  );
}

/** Today's free reading. It is requested once a day, and opens offline after that. */
export function DailyReadingCard({ person }: { person: Person }) {
  const { t } = useI18n();
  const day = useReadingDay();
  const {
    data: reading,
    error,
    isFetching,
    refetch,
  } = useDailyReading(person, day.date, () => buildDailyInput(person, day));

  function openReadings() {
    selectPerson(person.id);
    router.navigate('/readings');
  }

  return (
    <Card className="pb-0">
      {reading ? (
        <DailyReading reading={reading} />
      ) : (
        <>
          <Heading>{t('readings.yourDay')}</Heading>
          {error && !isFetching ? (
            <ErrorBanner error={error} onRetry={() => void refetch()} />
          ) : (
            <Skeleton heights={[120, 28]} />
          )}
        </>
      )}
      <View className="pt-2">
        <Divider />
        <ListRow
          leading={<Icon name="book-outline" color="primary" />}
          title={
            <Text weight="semibold" color="primary">
              {t('readings.moreReadings')}
            </Text>
          }
          onPress={openReadings}
        />
      </View>
    </Card>
  );
}
