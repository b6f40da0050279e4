import PgBoss from 'pg-boss';

import type { Dependencies } from '../dependencies.js';

const POLLING_INTERVAL_SECONDS = 10;

/** Recurring work that reads its input from the database, so a failed run is repeated by the next. */
export interface Job {
  name: string;
  /** Five-field cron expression, in UTC. */
  cron: string;
  run(dependencies: Dependencies): Promise<void>;
}

/** Each scheduled run executes on one of the instances that share the database. */
export async function startScheduler(
  jobs: readonly Job[],
  dependencies: Dependencies,
): Promise<PgBoss> {
  const { databaseUrl, logger } = dependencies;
  const scheduler = new PgBoss({ connectionString: databaseUrl, max: 2 });
  scheduler.on('error', (error) => logger.error({ error }, 'Job scheduler failed'));
  await scheduler.start();

  for (const { name, cron, run } of jobs) {
    await scheduler.createQueue(name, { name, policy: 'stately', retryLimit: 0 });
    await scheduler.schedule(name, cron);
    await scheduler.work(name, { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS }, () =>
      run(dependencies).catch((error: unknown) => logger.error({ error, job: name }, 'Job failed')),
    );
  }
  return scheduler;
}
