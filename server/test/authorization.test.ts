import { describe, expect, test } from 'vitest';

import openApiDocument from '../openapi.json' with { type: 'json' };
import { ROUTES } from '../src/routes.js';
import {
  createSampleAccount,
  readUserRows,
  SAMPLE_PERSON_NAME,
  sendRequest,
  SESSION_ROUTES,
} from './sample-account.js';
import { startTestServer } from './test-server.js';

const server = await startTestServer();
const { api, createClient, createTestUser, dependencies } = server;
const { user: owner, requests } = await createSampleAccount(server);

const signedOut = await createTestUser();
await signedOut.api.post('/auth/sign-out').expect(204);

async function readOwnerData() {
  const rows = await readUserRows(dependencies, owner.id);
  return { rows, photoKeys: await dependencies.photoStore.list(owner.id) };
}

test('only health, sign-in and store notification routes need no session', () => {
  const publicPaths = Object.entries(openApiDocument.paths)
    .filter(([, operations]) => Object.values(operations).some(({ security }) => !security.length))
    .map(([path]) => path);

  expect(publicPaths.filter((path) => !path.startsWith('/auth/'))).toEqual([
    '/health',
    '/billing/apple/notifications',
  ]);
});

test('every route that takes input has a request in sample-account.ts', () => {
  const uncovered = ROUTES.filter(({ params, body }) => params || body)
    .map(({ operationId }) => operationId)
    .filter((operationId) => !(operationId in requests));

  expect(uncovered).toEqual([]);
});

describe.each(SESSION_ROUTES)('$method $path', (route) => {
  const request = requests[route.operationId];

  test('answers 401 without a valid session', async () => {
    for (const client of [api, createClient('unknown-token'), signedOut.api]) {
      const { body } = await sendRequest(client, route, request).expect(401);

      expect(body.error.code).toBe('unauthenticated');
    }
  });

  test("neither returns nor changes the owner's records when another user sends it", async () => {
    const otherUser = await createTestUser({ plan: 'family' });
    await otherUser.addPerson();
    const dataBefore = await readOwnerData();
    const ownerIds = Object.values(dataBefore.rows).flatMap((rows) => rows.map(({ id }) => id));

    const { status, ok, text = '' } = await sendRequest(otherUser.api, route, request);

    // A 400 would mean that the request never reached the ownership check.
    expect([200, 204, 404, 409]).toContain(status);
    // A record's path gives another user no content. An error may repeat the id that was sent.
    if (route.params) expect(status).not.toBe(200);
    for (const value of [owner.email, SAMPLE_PERSON_NAME, ...(ok ? ownerIds : [])].filter(
      Boolean,
    )) {
      expect(text).not.toContain(value);
    }
    expect(await readOwnerData()).toEqual(dataBefore);
  });
});
