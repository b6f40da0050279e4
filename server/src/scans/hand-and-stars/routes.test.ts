import { beforeEach, expect, test, vi } from 'vitest';

import { renderHandJpeg } from '../../../test/drawn-hand.js';
import { createScanningUser } from '../../../test/scan-requests.js';
import { createSeededCharts } from '../../../test/seeded-charts.js';
import { buildPersonInput, startTestServer } from '../../../test/test-server.js';

const { createTestUser, dependencies } = await startTestServer();
const photo = await renderHandJpeg();
const analysis = await dependencies.palmPool.analyzePhoto(photo);
const [{ snapshot }] = createSeededCharts(1);

beforeEach(() => {
  vi.spyOn(dependencies.palmPool, 'analyzePhoto').mockResolvedValue(analysis);
});

/** A user with a finished scan of an added person. */
async function createScannedPerson(plan) {
  const user = await createScanningUser(createTestUser, { plan });
  const person = await user.addPerson();
  const reportPath = `${(await user.finishScan(photo, { personId: person.id })).path}/hand-and-stars`;
  const saveReport = (birthDetailsVersion = 1) =>
    user.api.put(reportPath).send({ snapshot, birthDetailsVersion });
  const countUsedReadings = async () => (await user.getEntitlement()).usage.readings;
  return { user, person, reportPath, saveReport, countUsedReadings };
}

test('the report is locked on the free plan', async () => {
  const { user, reportPath, saveReport } = await createScannedPerson('free');

  await saveReport().expect(402);

  expect((await user.api.get(reportPath)).body).toEqual({ report: null });
});

test('a one-off purchase unlocks the seven mounts of its person', async () => {
  const { user, person, saveReport } = await createScannedPerson('free');
  await user.setEntitlement({ unlocks: [{ type: 'handStars', personIds: [person.id] }] });

  const { body } = await saveReport().expect(200);

  const expectedPlanets = ['jupiter', 'saturn', 'sun', 'mercury', 'venus', 'mars', 'moon'];
  expect(body.rows.map(({ planet }) => planet)).toEqual(expectedPlanets);
});

test('repeated requests are charged once', async () => {
  const { saveReport, countUsedReadings } = await createScannedPerson('family');

  await Promise.all([saveReport().expect(200), saveReport().expect(200)]);

  expect(await countUsedReadings()).toBe(1);
});

test('new birth details replace the report, as a new reading', async () => {
  const { user, person, saveReport, countUsedReadings } = await createScannedPerson('family');
  await saveReport().expect(200);
  await user.api.put(`/people/${person.id}`).send(buildPersonInput({ birthTime: '18:00' }));

  expect((await saveReport(2)).body.birthDetailsVersion).toBe(2);
  expect(await countUsedReadings()).toBe(2);
});

test('a saved report stays readable after the plan ends', async () => {
  const { user, reportPath, saveReport } = await createScannedPerson('family');
  const { body: report } = await saveReport().expect(200);

  await user.setEntitlement({ plan: 'free' });

  expect((await user.api.get(reportPath)).body).toEqual({ report });
});

test('an unfinished scan has no report', async () => {
  const user = await createScanningUser(createTestUser, { plan: 'premium' });
  const { path } = await user.startScan(photo);

  const request = user.api.put(`${path}/hand-and-stars`).send({ snapshot, birthDetailsVersion: 1 });

  await request.expect(409);
});
