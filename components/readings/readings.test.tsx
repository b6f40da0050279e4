import { dehydrate } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { persistOptions, queryClient } from '@/lib/api/query-client';
import { readStoredReading } from '@/lib/stores/stored-readings';
import { createErrorResponse } from '@/test/fake-api';
import { ASHA } from '@/test/people';
import { createReading } from '@/test/readings';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';

const READING = createReading();
const READING_URL = `/readings/${READING.id}`;
const OFFER_URL = `/readings/new?kind=natal&personId=${ASHA.id}`;
const TEXT = 'You make things clear.';
const EMPTY_PAGE = { readings: [], nextCursor: null };

function createEntitlement(ownReadings) {
  const counts = { readings: 0, compatibilityReports: 0 };
  return {
    plan: ownReadings ? 'premium' : 'free',
    limits: { ...counts, ownReadings },
    usage: counts,
    unlocks: [],
    plans: [],
  };
}

const PREMIUM_ROUTES = { 'GET /entitlement': createEntitlement(true), 'GET /readings': EMPTY_PAGE };
// The Today tab, beneath every screen, writes the daily reading.
const listWrites = (requests) => requests.filter(({ body }) => body?.kind === 'natal');

describe('the offer', () => {
  it('lists the contents of a locked reading and offers Plans', async () => {
    await renderApp(OFFER_URL, {
      routes: { ...PREMIUM_ROUTES, 'GET /entitlement': createEntitlement(false) },
    });
    expect(screen.getByText('Money habits')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  });

  it("sends today's snapshot and shows the reading", async () => {
    const { requests } = await renderApp(OFFER_URL, {
      routes: { ...PREMIUM_ROUTES, 'PUT /readings/*': READING },
    });
    await pressButton('Write the reading');
    expect(listWrites(requests)[0].body.person.snapshot).toMatchObject({
      version: 1,
      date: '2027-01-10',
    });
    expect(screen.getByText(TEXT)).toBeOnTheScreen();
  });

  it('says that writing needs a connection', async () => {
    await renderApp(OFFER_URL, { routes: PREMIUM_ROUTES });
    await pressButton('Write the reading');
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  it("opens Plans when the server's limit is reached", async () => {
    const refuse = () =>
      createErrorResponse(402, { code: 'planLimitReached', feature: 'ownReadings' });
    const { getPathname } = await renderApp(OFFER_URL, { routes: { 'PUT /readings/*': refuse } });
    await pressButton('Write the reading');
    expect(getPathname()).toBe('/plans');
  });

  it('reopens a current reading without writing one', async () => {
    const routes = {
      'GET /readings': { ...EMPTY_PAGE, readings: [READING] },
      'GET /readings/*': READING,
    };
    const { requests } = await renderApp(OFFER_URL, { routes });
    await advanceTime();
    expect(screen.getByText(TEXT)).toBeOnTheScreen();
    expect(listWrites(requests).length).toBe(0);
  });
});

describe('a saved reading', () => {
  const routes = { 'GET /readings/*': READING };

  it('shows in Hindi from the same reply', async () => {
    await renderApp(READING_URL, { routes, language: 'hi' });
    expect(screen.getByText('उलझी बात साफ़ करना आपकी ख़ूबी है।')).toBeOnTheScreen();
  });

  it('explains a source in a sheet', async () => {
    await renderApp(READING_URL, { routes });
    await pressButton('10th lord in 11th');
    expect(
      screen.getByText('Mercury rules the 10th house and sits in the 11th house.'),
    ).toBeOnTheScreen();
  });

  it('is marked after the birth details change', async () => {
    await renderApp(READING_URL, { routes, people: [{ ...ASHA, birthDetailsVersion: 2 }] });
    expect(screen.getByText(/based on earlier birth details/)).toBeOnTheScreen();
  });

  it('stays out of the persisted query cache', async () => {
    await renderApp(READING_URL, { routes });
    await advanceTime();
    expect(screen.getByText(TEXT)).toBeOnTheScreen();
    expect(JSON.stringify(dehydrate(queryClient, persistOptions.dehydrateOptions))).not.toContain(
      TEXT,
    );
  });

  it('is stored for offline use as soon as the list names it', async () => {
    const { body: _body, ...summary } = READING;
    await renderApp('/readings', {
      routes: { ...routes, 'GET /readings': { ...EMPTY_PAGE, readings: [summary] } },
    });
    await advanceTime();
    expect(await readStoredReading(READING.id)).toEqual(READING);
  });
});
