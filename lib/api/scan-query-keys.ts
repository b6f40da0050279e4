/** One person's scans, or the scans of every person whose photo is kept. */
export type ScanFilter = { personId: string } | { group: 'keptPhotos' };

export const SCANS_QUERY_KEY = ['scan'];
export const SCAN_LISTS_QUERY_KEY = ['scanPages'];
export const KEPT_PHOTOS_FILTER: ScanFilter = { group: 'keptPhotos' };

export function getScanQueryKey(scanId: string) {
  return [...SCANS_QUERY_KEY, scanId];
}

export function getScanListQueryKey(filter: ScanFilter) {
  return [...SCAN_LISTS_QUERY_KEY, filter];
}
