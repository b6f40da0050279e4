/** Kills a production server process in the middle of a scan that does not keep its photo. */
import { randomUUID } from 'node:crypto';

import { QueryTypes } from 'sequelize';
import supertest from 'supertest';
import { expect, onTestFinished, test, vi } from 'vitest';

import { lockUser } from '../src/account/users.js';
import { sweepScansJob } from '../src/scans/jobs.js';
import { MINUTE_MS } from '../src/time.js';
import { renderHandJpeg } from './drawn-hand.js';
import { buildProductionEnvironment, startServerProcess } from './server-process.js';
import { advanceClock, startTestServer } from './test-server.js';

const WAIT_OPTIONS = { timeout: 25_000, interval: 10 };
const SELECT_LOCK_WAITERS = `
  SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

// This in-process server shares the database and the photo directory, and runs the sweep.
const { createTestUser, dependencies } = await startTestServer();
const { sequelize, photoStore } = dependencies;
const environment = await buildProductionEnvironment(dependencies);
const photo = await renderHandJpeg();

/** Starts a server process and uploads a photo through it. */
async function uploadThroughProcess() {
  const server = await startServerProcess(environment);
  onTestFinished(() => server.stop('SIGKILL'));
  const user = await createTestUser();
  const processApi = supertest.agent(server.baseUrl).auth(user.token, { type: 'bearer' });
  const path = `/scans/${randomUUID()}`;
  const input = { personId: (await user.addPerson()).id, hand: 'left', photoKept: false };
  await processApi.put(path).send(input).expect(200);
  await processApi.put(`${path}/photo`).type('image/jpeg').send(photo).expect(204);
  return { server, user, processApi, path };
}

/** Holds the user's lock until the kill, so that the analysis cannot commit first. */
async function killAnalysis({ server, user, processApi, path }, assertKillPointReached) {
  await sequelize.transaction(async (transaction) => {
    await lockUser(user.id, transaction);
    const failure = processApi.post(`${path}/analyze`).catch((error) => error);
    await vi.waitFor(assertKillPointReached, WAIT_OPTIONS);
    await server.stop('SIGKILL');
    expect(await failure).toMatchObject({ code: 'ECONNRESET' });
  });
}

async function expectSweepToCleanUp({ user, path }) {
  expect(await photoStore.list(user.id)).toHaveLength(1);

  advanceClock(6 * MINUTE_MS);
  await sweepScansJob.run(dependencies);

  expect(await photoStore.list(user.id)).toEqual([]);
  expect((await user.api.get(path)).body.failureCause).toBe('interrupted');
  expect((await user.getEntitlement()).usage.palmScans).toBe(0);
}

test('SIGKILL between upload and analysis leaves no photo and uses no quota', async () => {
  const scan = await uploadThroughProcess();

  await scan.server.stop('SIGKILL');

  await expectSweepToCleanUp(scan);
});

test('SIGKILL during the analysis leaves no photo and uses no quota', async () => {
  const scan = await uploadThroughProcess();

  await killAnalysis(scan, async () => {
    expect((await scan.user.api.get(scan.path)).body.status).toBe('analyzing');
  });

  await expectSweepToCleanUp(scan);
});

test('SIGKILL in the transaction that stores the result leaves no photo and uses no quota', async () => {
  const scan = await uploadThroughProcess();

  await killAnalysis(scan, async () => {
    expect(await sequelize.query(SELECT_LOCK_WAITERS, { type: QueryTypes.SELECT })).toHaveLength(1);
  });

  await expectSweepToCleanUp(scan);
});
