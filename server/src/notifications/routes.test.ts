import { expect, test } from 'vitest';

import { startTestServer } from '../../test/test-server.js';
import { DeviceToken } from './models.js';

const { createTestUser } = await startTestServer();

function saveToken(user, token) {
  return user.api.put('/me/device-token').send({ token, platform: 'android' }).expect(204);
}

async function listTokens(user) {
  return (await DeviceToken.findAll({ where: { userId: user.id } })).map(({ token }) => token);
}

test('notifications are off by default, with the hour at 7', async () => {
  const user = await createTestUser();

  const expected = { dailyTip: false, retrograde: false, fullMoon: false, localHour: 7 };
  await user.api.get('/me/notification-preferences').expect(200, expected);
});

test('saved preferences are returned', async () => {
  const user = await createTestUser();
  const preferences = { dailyTip: true, retrograde: false, fullMoon: true, localHour: 0 };

  await user.api.put('/me/notification-preferences').send(preferences).expect(200);

  await user.api.get('/me/notification-preferences').expect(200, preferences);
});

test("a new device token replaces the session's previous one", async () => {
  const user = await createTestUser();
  await saveToken(user, 'first');

  await saveToken(user, 'second');

  expect(await listTokens(user)).toEqual(['second']);
});

test("signing out removes only that device's token", async () => {
  const phone = await createTestUser();
  await saveToken(phone, 'phone');
  await saveToken(await createTestUser({ email: phone.email }), 'tablet');

  await phone.api.post('/auth/sign-out').expect(204);

  expect(await listTokens(phone)).toEqual(['tablet']);
});
