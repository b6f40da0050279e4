import { hasErrorCode } from '@/lib/api/errors';
import { normalizeDigits } from '@/lib/i18n/numbers';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/;

/** Returns the address in lower case without spaces, or null when it is not an address. */
export function parseEmail(text: string): string | null {
  const email = normalizeDigits(text).replace(/\s/g, '').toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}

/** Keeps the first digits of typed or pasted text, such as "123 456" or "१२३४५६". */
export function normalizeCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/**
 * Returns the code after the input's text changed from `code` to `text`. A paste or an autofill
 * appends to the text, so a whole code, or any digit after a whole code, starts a new code.
 */
export function getEditedCode(code: string, text: string): string {
  const appendedCode = text.startsWith(code) ? normalizeCode(text.slice(code.length)) : '';
  const overflows = code.length + appendedCode.length > CODE_LENGTH;
  return overflows ? appendedCode : normalizeCode(text);
}

export function isValidPassword(password: string): boolean {
  return password.length >= 8 && password.length <= 128;
}

export function isCodeError(error: unknown): boolean {
  return hasErrorCode(error, 'codeIncorrect', 'codeExpired', 'codeLocked');
}
