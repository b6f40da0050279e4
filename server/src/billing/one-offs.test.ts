import { describe, expect, test } from 'vitest';

import { createBillingRequests } from '../../test/billing-requests.js';
import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer();
const { createTestUser } = server;
const { submitReceipt, startPurchase, createReportBuyer, applyEvent } =
  createBillingRequests(server);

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
