import { expect, test } from 'vitest';

import { advanceClock, createTestEmail, startTestServer } from '../../test/test-server.js';
import { EmailCode } from '../auth/models.js';
import { DAY_MS } from '../time.js';
import { removeExpiredRowsJob } from './expired-rows.js';

const { api, createTestUser, dependencies } = await startTestServer();

test('removes an expired code and keeps a valid session', async () => {
  const user = await createTestUser();
  await api
    .post('/auth/email/start')
    .send({ email: createTestEmail(), language: 'en' })
    .expect(204);
  advanceClock(DAY_MS);

  await removeExpiredRowsJob.run(dependencies);

  expect(await EmailCode.count()).toBe(0);
  await user.api.get('/me').expect(200);
});
