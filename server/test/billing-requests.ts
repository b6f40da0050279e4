import { randomUUID } from 'node:crypto';

/** Purchases at the mock stores, and the billing requests that follow them. */
export function createBillingRequests({ api, createTestUser, providers: { ledger, appStore } }) {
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

  return { submitReceipt, buyPlan, createSubscriber, startPurchase, createReportBuyer, applyEvent };
}
