import { router } from 'expo-router';
import { useDeferredValue, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { TabHeader } from '@/components/navigation/Headers';
import { MissingPersonState } from '@/components/people/MissingPersonState';
import { useBirthChart } from '@/components/people/use-birth-chart';
import { useSelectedPerson } from '@/components/people/use-selected-person';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { FadeInColumn } from '@/components/ui/FadeInColumn';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/States';
import type { Person } from '@/lib/api/people';
import { useNow } from '@/lib/hooks/use-now';
import { useI18n } from '@/lib/i18n/use-i18n';
import { KundliHeader } from './KundliHeader';
import { SECTIONS } from './section-list';
import { UnknownTimeBanner } from './UnknownTimeBanner';

const CLOCK_INTERVAL_MS = 10 * 60_000;

function PersonKundli({ person, sectionKey }: { person: Person; sectionKey?: string }) {
  const { t } = useI18n();
  const chart = useBirthChart(person);
  const now = useNow(CLOCK_INTERVAL_MS);
  const scrollViewRef = useRef<ScrollView>(null);
  const section = SECTIONS.find(({ key }) => key === sectionKey) ?? SECTIONS[0];
  // The header and the chips respond at once; the section is calculated in a background render.
  const shownSection = useDeferredValue<typeof section | null>(section, null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [shownSection]);

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={
        <>
          <KundliHeader person={person} chart={chart} />
          <ChipTabs
            label={t('kundli.sections.label')}
            options={SECTIONS.map(({ key, labelKey }) => ({ value: key, label: t(labelKey) }))}
            value={section.key}
            onChange={(key) => router.setParams({ section: key })}
          />
        </>
      }
    >
      {!chart.ascendant && !shownSection?.hidesUnknownTimeBanner && (
        <UnknownTimeBanner person={person} isBrief={(shownSection ?? section) !== SECTIONS[0]} />
      )}
      {shownSection ? (
        <FadeInColumn key={shownSection.key}>
          <shownSection.Component person={person} chart={chart} now={now} />
        </FadeInColumn>
      ) : (
        <Skeleton heights={[400, 160]} />
      )}
    </Screen>
  );
}

export function KundliScreen({ sectionKey }: { sectionKey?: string }) {
  const { t } = useI18n();
  const person = useSelectedPerson();
  if (!person) {
    return (
      <Screen header={<TabHeader title={t('navigation.tabs.kundli')} />}>
        <MissingPersonState />
      </Screen>
    );
  }
  // The key drops choices, such as Chalit, that other birth details may not support.
  return (
    <PersonKundli
      key={`${person.id}:${person.birthDetailsVersion}`}
      person={person}
      sectionKey={sectionKey}
    />
  );
}
