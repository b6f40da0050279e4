import { describe, expect, test, vi } from 'vitest';

import { advanceClock, createTestEmail, startTestServer } from '../../test/test-server.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { EmailCode, Session } from './models.js';

const { api, inbox, logLines, createClient, createTestUser } = await startTestServer();

function startSignIn(email, language = 'en') {
  return api.post('/auth/email/start').send({ email, language });
}

async function requestCode(email = createTestEmail()) {
  await startSignIn(email).expect(204);
  const { code } = inbox.listMessages(email)[0];
  return { email, code, incorrectCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(email, code, overrides = {}) {
  const body = { email, code, language: 'en', ageConfirmed: true, ...overrides };
  return api.post('/auth/email/verify').send(body);
}

describe('requesting a code', () => {
  test('sends the mail in the requested language', async () => {
    const email = createTestEmail();

    await startSignIn(email, 'hi').expect(204);

    expect(inbox.listMessages(email)[0].subject).toMatch(/तारारेखा कोड \d{6}/);
  });

  test('is refused for 60 seconds after the last one', async () => {
    const { email } = await requestCode();

    const { body } = await startSignIn(email).expect(429);

    expect(body.error.retryAfterSeconds).toBeGreaterThan(30);
    expect(body.error.retryAfterSeconds).toBeLessThanOrEqual(60);
  });

  test('is refused the eleventh time in an hour', async () => {
    const email = createTestEmail();
    for (let count = 0; count < 10; count += 1) {
      await requestCode(email);
      advanceClock(MINUTE_MS + 1);
    }

    await startSignIn(email).expect(429);
  });

  test('reports the hourly wait on each request past the hourly limit', async () => {
    const email = createTestEmail();
    for (let count = 0; count < 10; count += 1) {
      await requestCode(email);
      advanceClock(MINUTE_MS + 1);
    }
    await startSignIn(email);

    const { body } = await startSignIn(email).expect(429);

    expect(body.error.retryAfterSeconds).toBeGreaterThan(60);
  });

  test('can be retried at once after the SMTP server fails', async () => {
    const email = createTestEmail();
    vi.spyOn(inbox, 'send').mockRejectedValueOnce(new Error('SMTP failure'));

    const { body } = await startSignIn(email).expect(503);

    expect(body.error.code).toBe('mailUnavailable');
    await startSignIn(email).expect(204);
  });
});

describe('verifying a code', () => {
  test('creates an account and a session', async () => {
    const { email, code } = await requestCode();

    const { body } = await verifyCode(email, code, { language: 'hi' }).expect(200);

    expect(body.user).toMatchObject({ email, language: 'hi', hasPassword: false });
    await createClient(body.token).get('/me').expect(200, body.user);
  });

  test('signs in to the existing account', async () => {
    const user = await createTestUser();
    const { code } = await requestCode(user.email);

    const { body } = await verifyCode(user.email, code).expect(200);

    expect(body.user.id).toBe(user.id);
  });

  test('accepts any letter case, stray spaces and Devanagari digits', async () => {
    const { email, code } = await requestCode();
    const digits = [...code].map((digit) => '०१२३४५६७८९'[digit]).join('');

    const typedCode = `${digits.slice(0, 3)} ${digits.slice(3)}`;
    await verifyCode(` ${email.toUpperCase()} `, typedCode).expect(200);
  });

  test('requires the age confirmation', async () => {
    const { email, code } = await requestCode();

    await verifyCode(email, code, { ageConfirmed: false }).expect(400);
  });

  test('reports an incorrect code with the attempts left', async () => {
    const { email, incorrectCode } = await requestCode();

    const { body } = await verifyCode(email, incorrectCode).expect(422);

    expect(body.error).toMatchObject({ code: 'codeIncorrect', attemptsLeft: 4 });
  });

  test('locks the code after five incorrect attempts', async () => {
    const { email, code, incorrectCode } = await requestCode();
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, incorrectCode)));

    const { body } = await verifyCode(email, code);

    expect(body.error.code).toBe('codeLocked');
  });

  test('refuses the code after ten minutes', async () => {
    const { email, code } = await requestCode();
    advanceClock(10 * MINUTE_MS);

    const { body } = await verifyCode(email, code);

    expect(body.error.code).toBe('codeExpired');
  });

  test('accepts the code once, even in parallel', async () => {
    const { email, code } = await requestCode();

    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  test('leaves no address, code or token in the credential tables or the log', async () => {
    const { email, code } = await requestCode();
    const storedCodes = await EmailCode.findAll();
    const { body } = await verifyCode(email, code).expect(200);

    const recorded = JSON.stringify([storedCodes, await Session.findAll()]) + logLines.join('');

    for (const secret of [email, `"${code}"`, body.token]) expect(recorded).not.toContain(secret);
  });
});

describe('a session', () => {
  test('ends at sign-out, without ending those of other devices', async () => {
    const phone = await createTestUser();
    const tablet = await createTestUser({ email: phone.email });

    await phone.api.post('/auth/sign-out').expect(204);

    await phone.api.get('/me').expect(401);
    await tablet.api.get('/me').expect(200);
  });

  test('ends after 180 days without use', async () => {
    const user = await createTestUser();

    advanceClock(181 * DAY_MS);

    await user.api.get('/me').expect(401);
  });

  test('is extended by use', async () => {
    const user = await createTestUser();
    advanceClock(100 * DAY_MS);
    await user.api.get('/me').expect(200);

    advanceClock(100 * DAY_MS);

    await user.api.get('/me').expect(200);
  });
});
