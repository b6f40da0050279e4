import { errors } from '@/lib/i18n/en/errors';
import type { Translate } from '@/lib/i18n/translator';
import type { components } from './generated/schema';

export type ServerError = components['schemas']['Error']['error'];
export type ApiErrorCode = ServerError['code'] | 'network' | 'timeout' | 'unexpectedResponse';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** The server's error body; absent when no valid reply arrived. */
    readonly details?: ServerError,
  ) {
    super(`API request failed with code ${code}`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'timeout');
}

function hasMessage(code: string): code is keyof typeof errors.codes {
  return code in errors.codes;
}

/** Returns a sentence for the user. Codes without their own sentence share a general one. */
export function describeError(error: unknown, t: Translate): string {
  if (!(error instanceof ApiError) || !hasMessage(error.code)) return t('errors.general');
  return t(`errors.codes.${error.code}`, {
    count: Math.ceil((error.details?.retryAfterSeconds ?? 60) / 60),
  });
}
