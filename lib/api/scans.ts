import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { MethodResponse } from 'openapi-fetch';
import { useServices } from '@/lib/services/services';
import { setPhotoDeletePending } from '@/lib/stores/palm-photos';
import { useSession } from '@/lib/stores/session';
import { readResponse, useApi, type ApiClient } from './client';
import type { components } from './generated/schema';
import { PEOPLE_QUERY_KEY, type Person } from './people';
import {
  getScanListQueryKey,
  getScanQueryKey,
  KEPT_PHOTOS_FILTER,
  SCAN_LISTS_QUERY_KEY,
  SCANS_QUERY_KEY,
  type ScanFilter,
} from './scan-query-keys';

/** The client's own type, in which the schema's tuples are arrays. */
export type Scan = MethodResponse<ApiClient, 'get', '/scans/{id}'>;
export type ScanInput = components['schemas']['ScanInput'];
export type ScanSummary = components['schemas']['ScanSummary'];
export type ScanFailureCause = components['schemas']['ScanFailureCause'];
export type PalmAnalysis = FinishedScan['result']['analysis'];
export type PalmReading = components['schemas']['PalmReading'];
export type PalmLine = PalmAnalysis['lines'][number];
export type PalmLineType = PalmLine['type'];
export type HandSide = Scan['hand'];
export type FinishedScan = Scan & { result: NonNullable<Scan['result']> };

type ScanPage = components['schemas']['ScanPage'];

export function toScanParams(id: string) {
  return { params: { path: { id } } };
}

/** Drops the saved copies of scans that were deleted, or whose person was, on another phone. */
function removeDeletedScans(queryClient: QueryClient, personId: string, firstPage: ScanPage) {
  const people = queryClient.getQueryData<Person[]>(PEOPLE_QUERY_KEY);
  const oldestListed = firstPage.nextCursor === null ? undefined : firstPage.scans.at(-1);

  function isDeleted(scan: Scan): boolean {
    if (scan.personId !== personId) return people?.every(({ id }) => id !== scan.personId) ?? false;
    const isOnLaterPage = oldestListed && scan.createdAt <= oldestListed.createdAt;
    return !isOnLaterPage && !firstPage.scans.some(({ id }) => id === scan.id);
  }

  queryClient.removeQueries({
    queryKey: SCANS_QUERY_KEY,
    type: 'inactive',
    predicate: ({ queryKey: [, scanId] }) => {
      const scan = queryClient.getQueryData<Scan>(getScanQueryKey(String(scanId)));
      return !scan || isDeleted(scan);
    },
  });
}

/** `data` holds the loaded finished scans, newest first. */
export function useScanPages(filter: ScanFilter) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: getScanListQueryKey(filter),
    initialPageParam: null as number | null,
    queryFn: async ({ client, pageParam }) => {
      const query = { ...filter, cursor: pageParam ?? undefined };
      const page = await readResponse(api.GET('/scans', { params: { query } }));
      if ('personId' in filter && pageParam === null) {
        removeDeletedScans(client, filter.personId, page);
      }
      return page;
    },
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.scans),
  });
}

function removeFromLists(queryClient: QueryClient, queryKey: QueryKey, scanId: string) {
  const removeFromPage = (page: ScanPage) => ({
    ...page,
    scans: page.scans.filter(({ id }) => id !== scanId),
  });
  queryClient.setQueriesData<InfiniteData<ScanPage>>(
    { queryKey },
    (list) => list && { ...list, pages: list.pages.map(removeFromPage) },
  );
}

export function useScan(scanId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getScanQueryKey(scanId),
    queryFn: () => readResponse(api.GET('/scans/{id}', toScanParams(scanId))),
  });
}

/** An image source for the photo that the server keeps. */
export function useKeptPhotoSource(scanId: string) {
  const { apiUrl } = useServices();
  const token = useSession((session) => session.token);
  return { uri: `${apiUrl}/scans/${scanId}/photo`, headers: { Authorization: `Bearer ${token}` } };
}

export function useDeleteScan() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (scanId: string) => readResponse(api.DELETE('/scans/{id}', toScanParams(scanId))),
    onSuccess: (_, scanId) => {
      removeFromLists(queryClient, SCAN_LISTS_QUERY_KEY, scanId);
      queryClient.removeQueries({ queryKey: getScanQueryKey(scanId) });
    },
  });
}

/** Stays pending when the request fails, so that the next launch repeats it. */
export async function deleteScanPhoto(api: ApiClient, queryClient: QueryClient, scanId: string) {
  setPhotoDeletePending(scanId, true);
  await readResponse(api.DELETE('/scans/{id}/photo', toScanParams(scanId)));
  setPhotoDeletePending(scanId, false);

  queryClient.setQueryData<Scan>(
    getScanQueryKey(scanId),
    (scan) => scan && { ...scan, photoKept: false },
  );
  removeFromLists(queryClient, getScanListQueryKey(KEPT_PHOTOS_FILTER), scanId);
}

export function useDeleteScanPhoto() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: (scanId: string) => deleteScanPhoto(api, queryClient, scanId) });
}
