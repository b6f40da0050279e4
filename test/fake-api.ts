import type { ServerError } from '@/lib/api/errors';

export interface FakeRequest {
  route: string;
  url: URL;
  body: unknown;
  signal?: AbortSignal | null;
}

/** By "METHOD /path", where `*` stands for one segment: a JSON body, or a function of the request. */
export type FakeRoutes = Record<string, object | ((request: FakeRequest) => unknown)>;

export function createErrorResponse(status: number, error: Partial<ServerError>): Response {
  return new Response(JSON.stringify({ error: { message: 'Test error', ...error } }), { status });
}

export function failWithNetworkError(): never {
  throw new TypeError('Network request failed');
}

/** Replaces `fetch`. A route that is not listed fails as it would offline. */
export function installFakeApi(routes: FakeRoutes): FakeRequest[] {
  const requests: FakeRequest[] = [];
  globalThis.fetch = async (input, init) => {
    const request = input instanceof Request ? input : new Request(String(input), init);
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const fakeRequest = {
      route,
      url,
      body: isJson ? await request.json() : undefined,
      signal: init?.signal,
    };
    requests.push(fakeRequest);

    const [, reply = failWithNetworkError] =
      Object.entries(routes).find(([pattern]) =>
        new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(route),
      ) ?? [];
    const result = typeof reply === 'function' ? await reply(fakeRequest) : reply;
    return result instanceof Response ? result : new Response(JSON.stringify(result ?? {}));
  };
  return requests;
}
