import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { MethodResponse } from 'openapi-fetch';
import { useServices } from '@/lib/services/services';
import { setPhotoDeletePending } from '@/lib/stores/palm-photos';
import { useSession } from '@/lib/stores/session';
import { readResponse, useApi, type ApiClient } from './client';
import type { components } from './generated/schema';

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

const SCAN_LIST_QUERY_KEY = ['scanList'];
const SCAN_KEY_PREFIX = 'scan';

export function getScanQueryKey(scanId: string) {
  return [SCAN_KEY_PREFIX, scanId];
}

export function toScanParams(id: string) {
  return { params: { path: { id } } };
}

/** Finished scans of every person, newest first. */
export function useScans() {
  const api = useApi();
  return useQuery({
    queryKey: SCAN_LIST_QUERY_KEY,
    queryFn: async ({ client }) => {
      const { scans } = await readResponse(api.GET('/scans'));
      // Drops the saved copies of scans that were deleted with their person or on another phone.
      client.removeQueries({
        queryKey: [SCAN_KEY_PREFIX],
        type: 'inactive',
        predicate: ({ queryKey: [, scanId] }) => !scans.some(({ id }) => id === scanId),
      });
      return scans;
    },
  });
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
      queryClient.setQueryData<ScanSummary[]>(SCAN_LIST_QUERY_KEY, (scans) =>
        scans?.filter(({ id }) => id !== scanId),
      );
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
  queryClient.setQueryData<ScanSummary[]>(SCAN_LIST_QUERY_KEY, (scans) =>
    scans?.map((scan) => (scan.id === scanId ? { ...scan, photoKept: false } : scan)),
  );
}

export function useDeleteScanPhoto() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: (scanId: string) => deleteScanPhoto(api, queryClient, scanId) });
}
