import { z } from 'zod';

import { UserSchema } from '../account/schemas.js';
import { LanguageSchema } from '../http/schemas.js';

const DEVANAGARI_ZERO = 0x966;

function normalizeCode(text: string): string {
  return text
    .replaceAll(/[\s-]/g, '')
    .replaceAll(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

export const EmailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const CodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(/^\d{6}$/)
  .meta({ example: '123456' });

export const CodeRequestSchema = z.object({ email: EmailSchema, language: LanguageSchema });

/** Required wherever a sign-in can create an account. `language` applies only to a new account. */
export const SignUpSchema = z.object({ language: LanguageSchema, ageConfirmed: z.literal(true) });

export const CodeSignInSchema = SignUpSchema.extend({ email: EmailSchema, code: CodeSchema });

export const SignInResultSchema = z
  .object({ token: z.string(), user: UserSchema })
  .meta({ id: 'SignInResult' });
