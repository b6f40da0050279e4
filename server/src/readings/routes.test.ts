import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { computeMatch } from '../../../lib/jyotish/match/match';
import { buildMatchSnapshot } from '../../../lib/jyotish/snapshot';
import { chartPerson } from '../../test/seeded-charts.js';
import { createSeededPalms } from '../../test/seeded-palms.js';
import { advanceClock, buildPersonInput, startTestServer } from '../../test/test-server.js';
import { PalmScan } from '../scans/model.js';
import { DAY_MS } from '../time.js';
import { Reading } from './model.js';

const { createTestUser } = await startTestServer();

async function createHousehold(plan) {
  const user = await createTestUser({ plan });
  const self = await user.addPerson({ name: 'Asha Verma' });
  const other = await user.addPerson({
    name: 'Rohan Mehta',
    gender: 'male',
    birthDate: '1988-11-02',
  });

  const save = (kind, person = self, id = randomUUID()) =>
    user.api.put(`/readings/${id}`).send({ kind, person: chartPerson(person).input });

  function saveCompatibility(bridePerson = self, groomPerson = other) {
    const [bride, groom] = [chartPerson(bridePerson), chartPerson(groomPerson)];
    const match = buildMatchSnapshot(computeMatch({ bride: bride.chart, groom: groom.chart }));
    return user.api
      .put(`/readings/${randomUUID()}`)
      .send({ kind: 'compatibility', person: bride.input, partner: groom.input, match });
  }

  async function editBirthTime() {
    const input = buildPersonInput({ isSelf: true, birthTime: '18:00' });
    return (await user.api.put(`/people/${self.id}`).send(input).expect(200)).body;
  }

  const getUsage = async () => (await user.getEntitlement()).usage;
  return { user, self, other, save, saveCompatibility, editBirthTime, getUsage };
}

describe('the plan table', () => {
  test('the daily reading is free', async () => {
    const { save } = await createHousehold('free');
    await save('daily').expect(200);
  });

  test.each(['natal', 'weekly', 'yearAhead'])(
    'the %s reading is refused on the free plan',
    async (kind) => {
      const { save } = await createHousehold('free');
      expect((await save(kind).expect(402)).body.error.feature).toBe('ownReadings');
    },
  );

  test.each(['natal', 'weekly', 'yearAhead'])(
    "Premium includes the holder's %s reading",
    async (kind) => {
      const { save } = await createHousehold('premium');
      expect((await save(kind).expect(200)).body.kind).toBe(kind);
    },
  );

  test('Premium does not include readings for an added person', async () => {
    const { save, other } = await createHousehold('premium');
    expect((await save('natal', other).expect(402)).body.error.feature).toBe('addedPersonReadings');
  });

  test('a bought match unlocks the report on the free plan', async () => {
    const { user, self, other, saveCompatibility } = await createHousehold('free');
    await saveCompatibility().expect(402);
    await user.setEntitlement({
      unlocks: [{ type: 'kundliMatch', personIds: [other.id, self.id] }],
    });
    expect((await saveCompatibility().expect(200)).body.headline.en).toBe('Asha and Rohan');
  });

  test('a child gets no compatibility report', async () => {
    const { user, self, saveCompatibility } = await createHousehold('family');
    const child = await user.addPerson({ birthDate: `${new Date().getFullYear() - 10}-01-01` });
    expect((await saveCompatibility(self, child)).body.error.code).toBe('personUnderage');
  });

  test('a saved reading still opens after the plan ends', async () => {
    const { user, save } = await createHousehold('premium');
    const { body } = await save('natal');
    await user.setEntitlement({ plan: 'free' });
    await user.api.get(`/readings/${body.id}`).expect(200, body);
  });
});

describe('charging', () => {
  test('a retried request is charged once', async () => {
    const { save, other, getUsage } = await createHousehold('family');
    const id = randomUUID();
    await save('natal', other, id).expect(200);
    await save('natal', other, id).expect(200);
    expect((await getUsage()).readings).toBe(1);
  });

  test('parallel requests for one reading are charged once', async () => {
    const { save, other, getUsage } = await createHousehold('family');
    await Promise.all([1, 2, 3].map(() => save('weekly', other).expect(200)));
    expect((await getUsage()).readings).toBe(1);
  });

  test("a couple's report is the same one in either order", async () => {
    const { self, other, saveCompatibility } = await createHousehold('premium');
    const { body } = await saveCompatibility(self, other);
    expect((await saveCompatibility(other, self)).body.id).toBe(body.id);
  });

  test.each([
    [6, true],
    [7, false],
  ])('after %i days the weekly reading is still the saved one: %s', async (dayCount, isSame) => {
    const { save } = await createHousehold('premium');
    const { body } = await save('weekly');
    advanceClock(dayCount * DAY_MS);
    expect((await save('weekly').expect(200)).body.id === body.id).toBe(isSame);
  });
});

describe('after a palm scan', () => {
  const [{ analysis }] = createSeededPalms(1);

  /** A Family household whose added person has a reading of `kind`, and then a scan. */
  async function scanAfterReading(kind) {
    const household = await createHousehold('family');
    const { user, other, save } = household;
    const { body: earlier } = await save(kind, other).expect(200);
    const scan = { userId: user.id, personId: other.id, hand: 'left', photoKept: false, analysis };
    const { id: scanId } = await PalmScan.create({ ...scan, id: randomUUID(), status: 'done' });
    const saveAgain = async () => (await save(kind, other).expect(200)).body;
    return { ...household, earlier, scanId, saveAgain };
  }

  test('the natal reading is written again and cites the scan', async () => {
    const { scanId, saveAgain } = await scanAfterReading('natal');

    expect(JSON.stringify(await saveAgain())).toContain(scanId);
  });

  test('the new natal reading is not charged', async () => {
    const { saveAgain, getUsage } = await scanAfterReading('natal');

    await saveAgain();

    expect((await getUsage()).readings).toBe(1);
  });

  test('the new natal reading is written only once', async () => {
    const { saveAgain } = await scanAfterReading('natal');

    expect((await saveAgain()).id).toBe((await saveAgain()).id);
  });

  test('the earlier natal reading is unchanged', async () => {
    const { user, earlier, saveAgain } = await scanAfterReading('natal');

    await saveAgain();

    expect((await user.api.get(`/readings/${earlier.id}`)).body).toEqual(earlier);
  });

  test('a weekly reading, which does not use the palm, stays current', async () => {
    const { earlier, saveAgain } = await scanAfterReading('weekly');

    expect((await saveAgain()).id).toBe(earlier.id);
  });
});

describe('birth details', () => {
  test('an edit gives a new reading and keeps the earlier one', async () => {
    const { user, save, editBirthTime } = await createHousehold('premium');
    await save('natal');
    await save('natal', await editBirthTime());
    const { readings } = (await user.api.get('/readings')).body;
    expect(readings.map(({ birthDetailsVersion }) => birthDetailsVersion)).toEqual([2, 1]);
  });

  test('a snapshot of earlier details is refused', async () => {
    const { self, save, editBirthTime } = await createHousehold('premium');
    await editBirthTime();
    await save('natal', self).expect(409);
  });

  test("deleting the partner deletes the couple's report", async () => {
    const { user, other, saveCompatibility } = await createHousehold('premium');
    const { body } = await saveCompatibility();
    await user.api.delete(`/people/${other.id}`);
    await user.api.get(`/readings/${body.id}`).expect(404);
  });
});

test('a snapshot of another day is refused', async () => {
  const { user, self } = await createHousehold('free');
  const person = chartPerson(self, '2020-01-01').input;
  const { body } = await user.api.put(`/readings/${randomUUID()}`).send({ kind: 'daily', person });
  expect(body.error.code).toBe('dateIncorrect');
});

describe('the list', () => {
  test('keeps daily readings apart from the rest', async () => {
    const { user, save } = await createHousehold('premium');
    await save('daily');
    await save('natal');
    const { readings } = (await user.api.get('/readings')).body;
    expect(readings.map(({ kind }) => kind)).toEqual(['natal']);
  });

  test('pages through 1,000 readings, each once and newest first', async () => {
    const { user, save } = await createHousehold('free');
    const { body: first } = await save('daily');
    const copies = Array.from({ length: 999 }, () => ({
      ...first,
      id: randomUUID(),
      userId: user.id,
    }));
    await Reading.bulkCreate(copies, { fields: Object.keys(copies[0]) });

    const ids = [];
    let cursor;
    do {
      const { body } = await user.api
        .get('/readings')
        .query({ group: 'daily', cursor })
        .expect(200);
      ids.push(...body.readings.map(({ id }) => id));
      cursor = body.nextCursor;
    } while (cursor);
    expect(ids).toEqual([first, ...copies].map(({ id }) => id).reverse());
  });
});
