import { z } from 'zod';

import { OneOffTypeSchema, StoreSchema } from '../billing/products.js';
import { InstantSchema } from '../http/schemas.js';
import { PlanLimitsSchema, PlanSchema } from './plans.js';

export const UsageSchema = z.object({
  people: z.int(),
  questions: z.int(),
  palmScans: z.int(),
  readings: z.int(),
  compatibilityReports: z.int(),
});

export const EntitlementSchema = z
  .object({
    plan: PlanSchema,
    store: z.union([StoreSchema, z.null()]).describe('Where the subscription is managed.'),
    willRenew: z.boolean(),
    periodStart: InstantSchema.nullable(),
    periodEnd: InstantSchema.nullable(),
    usage: UsageSchema,
    limits: PlanLimitsSchema,
    unlocks: z
      .array(z.object({ type: OneOffTypeSchema, personIds: z.array(z.uuid()) }))
      .describe("Paid one-off purchases. The order of a couple's ids has no meaning."),
    plans: z.array(z.object({ plan: PlanSchema, limits: PlanLimitsSchema })),
  })
  .meta({ id: 'Entitlement' });
export type EntitlementSummary = z.infer<typeof EntitlementSchema>;
