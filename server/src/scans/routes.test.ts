import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { renderHandJpeg } from '../../test/drawn-hand.js';
import { createScanningUser } from '../../test/scan-requests.js';
import { advanceClock, startTestServer } from '../../test/test-server.js';
import { PalmQueueFullError } from '../palm/errors.js';
import { MAX_PHOTO_BYTES } from '../palm/photo.js';
import { MINUTE_MS } from '../time.js';
import { sweepScansJob } from './jobs.js';
import { PalmScan } from './model.js';
import { findLatestFinishedScan } from './service.js';

const { createTestUser, dependencies } = await startTestServer();
const { palmPool, photoStore } = dependencies;
const photo = await renderHandJpeg();
const analysis = await palmPool.analyzePhoto(photo);

const createUser = (options = {}) => createScanningUser(createTestUser, options);
const countUsedScans = async (user) => (await user.getEntitlement()).usage.palmScans;

describe('with the real analysis', () => {
  test('returns the lines and a reading of each in both languages', async () => {
    const { scan } = await (await createUser()).finishScan(photo);

    expect(scan.result.analysis.lines.filter(({ found }) => found)).toHaveLength(5);
    expect(scan.result.reading.lines[0].sentences[0]).toEqual({
      en: expect.stringMatching(/^It .* finger/),
      hi: expect.stringContaining('तर्जनी'),
    });
  });

  test('a palm with two lines fails, costs nothing and keeps no photo', async () => {
    const user = await createUser();
    const twoLinePhoto = await renderHandJpeg({ lineTypes: ['heart', 'life'] });

    const { scan } = await user.finishScan(twoLinePhoto, { photoKept: true });

    expect(scan).toMatchObject({ status: 'failed', failureCause: 'tooFewLines', result: null });
    expect(await countUsedScans(user)).toBe(0);
    expect(await photoStore.list(user.id)).toEqual([]);
  });

  test('a truncated photo is refused and removed', async () => {
    const user = await createUser();
    const { analyze } = await user.startScan(photo.subarray(0, photo.length >> 1));

    const { body } = await analyze().expect(422);

    expect(body.error.code).toBe('photoInvalid');
    expect(await photoStore.list(user.id)).toEqual([]);
  });
});

describe('with a recorded analysis', () => {
  let analyzePhoto;
  beforeEach(() => {
    analyzePhoto = vi.spyOn(palmPool, 'analyzePhoto').mockResolvedValue(analysis);
  });

  test('with Keep off, no photo outlives the analysis', async () => {
    const user = await createUser();
    const { path } = await user.finishScan(photo);

    expect(await photoStore.list(user.id)).toEqual([]);
    await user.api.get(`${path}/photo`).expect(404);
  });

  test('a kept photo is upright and has no EXIF', async () => {
    const user = await createUser();
    const sidewaysPhoto = await sharp(photo)
      .rotate(-90)
      .withExif({ IFD0: { Make: 'Test phone' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const { path } = await user.finishScan(sidewaysPhoto, { photoKept: true });

    const metadata = await sharp((await user.api.get(`${path}/photo`).expect(200)).body).metadata();

    expect([metadata.width, metadata.height, metadata.exif]).toEqual([960, 1280, undefined]);
  });

  test('an upload is not served before its metadata has been removed', async () => {
    const user = await createUser();
    const { path } = await user.startScan(photo, { photoKept: true });

    await user.api.get(`${path}/photo`).expect(404);
  });

  test('a finished scan accepts no other photo', async () => {
    const user = await createUser();
    const { path } = await user.finishScan(photo);

    await user.api.put(`${path}/photo`).type('image/jpeg').send(photo).expect(409);
    expect(await photoStore.list(user.id)).toEqual([]);
  });

  test('deleting a kept photo keeps the reading', async () => {
    const user = await createUser();
    const { path, scan } = await user.finishScan(photo, { photoKept: true });

    await user.api.delete(`${path}/photo`).expect(204);

    expect((await user.api.get(path)).body).toEqual({ ...scan, photoKept: false });
    expect(await photoStore.list(user.id)).toEqual([]);
  });

  test('deleting a scan removes its photo', async () => {
    const user = await createUser();
    const { path } = await user.finishScan(photo, { photoKept: true });

    await user.api.delete(path).expect(204);

    expect((await user.api.get('/scans')).body.scans).toEqual([]);
    expect(await photoStore.list(user.id)).toEqual([]);
  });

  test('a photo that is deleted during its analysis is not kept afterwards', async () => {
    const user = await createUser();
    const { path, analyze } = await user.startScan(photo, { photoKept: true });
    analyzePhoto.mockImplementation(() => user.api.delete(`${path}/photo`).then(() => analysis));

    expect((await analyze()).body).toMatchObject({ status: 'done', photoKept: false });
    expect(await photoStore.list(user.id)).toEqual([]);
  });

  test('a crashed analysis fails the scan and removes the photo', async () => {
    const user = await createUser();
    const { path, analyze } = await user.startScan(photo);
    analyzePhoto.mockRejectedValue(new Error('The worker exited'));

    await analyze().expect(500);

    expect((await user.api.get(path)).body.failureCause).toBe('interrupted');
    expect(await photoStore.list(user.id)).toEqual([]);
  });

  test('a full queue answers 503 with Retry-After, and the retry needs no new upload', async () => {
    const { analyze } = await (await createUser()).startScan(photo);
    analyzePhoto.mockRejectedValueOnce(new PalmQueueFullError(8));

    await analyze().expect(503).expect('Retry-After', '3');

    expect((await analyze()).body.status).toBe('done');
  });

  test('parallel requests analyze and charge a scan once', async () => {
    const user = await createUser();
    const { analyze } = await user.startScan(photo);

    await Promise.all([analyze(), analyze(), analyze()].map((request) => request.expect(200)));

    expect(analyzePhoto).toHaveBeenCalledOnce();
    expect(await countUsedScans(user)).toBe(1);
  });

  test('of two parallel free scans, one is refused and its photo removed', async () => {
    const user = await createUser();
    const scans = [await user.startScan(photo), await user.startScan(photo)];

    const responses = await Promise.all(scans.map(({ analyze }) => analyze()));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 402]);
    expect(await photoStore.list(user.id)).toEqual([]);
  });

  test('a second free scan is refused before its upload', async () => {
    const user = await createUser();
    await user.finishScan(photo);
    const input = { personId: user.person.id, hand: 'left', photoKept: false };

    const { body } = await user.api.put(`/scans/${randomUUID()}`).send(input).expect(402);

    expect(body.error.feature).toBe('palmScans');
  });

  test('the scan records the hand in the photo, not the one that was chosen', async () => {
    const { scan } = await (await createUser()).finishScan(photo, { hand: 'right' });

    expect(scan.hand).toBe('left');
  });

  test('the latest finished scan ignores a newer unfinished one', async () => {
    const user = await createUser({ plan: 'premium' });
    await user.finishScan(photo);
    const { scan } = await user.finishScan(photo);
    await user.startScan(photo);

    expect((await findLatestFinishedScan(user.person.id))?.id).toBe(scan.id);
  });

  test.each(['capturing', 'analyzing'])('the sweep fails a scan left %s', async (status) => {
    const user = await createUser();
    const { path } = await user.startScan(photo);
    await PalmScan.update({ status }, { where: { userId: user.id } });

    advanceClock(6 * MINUTE_MS);
    await sweepScansJob.run(dependencies);

    expect((await user.api.get(path)).body.failureCause).toBe('interrupted');
    expect(await photoStore.list(user.id)).toEqual([]);
  });

  test('the sweep spares a kept photo and a recent upload', async () => {
    const user = await createUser({ plan: 'premium' });
    await user.finishScan(photo, { photoKept: true });
    advanceClock(6 * MINUTE_MS);
    await user.startScan(photo);

    await sweepScansJob.run(dependencies);

    expect(await photoStore.list(user.id)).toHaveLength(2);
  });
});

test('a child gets no scan', async () => {
  const user = await createUser();
  const child = await user.addPerson({ birthDate: `${new Date().getFullYear() - 10}-01-01` });
  const input = { personId: child.id, hand: 'left', photoKept: false };

  const { body } = await user.api.put(`/scans/${randomUUID()}`).send(input).expect(422);

  expect(body.error.code).toBe('personUnderage');
});

test('the 31st photo of a day is refused', async () => {
  const user = await createUser();
  for (let count = 0; count < 30; count++) {
    await dependencies.rateLimits.palmAnalysisByUser.consume(user.id);
  }

  expect((await user.startScan(photo)).upload.status).toBe(429);
});

/** Rewrites the size in the JPEG's start-of-frame segment. */
function declareSize(jpeg, side) {
  const copy = Buffer.from(jpeg);
  const frameOffset = copy.indexOf(Buffer.from([0xff, 0xc0]));
  copy.writeUInt16BE(side, frameOffset + 5);
  copy.writeUInt16BE(side, frameOffset + 7);
  return copy;
}

test.each([
  ['a text file', Buffer.from('not an image'), 'photoInvalid'],
  ['a JPEG cut off in its header', photo.subarray(0, 40), 'photoInvalid'],
  ['a file over 12 MB', Buffer.alloc(MAX_PHOTO_BYTES + 1), 'payloadTooLarge'],
  ['a photo of 64 megapixels', declareSize(photo, 8000), 'payloadTooLarge'],
])('the upload of %s is refused and not stored', async (_description, file, expectedCode) => {
  const user = await createUser();

  const { upload } = await user.startScan(file);

  expect(upload.body.error.code).toBe(expectedCode);
  expect(await photoStore.list(user.id)).toEqual([]);
});
