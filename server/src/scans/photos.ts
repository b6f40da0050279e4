import sharp from 'sharp';

import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { InvalidPhotoError } from '../palm/errors.js';
import { validatePhotoHeader } from '../palm/photo.js';
import { findOwnedScan, getOwnedScan, getScanPhotoKey } from './service.js';

const MAX_KEPT_PHOTO_SIDE = 1600;
const KEPT_PHOTO_QUALITY = 85;

export function convertInvalidPhotoError({ reason, message }: InvalidPhotoError): ApiError {
  const isTooLarge = reason === 'tooManyBytes' || reason === 'tooManyPixels';
  return new ApiError(isTooLarge ? 'payloadTooLarge' : 'photoInvalid', message);
}

/** Upright, like the analysis's coordinates. sharp writes no EXIF or other metadata by default. */
export function encodeKeptPhoto(photo: Buffer): Promise<Buffer> {
  return sharp(photo, { autoOrient: true })
    .resize(MAX_KEPT_PHOTO_SIDE, MAX_KEPT_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: KEPT_PHOTO_QUALITY })
    .toBuffer();
}

export async function saveScanPhoto(
  userId: string,
  id: string,
  photo: Buffer,
  { sequelize, photoStore, rateLimits }: Dependencies,
): Promise<void> {
  await validatePhotoHeader(photo).catch((error: unknown) => {
    throw error instanceof InvalidPhotoError ? convertInvalidPhotoError(error) : error;
  });
  // An upload allows one analysis. Counting here also bounds disk use and spares retries after 503.
  await rateLimits.palmAnalysisByUser.consume(userId);

  await sequelize.transaction(async (transaction) => {
    const scan = await getOwnedScan(userId, id, transaction);
    if (scan.status !== 'capturing') {
      throw new ApiError('conflict', `Scan ${id} has status ${scan.status}, not capturing.`);
    }
    const photoKey = getScanPhotoKey(scan);
    await photoStore.put(photoKey, photo);
    await scan.update({ photoKey }, { transaction });
  });
}

/** An upload that awaits analysis still has its metadata, so only a finished scan's is served. */
export async function readKeptPhoto(
  userId: string,
  id: string,
  { photoStore }: Dependencies,
): Promise<Buffer> {
  const { status, photoKey } = await getOwnedScan(userId, id);
  const photo = status === 'done' && photoKey !== null ? await photoStore.read(photoKey) : null;
  if (!photo) throw new ApiError('notFound', `Scan ${id} has no kept photo.`);
  return photo;
}

/** Succeeds when there is no such scan or photo, so that a retry is safe. */
export async function deleteScanPhoto(
  userId: string,
  id: string,
  { sequelize, photoStore }: Dependencies,
): Promise<void> {
  await sequelize.transaction(async (transaction) => {
    const scan = await findOwnedScan(userId, id, transaction);
    if (!scan) return;
    await photoStore.remove(getScanPhotoKey(scan));
    await scan.update({ photoKept: false, photoKey: null }, { transaction });
  });
}
