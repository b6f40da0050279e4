import { useDeferredValue, useMemo } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Caption } from '@/components/ui/Text';
import { usePeople } from '@/lib/api/people';
import { formatCityName } from '@/lib/i18n/city-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import { computeBirthChart } from '@/lib/jyotish/birth-chart';
import { getPlanet } from '@/lib/jyotish/zodiac';
import { isMuhuratRange } from '@/lib/panchang/muhurat';
import { getFirstName, isAdult, toBirthDetails } from '@/lib/people/person';
import { useHomeCity } from '@/lib/stores/home-city';
import { MuhuratFields } from './MuhuratFields';
import { MuhuratResults } from './MuhuratResults';
import type { MuhuratForm } from './use-muhurat-form';

interface MuhuratSectionProps {
  form: MuhuratForm;
  today: string;
  now: Date;
  onOpenDay: (date: string) => void;
}

export function MuhuratSection({ form, today, now, onOpenDay }: MuhuratSectionProps) {
  const { t, language } = useI18n();
  const city = useHomeCity();
  const { eventType, startDate, endDate } = form;
  const { data: allPeople = [] } = usePeople();
  const people = allPeople.filter(
    (candidate) => eventType !== 'wedding' || isAdult(candidate, now),
  );
  const person = people.find(({ id }) => id === form.personId);

  const search = useMemo(() => {
    const planets = person && computeBirthChart(toBirthDetails(person)).planets;
    const natalMoonLongitude = planets && getPlanet(planets, 'moon').longitude;
    return {
      query: { ...city, eventType, startDate, endDate, natalMoonLongitude },
      personName: person ? getFirstName(person) : '',
    };
  }, [city, eventType, startDate, endDate, person]);
  // The fields respond to a tap first, and the search runs in the render after.
  const { query, personName } = useDeferredValue(search);

  return (
    <>
      <MuhuratFields form={form} people={people} selectedPerson={person} />
      {person?.birthTime === null && (
        <Banner
          tone="notice"
          message={t('muhurat.uncertainMoon', { name: getFirstName(person) })}
        />
      )}
      {isMuhuratRange(query) && (
        <>
          <MuhuratResults
            query={query}
            personName={personName}
            today={today}
            now={now}
            onSearchFrom={form.setStartDate}
            onOpenDay={onOpenDay}
          />
          <Caption className="text-center">
            {t('muhurat.footnote', { city: formatCityName(city, language) })}
          </Caption>
        </>
      )}
    </>
  );
}
