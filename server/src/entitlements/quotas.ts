/**
 * Every plan check. Each throws planLimitReached (402) with the blocked feature. Call a `consume`
 * function in the transaction that stores the result, so that a failure costs nothing.
 */
import { literal, Op, type Transaction } from 'sequelize';

import { OneOffPurchase } from '../billing/models.js';
import type { OneOffType } from '../billing/products.js';
import { ApiError } from '../http/errors.js';
import type { Person } from '../people/model.js';
import { Entitlement } from './model.js';
import { PLAN_LIMITS, type Feature } from './plans.js';
import { getActivePlan, getEntitlement, getQuestionCounter } from './service.js';

type ReadingKind = 'daily' | 'weekly' | 'natal' | 'palm' | 'combined' | 'yearAhead';
type Counter = Extract<keyof Entitlement, `${string}Used`>;
type Subject = Pick<Person, 'id' | 'userId' | 'isSelf'>;

function createLimitError(feature: Feature): ApiError {
  return new ApiError('planLimitReached', `The plan allows no more ${feature}.`, { feature });
}

async function getPlanState(userId: string, transaction?: Transaction) {
  const entitlement = await getEntitlement(userId, transaction);
  const plan = getActivePlan(entitlement);
  return { entitlement, plan, limits: PLAN_LIMITS[plan] };
}

/** One conditional UPDATE, so parallel requests cannot pass `limit`. A null `limit` is unlimited. */
async function incrementBelowLimit(
  userId: string,
  counter: Counter,
  limit: number | null,
  transaction: Transaction,
): Promise<boolean> {
  const column = Entitlement.getAttributes()[counter].field;
  const [rowCount] = await Entitlement.update(
    { [counter]: literal(`${column} + 1`) },
    { where: { userId, ...(limit !== null && { [counter]: { [Op.lt]: limit } }) }, transaction },
  );
  return rowCount === 1;
}

/** Whether a paid one-off purchase names all of `personIds`, in any order. */
export async function hasUnlock(
  userId: string,
  type: OneOffType,
  personIds: string[],
  transaction?: Transaction,
): Promise<boolean> {
  const where = { userId, type, status: 'paid', personIds: { [Op.contains]: personIds } };
  return (await OneOffPurchase.count({ where, transaction })) > 0;
}

/** The caller holds lockUser from counting `peopleCount` until it has added the person. */
export async function assertPersonAllowed(
  userId: string,
  peopleCount: number,
  transaction: Transaction,
): Promise<void> {
  const { limits } = await getPlanState(userId, transaction);
  if (peopleCount >= limits.people) throw createLimitError('people');
}

export async function consumeQuestionQuota(userId: string, transaction: Transaction) {
  const { plan, limits } = await getPlanState(userId, transaction);
  const counter = getQuestionCounter(plan);
  if (!(await incrementBelowLimit(userId, counter, limits.questions, transaction))) {
    throw createLimitError('questions');
  }
}

/** Charges nothing. It refuses early, before a photo is uploaded or analyzed. */
export async function assertPalmScanAllowed(person: Subject, transaction?: Transaction) {
  const { entitlement, limits } = await getPlanState(person.userId, transaction);
  if (limits.palmScans === null || entitlement.palmScansUsed < limits.palmScans) return;
  if (!(await hasUnlock(person.userId, 'handStars', [person.id], transaction))) {
    throw createLimitError('palmScans');
  }
}

export async function consumePalmScanQuota({ id, userId }: Subject, transaction: Transaction) {
  if (await hasUnlock(userId, 'handStars', [id], transaction)) return;

  const { limits } = await getPlanState(userId, transaction);
  if (!(await incrementBelowLimit(userId, 'palmScansUsed', limits.palmScans, transaction))) {
    throw createLimitError('palmScans');
  }
}

/** For a new reading only: reopening or translating a saved one costs nothing. */
export async function consumeReadingQuota(
  { id, userId, isSelf }: Subject,
  kind: ReadingKind,
  transaction: Transaction,
) {
  // The daily reading is free, and the palm reading is paid for by its scan.
  if (kind === 'daily' || kind === 'palm') return;
  if (kind === 'combined' && (await hasUnlock(userId, 'handStars', [id], transaction))) return;

  const { limits } = await getPlanState(userId, transaction);
  if (isSelf) {
    if (!limits.ownReadings) throw createLimitError('ownReadings');
  } else if (!(await incrementBelowLimit(userId, 'readingsUsed', limits.readings, transaction))) {
    throw createLimitError('addedPersonReadings');
  }
}

/** Uses the couple's unlock, else the period's report, else one of the period's readings. */
export async function consumeCompatibilityQuota(
  userId: string,
  personIds: [string, string],
  transaction: Transaction,
) {
  if (await hasUnlock(userId, 'kundliMatch', personIds, transaction)) return;

  const { compatibilityReports, readings } = (await getPlanState(userId, transaction)).limits;
  const isCharged =
    (await incrementBelowLimit(
      userId,
      'compatibilityReportsUsed',
      compatibilityReports,
      transaction,
    )) || (await incrementBelowLimit(userId, 'readingsUsed', readings, transaction));
  if (!isCharged) throw createLimitError('compatibilityReports');
}
