import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';
import { afterAll, afterEach, vi } from 'vitest';

import { createDevApp } from '../dev/app.js';
import { dropDatabase, getDevDatabaseUrl, replaceDatabaseName } from '../dev/database.js';
import { closeDependencies } from '../src/dependencies.js';
import { createLogger } from '../src/logger.js';

export function createTestDatabaseUrl() {
  const name = `tararekha_test_${randomUUID().replaceAll('-', '')}`;
  return replaceDatabaseName(getDevDatabaseUrl(), name);
}

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

export function buildPersonInput(overrides = {}) {
  return {
    name: 'Test Person',
    gender: 'female',
    birthDate: '1990-05-15',
    birthTime: '06:30',
    placeName: 'Varanasi',
    lat: 25.3176,
    lon: 82.9739,
    utcOffsetMinutes: 330,
    tzName: 'Asia/Kolkata',
    chartStyle: 'north',
    isSelf: false,
    ...overrides,
  };
}

/** Moves Date forward until the end of the test. Timers keep running normally. */
export function advanceClock(durationMs) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + durationMs, shouldAdvanceTime: true });
}

/**
 * Serves the app on a throwaway database until the test file ends.
 * Call it once, at the top level of the file.
 */
export async function startTestServer(options = {}) {
  const databaseUrl = options.databaseUrl ?? createTestDatabaseUrl();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'tararekha-test-'));
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const baseUrl = `http://127.0.0.1:${httpServer.address().port}`;

  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const devApp = await createDevApp({ baseUrl, databaseUrl, photoDirectory, logger, ...options });
  httpServer.on('request', devApp.app);

  afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });
  afterAll(async () => {
    httpServer.close().closeAllConnections();
    await closeDependencies(devApp.dependencies);
    await dropDatabase(databaseUrl);
    await rm(photoDirectory, { recursive: true, force: true });
  });

  const api = supertest(baseUrl);
  const createClient = (token) => supertest.agent(baseUrl).auth(token, { type: 'bearer' });

  /** A signed-in user with no people. `api` sends their token. */
  async function createTestUser({ email = createTestEmail(), plan } = {}) {
    const { body } = await api.post('/dev/sessions').send({ email, plan }).expect(200);
    const client = createClient(body.token);
    let hasSelf = false;

    return {
      id: body.user.id,
      email,
      token: body.token,
      api: client,
      /** The first person added is the account holder. */
      async addPerson(overrides = {}) {
        const input = buildPersonInput({ isSelf: !hasSelf, ...overrides });
        hasSelf = true;
        return (await client.put(`/people/${randomUUID()}`).send(input).expect(200)).body;
      },
      setEntitlement: (values) => client.put('/dev/entitlement').send(values).expect(200),
      getEntitlement: async () => (await client.get('/entitlement').expect(200)).body,
    };
  }

  return { ...devApp, baseUrl, logLines, api, createClient, createTestUser };
}
