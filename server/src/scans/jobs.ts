import { Op } from 'sequelize';

import type { Job } from '../jobs/scheduler.js';
import { DAY_MS, getInstantFromNow, MINUTE_MS } from '../time.js';
import { failScan } from './analysis.js';
import { PalmScan } from './model.js';

/** Far longer than an upload, a full queue and an analysis take together. */
const UNFINISHED_SCAN_TIMEOUT_MS = 5 * MINUTE_MS;
const FAILED_SCAN_RETENTION_MS = DAY_MS;

/** Removes the upload of every scan that the app abandoned or that a crash interrupted. */
export const sweepScansJob: Job = {
  name: 'sweep-scans',
  cron: '* * * * *',
  async run(dependencies) {
    const staleScans = await PalmScan.findAll({
      where: {
        status: ['capturing', 'analyzing'],
        statusChangedAt: { [Op.lt]: getInstantFromNow(-UNFINISHED_SCAN_TIMEOUT_MS) },
      },
    });
    for (const scan of staleScans) await failScan(scan, 'interrupted', dependencies);

    await PalmScan.destroy({
      where: {
        status: 'failed',
        statusChangedAt: { [Op.lt]: getInstantFromNow(-FAILED_SCAN_RETENTION_MS) },
      },
    });
  },
};
