import type { Person } from '@/lib/api/people';
import type { QuestionInput, QuestionMode, QuestionTopic } from '@/lib/api/questions';
import type { City } from '@/lib/geo/city';
import { toLocalDateTime } from '@/lib/geo/time-zone';
import { formatCityName } from '@/lib/i18n/city-labels';
import { computeBirthChart, computeChartAtInstant } from '@/lib/jyotish/birth-chart';
import { buildChartFacts, buildChartSnapshot } from '@/lib/jyotish/snapshot';
import { toBirthDetails } from '@/lib/people/person';

/** A question on its way. A retry sends the same draft, so its id and moment stay the same. */
export interface QuestionDraft {
  id: string;
  person: Person;
  mode: QuestionMode;
  text: string;
  topic?: QuestionTopic;
  instant: Date;
  city: City;
}

export function buildQuestionInput(draft: QuestionDraft): QuestionInput {
  const { person, mode, text, topic, instant, city } = draft;
  const { latitude, longitude, tzName } = city;
  const question = { personId: person.id, text, topic };
  if (mode === 'prashna') {
    const placeName = { en: formatCityName(city, 'en'), hi: formatCityName(city, 'hi') };
    return {
      ...question,
      mode,
      moment: { instant: instant.toISOString(), placeName, latitude, longitude, tzName },
      chart: buildChartFacts(computeChartAtInstant(instant, city)),
    };
  }
  const snapshot = buildChartSnapshot({
    chart: computeBirthChart(toBirthDetails(person)),
    gender: person.gender,
    date: toLocalDateTime(instant, tzName).date,
    tzName,
  });
  return { ...question, mode, snapshot };
}
