import { removeExpiredCredentialsJob } from '../auth/jobs.js';
import { removeOrphanedPhotosJob } from '../photos/jobs.js';
import type { Job } from './scheduler.js';

export const JOBS: readonly Job[] = [removeExpiredCredentialsJob, removeOrphanedPhotosJob];
