import { QueryTypes, Sequelize } from 'sequelize';
import { expect, onTestFinished, test } from 'vitest';

import { createDatabaseIfMissing, dropDatabase } from '../dev/database.js';
import { createMigrator } from '../src/database/migrator.js';
import { createTestDatabaseUrl } from './test-server.js';

const LAST_MIGRATION_OF_1_0_0 = '20270110095500-create-readings';

const INSERT_PERSON = `
  INSERT INTO users (id, provider, language, age_confirmed_at, created_at)
  VALUES (gen_random_uuid(), 'email', 'en', now(), now());
  INSERT INTO people (id, user_id, name, gender, birth_date, place_name, lat, lon,
    utc_offset_minutes, tz_name, chart_style, is_self, birth_details_version, created_at)
  SELECT gen_random_uuid(), id, 'Test Person', 'female', '1990-05-15', 'Varanasi', 25.3, 83,
    330, 'Asia/Kolkata', 'north', true, 1, now() FROM users`;

const INSERT_SCAN = `
  INSERT INTO palm_scans (id, user_id, person_id, hand, status, photo_kept, analysis,
    analysis_version, created_at, status_changed_at)
  SELECT gen_random_uuid(), user_id, id, 'left', 'done', false, '{}', 1, $1, $1 FROM people`;

/** A database of release 1.0.0 with one user and one person. */
async function createReleasedDatabase() {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const sequelize = new Sequelize(databaseUrl, { logging: false });
  onTestFinished(() => sequelize.close().then(() => dropDatabase(databaseUrl)));
  await createMigrator(sequelize).up({ to: LAST_MIGRATION_OF_1_0_0 });
  await sequelize.query(INSERT_PERSON);
  return sequelize;
}

test('scans of 1.0.0 are numbered by creation time, before every later scan', async () => {
  const sequelize = await createReleasedDatabase();
  const insertScan = (year) => sequelize.query(INSERT_SCAN, { bind: [`${year}-06-01`] });
  for (const year of [2026, 2024, 2025]) await insertScan(year);

  await createMigrator(sequelize).up();
  await insertScan(2027);

  const rows = await sequelize.query('SELECT * FROM palm_scans ORDER BY sequence_number', {
    type: QueryTypes.SELECT,
  });
  expect(rows.map((row) => row.created_at.getUTCFullYear())).toEqual([2024, 2025, 2026, 2027]);
});
