import { DatabaseEnvironmentSchema, parseEnvironment } from '../config.js';
import { connectDatabase } from '../database/connection.js';
import { createMigrator } from '../database/migrator.js';
import { runCommand } from '../startup-error.js';

await runCommand(async () => {
  const { DATABASE_URL } = parseEnvironment(DatabaseEnvironmentSchema, process.env);
  const sequelize = await connectDatabase(DATABASE_URL);
  const migrations = await createMigrator(sequelize).up();
  await sequelize.close();
  process.stdout.write(`Applied ${migrations.length} migration(s).\n`);
});
