import { describe, expect, test, vi } from 'vitest';

import { createBillingRequests } from '../../test/billing-requests.js';
import { startTestServer } from '../../test/test-server.js';
import { applyGoogleRefundsJob, refreshOneOffsJob } from './jobs.js';

const server = await startTestServer();
const { dependencies } = server;
const { ledger } = server.providers;
const { submitReceipt, createSubscriber, createReportBuyer } = createBillingRequests(server);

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
