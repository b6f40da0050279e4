import { randomUUID } from 'node:crypto';

/** A new user with their own person, and the requests of one scan of that person. */
export async function createScanningUser(createTestUser, options = {}) {
  const user = await createTestUser(options);
  const person = await user.addPerson();

  /** Creates a scan and uploads `photo`. */
  async function startScan(photo, overrides = {}) {
    const path = `/scans/${randomUUID()}`;
    const input = { personId: person.id, hand: 'left', photoKept: false, ...overrides };
    await user.api.put(path).send(input).expect(200);
    const upload = await user.api.put(`${path}/photo`).type('image/jpeg').send(photo);
    return { path, upload, analyze: () => user.api.post(`${path}/analyze`) };
  }

  async function finishScan(photo, overrides = {}) {
    const { path, analyze } = await startScan(photo, overrides);
    return { path, scan: (await analyze().expect(200)).body };
  }

  return { ...user, person, startScan, finishScan };
}
