import { act, fireEvent, screen } from '@testing-library/react-native';
import { openPlansIfBlocked } from '@/components/billing/open-plans';
import { ApiError } from '@/lib/api/errors';
import { createErrorResponse } from '@/test/fake-api';
import { ASHA, ROHAN } from '@/test/people';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';

const FREE_LIMITS = {
  people: 2,
  questions: 5,
  palmScans: 1,
  ownReadings: false,
  readings: 0,
  compatibilityReports: 0,
};
const PREMIUM_LIMITS = { ...FREE_LIMITS, people: 5, questions: 30, compatibilityReports: 1 };
const ROUTES = {
  'GET /entitlement': {
    plan: 'free',
    limits: FREE_LIMITS,
    usage: { people: 2, questions: 0, palmScans: 0, readings: 0, compatibilityReports: 0 },
    unlocks: [],
    plans: [{ plan: 'premium', limits: PREMIUM_LIMITS }],
  },
  'GET /billing/products': {
    products: [{ id: 'premium_monthly', kind: 'subscription', plan: 'premium' }],
    subscriptionAccountToken: 'account-token',
  },
};

function createPremiumEntitlement(store) {
  return { ...ROUTES['GET /entitlement'], plan: 'premium', limits: PREMIUM_LIMITS, store };
}

function createBilling() {
  const purchase = { id: 'purchase-1', productId: 'premium_monthly', receipt: 'receipt' };
  return {
    store: 'apple',
    getProducts: async () => [{ id: 'premium_monthly', displayPrice: '$2.99' }],
    purchase: async () => ({ status: 'completed', purchase }),
    restore: async () => [purchase],
    listUnfinished: async () => [],
    finish: jest.fn(),
    addListener: () => ({ remove() {} }),
  };
}

test('adding a person at the limit opens Plans with the reason', async () => {
  await renderApp('/people', { people: [ASHA, ROHAN], routes: ROUTES });
  await pressButton('Add person');
  expect(screen.getByText('Your plan holds 2 people')).toBeOnTheScreen();
});

test('a double tap on "Add person" opens one editor', async () => {
  const { getPathname } = await renderApp('/people', { routes: ROUTES });
  const button = screen.getByRole('button', { name: 'Add person' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  await pressButton('Back');
  expect(getPathname()).toBe('/people');
});

test('restoring a plan removes the reason that led to Plans', async () => {
  await renderApp('/plans?feature=people', {
    routes: { ...ROUTES, 'POST /billing/receipts': { status: 'paid' } },
    services: { billing: createBilling() },
  });
  await pressButton('Restore purchases');
  expect(screen.queryByText(/Your plan holds/)).toBeNull();
});

test('a plan that lapsed since the last fetch is not shown as current', async () => {
  const entitlements = [ROUTES['GET /entitlement'], createPremiumEntitlement('apple')];
  await renderApp('/people', {
    routes: { ...ROUTES, 'GET /entitlement': () => entitlements.pop() },
  });
  act(() => openPlansIfBlocked(new ApiError('planLimitReached', { feature: 'people' })));
  await advanceTime();
  expect(screen.getByText('Your plan holds 2 people')).toBeOnTheScreen();
});

test('a plan from the other store cannot be bought a second time', async () => {
  await renderApp('/plans', {
    routes: {
      ...ROUTES,
      'GET /entitlement': { ...createPremiumEntitlement('google'), plan: 'family' },
    },
    services: { billing: createBilling() },
  });
  expect(screen.getByRole('button', { name: 'Change to Premium' })).toBeDisabled();
  expect(screen.getByText(/billed by Google Play/)).toBeOnTheScreen();
});

test('the account holder has no delete button', async () => {
  await renderApp('/people', { people: [ASHA, ROHAN], routes: ROUTES });
  expect(screen.getAllByLabelText(/^Delete /)).toHaveLength(1);
});

test('without the billing module, Plans says that the store is unavailable', async () => {
  await renderApp('/plans', { routes: ROUTES, services: { billing: null } });
  expect(screen.getByText(/The store is unavailable/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get Premium' })).toBeDisabled();
});

test('the price is the one that the store gives', async () => {
  await renderApp('/plans', { routes: ROUTES, services: { billing: createBilling() } });
  expect(screen.getByText('$2.99 a month')).toBeOnTheScreen();
});

test.each([
  ['is finished once the server has granted it', { status: 'paid' }, 1],
  [
    'stays unfinished while the server fails',
    () => createErrorResponse(503, { code: 'storeUnavailable' }),
    0,
  ],
])('a store purchase %s', async (_description, reply, expectedCallCount) => {
  const billing = createBilling();
  await renderApp('/plans', {
    routes: { ...ROUTES, 'POST /billing/receipts': reply },
    services: { billing },
  });
  await pressButton('Get Premium');
  expect(billing.finish).toHaveBeenCalledTimes(expectedCallCount);
});

test('deletion waits for an export that is still running', async () => {
  await renderApp('/settings/delete-account', {
    routes: { ...ROUTES, 'GET /export': () => new Promise(() => {}) },
  });
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'हटाएं');
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Delete my account for good' })).toBeEnabled();
  await pressButton(/Export my data/);
  expect(screen.getByRole('button', { name: 'Waiting for your export' })).toBeDisabled();
});

test('a change of language applies at once and reaches the server', async () => {
  const { requests } = await renderApp('/settings', { routes: ROUTES });
  await pressButton('हिंदी', 'radio');
  expect(screen.getByText('सेटिंग')).toBeOnTheScreen();
  expect(requests.find(({ route }) => route === 'PATCH /me').body).toEqual({ language: 'hi' });
});
