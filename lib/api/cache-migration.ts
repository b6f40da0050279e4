import { hashKey, type DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { getScanListQueryKey, KEPT_PHOTOS_FILTER, type ScanFilter } from './scan-query-keys';
import type { ScanSummary } from './scans';

type SavedQuery = DehydratedState['queries'][number];

function createScanList(source: SavedQuery, filter: ScanFilter, scans: ScanSummary[]): SavedQuery {
  const queryKey = getScanListQueryKey(filter);
  const data = { pages: [{ scans, nextCursor: null }], pageParams: [null] };
  return { ...source, queryKey, queryHash: hashKey(queryKey), state: { ...source.state, data } };
}

/** Release 1.0.0 saved the scans of every person as one array under the key `scanList`. */
function migrateScanList(query: SavedQuery): SavedQuery[] {
  if (query.queryKey[0] !== 'scanList') return [query];
  const scans = query.state.data as ScanSummary[];
  const personIds = new Set(scans.map(({ personId }) => personId));
  const personLists = [...personIds].map((personId) => {
    const personScans = scans.filter((scan) => scan.personId === personId);
    return createScanList(query, { personId }, personScans);
  });
  const keptScans = scans.filter(({ photoKept }) => photoKept);
  return [...personLists, createScanList(query, KEPT_PHOTOS_FILTER, keptScans)];
}

/** Parses the saved cache and converts the queries of earlier releases. */
export function deserializeCache(json: string): PersistedClient {
  const client: PersistedClient = JSON.parse(json);
  const queries = client.clientState.queries.flatMap(migrateScanList);
  return { ...client, clientState: { ...client.clientState, queries } };
}
