/**
 * Moves a scan from capturing through analyzing to done or failed. Every path removes the upload
 * before it stores a final status, so after a crash only unfinished scans can have one left.
 */
import { lockUser } from '../account/users.js';
import type { Dependencies } from '../dependencies.js';
import { consumePalmScanQuota } from '../entitlements/quotas.js';
import { ApiError } from '../http/errors.js';
import type { CompletedPalmAnalysis } from '../palm/analysis-schemas.js';
import { InvalidPhotoError, PalmQueueFullError } from '../palm/errors.js';
import { getOwnedPerson } from '../people/service.js';
import { PalmScan } from './model.js';
import { convertInvalidPhotoError, encodeKeptPhoto } from './photos.js';
import type { ScanFailureCause, ScanStatus } from './schemas.js';
import { findOwnedScan, getOwnedScan, getScanPhotoKey } from './service.js';

const QUEUE_FULL_RETRY_SECONDS = 3;

/** One conditional UPDATE, so that of several parallel requests exactly one gets true. */
async function changeStatus(id: string, from: ScanStatus, to: ScanStatus): Promise<boolean> {
  const [rowCount] = await PalmScan.update(
    { status: to, statusChangedAt: new Date() },
    { where: { id, status: from } },
  );
  return rowCount === 1;
}

/** Removes the photo and marks the scan failed, unless it has finished in the meantime. */
export async function failScan(
  { id, userId }: PalmScan,
  failureCause: ScanFailureCause,
  { sequelize, photoStore }: Dependencies,
): Promise<void> {
  await sequelize.transaction(async (transaction) => {
    const scan = await findOwnedScan(userId, id, transaction);
    if (!scan || scan.status === 'done' || scan.status === 'failed') return;
    await photoStore.remove(getScanPhotoKey(scan));
    const noPhoto = { photoKept: false, photoKey: null };
    await scan.update(
      { ...noPhoto, status: 'failed', failureCause, statusChangedAt: new Date() },
      { transaction },
    );
  });
}

async function completeScan(
  { id, userId, photoKept }: PalmScan,
  photo: Buffer,
  analysis: CompletedPalmAnalysis,
  { sequelize, photoStore }: Dependencies,
): Promise<void> {
  const keptPhoto = photoKept ? await encodeKeptPhoto(photo) : null;

  await sequelize.transaction(async (transaction) => {
    await lockUser(userId, transaction);
    // Read again: during the analysis, the scan or its photo may have been deleted.
    const scan = await getOwnedScan(userId, id, transaction);
    if (scan.status !== 'analyzing') return;
    const person = await getOwnedPerson(userId, scan.personId, transaction);
    await consumePalmScanQuota(person, transaction);

    const photoKey = getScanPhotoKey(scan);
    if (keptPhoto && scan.photoKept) await photoStore.put(photoKey, keptPhoto);
    else await photoStore.remove(photoKey);
    await scan.update(
      {
        status: 'done',
        statusChangedAt: new Date(),
        hand: analysis.hand,
        photoKey: scan.photoKept ? photoKey : null,
        analysis,
      },
      { transaction },
    );
  });
}

async function runAnalysis(scan: PalmScan, dependencies: Dependencies): Promise<void> {
  const photo = await dependencies.photoStore.read(getScanPhotoKey(scan));
  if (!photo) throw new ApiError('conflict', `The photo of scan ${scan.id} has been deleted.`);

  const analysis = await dependencies.palmPool.analyzePhoto(photo);
  if (analysis.status === 'done') await completeScan(scan, photo, analysis, dependencies);
  else await failScan(scan, analysis.failureCause, dependencies);
}

/** A repeated request starts no second analysis: it returns the scan in its current status. */
export async function analyzeScan(
  userId: string,
  id: string,
  dependencies: Dependencies,
): Promise<PalmScan> {
  const scan = await getOwnedScan(userId, id);
  if (scan.status === 'capturing' && scan.photoKey === null) {
    throw new ApiError('conflict', `Scan ${id} has no photo.`);
  }
  if (!(await changeStatus(id, 'capturing', 'analyzing'))) return getOwnedScan(userId, id);

  try {
    await runAnalysis(scan, dependencies);
  } catch (error) {
    if (error instanceof PalmQueueFullError) {
      await changeStatus(id, 'analyzing', 'capturing');
      const details = { retryAfterSeconds: QUEUE_FULL_RETRY_SECONDS };
      throw new ApiError('serviceUnavailable', error.message, details);
    }
    const isInvalidPhoto = error instanceof InvalidPhotoError;
    await failScan(scan, isInvalidPhoto ? 'photoInvalid' : 'interrupted', dependencies);
    throw isInvalidPhoto ? convertInvalidPhotoError(error) : error;
  }
  return getOwnedScan(userId, id);
}
