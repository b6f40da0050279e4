import { createHash, randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createTestEmail, startTestServer } from '../../test/test-server.js';
import { Identity } from './models.js';

const { api, inbox, providers, createClient, createTestUser } = await startTestServer();
const { identity } = providers;

const createGmailAddress = () => `${randomUUID()}@gmail.com`;

async function buildSignIn(provider, claims = {}) {
  const nonce = randomUUID();
  const idToken = await identity.signIdToken(provider, {
    sub: randomUUID(),
    email: createGmailAddress(),
    email_verified: true,
    nonce: createHash('sha256').update(nonce).digest('hex'),
    ...claims,
  });
  const authorizationCode = identity.createAuthorizationCode();
  return { idToken, nonce, authorizationCode, language: 'en', ageConfirmed: true };
}

async function postSignIn(provider, body) {
  return (await api.post(`/auth/${provider}`).send(body)).body;
}

async function signIn(provider, claims) {
  return postSignIn(provider, await buildSignIn(provider, claims));
}

describe.each(['google', 'apple'])('signing in with %s', (provider) => {
  test('creates an account', async () => {
    const email = createGmailAddress();

    const { user } = await signIn(provider, { email });

    expect(user).toMatchObject({ email, provider });
  });

  test('finds the account by subject after the address changes', async () => {
    const sub = randomUUID();
    const first = await signIn(provider, { sub });

    const second = await signIn(provider, { sub, email: createTestEmail() });

    expect(second.user.id).toBe(first.user.id);
  });

  test('works without an address', async () => {
    const { user } = await signIn(provider, { email: undefined });

    expect(user.email).toBeNull();
  });

  test('links to the account of a trusted address', async () => {
    const { id, email } = await createTestUser({ email: createGmailAddress() });

    const { user } = await signIn(provider, { email, email_verified: 'true' });

    expect(user.id).toBe(id);
  });

  test.each([false, 'false', undefined])(
    'does not link when email_verified is %j',
    async (flag) => {
      const { email } = await createTestUser({ email: createGmailAddress() });

      const { error } = await signIn(provider, { email, email_verified: flag });

      expect(error.code).toBe('emailCodeRequired');
    },
  );

  test.each([
    { iss: 'https://issuer.example.com' },
    { aud: 'com.example.other' },
    { exp: 1 },
    { exp: undefined },
    { nonce: 'another-nonce' },
    { nonce: undefined },
  ])('refuses a token with %o', async (claims) => {
    const { error } = await signIn(provider, claims);

    expect(error.code).toBe('identityTokenInvalid');
  });

  test("refuses a token with another token's signature", async () => {
    const [body, other] = await Promise.all([buildSignIn(provider), buildSignIn(provider)]);
    const idToken = body.idToken.replace(/[^.]+$/, other.idToken.split('.')[2]);

    const { error } = await postSignIn(provider, { ...body, idToken });

    expect(error.code).toBe('identityTokenInvalid');
  });

  test('accepts a nonce once', async () => {
    const body = await buildSignIn(provider);
    await postSignIn(provider, body);

    const { error } = await postSignIn(provider, body);

    expect(error.code).toBe('identityTokenInvalid');
  });
});

describe('Google', () => {
  test('has a token without a nonce accepted once', async () => {
    const body = { ...(await buildSignIn('google', { nonce: undefined })), nonce: undefined };

    await api.post('/auth/google').send(body).expect(200);
    await api.post('/auth/google').send(body).expect(422);
  });

  test('is trusted for a Workspace address', async () => {
    const { id, email } = await createTestUser();

    const { user } = await signIn('google', { email, hd: 'example.com' });

    expect(user.id).toBe(id);
  });

  test('links any other address only with an emailed code', async () => {
    const { id, email } = await createTestUser();
    const body = await buildSignIn('google', { email });
    const { error } = await postSignIn('google', body);
    await api.post('/auth/email/start').send({ email: error.email, language: 'en' }).expect(204);

    const { user } = await postSignIn('google', {
      ...body,
      code: inbox.listMessages(email)[0].code,
    });

    expect(user.id).toBe(id);
  });

  test('does not link with a code that was never sent', async () => {
    const body = await buildSignIn('google', { email: (await createTestUser()).email });

    const { error } = await postSignIn('google', { ...body, code: '123456' });

    expect(error.code).toBe('codeExpired');
  });
});

describe('deleting an Apple account', () => {
  test('revokes its refresh token', async () => {
    const { token, user } = await signIn('apple');
    const { refreshToken } = await Identity.findOne({ where: { userId: user.id } });
    expect(identity.activeRefreshTokens).toContain(refreshToken);

    await createClient(token).delete('/me').expect(200, { requiresManualAppleRevocation: false });

    expect(identity.activeRefreshTokens).not.toContain(refreshToken);
  });

  test('asks for a manual revocation when the code exchange had failed', async () => {
    const body = { ...(await buildSignIn('apple')), authorizationCode: 'expired-code' };
    const { token } = await postSignIn('apple', body);

    await createClient(token).delete('/me').expect(200, { requiresManualAppleRevocation: true });
  });
});
