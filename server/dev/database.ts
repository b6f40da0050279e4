import pg from 'pg';

import { DatabaseEnvironmentSchema, parseEnvironment } from '../src/config.js';
import { createConnectionError } from '../src/database/connection.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tararekha_dev';

export function getDevDatabaseUrl(): string {
  const environment = { DATABASE_URL: DEFAULT_DATABASE_URL, ...process.env };
  return parseEnvironment(DatabaseEnvironmentSchema, environment).DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

/** Runs `action` on the server's `postgres` database, with the name that `databaseUrl` gives. */
async function runMaintenance(
  databaseUrl: string,
  action: (client: pg.Client, name: string) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    await action(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, (client, name) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}
