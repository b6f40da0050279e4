import { lockUser } from '../../account/users.js';
import type { Dependencies } from '../../dependencies.js';
import { consumeReadingQuota } from '../../entitlements/quotas.js';
import { ApiError } from '../../http/errors.js';
import { getOwnedPerson } from '../../people/service.js';
import { isFinishedScan } from '../model.js';
import { getOwnedScan } from '../service.js';
import { compareHandWithChart } from './comparison.js';
import { CombinedReading } from './model.js';
import type { CombinedReadingInput } from './schemas.js';

/** Null when the scan has no report yet. */
export async function findCombinedReading(userId: string, scanId: string) {
  const scan = await getOwnedScan(userId, scanId);
  return CombinedReading.findByPk(scan.id);
}

/** Charges once for each version of the birth details, so that a retry costs nothing. */
export function saveCombinedReading(
  userId: string,
  scanId: string,
  { snapshot, birthDetailsVersion }: CombinedReadingInput,
  { sequelize }: Dependencies,
): Promise<CombinedReading> {
  return sequelize.transaction(async (transaction) => {
    await lockUser(userId, transaction);
    const scan = await getOwnedScan(userId, scanId, transaction);
    if (!isFinishedScan(scan)) {
      throw new ApiError('conflict', `Scan ${scanId} has status ${scan.status}, not done.`);
    }
    const person = await getOwnedPerson(userId, scan.personId, transaction);
    if (birthDetailsVersion > person.birthDetailsVersion) {
      throw new ApiError('conflict', `birthDetailsVersion ${birthDetailsVersion} does not exist.`);
    }
    const existing = await CombinedReading.findByPk(scanId, { transaction });
    if (existing && existing.birthDetailsVersion >= birthDetailsVersion) return existing;

    await consumeReadingQuota(person, 'combined', transaction);
    await existing?.destroy({ transaction });
    const rows = compareHandWithChart(scan, snapshot);
    return CombinedReading.create(
      { palmScanId: scanId, userId, personId: person.id, birthDetailsVersion, rows },
      { transaction },
    );
  });
}
