import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { describe, expect, test, vi } from 'vitest';

import { downloadExport, unzipExport } from '../../test/export-archive.js';
import { startTestServer } from '../../test/test-server.js';
import { removeOrphanedPhotosJob } from '../photos/jobs.js';
import { getPhotoKey } from '../photos/photo-store.js';
import { isExportRunning } from './deletion.js';
import { createExport } from './export.js';

const { api, baseUrl, inbox, createClient, createTestUser, dependencies } = await startTestServer();
const { photoStore } = dependencies;

async function createUserWithPhotos(photoCount, photo = randomBytes(100)) {
  const user = await createTestUser();
  const person = { ...(await user.addPerson({ name: 'आशा' })), userId: user.id };
  for (let index = 0; index < photoCount; index += 1) {
    await photoStore.put(getPhotoKey(person, randomUUID()), photo);
  }
  return user;
}

describe('PATCH /me', () => {
  test('changes only the given field', async () => {
    const user = await createTestUser();
    await user.api.patch('/me').send({ homeCityId: '1253405' }).expect(200);

    await user.api.patch('/me').send({ language: 'hi' }).expect(200);

    const { body } = await user.api.get('/me');
    expect(body).toMatchObject({ language: 'hi', homeCityId: '1253405' });
  });

  test('ignores fields that the user may not change', async () => {
    const user = await createTestUser();

    const { body } = await user.api.patch('/me').send({ email: 'other@example.com' }).expect(200);

    expect(body.email).toBe(user.email);
  });
});

describe('GET /export', () => {
  test("holds the user's rows and photos, and nobody else's", async () => {
    const photo = randomBytes(100);
    const user = await createUserWithPhotos(1, photo);
    await createUserWithPhotos(1);

    const { tables, photos } = await downloadExport(user);

    expect(tables.users).toMatchObject([{ email: user.email }]);
    expect(tables.people).toMatchObject([{ name: 'आशा', birthDate: '1990-05-15' }]);
    expect(photos).toEqual([photo]);
  });

  test('holds no credentials', async () => {
    const user = await createTestUser();
    await user.api.put('/me/password').send({ password: 'a long password' }).expect(200);

    const { tables } = await downloadExport(user);

    expect(JSON.stringify(tables)).not.toMatch(/argon2|hash/i);
  });

  test('releases its lease when the client disconnects', async () => {
    const user = await createUserWithPhotos(8, randomBytes(4_000_000));
    const headers = { Authorization: `Bearer ${user.token}` };
    const response = await fetch(`${baseUrl}/export`, { headers });

    await response.body.cancel();

    await expect.poll(() => isExportRunning(user.id), { timeout: 10_000 }).toBe(false);
  });

  test('breaks the connection when a photo cannot be read', async () => {
    const user = await createUserWithPhotos(1);
    vi.spyOn(photoStore, 'read').mockRejectedValueOnce(new Error('I/O failure'));

    await expect(user.api.get('/export').responseType('blob')).rejects.toThrow();
  });
});

describe('DELETE /me', () => {
  test('ends every session at once', async () => {
    const phone = await createTestUser();
    const tablet = await createTestUser({ email: phone.email });

    await phone.api.delete('/me').expect(200);

    await tablet.api.get('/me').expect(401);
  });

  test('removes the photos', async () => {
    const user = await createUserWithPhotos(2);

    await user.api.delete('/me').expect(200);

    expect(await photoStore.list(user.id)).toEqual([]);
  });

  test('lets the same address start a fresh, empty account', async () => {
    const { id, email, api: client } = await createUserWithPhotos(0);
    await client.delete('/me').expect(200);

    await api.post('/auth/email/start').send({ email, language: 'en' }).expect(204);
    const { code } = inbox.listMessages(email)[0];
    const signIn = { email, code, language: 'en', ageConfirmed: true };
    const { body } = await api.post('/auth/email/verify').send(signIn).expect(200);

    expect(body.user.id).not.toBe(id);
    await createClient(body.token).get('/people').expect(200, { people: [] });
  });

  test('lets a running export finish before the photos are removed', async () => {
    const user = await createUserWithPhotos(4, randomBytes(2_000_000));
    const unreadExport = await createExport(user.id, dependencies);

    await user.api.delete('/me').expect(200);
    await removeOrphanedPhotosJob.run(dependencies);

    expect(unzipExport(await buffer(unreadExport)).photos).toHaveLength(4);
    await expect.poll(() => photoStore.list(user.id), { timeout: 10_000 }).toEqual([]);
  });

  test('leaves photos that it failed to remove to the daily job', async () => {
    const [deleted, kept] = [await createUserWithPhotos(1), await createUserWithPhotos(1)];
    vi.spyOn(photoStore, 'remove').mockRejectedValueOnce(new Error('I/O failure'));
    await deleted.api.delete('/me').expect(200);

    await removeOrphanedPhotosJob.run(dependencies);

    expect(await photoStore.list(deleted.id)).toEqual([]);
    expect(await photoStore.list(kept.id)).toHaveLength(1);
  });
});
