import { randomUUID } from 'node:crypto';

import type { Transaction } from 'sequelize';
import { z } from 'zod';

import { findOrCreateUser } from '../src/account/users.js';
import { EmailSchema, SignInResultSchema } from '../src/auth/schemas.js';
import { createSession } from '../src/auth/sessions.js';
import { OneOffPurchase } from '../src/billing/models.js';
import { PlanSchema, type Plan } from '../src/entitlements/plans.js';
import { EntitlementSchema, UsageSchema } from '../src/entitlements/schemas.js';
import {
  getActivePlan,
  getEntitlement,
  getQuestionCounter,
  setPlan,
  summarizeEntitlement,
} from '../src/entitlements/service.js';
import { definePublicRoute, defineRoute } from '../src/http/define-route.js';
import { LanguageSchema } from '../src/http/schemas.js';
import { DAY_MS, getInstantFromNow } from '../src/time.js';

function grantPlan(userId: string, plan: Plan, transaction: Transaction): Promise<void> {
  const period = { periodStart: new Date(), periodEnd: getInstantFromNow(30 * DAY_MS) };
  return setPlan(userId, { plan, store: null, willRenew: true, ...period }, transaction);
}

export const devAccountRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/dev/sessions',
    operationId: 'createDevSession',
    summary: 'Sign in as any address, without a code',
    body: z.object({
      email: EmailSchema,
      plan: PlanSchema.optional(),
      language: LanguageSchema.default('en'),
    }),
    response: SignInResultSchema,
    handler: ({ body: { email, plan, language }, dependencies }) =>
      dependencies.sequelize.transaction(async (transaction) => {
        const user = await findOrCreateUser({ email, language, provider: 'email' }, transaction);
        if (plan) await grantPlan(user.id, plan, transaction);
        return createSession(user, transaction);
      }),
  }),

  defineRoute({
    method: 'put',
    path: '/dev/entitlement',
    operationId: 'setDevEntitlement',
    summary: "Set the caller's plan and usage, and add unlocks, without a purchase",
    body: z.object({
      plan: PlanSchema.optional(),
      usage: UsageSchema.omit({ people: true }).partial().default({}),
      unlocks: EntitlementSchema.shape.unlocks.default([]),
    }),
    response: EntitlementSchema,
    async handler({ user: { id: userId }, body: { plan, usage, unlocks }, dependencies }) {
      await dependencies.sequelize.transaction(async (transaction) => {
        if (plan) await grantPlan(userId, plan, transaction);

        const entitlement = await getEntitlement(userId, transaction);
        await entitlement.update(
          {
            [getQuestionCounter(getActivePlan(entitlement))]: usage.questions,
            palmScansUsed: usage.palmScans,
            readingsUsed: usage.readings,
            compatibilityReportsUsed: usage.compatibilityReports,
          },
          { transaction },
        );
        await OneOffPurchase.bulkCreate(
          unlocks.map((unlock) => ({ ...unlock, id: randomUUID(), userId, status: 'paid' })),
          { transaction },
        );
      });
      return summarizeEntitlement(userId, dependencies);
    },
  }),
];
