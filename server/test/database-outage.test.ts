import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { afterAll, afterEach, expect, test } from 'vitest';

import { createTestDatabaseUrl, createTestEmail, startTestServer } from './test-server.js';

/** Forwards connections to the database, and can drop them as a restart would. */
async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isAvailable = true;
  const server = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(port || 5432, hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void server.close());

  const host = `127.0.0.1:${server.address().port}`;
  return {
    databaseUrl: Object.assign(new URL(databaseUrl), { host }).href,
    setAvailable(value) {
      isAvailable = value;
      if (!value) sockets.forEach((socket) => socket.destroy());
    },
  };
}

const { databaseUrl, setAvailable } = await startDatabaseProxy(createTestDatabaseUrl());
const { api, createTestUser } = await startTestServer({ databaseUrl });
afterEach(() => setAvailable(true));

test('the health check fails while the database is down', async () => {
  await api.get('/health').expect(200);

  setAvailable(false);

  await api.get('/health').expect(503);
});

test('a session gets 503, not 401, while the database is down', async () => {
  const user = await createTestUser();
  setAvailable(false);

  const { body } = await user.api.get('/me').expect(503);

  expect(body.error.code).toBe('serviceUnavailable');
});

test('a rate-limited route gets 503 while the database is down', async () => {
  setAvailable(false);

  const body = { email: createTestEmail(), language: 'en' };
  await api.post('/auth/email/start').send(body).expect(503);
});

test('the server recovers when the database returns', async () => {
  const user = await createTestUser();
  setAvailable(false);
  await user.api.get('/me').expect(503);

  setAvailable(true);

  await user.api.get('/me').expect(200);
});
