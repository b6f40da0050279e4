import { z } from 'zod';

import { EntitlementSchema } from '../entitlements/schemas.js';
import { IdSchema, InstantSchema } from '../http/schemas.js';
import { OneOffTypeSchema, ProductSchema, PurchaseStatusSchema, StoreSchema } from './products.js';

const PERSON_COUNTS = { handStars: 1, kundliMatch: 2 };

export const CatalogueSchema = z
  .object({
    products: z.array(ProductSchema),
    subscriptionAccountToken: z.uuid().describe('Give it to the store with a subscription.'),
  })
  .meta({ id: 'Catalogue' });

export const PurchaseRequestSchema = z
  .object({ type: OneOffTypeSchema, personIds: z.array(IdSchema).min(1).max(2) })
  .refine(
    ({ type, personIds }) =>
      personIds.length === PERSON_COUNTS[type] && new Set(personIds).size === personIds.length,
    { path: ['personIds'], error: 'Must name one person, or two different ones for kundliMatch' },
  );

export const OneOffPurchaseSchema = z
  .object({
    id: z.uuid(),
    type: OneOffTypeSchema,
    personIds: z.array(z.uuid()),
    status: z.enum(['pending', 'paid', 'failed', 'refunded']),
    productId: z.string(),
    accountToken: z.uuid().describe('Give it to the store with this purchase.'),
    orderId: z.string().nullable(),
    createdAt: InstantSchema,
  })
  .meta({ id: 'OneOffPurchase' });

export const ReceiptSchema = z
  .object({
    store: StoreSchema,
    productId: z.string().max(100),
    // A Google purchase token becomes part of a URL path, so the characters are restricted.
    receipt: z
      .string()
      .min(16)
      .max(16_384)
      .regex(/^[\w.-]+$/)
      .describe("StoreKit's jwsRepresentation, or Play Billing's purchase token."),
  })
  .meta({ id: 'Receipt' });

export const ReceiptResultSchema = z
  .object({ status: PurchaseStatusSchema, entitlement: EntitlementSchema })
  .meta({ id: 'ReceiptResult' });
