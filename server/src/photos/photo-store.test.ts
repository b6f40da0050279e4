import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { createPhotoStore } from './photo-store.js';

const directory = await mkdtemp(path.join(tmpdir(), 'tararekha-test-'));
const photoStore = await createPhotoStore(directory);
afterAll(() => rm(directory, { recursive: true }));

test('reads what was put', async () => {
  await photoStore.put('user/person/scan.jpg', Buffer.from('photo'));

  expect(await photoStore.read('user/person/scan.jpg')).toEqual(Buffer.from('photo'));
});

test('reads null for a missing photo', async () => {
  expect(await photoStore.read('user/person/missing.jpg')).toBeNull();
});

test.each(['', 'user/../user', 'user//scan.jpg'])('refuses the key %j', async (key) => {
  await expect(photoStore.read(key)).rejects.toThrow(RangeError);
});
