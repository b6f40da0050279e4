import { create } from 'zustand';
import { createAccountStore } from './account-store';

/** Passes the photo from the capture screen to the result screen, in memory only. */
export const useFreshPalmPhoto = create<{ photo: { scanId: string; uri: string } | null }>(() => ({
  photo: null,
}));

/** The scans whose photo the server may still hold against the user's wish. */
export const usePendingPhotoDeletes = createAccountStore<{ scanIds: string[] }>(
  'pendingPhotoDeletes',
  1,
  { scanIds: [] },
);

export function setPhotoDeletePending(scanId: string, isPending: boolean) {
  usePendingPhotoDeletes.setState(({ scanIds }) => {
    const otherIds = scanIds.filter((id) => id !== scanId);
    return { scanIds: isPending ? [...otherIds, scanId] : otherIds };
  });
}
