import {
  applyGoogleRefundsJob,
  refreshOneOffsJob,
  refreshSubscriptionsJob,
} from '../billing/jobs.js';
import { removeOrphanedPhotosJob } from '../photos/jobs.js';
import { sweepScansJob } from '../scans/jobs.js';
import { removeExpiredRowsJob } from './expired-rows.js';
import type { Job } from './scheduler.js';

export const JOBS: readonly Job[] = [
  refreshSubscriptionsJob,
  refreshOneOffsJob,
  applyGoogleRefundsJob,
  removeExpiredRowsJob,
  removeOrphanedPhotosJob,
  sweepScansJob,
];
