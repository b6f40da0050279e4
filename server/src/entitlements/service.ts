import type { InferAttributes, Transaction } from 'sequelize';

import { createDeletedAccountError } from '../account/users.js';
import type { StoreName } from '../billing/products.js';
import { defineBatchedQuery, formatColumnList } from '../database/batched-query.js';
import type { Dependencies } from '../dependencies.js';
import { HOUR_MS } from '../time.js';
import { Entitlement } from './model.js';
import { PLAN_LIMITS, PlanSchema, type Plan } from './plans.js';
import type { EntitlementSummary } from './schemas.js';

/** A renewal reaches the server some minutes after the period ends. */
const RENEWAL_LEEWAY_MS = HOUR_MS;

export interface PlanGrant {
  plan: Plan;
  store: StoreName | null;
  willRenew: boolean;
  periodStart: Date | null;
  periodEnd: Date | null;
}

export function getActivePlan({ plan, periodEnd, willRenew }: PlanGrant): Plan {
  const leewayMs = willRenew ? RENEWAL_LEEWAY_MS : 0;
  return periodEnd && Date.now() < periodEnd.getTime() + leewayMs ? plan : 'free';
}

export function getQuestionCounter(plan: Plan) {
  return plan === 'free' ? 'freeQuestionsUsed' : 'questionsUsed';
}

export async function getEntitlement(userId: string, transaction?: Transaction) {
  const entitlement = await Entitlement.findByPk(userId, { transaction });
  if (!entitlement) throw createDeletedAccountError();
  return entitlement;
}

/** Sets the plan; null ends it. The period's counters reset only when periodStart advances. */
export async function setPlan(
  userId: string,
  grant: PlanGrant | null,
  transaction: Transaction,
): Promise<void> {
  const entitlement = await getEntitlement(userId, transaction);
  if (!grant) {
    await entitlement.update({ plan: 'free', willRenew: false }, { transaction });
    return;
  }

  const { plan, store, willRenew, periodStart, periodEnd } = grant;
  const isNewPeriod = Number(periodStart) > Number(entitlement.periodStart);
  const reset = { periodStart, questionsUsed: 0, readingsUsed: 0, compatibilityReportsUsed: 0 };
  await Entitlement.update(
    { plan, store, willRenew, periodEnd, ...(isNewPeriod && reset) },
    { where: { userId }, transaction },
  );
}

const selectSummary = defineBatchedQuery<
  InferAttributes<Entitlement> & { peopleCount: number; unlocks: EntitlementSummary['unlocks'] }
>(
  'selectEntitlementSummary',
  () => `
    SELECT ${formatColumnList(Entitlement)}, user_id AS "batchKey",
      (SELECT count(*)::integer FROM people WHERE user_id = entitlements.user_id) AS "peopleCount",
      ARRAY(
        SELECT json_build_object('type', type, 'personIds', person_ids) FROM one_off_purchases
        WHERE user_id = entitlements.user_id AND status = 'paid' ORDER BY created_at
      ) AS unlocks
    FROM entitlements WHERE user_id = ANY($1)`,
);

export async function summarizeEntitlement(
  userId: string,
  { sequelize }: Dependencies,
): Promise<EntitlementSummary> {
  const [entitlement] = await selectSummary(sequelize, userId);
  if (!entitlement) throw createDeletedAccountError();

  const plan = getActivePlan(entitlement);
  const paid = plan === 'free' ? null : entitlement;

  return {
    plan,
    store: paid?.store ?? null,
    willRenew: paid?.willRenew ?? false,
    periodStart: paid?.periodStart ?? null,
    periodEnd: paid?.periodEnd ?? null,
    usage: {
      people: entitlement.peopleCount,
      questions: entitlement[getQuestionCounter(plan)],
      // Scans made under a plan that has ended can exceed the free limit.
      palmScans: Math.min(entitlement.palmScansUsed, PLAN_LIMITS[plan].palmScans ?? Infinity),
      readings: paid?.readingsUsed ?? 0,
      compatibilityReports: paid?.compatibilityReportsUsed ?? 0,
    },
    limits: PLAN_LIMITS[plan],
    unlocks: entitlement.unlocks,
    plans: PlanSchema.options.map((option) => ({ plan: option, limits: PLAN_LIMITS[option] })),
  };
}
