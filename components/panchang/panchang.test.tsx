import { fireEvent, screen } from '@testing-library/react-native';
import { FORMATTERS } from '@/lib/i18n/formatter';
import { ASHA, ROHAN } from '@/test/people';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';

async function pickDate(buttonName, date) {
  await pressButton(buttonName);
  fireEvent.changeText(screen.getByTestId('date-time-input'), date);
  await advanceTime();
}

async function pickCity(query, resultName) {
  await pressButton(/^City:/);
  fireEvent.changeText(
    screen.getByPlaceholderText(FORMATTERS.en.t('people.city.searchPlaceholder')),
    query,
  );
  await advanceTime();
  await pressButton(resultName);
}

describe('the day', () => {
  it("shows Drik Panchang's Rahu Kaal for a picked date", async () => {
    await renderApp('/panchang');
    await pickDate(/^Date:/, '2026-06-21');
    expect(screen.getAllByText('5:37 – 7:22 pm')).not.toHaveLength(0);
  });

  it('moves to the date tapped in the strip', async () => {
    await renderApp('/panchang');
    await pressButton('Tuesday, 12 January', 'radio');
    expect(screen.getByText('12 January 2027')).toBeOnTheScreen();
  });

  it('returns to today from another date', async () => {
    await renderApp('/panchang?date=2026-05-25');
    await pressButton('Today');
    expect(screen.getByText('10 January 2027')).toBeOnTheScreen();
  });

  it('shows today for a link with an impossible date', async () => {
    await renderApp('/panchang?date=2027-02-30');
    expect(screen.getByText('10 January 2027')).toBeOnTheScreen();
  });

  it('follows the calendar past midnight', async () => {
    await renderApp('/panchang', { now: '2027-01-10T18:29:00Z' });
    await advanceTime(61_000);
    expect(screen.getByText('11 January 2027')).toBeOnTheScreen();
  });

  it("offers the previous day's running night before sunrise", async () => {
    await renderApp('/panchang', { now: '2027-01-10T21:00:00Z' });
    await pressButton('Show the previous day');
    expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
  });

  it('notes that Abhijit is not used on a Wednesday', async () => {
    await renderApp('/panchang?date=2027-01-13');
    expect(screen.getAllByText('Abhijit is not used on Wednesdays.')).not.toHaveLength(0);
  });

  it('renames a Krishna paksha in the amanta system', async () => {
    await renderApp('/panchang?date=2026-12-05');
    await pressButton('Amanta', 'radio');
    expect(screen.getByText('Kartika · Krishna paksha')).toBeOnTheScreen();
  });

  it('explains the midnight Sun in Tromsø instead of listing Choghadiyas', async () => {
    await renderApp('/panchang?date=2027-06-21');
    await pickCity('Tromso', /^Troms/);
    expect(screen.getByText('The Sun stays up through the night here.')).toBeOnTheScreen();
    expect(screen.queryByText('Choghadiya')).toBeNull();
  });

  it('names an adhika month in Hindi', async () => {
    await renderApp('/panchang?date=2026-05-25', { language: 'hi' });
    expect(screen.getByText('अधिक ज्येष्ठ · शुक्ल पक्ष')).toBeOnTheScreen();
  });
});

describe('festivals', () => {
  it('gives the reason for a date tapped in the grid', async () => {
    await renderApp('/panchang?section=festivals&date=2026-11-01');
    await pressButton(/^Sunday, 8 November, .*Diwali/);
    expect(screen.getByText(/Kartika Amavasya covers this evening best/)).toBeOnTheScreen();
  });

  it('opens the day of a date without a festival', async () => {
    await renderApp('/panchang?section=festivals');
    await pressButton('Tuesday, 12 January');
    expect(screen.getByText('12 January 2027')).toBeOnTheScreen();
  });

  it('pages to the next month', async () => {
    await renderApp('/panchang?section=festivals&date=2026-02-01');
    await pressButton('Next month');
    expect(screen.getByText('Holi')).toBeOnTheScreen();
  });

  it('stops paging at the end of 2100', async () => {
    await renderApp('/panchang?section=festivals&date=2100-12-01');
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('lists only vrats under their filter', async () => {
    await renderApp('/panchang?section=festivals&date=2026-11-01');
    await pressButton('Vrats', 'radio');
    expect(screen.getByText('Rama Ekadashi')).toBeOnTheScreen();
    expect(screen.queryByText('Diwali')).toBeNull();
  });
});

describe('the muhurat finder', () => {
  const CHATURMAS_INSTANT = '2026-08-20T04:00:00Z';

  it('says why a range is empty and when the next window opens', async () => {
    await renderApp('/panchang?section=muhurat', { now: CHATURMAS_INSTANT });
    expect(screen.getByText(/^Set aside by tradition: Chaturmas/)).toBeOnTheScreen();
    expect(screen.getByText('The next one is on 21 November 2026.')).toBeOnTheScreen();
  });

  it('searches again from the next window', async () => {
    await renderApp('/panchang?section=muhurat', { now: CHATURMAS_INSTANT });
    await pressButton('Search from 21 Nov');
    expect(screen.getByText('Best muhurat')).toBeOnTheScreen();
  });

  it('refuses a range of 91 days and names the limit', async () => {
    await renderApp('/panchang?section=muhurat');
    await pickDate(/^To:/, '2027-04-10');
    expect(screen.getByText(/within 90 days/)).toBeOnTheScreen();
    expect(screen.queryByText('Best muhurat')).toBeNull();
  });

  it("adds the chosen person's Tara to the reasons", async () => {
    await renderApp('/panchang?section=muhurat');
    await pressButton('For Asha', 'tab');
    expect(screen.getByText(/tara is good for Asha/)).toBeOnTheScreen();
  });

  it('offers no wedding ranking for a child', async () => {
    await renderApp('/panchang?section=muhurat', {
      people: [ASHA, { ...ROHAN, birthDate: '2015-03-14' }],
    });
    expect(screen.queryByText('For Rohan')).toBeNull();
  });

  it('keeps the search while another section is open', async () => {
    await renderApp('/panchang?section=muhurat');
    await pressButton('Vehicle', 'radio');
    await pressButton('Day', 'radio');
    await pressButton('Muhurat', 'radio');
    expect(screen.getByRole('radio', { name: 'Vehicle' })).toBeChecked();
  });
});
