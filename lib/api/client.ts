import createClient, { type Client } from 'openapi-fetch';
import { useMemo } from 'react';
import { useServices, type Services } from '@/lib/services/services';
import { endSession, useSession } from '@/lib/stores/session';
import { ApiError, type ServerError } from './errors';
import type { paths } from './generated/schema';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

/** `fetch` resolves at the headers, so a JSON body is read here, where the timeout covers it. */
async function bufferJsonBody(response: Response): Promise<Response> {
  const { status, headers } = response;
  if (!headers.get('Content-Type')?.includes('json')) return response;
  return new Response(await response.text(), { status, headers });
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await bufferJsonBody(await fetch(request, { signal: controller.signal }));
  } catch {
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient({
  apiUrl,
  tokenStore,
}: Pick<Services, 'apiUrl' | 'tokenStore'>): ApiClient {
  async function fetchWithSession(request: Request): Promise<Response> {
    const { token } = useSession.getState();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    const response = await fetchWithTimeout(request);
    // A reply for an earlier session must neither refill the cache nor end the current session.
    if (useSession.getState().token !== token) throw new ApiError('unexpectedResponse');
    if (token && response.status === 401) await endSession(tokenStore, 'expired');
    return response;
  }
  return createClient<paths>({ baseUrl: apiUrl, fetch: fetchWithSession });
}

export function useApi(): ApiClient {
  const services = useServices();
  return useMemo(() => createApiClient(services), [services]);
}

interface ApiResult<Data> {
  data?: Data;
  error?: { error?: ServerError };
  response: Response;
}

/** Returns the body of a successful reply, and throws an `ApiError` for any other. */
export async function readResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) throw new ApiError(error?.error?.code ?? 'unexpectedResponse', error?.error);
  return data as Data;
}
