import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { readResponse, useApi } from './client';
import { ENTITLEMENT_QUERY_KEY } from './entitlement';
import type { components } from './generated/schema';
import { getScanQueryKey } from './scan-query-keys';
import { toScanParams } from './scans';

export type CombinedReading = components['schemas']['CombinedReading'];
export type CombinedRow = components['schemas']['CombinedRow'];

interface ChartInput {
  snapshot: components['schemas']['ChartSnapshot'];
  birthDetailsVersion: number;
}

/**
 * `report` loads the scan's saved report and creates it if there is none; it fails with
 * planLimitReached while the report is locked. `update` replaces it after birth details change.
 */
export function useHandAndStars(scanId: string, buildChartInput: () => ChartInput) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = [...getScanQueryKey(scanId), 'handAndStars'];

  async function createReport() {
    const options = { ...toScanParams(scanId), body: buildChartInput() };
    const createdReport = await readResponse(api.PUT('/scans/{id}/hand-and-stars', options));
    void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    return createdReport;
  }

  const report = useQuery({
    queryKey,
    queryFn: async () => {
      const saved = await readResponse(api.GET('/scans/{id}/hand-and-stars', toScanParams(scanId)));
      return saved.report ?? createReport();
    },
  });
  const update = useMutation({
    mutationFn: createReport,
    onSuccess: (updatedReport) => queryClient.setQueryData(queryKey, updatedReport),
  });
  return { report, update };
}
