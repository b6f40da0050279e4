import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { startTestServer } from '../../test/test-server.js';
import { PalmScan } from './model.js';
import { PAGE_SIZE } from './service.js';

const { createTestUser } = await startTestServer();

async function createUserWithPerson() {
  const user = await createTestUser({ plan: 'family' });
  return { ...user, person: await user.addPerson() };
}

/** Returns the ids of the new finished scans, newest first. */
async function insertScans(userId, personId, scanCount, overrides = {}) {
  const rows = Array.from({ length: scanCount }, () => ({
    id: randomUUID(),
    userId,
    personId,
    hand: 'left',
    status: 'done',
    photoKept: false,
    analysis: { lines: [] },
    ...overrides,
  }));
  for (const row of rows) await PalmScan.create(row);
  return rows.map(({ id }) => id).reverse();
}

async function getPage(user, query = {}) {
  const { body } = await user.api.get('/scans').query(query).expect(200);
  return { ids: body.scans.map(({ id }) => id), nextCursor: body.nextCursor };
}

test('a request without parameters gets the newest page of the account', async () => {
  const user = await createUserWithPerson();
  const ids = await insertScans(user.id, user.person.id, PAGE_SIZE + 1);

  expect((await getPage(user)).ids).toEqual(ids.slice(0, PAGE_SIZE));
});

test('a cursor continues the list after its own scan has been deleted', async () => {
  const user = await createUserWithPerson();
  const ids = await insertScans(user.id, user.person.id, PAGE_SIZE + 2);
  const { nextCursor } = await getPage(user);

  await user.api.delete(`/scans/${ids[PAGE_SIZE - 1]}`).expect(204);

  expect(await getPage(user, { cursor: nextCursor })).toEqual({
    ids: ids.slice(PAGE_SIZE),
    nextCursor: null,
  });
});

test("personId lists only that person's scans", async () => {
  const user = await createUserWithPerson();
  const ids = await insertScans(user.id, user.person.id, 2);
  await insertScans(user.id, (await user.addPerson()).id, 1);

  expect((await getPage(user, { personId: user.person.id })).ids).toEqual(ids);
});

test("another user's personId lists nothing", async () => {
  const owner = await createUserWithPerson();
  await insertScans(owner.id, owner.person.id, 1);

  expect((await getPage(await createTestUser(), { personId: owner.person.id })).ids).toEqual([]);
});

test('the keptPhotos group lists only the scans that keep their photo', async () => {
  const user = await createUserWithPerson();
  const ids = await insertScans(user.id, user.person.id, 1, { photoKept: true });
  await insertScans(user.id, user.person.id, 1);

  expect((await getPage(user, { group: 'keptPhotos' })).ids).toEqual(ids);
});
