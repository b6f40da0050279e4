import { expect, test } from 'vitest';

import { startTestServer } from '../../test/test-server.js';
import { defineBatchedQuery } from './batched-query.js';

const { createTestUser, dependencies } = await startTestServer();
const { sequelize } = dependencies;

const selectTransactionId = defineBatchedQuery(
  'selectTransactionId',
  () => 'SELECT unnest($1::text[]) AS "batchKey", txid_current() AS "transactionId"',
);

test('simultaneous calls share one query', async () => {
  const results = await Promise.all(['a', 'b'].map((key) => selectTransactionId(sequelize, key)));

  const [[first], [second]] = results;
  expect(second).toEqual({ batchKey: 'b', transactionId: first.transactionId });
});

test('a later call with the same key runs the query again', async () => {
  const [first] = await selectTransactionId(sequelize, 'a');
  const [second] = await selectTransactionId(sequelize, 'a');

  expect(second.transactionId).not.toBe(first.transactionId);
});

test('simultaneous requests of different users each get their own rows', async () => {
  const users = await Promise.all(Array.from({ length: 20 }, () => createTestUser()));
  for (const user of users) await user.addPerson({ name: user.id });

  const responses = await Promise.all(users.map((user) => user.api.get('/people')));

  const namesByUser = responses.map(({ body }) => body.people.map(({ name }) => name));
  expect(namesByUser).toEqual(users.map(({ id }) => [id]));
});
