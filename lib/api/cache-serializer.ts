import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read an AsyncStorage value above 2 MiB, which would lose the whole cache. */
export const MAX_CACHE_BYTES = 1_800_000;

/** Returns the cache as JSON, with the most recently fetched queries that fit MAX_CACHE_BYTES. */
export function serializeCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of newestFirst) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    queries.push(query);
    remainingBytes -= byteCount;
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
