import { afterEach, describe, expect, test } from 'vitest';

import { createBillingRequests } from '../../test/billing-requests.js';
import { advanceClock, startTestServer } from '../../test/test-server.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { refreshSubscriptionsJob } from './jobs.js';

const server = await startTestServer();
const { createTestUser, dependencies } = server;
const { ledger, outage } = server.providers;
const { submitReceipt, buyPlan, createSubscriber, applyEvent } = createBillingRequests(server);

afterEach(() => {
  outage.isActive = false;
});

describe.each(['apple', 'google'])('a subscription at %s', (store) => {
  test('grants its plan', async () => {
    const { result } = await createSubscriber(store, { productId: 'family_monthly' });

    expect(result).toMatchObject({ status: 'paid', entitlement: { plan: 'family', store } });
  });

  test('does not reset the counters when its receipt is sent again', async () => {
    const { user, purchase } = await createSubscriber(store);
    await user.setEntitlement({ usage: { questions: 12 } });

    const { entitlement } = await submitReceipt(user, purchase);

    expect(entitlement.usage.questions).toBe(12);
  });

  test('is refused for an account other than its buyer', async () => {
    const purchase = buyPlan(await createTestUser(), store);

    const { error } = await submitReceipt(await createTestUser(), purchase);

    expect(error.code).toBe('receiptOwnedByAnotherAccount');
  });

  test('without a buyer goes to only one of the accounts that claim it', async () => {
    const users = await Promise.all([1, 2, 3, 4].map(() => createTestUser()));
    const purchase = ledger.create({ store, productId: 'premium_monthly' });

    await Promise.all(users.map((user) => submitReceipt(user, purchase)));

    const entitlements = await Promise.all(users.map((user) => user.getEntitlement()));
    expect(entitlements.filter(({ plan }) => plan === 'premium')).toHaveLength(1);
  });

  test('can be restored after its account is deleted', async () => {
    const { user, purchase } = await createSubscriber(store);
    await user.api.delete('/me').expect(200);

    const { entitlement } = await submitReceipt(await createTestUser(), purchase);

    expect(entitlement.plan).toBe('premium');
  });

  test('resets the counters when it renews', async () => {
    const { user, purchase } = await createSubscriber(store);
    await user.setEntitlement({ usage: { questions: 30, compatibilityReports: 1 } });

    await applyEvent(purchase, 'renew');

    expect(await user.getEntitlement()).toMatchObject({
      periodEnd: new Date(purchase.expiresAtMs).toISOString(),
      usage: { questions: 0, compatibilityReports: 0 },
    });
  });

  test('keeps its plan and counters in a grace period', async () => {
    const { user, purchase } = await createSubscriber(store);
    await user.setEntitlement({ usage: { questions: 30 } });

    await applyEvent(purchase, 'enterGracePeriod');
    advanceClock(DAY_MS);

    expect(await user.getEntitlement()).toMatchObject({
      plan: 'premium',
      usage: { questions: 30 },
    });
  });

  test.each([
    [29, 'premium'],
    [30, 'free'],
  ])('%i days after a canceled renewal gives %s', async (dayCount, expectedPlan) => {
    const { user, purchase } = await createSubscriber(store);
    await applyEvent(purchase, 'cancelRenewal');

    advanceClock(dayCount * DAY_MS);

    expect((await user.getEntitlement()).plan).toBe(expectedPlan);
  });

  test.each(['expire', 'refund'])('ends on %s', async (event) => {
    const { user, purchase } = await createSubscriber(store);

    await applyEvent(purchase, event);

    expect((await user.getEntitlement()).plan).toBe('free');
  });

  test('replaces the previous plan', async () => {
    const { user, purchase } = await createSubscriber(store, { productId: 'family_monthly' });
    await submitReceipt(user, buyPlan(user, store, { replacedId: purchase.id }));

    const { entitlement } = await submitReceipt(user, purchase);

    expect(entitlement.plan).toBe('premium');
  });

  test('is renewed by polling when no notification arrives', async () => {
    const { user, purchase } = await createSubscriber(store);
    advanceClock(30 * DAY_MS + MINUTE_MS);
    ledger.applyEvent(purchase, 'renew');

    await refreshSubscriptionsJob.run(dependencies);
    advanceClock(DAY_MS);

    expect((await user.getEntitlement()).plan).toBe('premium');
  });

  test('is granted on a retry after a store outage', async () => {
    outage.isActive = true;
    const { user, purchase, result } = await createSubscriber(store);
    outage.isActive = false;

    expect(result.error.code).toBe('storeUnavailable');
    expect((await submitReceipt(user, purchase)).status).toBe('paid');
  });

  test('that the store does not know is refused', async () => {
    const user = await createTestUser();

    const { error } = await submitReceipt(user, { ...buyPlan(user, store), id: '1'.repeat(16) });

    expect(error.code).toBe('receiptInvalid');
  });
});
