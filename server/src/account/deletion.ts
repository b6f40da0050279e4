import { Op } from 'sequelize';

import { revokeAppleToken } from '../auth/apple-tokens.js';
import { Identity } from '../auth/models.js';
import type { Dependencies } from '../dependencies.js';
import { ExportLease, User } from './model.js';

export async function isExportRunning(userId: string): Promise<boolean> {
  return (await ExportLease.count({ where: { userId, expiresAt: { [Op.gt]: new Date() } } })) > 0;
}

/** Called after a deletion and after each export; whichever ends last removes the photos. */
export async function removePhotosIfUserDeleted(userId: string, { photoStore }: Dependencies) {
  const isDeleted = (await User.count({ where: { id: userId } })) === 0;
  if (isDeleted && !(await isExportRunning(userId))) await photoStore.remove(userId);
}

async function tryRevokeAppleIdentity({ refreshToken }: Identity, { apple, logger }: Dependencies) {
  if (refreshToken === null) return false;
  try {
    await revokeAppleToken(apple, refreshToken);
    return true;
  } catch (error) {
    logger.error({ error }, 'Apple token revocation failed');
    return false;
  }
}

/** Deleting the user's row removes the sessions and every other row by cascade. */
export async function deleteAccount(userId: string, dependencies: Dependencies) {
  const appleIdentities = await Identity.findAll({ where: { userId, provider: 'apple' } });
  await User.destroy({ where: { id: userId } });

  const revocations = await Promise.all(
    appleIdentities.map((identity) => tryRevokeAppleIdentity(identity, dependencies)),
  );
  // The account is gone either way, and removeOrphanedPhotosJob repeats the removal.
  await removePhotosIfUserDeleted(userId, dependencies).catch((error: unknown) =>
    dependencies.logger.error({ error }, 'Removing the photos of a deleted account failed'),
  );
  return { requiresManualAppleRevocation: revocations.includes(false) };
}
