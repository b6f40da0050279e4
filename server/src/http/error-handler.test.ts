import { expect, test, vi } from 'vitest';

import { startTestServer } from '../../test/test-server.js';
import { NotificationPreferences } from '../notifications/models.js';

const { api, createTestUser, dependencies, logLines } = await startTestServer();
const user = await createTestUser();

test('an unknown route gives notFound', async () => {
  const { body } = await api.get('/unknown').expect(404);

  expect(body.error.code).toBe('notFound');
});

test.each(['{"language":', '{"homeCityId":"a\\u0000"}', '{"homeCityId":"\\ud800"}'])(
  'the body %s gives invalidRequest',
  async (text) => {
    const { body } = await user.api.patch('/me').type('json').send(text).expect(400);

    expect(body.error.code).toBe('invalidRequest');
  },
);

test('a body over 256 KB is refused with the limit', async () => {
  const { body } = await user.api.patch('/me').send({ homeCityId: 'x'.repeat(256 * 1024) });

  expect(body.error.code).toBe('payloadTooLarge');
  expect(body.error.message).toContain('262144 bytes');
});

test('a form body gives unsupportedMediaType', async () => {
  await user.api.patch('/me').type('form').send({ language: 'hi' }).expect(415);
});

test('a database error reaches neither the reply nor the log with its values', async () => {
  vi.spyOn(NotificationPreferences, 'findByPk').mockImplementation(() =>
    dependencies.sequelize.query('SELECT $1::integer', { bind: ['private birth place'] }),
  );

  const { text } = await user.api.get('/me/notification-preferences').expect(500);

  expect(logLines.join('')).toContain('"code":"22P02"');
  expect(text + logLines.join('')).not.toContain('private birth place');
});
