import { z } from 'zod';

import { PlanSchema } from '../entitlements/plans.js';

export const StoreSchema = z.enum(['apple', 'google']).meta({ id: 'Store' });
export type StoreName = z.infer<typeof StoreSchema>;

export const OneOffTypeSchema = z.enum(['handStars', 'kundliMatch']).meta({ id: 'OneOffType' });
export type OneOffType = z.infer<typeof OneOffTypeSchema>;

export const PurchaseStatusSchema = z
  .enum(['paid', 'pending', 'failed', 'expired', 'refunded'])
  .meta({ id: 'PurchaseStatus' });
export type PurchaseStatus = z.infer<typeof PurchaseStatusSchema>;

export const ProductSchema = z
  .discriminatedUnion('kind', [
    z.object({ id: z.string(), kind: z.literal('subscription'), plan: PlanSchema }),
    z.object({ id: z.string(), kind: z.literal('oneOff'), type: OneOffTypeSchema }),
  ])
  .meta({ id: 'Product' });
export type Product = z.infer<typeof ProductSchema>;

export const ONE_OFF_PRODUCT_IDS: Record<OneOffType, string> = {
  handStars: 'hand_stars_report',
  kundliMatch: 'kundli_match_report',
};

/** The ids are the same in both stores. Subscriptions are monthly; one-offs are consumable. */
export const PRODUCTS: Product[] = [
  { id: 'premium_monthly', kind: 'subscription', plan: 'premium' },
  { id: 'premium_plus_monthly', kind: 'subscription', plan: 'premiumPlus' },
  { id: 'family_monthly', kind: 'subscription', plan: 'family' },
  { id: ONE_OFF_PRODUCT_IDS.handStars, kind: 'oneOff', type: 'handStars' },
  { id: ONE_OFF_PRODUCT_IDS.kundliMatch, kind: 'oneOff', type: 'kundliMatch' },
];

export function findProduct(productId: string): Product | undefined {
  return PRODUCTS.find(({ id }) => id === productId);
}
