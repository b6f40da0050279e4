import { Op, type Transaction, type WhereOptions } from 'sequelize';

import { splitPage } from '../database/paging.js';
import type { Dependencies } from '../dependencies.js';
import { assertPalmScanAllowed } from '../entitlements/quotas.js';
import { ApiError } from '../http/errors.js';
import { assertAdult } from '../people/age.js';
import { getOwnedPerson } from '../people/service.js';
import { getPhotoKey } from '../photos/photo-store.js';
import { isFinishedScan, PalmScan, type FinishedScan } from './model.js';
import type { ScanInput, ScanListQuery } from './schemas.js';

export const PAGE_SIZE = 50;

export function getScanPhotoKey({ id, personId, userId }: PalmScan): string {
  return getPhotoKey({ id: personId, userId }, id);
}

/** With a `transaction`, the row stays locked until it ends. */
export function findOwnedScan(userId: string, id: string, transaction?: Transaction) {
  return PalmScan.findOne({ where: { id, userId }, transaction, lock: transaction?.LOCK.UPDATE });
}

/** As findOwnedScan, but throws notFound for an unknown id and for another user's scan. */
export async function getOwnedScan(userId: string, id: string, transaction?: Transaction) {
  const scan = await findOwnedScan(userId, id, transaction);
  if (!scan) throw new ApiError('notFound', `Scan ${id} does not exist.`);
  return scan;
}

/** The person's newest successful scan, of either hand. The caller has checked ownership. */
export async function findLatestFinishedScan(
  personId: string,
  transaction?: Transaction,
): Promise<FinishedScan | null> {
  const scan = await PalmScan.findOne({
    where: { personId, status: 'done' },
    order: [['sequenceNumber', 'DESC']],
    transaction,
  });
  return scan && isFinishedScan(scan) ? scan : null;
}

/** Newest first. */
export async function listFinishedScans(
  userId: string,
  { group, personId, cursor }: ScanListQuery,
) {
  const conditions: WhereOptions<PalmScan>[] = [{ userId, status: 'done' }];
  if (group === 'keptPhotos') conditions.push({ photoKept: true });
  if (personId) conditions.push({ personId });
  if (cursor) conditions.push({ sequenceNumber: { [Op.lt]: cursor } });

  const rows = await PalmScan.findAll({
    where: { [Op.and]: conditions },
    order: [['sequenceNumber', 'DESC']],
    limit: PAGE_SIZE + 1,
  });
  return splitPage(rows.filter(isFinishedScan), PAGE_SIZE);
}

/** Returns the saved scan when `id` exists, so that a retry is safe. */
export async function createScan(userId: string, id: string, input: ScanInput): Promise<PalmScan> {
  const existing = await findOwnedScan(userId, id);
  if (existing) return existing;

  const person = await getOwnedPerson(userId, input.personId);
  assertAdult(person);
  await assertPalmScanAllowed(person);
  const emptyFields = { failureCause: null, photoKey: null, analysis: null };
  return PalmScan.create({ ...input, ...emptyFields, id, userId });
}

/** Succeeds for an unknown id. The photo goes first, so that a crash cannot orphan it. */
export async function deleteScan(
  userId: string,
  id: string,
  { sequelize, photoStore }: Dependencies,
): Promise<void> {
  await sequelize.transaction(async (transaction) => {
    const scan = await findOwnedScan(userId, id, transaction);
    if (!scan) return;
    await photoStore.remove(getScanPhotoKey(scan));
    await scan.destroy({ transaction });
  });
}
