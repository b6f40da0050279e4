import { fireEvent, screen } from '@testing-library/react-native';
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

function createBilling() {
  const purchase = { id: 'purchase-1', productId: 'premium_monthly', receipt: 'receipt' };
  return {
    store: 'apple',
    getProducts: async () => [{ id: 'premium_monthly', displayPrice: '$2.99' }],
    purchase: async () => ({ status: 'completed', purchase }),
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
