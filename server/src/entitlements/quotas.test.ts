import { describe, expect, test } from 'vitest';

import { advanceClock, startTestServer } from '../../test/test-server.js';
import { DAY_MS } from '../time.js';
import {
  assertPalmScanAllowed,
  consumeCompatibilityQuota,
  consumePalmScanQuota,
  consumeQuestionQuota,
  consumeReadingQuota,
} from './quotas.js';

const { createTestUser, dependencies } = await startTestServer();
const { sequelize } = dependencies;

async function createCouple(plan) {
  const user = await createTestUser({ plan });
  const self = { ...(await user.addPerson()), userId: user.id };
  const partner = { ...(await user.addPerson()), userId: user.id };
  return { user, self, partner };
}

/** 'allowed', or the feature that the plan blocks. */
function tryConsume(consume, ...parameters) {
  return sequelize
    .transaction((transaction) => consume(...parameters, transaction))
    .then(
      () => 'allowed',
      (error) => error.details.feature,
    );
}

async function countAllowed(attemptCount, ...call) {
  const results = await Promise.all(
    Array.from({ length: attemptCount }, () => tryConsume(...call)),
  );
  return results.filter((result) => result === 'allowed').length;
}

describe('questions', () => {
  test.each([
    ['free', 5],
    ['premium', 30],
    ['premiumPlus', 75],
    ['family', 75],
  ])('on %s, exactly %i of 80 parallel attempts are allowed', async (plan, limit) => {
    const user = await createTestUser({ plan });

    expect(await countAllowed(80, consumeQuestionQuota, user.id)).toBe(limit);
  });

  test('cost nothing when the transaction fails', async () => {
    const user = await createTestUser();
    const transaction = await sequelize.transaction();
    await consumeQuestionQuota(user.id, transaction);

    await transaction.rollback();

    expect((await user.getEntitlement()).usage.questions).toBe(0);
  });

  test('used on the free plan stay used after a paid plan ends', async () => {
    const user = await createTestUser();
    await user.setEntitlement({ usage: { questions: 5 } });
    await user.setEntitlement({ plan: 'premium' });
    expect(await tryConsume(consumeQuestionQuota, user.id)).toBe('allowed');

    advanceClock(31 * DAY_MS);

    expect(await tryConsume(consumeQuestionQuota, user.id)).toBe('questions');
  });
});

describe('palm scans', () => {
  test('of a plan that has ended are reported as the one free scan', async () => {
    const user = await createTestUser({ plan: 'premium' });
    await user.setEntitlement({ usage: { palmScans: 7 } });
    advanceClock(40 * DAY_MS);

    expect(await user.getEntitlement()).toMatchObject({ plan: 'free', usage: { palmScans: 1 } });
  });

  test.each([
    ['free', 1],
    ['premium', 10],
  ])('on %s, %i of 10 are allowed', async (plan, expectedCount) => {
    const { partner } = await createCouple(plan);

    expect(await countAllowed(10, consumePalmScanQuota, partner)).toBe(expectedCount);
  });

  test('are refused in advance once the free one is used', async () => {
    const { user, self } = await createCouple('free');
    await user.setEntitlement({ usage: { palmScans: 1 } });

    expect(await tryConsume(assertPalmScanAllowed, self)).toBe('palmScans');
  });

  test('are included in handStars for its person only', async () => {
    const { user, self, partner } = await createCouple('free');
    const unlocks = [{ type: 'handStars', personIds: [partner.id] }];
    await user.setEntitlement({ usage: { palmScans: 1 }, unlocks });

    expect(await tryConsume(consumePalmScanQuota, partner)).toBe('allowed');
    expect(await tryConsume(consumePalmScanQuota, self)).toBe('palmScans');
  });
});

describe('readings', () => {
  test.each([
    ['free', 'daily', 'partner', 'allowed'],
    ['free', 'palm', 'self', 'allowed'],
    ['free', 'natal', 'self', 'ownReadings'],
    ['premium', 'weekly', 'self', 'allowed'],
    ['premiumPlus', 'yearAhead', 'partner', 'addedPersonReadings'],
  ])('on %s, a %s reading for %s gives %s', async (plan, kind, role, expected) => {
    const couple = await createCouple(plan);

    expect(await tryConsume(consumeReadingQuota, couple[role], kind)).toBe(expected);
  });

  test('for added people are limited to 20 on the family plan', async () => {
    const { partner } = await createCouple('family');

    expect(await countAllowed(50, consumeReadingQuota, partner, 'natal')).toBe(20);
  });

  test('are unlocked by handStars only when combined', async () => {
    const { user, self } = await createCouple('free');
    await user.setEntitlement({ unlocks: [{ type: 'handStars', personIds: [self.id] }] });

    expect(await tryConsume(consumeReadingQuota, self, 'combined')).toBe('allowed');
    expect(await tryConsume(consumeReadingQuota, self, 'natal')).toBe('ownReadings');
  });
});

describe('compatibility reports', () => {
  test.each([
    ['free', 0],
    ['premium', 1],
    ['family', 21],
  ])('on %s, %i are allowed', async (plan, expectedCount) => {
    const { user, self, partner } = await createCouple(plan);

    const count = await countAllowed(25, consumeCompatibilityQuota, user.id, [self.id, partner.id]);

    expect(count).toBe(expectedCount);
  });

  test('are unlocked by kundliMatch in either order', async () => {
    const { user, self, partner } = await createCouple('free');
    const personIds = [self.id, partner.id];
    await user.setEntitlement({ unlocks: [{ type: 'kundliMatch', personIds }] });

    const result = await tryConsume(consumeCompatibilityQuota, user.id, personIds.toReversed());

    expect(result).toBe('allowed');
  });
});
