import { getDevApiUrl } from '../api-url';

/** Calls a route that only the dev server has: a POST with `body`, else a GET. */
export async function callDevApi<Reply>(path: string, body?: object): Promise<Reply> {
  const response = await fetch(
    getDevApiUrl() + path,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) throw new Error(`${path} answered ${response.status}`);
  return response.json();
}
