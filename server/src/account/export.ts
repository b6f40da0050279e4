import { once } from 'node:events';
import { Readable } from 'node:stream';
import { constants } from 'node:zlib';

import { ZipArchive } from 'archiver';
import type { Transaction } from 'sequelize';

import type { Dependencies } from '../dependencies.js';
import type { PhotoStore } from '../photos/photo-store.js';
import { getInstantFromNow, MINUTE_MS } from '../time.js';
import { removePhotosIfUserDeleted } from './deletion.js';
import { ExportLease } from './model.js';
import { USER_DATA_TABLES } from './user-data.js';
import { lockUser } from './users.js';

const EXPORT_FORMAT_VERSION = 1;
const EXPORT_TIMEOUT_MS = 30 * MINUTE_MS;

type JsonFiles = Map<string, unknown>;

async function readUserData(userId: string, transaction: Transaction): Promise<JsonFiles> {
  const files: JsonFiles = new Map();
  files.set('export.json', { formatVersion: EXPORT_FORMAT_VERSION, exportedAt: new Date() });

  for (const { model, ownerAttribute = 'userId', secretAttributes = [] } of USER_DATA_TABLES) {
    const rows = await model.findAll({
      where: { [ownerAttribute]: userId },
      attributes: { exclude: [...secretAttributes] },
      raw: true,
      transaction,
    });
    files.set(`${model.tableName}.json`, rows);
  }
  return files;
}

/** Yields an array one row at a time, so that a long history does not block other requests. */
function* serializeJson(content: unknown): Generator<string> {
  if (!Array.isArray(content)) {
    yield JSON.stringify(content, null, 2);
    return;
  }
  yield '[';
  for (const [index, row] of content.entries()) {
    yield `${index === 0 ? '' : ','}\n${JSON.stringify(row, null, 2)}`;
  }
  yield '\n]';
}

/** Waits for each entry to be written, so that memory holds one photo at a time. */
async function writeArchive(
  archive: ZipArchive,
  files: JsonFiles,
  userId: string,
  photoStore: PhotoStore,
): Promise<void> {
  for (const [name, content] of files) {
    await once(archive.append(Readable.from(serializeJson(content)), { name }), 'entry');
  }
  for (const key of await photoStore.list(userId)) {
    const photo = await photoStore.read(key);
    const name = key.replace(userId, 'photos');
    if (photo) await once(archive.append(photo, { name, store: true }), 'entry');
  }
  await archive.finalize();
}

/**
 * A zip of the user's rows and photos, which a concurrent account deletion cannot truncate: the
 * rows are read first under the user's lock, and a lease keeps the photos until the stream closes.
 */
export async function createExport(userId: string, dependencies: Dependencies): Promise<Readable> {
  const { sequelize, photoStore, logger } = dependencies;
  const { files, lease } = await sequelize.transaction(async (transaction) => {
    await lockUser(userId, transaction);
    const expiresAt = getInstantFromNow(EXPORT_TIMEOUT_MS);
    return {
      files: await readUserData(userId, transaction),
      lease: await ExportLease.create({ userId, expiresAt }, { transaction }),
    };
  });

  const archive = new ZipArchive({ zlib: { level: constants.Z_BEST_SPEED } });
  const timeout = setTimeout(() => archive.destroy(), EXPORT_TIMEOUT_MS);
  archive.on('close', async () => {
    clearTimeout(timeout);
    try {
      await lease.destroy();
      await removePhotosIfUserDeleted(userId, dependencies);
    } catch (error) {
      logger.error({ error }, 'Releasing the export lease failed');
    }
  });
  writeArchive(archive, files, userId, photoStore).catch((error: Error) => archive.destroy(error));
  return archive;
}
