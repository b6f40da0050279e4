import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '@/lib/api/client';
import { deleteScanPhoto } from '@/lib/api/scans';
import { useServices } from '@/lib/services/services';
import { usePendingPhotoDeletes } from '@/lib/stores/palm-photos';

/** At launch, removes leftover camera files and repeats the photo deletes that failed. */
export function usePalmCleanup() {
  const { palmCamera } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();

  useEffect(() => palmCamera.clearCache(), [palmCamera]);

  useEffect(() => {
    const { scanIds } = usePendingPhotoDeletes.getState();
    void Promise.allSettled(scanIds.map((id) => deleteScanPhoto(api, queryClient, id)));
  }, [api, queryClient]);
}
