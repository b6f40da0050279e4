import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getErrorCode } from '../logger.js';

const KEY_PATTERN = /^[\w-]+(\/[\w-]+)*(\.jpg)?$/;

/** A key is `<userId>/<personId>/<scanId>.jpg`. A prefix is its first one or two segments. */
export interface PhotoStore {
  put(key: string, photo: Buffer): Promise<void>;
  /** Null when no photo has this key. */
  read(key: string): Promise<Buffer | null>;
  /** Removes one photo, or all under a prefix. Succeeds when there is none. */
  remove(keyOrPrefix: string): Promise<void>;
  /** The keys under `prefix`, or every key. */
  list(prefix?: string): Promise<string[]>;
}

interface PhotoOwner {
  id: string;
  userId: string;
}

export function getPersonPhotoPrefix(person: PhotoOwner): string {
  return `${person.userId}/${person.id}`;
}

export function getPhotoKey(person: PhotoOwner, scanId: string): string {
  return `${getPersonPhotoPrefix(person)}/${scanId}.jpg`;
}

function ignoreMissingFile(error: unknown): null {
  if (getErrorCode(error) === 'ENOENT') return null;
  throw error;
}

export async function createPhotoStore(directory: string): Promise<PhotoStore> {
  await mkdir(directory, { recursive: true, mode: 0o700 });

  function resolveKey(key: string): string {
    if (!KEY_PATTERN.test(key)) throw new RangeError(`Photo key "${key}" is malformed`);
    return path.join(directory, key);
  }

  return {
    async put(key, photo) {
      const filePath = resolveKey(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, photo, { mode: 0o600, flush: true });
    },
    read: async (key) => readFile(resolveKey(key)).catch(ignoreMissingFile),
    remove: async (keyOrPrefix) => rm(resolveKey(keyOrPrefix), { recursive: true, force: true }),
    async list(prefix) {
      const root = prefix === undefined ? directory : resolveKey(prefix);
      const entries = await readdir(root, { recursive: true }).catch(ignoreMissingFile);
      return (entries ?? [])
        .filter((entry) => entry.endsWith('.jpg'))
        .map((entry) => path.posix.join(prefix ?? '', ...entry.split(path.sep)));
    },
  };
}
