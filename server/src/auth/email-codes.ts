import { randomInt } from 'node:crypto';

import { literal } from 'sequelize';

import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { Language } from '../http/schemas.js';
import { getInstantFromNow, MINUTE_MS } from '../time.js';
import { CODE_LIFETIME_MINUTES, composeCodeMail, type CodePurpose } from './code-mail.js';
import { computeHmac } from './hashing.js';
import { EmailCode } from './models.js';

const MAX_ATTEMPTS = 5;

interface CodeRequest {
  email: string;
  language: Language;
}

export async function sendEmailCode(
  { email, language }: CodeRequest,
  purpose: CodePurpose,
  { mailer, rateLimits, secretKey }: Dependencies,
): Promise<void> {
  await rateLimits.codeResendByEmail.consume(email);
  await rateLimits.codeSendByEmail.consume(email).catch(async (error: unknown) => {
    // The app reads a running resend delay as proof that a code was mailed.
    await rateLimits.codeResendByEmail.reset(email);
    throw error;
  });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailer.send({ to: email, ...composeCodeMail(code, purpose, language) });
  } catch (cause) {
    await rateLimits.codeResendByEmail.reset(email);
    await rateLimits.codeSendByEmail.refund(email);
    throw new ApiError(
      'mailUnavailable',
      'The SMTP server did not accept the mail.',
      {},
      { cause },
    );
  }

  // Stored after sending, so that a failed resend leaves the previous code valid.
  await EmailCode.upsert({
    emailHash: computeHmac(secretKey, email),
    codeHash: computeHmac(secretKey, `${email} ${code}`),
    attemptCount: 0,
    expiresAt: getInstantFromNow(CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
}

/** Resolves once for the correct code, which proves that the caller controls `email`. */
export async function consumeEmailCode(
  email: string,
  code: string,
  { rateLimits, secretKey }: Dependencies,
): Promise<void> {
  const emailHash = computeHmac(secretKey, email);
  // Counted before the comparison, so that parallel guesses cannot exceed MAX_ATTEMPTS.
  const [, [stored]] = await EmailCode.update(
    { attemptCount: literal('attempt_count + 1') },
    { where: { emailHash }, returning: true },
  );
  if (!stored || stored.expiresAt.getTime() <= Date.now()) {
    throw new ApiError('codeExpired', 'The address has no valid code.');
  }

  const attemptsLeft = MAX_ATTEMPTS - stored.attemptCount;
  const codeHash = computeHmac(secretKey, `${email} ${code}`);
  if (attemptsLeft >= 0 && (await EmailCode.destroy({ where: { emailHash, codeHash } })) === 1) {
    await rateLimits.codeResendByEmail.reset(email);
    return;
  }
  throw attemptsLeft > 0
    ? new ApiError('codeIncorrect', 'The code is incorrect.', { attemptsLeft })
    : new ApiError('codeLocked', `The code is locked after ${MAX_ATTEMPTS} attempts.`);
}
