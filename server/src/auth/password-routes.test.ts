import { describe, expect, test } from 'vitest';

import { createTestEmail, startTestServer } from '../../test/test-server.js';
import { User } from '../account/model.js';

const { api, inbox, createTestUser } = await startTestServer();

const PASSWORD = 'first password';
const NEW_PASSWORD = 'second password';

async function createUserWithPassword(password = PASSWORD) {
  const user = await createTestUser();
  await user.api.put('/me/password').send({ password }).expect(200);
  return user;
}

function signIn(email, password) {
  return api.post('/auth/password').send({ email, password });
}

async function resetPassword(email) {
  await api.post('/auth/reset').send({ email, language: 'en' }).expect(204);
  const { code } = inbox.listMessages(email)[0];
  const body = { email, code, password: NEW_PASSWORD, language: 'en', ageConfirmed: true };
  return api.post('/auth/reset/confirm').send(body);
}

describe('password sign-in', () => {
  test('returns a session of the account', async () => {
    const { id, email } = await createUserWithPassword();

    const { body } = await signIn(email, PASSWORD).expect(200);

    expect(body.user).toMatchObject({ id, hasPassword: true });
  });

  test('accepts either encoding of a Devanagari letter with a nukta', async () => {
    const { email } = await createUserWithPassword('password\u095B');

    await signIn(email, 'password\u091C\u093C').expect(200);
  });

  test('answers alike for an incorrect password, no password and no account', async () => {
    const users = [await createUserWithPassword(), await createTestUser()];
    const { body } = await signIn(createTestEmail(), 'incorrect').expect(422);

    for (const { email } of users) await signIn(email, 'incorrect').expect(422, body);
  });

  test('is refused after ten incorrect attempts', async () => {
    const { email } = await createUserWithPassword();
    await Promise.all(Array.from({ length: 10 }, () => signIn(email, 'incorrect').expect(422)));

    await signIn(email, PASSWORD).expect(429);
  });
});

describe('setting a password', () => {
  test('stores an Argon2id hash', async () => {
    const { id } = await createUserWithPassword();

    expect((await User.findByPk(id)).passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  test('needs eight characters', async () => {
    const user = await createTestUser();

    await user.api.put('/me/password').send({ password: '1234567' }).expect(400);
  });

  test('needs the current password when there is one', async () => {
    const user = await createUserWithPassword();

    await user.api.put('/me/password').send({ password: NEW_PASSWORD }).expect(422);
  });

  test('ends only the other sessions', async () => {
    const phone = await createUserWithPassword();
    const tablet = await createTestUser({ email: phone.email });

    const body = { password: NEW_PASSWORD, currentPassword: PASSWORD };
    await phone.api.put('/me/password').send(body).expect(200);

    await phone.api.get('/me').expect(200);
    await tablet.api.get('/me').expect(401);
  });
});

describe('a password reset', () => {
  test('replaces the password', async () => {
    const { email } = await createUserWithPassword();

    await resetPassword(email);

    await signIn(email, PASSWORD).expect(422);
    await signIn(email, NEW_PASSWORD).expect(200);
  });

  test('ends the existing sessions', async () => {
    const user = await createUserWithPassword();

    await resetPassword(user.email);

    await user.api.get('/me').expect(401);
  });

  test('changes nothing without the code', async () => {
    const { email } = await createUserWithPassword();
    const body = { email, code: '123456', password: NEW_PASSWORD };

    await api
      .post('/auth/reset/confirm')
      .send({ ...body, language: 'en', ageConfirmed: true })
      .expect(422);

    await signIn(email, PASSWORD).expect(200);
  });

  test('works alike for an address without an account', async () => {
    const { status } = await resetPassword(createTestEmail());

    expect(status).toBe(200);
  });
});
