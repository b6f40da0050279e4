import path from 'node:path';

import { isExportRunning } from '../account/deletion.js';
import type { Job } from '../jobs/scheduler.js';
import { Person } from '../people/model.js';

/** Covers a crash, or an upload in flight, between deleting a person and removing their photos. */
export const removeOrphanedPhotosJob: Job = {
  name: 'remove-orphaned-photos',
  cron: '23 21 * * *',
  async run({ photoStore }) {
    const personPrefixes = new Set((await photoStore.list()).map(path.posix.dirname));
    for (const prefix of personPrefixes) {
      const [userId = '', id] = prefix.split('/');
      const isOrphaned = (await Person.count({ where: { id, userId } })) === 0;
      if (isOrphaned && !(await isExportRunning(userId))) await photoStore.remove(prefix);
    }
  },
};
