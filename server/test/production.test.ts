import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import supertest from 'supertest';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { createDatabaseIfMissing, dropDatabase } from '../dev/database.js';
import { chartPerson } from './seeded-charts.js';
import { buildProductionEnvironment, findFreePort, startServerProcess } from './server-process.js';
import {
  buildPersonInput,
  createTestDatabaseUrl,
  createTestEmail,
  startTestServer,
} from './test-server.js';

const { api, createTestUser, dependencies } = await startTestServer();
const environment = await buildProductionEnvironment(dependencies);
const production = await startServerProcess(environment);
const productionApi = supertest(production.baseUrl);
afterAll(() => production.stop());

describe('the production server', () => {
  test('refuses to start without its configuration, and names each variable', async () => {
    const { exitCode, stderr } = await (await startServerProcess({})).exit;

    expect(exitCode).toBe(1);
    for (const name of Object.keys(environment).filter((key) => !/^(PORT|RUN_JOBS)$/.test(key))) {
      expect(stderr).toContain(`${name}: not set`);
    }
  });

  test('reports an unreachable database in one line, without its password', async () => {
    const host = `127.0.0.1:${await findFreePort()}`;
    const DATABASE_URL = `postgres://user:secret@${host}/tararekha`;

    const { stderr } = await (await startServerProcess({ ...environment, DATABASE_URL })).exit;

    expect(stderr).toMatch(new RegExp(`^Cannot connect to PostgreSQL at ${host} .*\n$`));
    expect(stderr).not.toContain('secret');
  });

  test('refuses to start before the migrations have run', async () => {
    const DATABASE_URL = createTestDatabaseUrl();
    await createDatabaseIfMissing(DATABASE_URL);
    onTestFinished(() => dropDatabase(DATABASE_URL));

    const { stderr } = await (await startServerProcess({ ...environment, DATABASE_URL })).exit;

    expect(stderr).toContain('npm run migrate');
  });

  test('has no test login', async () => {
    await productionApi.post('/dev/sessions').send({ email: createTestEmail() }).expect(404);
  });

  test('finishes a request in flight before it exits on SIGTERM', async () => {
    const server = await startServerProcess({ ...environment, PORT: await findFreePort() });
    const { token } = await createTestUser();
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const upload = request(`${server.baseUrl}/me`, {
      method: 'PATCH',
      headers: { ...headers, Expect: '100-continue' },
    });
    await once(upload, 'continue');

    const exit = server.stop('SIGTERM');
    await setTimeout(200);
    const [response] = await once(upload.end('{"language":"hi"}'), 'response');

    expect(response.resume().statusCode).toBe(200);
    expect((await exit).exitCode).toBe(0);
  });
});

describe('two server processes', () => {
  /** Creates 50 records at once, half through each process, and returns the sorted statuses. */
  async function createInParallel(user, collection, body) {
    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        (index % 2 === 0 ? api : productionApi)
          .put(`/${collection}/${randomUUID()}`)
          .auth(user.token, { type: 'bearer' })
          .send(body),
      ),
    );
    return responses.map(({ status }) => status).sort();
  }

  test('admit exactly the people limit from 50 parallel requests', async () => {
    const user = await createTestUser({ plan: 'premiumPlus' });
    await user.addPerson();

    const statuses = await createInParallel(user, 'people', buildPersonInput());

    expect(statuses).toEqual([...Array(9).fill(200), ...Array(41).fill(402)]);
  });

  test('admit exactly the question limit from 50 parallel requests', async () => {
    const user = await createTestUser({ plan: 'premium' });
    const { id: personId, snapshot } = chartPerson(await user.addPerson()).input;
    const question = { mode: 'chat', personId, text: 'Am I Manglik?', snapshot };

    const statuses = await createInParallel(user, 'questions', question);

    expect(statuses).toEqual([...Array(30).fill(200), ...Array(20).fill(402)]);
    expect((await user.getEntitlement()).usage.questions).toBe(30);
  });

  test('share a rate limit', async () => {
    const body = { email: createTestEmail(), language: 'en' };

    await api.post('/auth/email/start').send(body).expect(204);

    await productionApi.post('/auth/email/start').send(body).expect(429);
  });
});
