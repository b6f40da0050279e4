import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Billing, StorePurchase } from '@/lib/services/billing';
import { callDevApi } from './dev-api';
import { requestChoice } from './request-choice';

const STORAGE_KEY = 'dev.storePurchases';

const TEST_PRICES: Record<string, string> = {
  premium_monthly: '₹199',
  premium_plus_monthly: '₹349',
  family_monthly: '₹499',
  hand_stars_report: '₹149',
  kundli_match_report: '₹199',
};

type SavedPurchase = StorePurchase & { isFinished: boolean };

async function readPurchases(): Promise<SavedPurchase[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
}

function writePurchases(purchases: SavedPurchase[]) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(purchases));
}

const store = Platform.OS === 'ios' ? 'apple' : 'google';

/** Buys from the dev server's mock stores, so the receipts pass through the real verification. */
export const fakeBilling: Billing = {
  store,

  async getProducts(subscriptionIds, oneOffIds) {
    return [...subscriptionIds, ...oneOffIds].map((id) => ({
      id,
      displayPrice: TEST_PRICES[id] ?? '₹1',
    }));
  },

  async purchase({ productId, accountToken }) {
    const state = await requestChoice('Test store', ['paid', 'pending', 'failed']);
    if (state === null) return { status: 'cancelled' };
    if (state === 'failed') throw new Error('The test store declined the payment');

    const { id, receipt } = await callDevApi<{ id: string; receipt: string | null }>(
      '/dev/store/purchases',
      { store, productId, accountToken, state },
    );
    if (receipt === null) return { status: 'pending' };
    const purchase = { id, productId, receipt };
    await writePurchases([...(await readPurchases()), { ...purchase, isFinished: false }]);
    return { status: 'completed', purchase };
  },

  restore: readPurchases,

  listUnfinished: async () => (await readPurchases()).filter(({ isFinished }) => !isFinished),

  async finish(purchaseId) {
    const purchases = await readPurchases();
    await writePurchases(
      purchases.map((purchase) =>
        purchase.id === purchaseId ? { ...purchase, isFinished: true } : purchase,
      ),
    );
  },

  addListener: () => ({ remove() {} }),
};
