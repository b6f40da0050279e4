import { useDeferredValue, useRef } from 'react';
import { View, type ScrollView, type ViewProps } from 'react-native';
import { StackHeader } from '@/components/navigation/Headers';
import { SharePdfButton } from '@/components/pdf/SharePdfButton';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ErrorState, Skeleton } from '@/components/ui/States';
import { Caption, Heading } from '@/components/ui/Text';
import { hasErrorCode } from '@/lib/api/errors';
import { usePeople, type Person } from '@/lib/api/people';
import { useReading, type Reading, type ReadingSection } from '@/lib/api/readings';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createReadingReport } from '@/lib/pdf/reading-report';
import type { ReadingRequest } from '@/lib/readings/reading-input';
import { isOutdated, listReadingPeople } from '@/lib/readings/reading-status';
import { CitedParagraphs } from './CitedParagraphs';
import { MissingReadingState } from './MissingReadingState';
import { PalmUpdateBanner } from './PalmUpdateBanner';
import { openReadingRequest } from './reading-routes';
import { SECTION_ICONS } from './reading-styles';
import { ReadingHero } from './ReadingHero';

interface SectionCardProps extends Pick<ViewProps, 'onLayout'> {
  reading: Reading;
  section: ReadingSection;
}

function SectionCard({ reading, section, onLayout }: SectionCardProps) {
  const { t } = useI18n();
  return (
    <Card className="gap-3" onLayout={onLayout}>
      <View className="flex-row items-center gap-3">
        <IconTile {...SECTION_ICONS[section.key]} size={36} />
        <Heading className="flex-1">{t(`readings.sections.${section.key}`)}</Heading>
      </View>
      <CitedParagraphs
        paragraphs={section.paragraphs}
        personId={reading.personId}
        partnerId={reading.partnerId}
      />
    </Card>
  );
}

/** Returns the request for the same reading from today's details. Today itself renews a daily one. */
function findRenewal({ kind }: Reading, [person, partner]: Person[]): ReadingRequest | undefined {
  if (!person || kind === 'daily') return undefined;
  return kind === 'compatibility' ? partner && { kind, person, partner } : { kind, person };
}

function LoadedReading({ reading }: { reading: Reading }) {
  const formatter = useI18n();
  const { t, formatList } = formatter;
  const people = listReadingPeople(reading, usePeople().data ?? []);
  const renewal = findRenewal(reading, people);
  const scrollViewRef = useRef<ScrollView>(null);
  const sectionOffsetsRef = useRef(new Map<ReadingSection['key'], number>());
  // The opening card appears at once; the long text follows from a background render.
  const shownSections = useDeferredValue(reading.body.sections, []);

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={
        <StackHeader
          title={t(`readings.kinds.${reading.kind}.title`)}
          subtitle={
            reading.partnerId === null ? formatList(people.map(({ name }) => name)) : undefined
          }
          actions={
            reading.kind !== 'daily' && (
              <SharePdfButton
                createDocument={() => createReadingReport(formatter, reading, people)}
              />
            )
          }
        />
      }
    >
      {isOutdated(reading, people) && (
        <Banner
          tone="notice"
          icon="time-outline"
          message={t('readings.outdated.message')}
          action={
            renewal && {
              label: t('readings.outdated.action'),
              onPress: () => openReadingRequest(renewal),
            }
          }
        />
      )}
      {renewal?.kind === 'natal' && <PalmUpdateBanner reading={reading} person={renewal.person} />}
      <ReadingHero
        reading={reading}
        onSelect={(key) =>
          scrollViewRef.current?.scrollTo({ y: sectionOffsetsRef.current.get(key) })
        }
      />
      {shownSections.length === 0 && <Skeleton heights={[280, 280]} />}
      {shownSections.map((section) => (
        <SectionCard
          key={section.key}
          reading={reading}
          section={section}
          onLayout={({ nativeEvent }) =>
            sectionOffsetsRef.current.set(section.key, nativeEvent.layout.y)
          }
        />
      ))}
      <Caption className="px-1 text-center">{t('common.disclaimer')}</Caption>
    </Screen>
  );
}

export function ReadingScreen({ readingId }: { readingId: string }) {
  const { t } = useI18n();
  const { data: reading, error, isFetching, refetch } = useReading(readingId);
  if (reading) return <LoadedReading reading={reading} />;

  const failure = hasErrorCode(error, 'notFound', 'invalidRequest') ? (
    <MissingReadingState />
  ) : (
    <ErrorState error={error} onRetry={() => void refetch()} />
  );
  return (
    <Screen header={<StackHeader title={t('navigation.menu.readings.title')} />}>
      {error && !isFetching ? failure : <Skeleton heights={[200, 280, 200]} />}
    </Screen>
  );
}
