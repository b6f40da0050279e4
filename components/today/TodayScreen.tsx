import { useDeferredValue } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AlertInvitation } from '@/components/alerts/AlertInvitation';
import { TabHeader } from '@/components/navigation/Headers';
import { CityButton } from '@/components/panchang/CityButton';
import { FestivalList } from '@/components/panchang/festivals/FestivalList';
import { useFestivals } from '@/components/panchang/festivals/use-festivals';
import { PanchangHero } from '@/components/panchang/PanchangHero';
import { usePanchangDay } from '@/components/panchang/use-panchang-day';
import { useAccountHolder } from '@/components/people/use-selected-person';
import { DailyReadingCard } from '@/components/readings/DailyReadingCard';
import { Screen } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import type { Person } from '@/lib/api/people';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getFirstName } from '@/lib/people/person';
import { ActiveAlerts } from './ActiveAlerts';
import { BirthDetailsPrompt } from './BirthDetailsPrompt';
import { RashifalSection } from './RashifalSection';
import { Shortcuts } from './Shortcuts';
import { TabLinks } from './TabLinks';
import { TipCard } from './TipCard';
import { UpcomingSection } from './UpcomingSection';
import { useSkyEvents } from './use-sky-events';
import { useToday } from './use-today';

/** The longest greeting that fits one line of the display size at 320 points and 100% text. */
const MAX_DISPLAY_GREETING_LENGTH = 14;

function LowerSections({ person, today }: { person?: Person; today: string }) {
  const { t } = useI18n();
  const skyEvents = useSkyEvents(today);
  return (
    <>
      <ActiveAlerts events={skyEvents} today={today} />
      <TipCard today={today} />
      <RashifalSection person={person} today={today} />
      <UpcomingSection skyEvents={skyEvents} today={today} />
      <AlertInvitation />
      <TabLinks />
      <Caption className="px-4 pt-1 text-center">{t('common.disclaimer')}</Caption>
    </>
  );
}

export function TodayScreen() {
  const { t, formatDate } = useI18n();
  const { now, today } = useToday();
  const day = usePanchangDay(today);
  const festivals = useFestivals(today, today);
  const person = useAccountHolder();
  const { fontScale } = useWindowDimensions();
  const greeting = person
    ? t('today.namedGreeting', { name: getFirstName(person) })
    : t('today.greeting');
  // False in the first render only, which keeps the lower sections' calculations out of it.
  const hasRenderedOnce = useDeferredValue(true, false);

  return (
    <Screen
      header={
        <TabHeader
          title={greeting}
          size={greeting.length * fontScale > MAX_DISPLAY_GREETING_LENGTH ? 'title' : 'display'}
          subtitle={
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Caption>{formatDate(today, 'weekdayDayMonth')}</Caption>
              <CityButton />
            </View>
          }
        />
      }
    >
      <PanchangHero day={day} now={now} />
      {festivals.length > 0 && <FestivalList festivals={festivals} today={today} />}
      {person ? <DailyReadingCard person={person} /> : <BirthDetailsPrompt />}
      <Shortcuts />
      {hasRenderedOnce && <LowerSections person={person} today={today} />}
    </Screen>
  );
}
