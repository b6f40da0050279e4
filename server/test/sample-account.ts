import { randomUUID } from 'node:crypto';

import { QueryTypes } from 'sequelize';
import { vi } from 'vitest';

import { computeSha256 } from '../src/auth/hashing.js';
import { ROUTES } from '../src/routes.js';
import { renderHandJpeg } from './drawn-hand.js';
import { chartPerson, createSeededCharts } from './seeded-charts.js';
import { buildPersonInput, createTestEmail } from './test-server.js';

/** Tables that hold nothing about a user, or only hashes and ids that expire. */
const NON_USER_TABLES = [
  'migrations',
  'rate_limits',
  'email_codes',
  'used_nonces',
  'export_leases',
];

export const SAMPLE_PERSON_NAME = 'Sample Account Holder';

const SAMPLE_PHOTO = await renderHandJpeg();
/** Computed once, because the sweeps create an account for each route. */
let sampleAnalysis;
const [{ snapshot: SAMPLE_SNAPSHOT }] = createSeededCharts(1);

export const SESSION_ROUTES = ROUTES.filter(({ requiresSession }) => requiresSession);

/** Every row of the user, by table, for all of the database's tables. */
export async function readUserRows({ sequelize }, userId) {
  const tableNames = await sequelize.getQueryInterface().showAllTables();
  const rowsByTable = {};
  for (const tableName of tableNames.filter((name) => !NON_USER_TABLES.includes(name))) {
    const ownerColumn = tableName === 'users' ? 'id' : 'user_id';
    rowsByTable[tableName] = await sequelize.query(
      `SELECT * FROM ${tableName} WHERE ${ownerColumn} = $1 ORDER BY 1`,
      { bind: [userId], type: QueryTypes.SELECT },
    );
  }
  return rowsByTable;
}

export function sendRequest(client, route, { params = {}, query = {}, body, contentType } = {}) {
  const path = route.path.replaceAll(/:(\w+)/g, (_match, name) => params[name] ?? randomUUID());
  const request = client[route.method](path).query(query);
  return body === undefined ? request : request.type(contentType ?? 'json').send(body);
}

/**
 * An account with a row in every user table, and in `requests` a valid request of that account for
 * each operation that takes input. The sweeps fail until a new table or route is added here.
 */
export async function createSampleAccount({ createTestUser, dependencies, providers }) {
  const user = await createTestUser({ email: `${randomUUID()}@gmail.com` });
  const requests = {};

  /** Records the request for the sweeps and also sends it. */
  async function sendSampleRequest(operationId, request) {
    requests[operationId] = request;
    const route = ROUTES.find((candidate) => candidate.operationId === operationId);
    const { ok, body, text } = await sendRequest(user.api, route, request);
    if (!ok) throw new Error(`The sample request of ${operationId} failed: ${text}`);
    return body;
  }

  const signUp = { language: 'en', ageConfirmed: true };
  const password = 'sample password';
  const codeSignIn = { ...signUp, email: createTestEmail(), code: '123456' };
  const nonce = randomUUID();
  const claims = {
    sub: user.id,
    email: user.email,
    email_verified: true,
    nonce: computeSha256(nonce),
  };
  const idToken = await providers.identity.signIdToken('apple', claims);
  const authorizationCode = providers.identity.createAuthorizationCode();
  requests.startEmailSignIn = { body: { email: createTestEmail(), language: 'en' } };
  requests.startPasswordReset = { body: { email: createTestEmail(), language: 'en' } };
  requests.verifyEmailCode = { body: codeSignIn };
  requests.confirmPasswordReset = { body: { ...codeSignIn, password } };
  requests.signInWithPassword = { body: { email: user.email, password } };
  requests.setPassword = { body: { password, currentPassword: password } };
  requests.signInWithGoogle = { body: { ...signUp, idToken, nonce } };
  await sendSampleRequest('signInWithApple', {
    body: { ...signUp, idToken, nonce, authorizationCode },
  });

  await sendSampleRequest('updateUser', { body: { language: 'en', homeCityId: '1253405' } });
  await sendSampleRequest('saveDeviceToken', { body: { token: randomUUID(), platform: 'ios' } });
  await sendSampleRequest('saveNotificationPreferences', {
    body: { dailyTip: true, retrograde: true, fullMoon: false, localHour: 8 },
  });

  const productId = 'family_monthly';
  const subscription = providers.ledger.create({
    store: 'apple',
    productId,
    accountToken: user.id,
  });
  const receipt = await providers.appStore.signTransaction(subscription);
  await sendSampleRequest('submitReceipt', { body: { store: 'apple', productId, receipt } });
  await sendSampleRequest('receiveAppleNotification', {
    body: { signedPayload: await providers.appStore.signNotification(subscription) },
  });

  const self = await user.addPerson({ name: SAMPLE_PERSON_NAME });
  const partner = await sendSampleRequest('savePerson', {
    params: { id: randomUUID() },
    body: buildPersonInput({ gender: 'male' }),
  });
  requests.deletePerson = { params: { id: partner.id } };

  const purchase = await sendSampleRequest('createPurchase', {
    params: { id: randomUUID() },
    body: { type: 'kundliMatch', personIds: [self.id, partner.id] },
  });
  requests.cancelPurchase = { params: { id: purchase.id } };

  const scan = { params: { id: randomUUID() } };
  await sendSampleRequest('createScan', {
    ...scan,
    body: { personId: self.id, hand: 'left', photoKept: true },
  });
  await sendSampleRequest('uploadScanPhoto', {
    ...scan,
    body: SAMPLE_PHOTO,
    contentType: 'image/jpeg',
  });
  sampleAnalysis ??= await dependencies.palmPool.analyzePhoto(SAMPLE_PHOTO);
  vi.spyOn(dependencies.palmPool, 'analyzePhoto').mockResolvedValueOnce(sampleAnalysis);
  await sendSampleRequest('analyzeScan', scan);
  await sendSampleRequest('saveHandAndStars', {
    ...scan,
    body: { snapshot: SAMPLE_SNAPSHOT, birthDetailsVersion: 1 },
  });
  requests.listScans = { query: { personId: self.id, group: 'keptPhotos' } };
  const scanReads = ['getScan', 'getScanPhoto', 'getHandAndStars'];
  for (const operationId of [...scanReads, 'deleteScanPhoto', 'deleteScan']) {
    requests[operationId] = scan;
  }

  const reading = { params: { id: randomUUID() } };
  await sendSampleRequest('saveReading', {
    ...reading,
    body: { kind: 'natal', person: chartPerson(self).input },
  });
  requests.getReading = reading;
  requests.listReadings = { query: { personId: self.id } };

  await sendSampleRequest('askQuestion', {
    params: { id: randomUUID() },
    body: { mode: 'chat', personId: self.id, text: 'Am I Manglik?', snapshot: SAMPLE_SNAPSHOT },
  });
  requests.listQuestions = { query: { personId: self.id, mode: 'chat' } };

  return { user, requests };
}
