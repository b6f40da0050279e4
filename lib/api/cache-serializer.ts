import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read an AsyncStorage value above 2 MiB, which would lose the whole cache. */
export const MAX_CACHE_BYTES = 1_800_000;

type SavedQuery = DehydratedState['queries'][number];

function dropLaterPages(query: SavedQuery): SavedQuery {
  if (!query.meta?.persistsFirstPageOnly) return query;
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data } };
}

/** Returns the cache as JSON, with the most recently fetched queries that fit MAX_CACHE_BYTES. */
export function serializeCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const newestFirst = client.clientState.queries
    .map(dropLaterPages)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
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
