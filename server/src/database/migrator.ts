import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import { StartupError } from '../startup-error.js';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** A file in migrations/ exports `sql`. PostgreSQL runs its statements as one transaction. */
interface MigrationModule {
  sql: string;
}

export function createMigrator(sequelize: Sequelize): Umzug {
  return new Umzug({
    migrations: {
      glob: ['*.{ts,js}', { cwd: MIGRATION_DIRECTORY }],
      resolve: ({ name: fileName }) => ({
        // Without the extension, so that the source and the build record the same name.
        name: path.parse(fileName).name,
        async up() {
          const url = pathToFileURL(path.join(MIGRATION_DIRECTORY, fileName));
          const migration: MigrationModule = await import(url.href);
          await sequelize.query(migration.sql);
        },
      }),
    },
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    logger: undefined,
  });
}

export async function assertMigrated(sequelize: Sequelize): Promise<void> {
  const pending = await createMigrator(sequelize).pending();
  if (pending.length > 0) {
    throw new StartupError(`${pending.length} migration(s) are pending. Run "npm run migrate".`);
  }
}
