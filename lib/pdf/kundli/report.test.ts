import { ASHA, UNKNOWN_TIME } from '@/test/people';
import { FORMATTERS } from '../../i18n/formatter';
import { computeBirthChart } from '../../jyotish/birth-chart';
import { toBirthDetails } from '../../people/person';
import { createKundliReport } from './report';

function listHeadings(person) {
  const chart = computeBirthChart(toBirthDetails(person));
  const now = new Date('2027-01-10T04:00:00Z');
  const { html } = createKundliReport(FORMATTERS.en, { person, chart, chartStyle: 'north', now });
  return [...html.matchAll(/<h2>(.*?)<\/h2>/g)].map(([, heading]) => heading);
}

test.each(['Yogas', 'Doshas', 'Sade Sati'])(
  'without a birth time, %s is given for both Moon signs of the day',
  (title) => {
    // The Moon moved from Capricorn to Aquarius on this day.
    const headings = listHeadings({ ...ASHA, ...UNKNOWN_TIME, birthDate: '1992-08-13' });
    expect(headings.filter((heading) => heading.startsWith(title))).toEqual([
      `${title} · Moon in Capricorn`,
      `${title} · Moon in Aquarius`,
    ]);
  },
);

test('with a birth time, the yogas are given once', () => {
  expect(listHeadings(ASHA).filter((heading) => heading.startsWith('Yogas'))).toEqual(['Yogas']);
});
