import { ConnectionError, Sequelize } from 'sequelize';

import { getErrorCode } from '../logger.js';
import { StartupError } from '../startup-error.js';
import { initializeModels } from './models.js';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5_000;

// SQLSTATE classes 08 (connection) and 57P (shutdown), too many connections, deadlock, socket errors.
const TRANSIENT_ERROR_CODE = /^(08...|57P..|53300|40P01|ECONNRESET|EPIPE|ETIMEDOUT)$/;
// The driver gives these failures no code.
const TRANSIENT_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error)/;

/** Whether the same request can succeed once the database is available again. */
export function isTransientDatabaseError(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    TRANSIENT_ERROR_CODE.test(getErrorCode(error) ?? '') ||
    (error instanceof Error && TRANSIENT_ERROR_MESSAGE.test(error.message))
  );
}

export function createConnectionError(databaseUrl: string, cause: unknown): StartupError {
  const { host } = new URL(databaseUrl);
  const reason = (cause instanceof Error && cause.message) || getErrorCode(cause);
  return new StartupError(
    `Cannot connect to PostgreSQL at ${host} (${reason}). Check that it is running and that DATABASE_URL is correct.`,
  );
}

/** Binds every model to the new connection pool, so a process uses one database at a time. */
export async function connectDatabase(databaseUrl: string): Promise<Sequelize> {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: POOL_SIZE, acquire: 2 * CONNECTION_TIMEOUT_MS },
    dialectOptions: { connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, keepAlive: true },
  });
  try {
    await sequelize.authenticate();
  } catch (error) {
    await sequelize.close();
    throw createConnectionError(databaseUrl, error);
  }
  initializeModels(sequelize);
  return sequelize;
}
