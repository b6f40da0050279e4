import { ASHA, UNKNOWN_TIME } from '@/test/people';
import { FORMATTERS } from '../../i18n/formatter';
import { computeBirthChart } from '../../jyotish/birth-chart';
import { toBirthDetails } from '../../people/person';
import { createKundliReport } from './report';

async function renderReport(person) {
  const chart = computeBirthChart(toBirthDetails(person));
  const now = new Date('2027-01-10T04:00:00Z');
  const { html } = await createKundliReport(FORMATTERS.en, {
    person,
    chart,
    chartStyle: 'north',
    now,
  });
  return html;
}

async function listHeadings(person) {
  const html = await renderReport(person);
  return [...html.matchAll(/<h2>(.*?)<\/h2>/g)].map(([, heading]) => heading);
}

test.each(['Yogas', 'Doshas', 'Sade Sati'])(
  'without a birth time, %s is given for both Moon signs of the day',
  async (title) => {
    // The Moon moved from Capricorn to Aquarius on this day.
    const headings = await listHeadings({ ...ASHA, ...UNKNOWN_TIME, birthDate: '1992-08-13' });
    expect(headings.filter((heading) => heading.startsWith(title))).toEqual([
      `${title} · Moon in Capricorn`,
      `${title} · Moon in Aquarius`,
    ]);
  },
);

test('with a birth time, the yogas are given once', async () => {
  const headings = await listHeadings(ASHA);
  expect(headings.filter((heading) => heading.startsWith('Yogas'))).toEqual(['Yogas']);
});

test('an avastha in the table is explained as strength', async () => {
  // On this day the Sun is at 27° of Leo, in the last six degrees of an odd sign.
  const html = await renderReport({ ...ASHA, birthDate: '1992-09-14' });
  expect(html).toContain('<b>Mrita</b> · Only a name for the lowest strength');
});

test('the ayanamsa and the year length are on the page of the Vimshottari dates', async () => {
  const pages = (await renderReport(ASHA)).split('<section');
  expect(pages.find((page) => page.includes('<h2>Vimshottari'))).toMatch(/Lahiri.*365\.256/);
});

test('a timer can fire while the report is being built', async () => {
  const handleTimer = jest.fn();
  setTimeout(handleTimer);
  await renderReport(ASHA);
  expect(handleTimer).toHaveBeenCalled();
});

test('the cover holds the note on an unknown birth time under the longest name', async () => {
  const person = { ...ASHA, ...UNKNOWN_TIME, name: 'W'.repeat(80), birthDate: '1992-08-13' };
  const [, cover] = (await renderReport(person)).split('<section');
  expect(cover).toContain('Birth time not known');
});
