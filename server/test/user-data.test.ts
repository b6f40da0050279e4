import { expect, test } from 'vitest';

import { downloadExport } from './export-archive.js';
import { createSampleAccount, readUserRows } from './sample-account.js';
import { startTestServer } from './test-server.js';

const server = await startTestServer();
const { dependencies } = server;

function countRows(rowsByTable) {
  return Object.fromEntries(Object.entries(rowsByTable).map(([name, rows]) => [name, rows.length]));
}

test('the sample account has a row in every user table', async () => {
  const { user } = await createSampleAccount(server);

  const rowCounts = countRows(await readUserRows(dependencies, user.id));

  expect(Object.keys(rowCounts).filter((name) => rowCounts[name] === 0)).toEqual([]);
});

test("the export holds the user's rows of every table in the database", async () => {
  const { user } = await createSampleAccount(server);

  const { tables } = await downloadExport(user);

  expect(countRows(tables)).toMatchObject(countRows(await readUserRows(dependencies, user.id)));
});

test('deleting the account leaves no row in any table in the database', async () => {
  const { user } = await createSampleAccount(server);

  await user.api.delete('/me').expect(200);

  expect(Object.values(await readUserRows(dependencies, user.id)).flat()).toEqual([]);
});
