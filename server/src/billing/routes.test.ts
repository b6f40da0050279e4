import { randomUUID } from 'node:crypto';

import { afterEach, describe, expect, test, vi } from 'vitest';

import { advanceClock, startTestServer } from '../../test/test-server.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { applyGoogleRefundsJob, refreshOneOffsJob, refreshSubscriptionsJob } from './jobs.js';

const { api, createTestUser, dependencies, providers } = await startTestServer();
const { ledger, appStore, outage } = providers;

afterEach(() => {
  outage.isActive = false;
});

async function submitReceipt(user, purchase) {
  const { store, productId } = purchase;
  const receipt = store === 'apple' ? await appStore.signTransaction(purchase) : purchase.id;
  return (await user.api.post('/billing/receipts').send({ store, productId, receipt })).body;
}

function buyPlan(user, store, overrides = {}) {
  return ledger.create({
    store,
    productId: 'premium_monthly',
    accountToken: user.id,
    ...overrides,
  });
}

async function createSubscriber(store, overrides) {
  const user = await createTestUser();
  const purchase = buyPlan(user, store, overrides);
  return { user, purchase, result: await submitReceipt(user, purchase) };
}

function startPurchase(user, type, personIds, id = randomUUID()) {
  return user.api.put(`/billing/purchases/${id}`).send({ type, personIds });
}

async function createReportBuyer(store, overrides = {}) {
  const user = await createTestUser();
  const personIds = [(await user.addPerson()).id];
  const { body } = await startPurchase(user, 'handStars', personIds).expect(200);
  const { id, productId, accountToken } = body;
  const purchase = ledger.create({ store, productId, accountToken, ...overrides });
  return { user, id, personIds, purchase, unlocks: [{ type: 'handStars', personIds }] };
}

async function applyEvent(purchase, event) {
  await api.post(`/dev/store/purchases/${purchase.id}/events`).send({ event }).expect(200);
}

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

describe.each(['apple', 'google'])('a one-off purchase at %s', (store) => {
  test('unlocks its person once and leaves the plan alone', async () => {
    const { user, purchase, unlocks } = await createReportBuyer(store);

    await Promise.all([1, 2, 3].map(() => submitReceipt(user, purchase)));

    expect(await user.getEntitlement()).toMatchObject({ plan: 'free', unlocks });
  });

  test('is refused for another account', async () => {
    const { purchase } = await createReportBuyer(store);

    const { error } = await submitReceipt(await createTestUser(), purchase);

    expect(error.code).toBe('receiptOwnedByAnotherAccount');
  });

  test('cannot be paid with another product', async () => {
    const { user, purchase } = await createReportBuyer(store, { productId: 'kundli_match_report' });

    expect((await submitReceipt(user, purchase)).error.code).toBe('receiptInvalid');
  });

  test('is completed by a receipt that arrives after it was canceled', async () => {
    const { user, id, purchase } = await createReportBuyer(store);
    await user.api.post(`/billing/purchases/${id}/cancel`).expect(204);

    expect((await submitReceipt(user, purchase)).status).toBe('paid');
  });

  test('is locked again by a refund', async () => {
    const { user, purchase } = await createReportBuyer(store);
    await submitReceipt(user, purchase);

    await applyEvent(purchase, 'refund');

    expect((await user.getEntitlement()).unlocks).toEqual([]);
  });
});

describe('starting a one-off purchase', () => {
  test('returns the same purchase on a retry', async () => {
    const { user, id, personIds, purchase } = await createReportBuyer('apple');

    const { body } = await startPurchase(user, 'handStars', personIds, id).expect(200);

    expect(body).toMatchObject({ status: 'pending', accountToken: purchase.accountToken });
  });

  test('is refused for what is already unlocked', async () => {
    const { user, personIds, purchase } = await createReportBuyer('apple');
    await submitReceipt(user, purchase);

    const { body } = await startPurchase(user, 'handStars', personIds);

    expect(body.error.code).toBe('alreadyPurchased');
  });

  test('needs two different people for a match', async () => {
    const user = await createTestUser();
    const { id } = await user.addPerson();

    await startPurchase(user, 'kundliMatch', [id, id]).expect(400);
  });

  test('is refused for a child', async () => {
    const user = await createTestUser();
    await user.addPerson();
    const child = await user.addPerson({ birthDate: `${new Date().getFullYear() - 5}-01-01` });

    const { body } = await startPurchase(user, 'handStars', [child.id]);

    expect(body.error.code).toBe('personUnderage');
  });
});

describe('Google Play', () => {
  test('has a granted subscription acknowledged', async () => {
    const { purchase } = await createSubscriber('google');

    expect(purchase.isAcknowledged).toBe(true);
  });

  test('grants nothing for a pending subscription', async () => {
    const { result } = await createSubscriber('google', { state: 'pending' });

    expect(result).toMatchObject({ status: 'pending', entitlement: { plan: 'free' } });
  });

  test('has a pending one-off completed by polling', async () => {
    const { user, purchase, unlocks } = await createReportBuyer('google', { state: 'pending' });
    expect((await submitReceipt(user, purchase)).entitlement.unlocks).toEqual([]);
    ledger.applyEvent(purchase, 'pay');

    await refreshOneOffsJob.run(dependencies);

    expect((await user.getEntitlement()).unlocks).toEqual(unlocks);
  });

  test('has a failed consumption repeated', async () => {
    const { user, purchase } = await createReportBuyer('google');
    vi.spyOn(dependencies.stores.google, 'acknowledge').mockRejectedValueOnce(new Error('Timeout'));
    expect((await submitReceipt(user, purchase)).status).toBe('paid');

    await refreshOneOffsJob.run(dependencies);

    expect(purchase.isAcknowledged).toBe(true);
  });

  test('cannot revive a voided order that it still reports as active', async () => {
    const { user, purchase } = await createSubscriber('google');
    ledger.applyEvent(purchase, 'refund');
    await applyGoogleRefundsJob.run(dependencies);
    ledger.applyEvent(purchase, 'pay');

    expect((await submitReceipt(user, purchase)).entitlement.plan).toBe('free');
  });
});

describe('the App Store', () => {
  const postNotification = (signedPayload) =>
    api.post('/billing/apple/notifications').send({ signedPayload });

  test('has a sandbox purchase accepted', async () => {
    const { result } = await createSubscriber('apple', { environment: 'Sandbox' });

    expect(result.status).toBe('paid');
  });

  test("has another app's receipt refused", async () => {
    const user = await createTestUser();
    const purchase = buyPlan(user, 'apple');
    const receipt = await appStore.signTransaction(purchase, { bundleId: 'com.example.other' });

    const body = { store: 'apple', productId: purchase.productId, receipt };
    await user.api.post('/billing/receipts').send(body).expect(422);
  });

  test('completes an interrupted purchase by notification', async () => {
    const { user, purchase, unlocks } = await createReportBuyer('apple');

    await postNotification(await appStore.signNotification(purchase)).expect(204);

    expect((await user.getEntitlement()).unlocks).toEqual(unlocks);
  });

  test('cannot undo a refund with a late notification', async () => {
    const { user, purchase } = await createSubscriber('apple');
    const lateNotification = await appStore.signNotification(purchase);
    await applyEvent(purchase, 'refund');

    await postNotification(lateNotification).expect(204);

    expect((await user.getEntitlement()).plan).toBe('free');
  });

  test('is asked to repeat a notification that cannot be checked', async () => {
    const { purchase } = await createSubscriber('apple');
    outage.isActive = true;

    await postNotification(await appStore.signNotification(purchase)).expect(503);
  });

  test('moves a subscription that is bought again under another account', async () => {
    const { user, purchase } = await createSubscriber('apple');
    const buyer = await createTestUser();

    await submitReceipt(buyer, buyPlan(buyer, 'apple', { replacedId: purchase.id }));

    expect((await user.getEntitlement()).plan).toBe('free');
    expect((await buyer.getEntitlement()).plan).toBe('premium');
  });
});
