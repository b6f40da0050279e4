import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { closeDependencies, type Dependencies } from './dependencies.js';
import { startScheduler, type Job } from './jobs/scheduler.js';
import { getErrorCode } from './logger.js';
import { StartupError } from './startup-error.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_POLL_MS = 100;

/** Serves `app` and runs `jobs` until SIGTERM or SIGINT, then finishes the requests in flight. */
export async function startServer(
  app: RequestListener,
  { port, jobs }: { port: number; jobs: readonly Job[] },
  dependencies: Dependencies,
): Promise<void> {
  const { logger } = dependencies;
  const scheduler = jobs.length > 0 ? await startScheduler(jobs, dependencies) : undefined;
  const server = createServer(app).listen(port);
  await once(server, 'listening').catch((error: unknown) => {
    throw new StartupError(`Cannot listen on port ${port} (${getErrorCode(error)}).`);
  });

  async function shutDown(): Promise<void> {
    if (!server.listening) return;
    logger.info('Server stopping');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    // close() ends only the keep-alive connections that are idle at the time of the call.
    setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS).unref();
    await Promise.all([once(server.close(), 'close'), scheduler?.stop()]);
    await closeDependencies(dependencies);
  }
  process.on('SIGTERM', shutDown);
  process.on('SIGINT', shutDown);
  logger.info({ port }, 'Server started');
}
