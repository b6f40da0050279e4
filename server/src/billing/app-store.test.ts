import { afterEach, describe, expect, test } from 'vitest';

import { createBillingRequests } from '../../test/billing-requests.js';
import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer();
const { api, createTestUser } = server;
const { appStore, outage } = server.providers;
const { submitReceipt, buyPlan, createSubscriber, createReportBuyer, applyEvent } =
  createBillingRequests(server);

afterEach(() => {
  outage.isActive = false;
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
