import { ApiError } from '../http/errors.js';

// Two sequential calls fit in the app's 15 s request timeout.
const PROVIDER_TIMEOUT_MS = 7_000;

type UnavailableCode = 'providerUnavailable' | 'storeUnavailable';

export interface ProviderResponse {
  status: number;
  /** Parsed JSON, or undefined for any other body. */
  body: unknown;
}

/** The URL can hold a purchase token, so the error names only its host. */
export function createUnavailableError(code: UnavailableCode, url: string, status: number) {
  return new ApiError(code, `${new URL(url).host} answered with status ${status}.`);
}

/** Throws `code` when no response arrives. The caller interprets the status. */
export async function requestProvider(
  code: UnavailableCode,
  url: string,
  init: RequestInit,
): Promise<ProviderResponse> {
  try {
    const response = await fetch(url, {
      ...init,
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('Content-Type')?.includes('json');
    return { status: response.status, body: isJson ? JSON.parse(text) : undefined };
  } catch (cause) {
    throw new ApiError(code, `${new URL(url).host} did not answer.`, {}, { cause });
  }
}
