import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { buildPersonInput, startTestServer } from '../../test/test-server.js';
import { getPhotoKey } from '../photos/photo-store.js';

const { createTestUser, dependencies } = await startTestServer();

function savePerson(user, overrides, id = randomUUID()) {
  return user.api.put(`/people/${id}`).send(buildPersonInput(overrides));
}

async function listNames(user) {
  const { body } = await user.api.get('/people').expect(200);
  return body.people.map(({ name }) => name);
}

describe('PUT /people/:id', () => {
  test('returns the stored person', async () => {
    const id = randomUUID();
    const input = { isSelf: true, birthTime: null, hindiPlaceName: 'वाराणसी' };

    const { body } = await savePerson(await createTestUser(), input, id).expect(200);

    const derived = { id, timeKnown: false, birthDetailsVersion: 1 };
    expect(body).toEqual({ ...buildPersonInput(input), ...derived });
  });

  test('creates one person for parallel retries', async () => {
    const user = await createTestUser();
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => savePerson(user, { isSelf: true }, id).expect(200)));

    expect(await listNames(user)).toHaveLength(1);
  });

  test('removes stray spaces from the name', async () => {
    const person = await (await createTestUser()).addPerson({ name: '  आशा \n  देवी ' });

    expect(person.name).toBe('आशा देवी');
  });

  test.each([
    [{ birthDate: '1990-05-16' }, 2],
    [{ birthTime: null }, 2],
    [{ lat: 19.07 }, 2],
    [{ utcOffsetMinutes: 390 }, 2],
    [{ gender: 'other' }, 2],
    [{ name: 'Renamed', chartStyle: 'south' }, 1],
  ])('after changing %o, birthDetailsVersion is %i', async (change, expectedVersion) => {
    const user = await createTestUser();
    const { id } = await user.addPerson();

    const { body } = await savePerson(user, { isSelf: true, ...change }, id).expect(200);

    expect(body).toMatchObject({ ...change, birthDetailsVersion: expectedVersion });
  });

  test.each([
    ['name', 'x'.repeat(81)],
    ['name', '   '],
    ['birthDate', '1899-12-31'],
    ['birthDate', '2999-01-01'],
    ['birthDate', '1990-02-30'],
    ['birthTime', '24:00'],
    ['lat', 91],
    ['utcOffsetMinutes', 330.5],
  ])('names the field when %s is %j', async (field, value) => {
    const { body } = await savePerson(await createTestUser(), { [field]: value }).expect(400);

    expect(Object.keys(body.error.fields)).toEqual([field]);
  });
});

describe('the account holder', () => {
  const childBirthDate = `${new Date().getFullYear() - 10}-01-01`;

  test('must be an adult', async () => {
    const input = { isSelf: true, birthDate: childBirthDate };

    const { body } = await savePerson(await createTestUser(), input);

    expect(body.error.code).toBe('selfUnderage');
  });

  test('can add a child, who is listed after them', async () => {
    const user = await createTestUser();
    await user.addPerson({ name: 'Parent' });

    await user.addPerson({ name: 'Child', birthDate: childBirthDate });

    expect(await listNames(user)).toEqual(['Parent', 'Child']);
  });

  test('must be the first person', async () => {
    const { body } = await savePerson(await createTestUser(), { isSelf: false });

    expect(body.error.code).toBe('selfRequired');
  });

  test('exists only once', async () => {
    const user = await createTestUser();
    await user.addPerson();

    const { body } = await savePerson(user, { isSelf: true });

    expect(body.error.code).toBe('selfAlreadyExists');
  });

  test('cannot be deleted', async () => {
    const user = await createTestUser();
    const { id } = await user.addPerson();

    const { body } = await user.api.delete(`/people/${id}`);

    expect(body.error.code).toBe('selfRequired');
  });
});

describe('the people limit', () => {
  test.each([
    ['free', 2],
    ['premium', 5],
    ['premiumPlus', 10],
    ['family', 10],
  ])('on %s is %i', async (plan, limit) => {
    const user = await createTestUser({ plan });
    for (let index = 0; index < limit; index += 1) await user.addPerson();

    const { body } = await savePerson(user).expect(402);

    expect(body.error).toMatchObject({ code: 'planLimitReached', feature: 'people' });
  });

  test('leaves every person visible and editable after a plan ends', async () => {
    const user = await createTestUser({ plan: 'premium' });
    await user.addPerson({ name: 'First' });
    await user.addPerson({ name: 'Second' });
    const { id } = await user.addPerson();
    await user.setEntitlement({ plan: 'free' });

    await savePerson(user, { name: 'Third' }, id).expect(200);

    expect(await listNames(user)).toEqual(['First', 'Second', 'Third']);
  });
});

describe('DELETE /people/:id', () => {
  test("removes the person's photos and no others", async () => {
    const user = await createTestUser();
    const people = [await user.addPerson(), await user.addPerson()];
    const keys = people.map(({ id }) => getPhotoKey({ id, userId: user.id }, randomUUID()));
    for (const key of keys) await dependencies.photoStore.put(key, Buffer.from('photo'));

    await user.api.delete(`/people/${people[1].id}`).expect(204);

    expect(await dependencies.photoStore.list(user.id)).toEqual([keys[0]]);
  });

  test('can be retried', async () => {
    const user = await createTestUser();
    await user.addPerson({ name: 'Self' });
    const { id } = await user.addPerson();

    await user.api.delete(`/people/${id}`).expect(204);
    await user.api.delete(`/people/${id}`).expect(204);

    expect(await listNames(user)).toEqual(['Self']);
  });
});
