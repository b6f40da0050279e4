import { expect, test } from 'vitest';

import { createTestEmail, startTestServer } from '../../test/test-server.js';

const { api } = await startTestServer({ signInRequestsPerClientPerHour: 1, trustedProxyCount: 1 });

function requestCodeFrom(forwardedFor) {
  return api
    .post('/auth/email/start')
    .set('X-Forwarded-For', forwardedFor)
    .send({ email: createTestEmail(), language: 'en' });
}

test.each([
  ['one IPv4 address', '192.0.2.1', '192.0.2.1'],
  ['one IPv6 /64 network', '2001:db8::1', '2001:db8:0:0:a:b:c:d'],
  ['one address behind forged forwarding headers', '192.0.2.8, 192.0.2.2', '192.0.2.9, 192.0.2.2'],
])('%s is one client', async (_description, first, second) => {
  await requestCodeFrom(first).expect(204);

  const { headers } = await requestCodeFrom(second).expect(429);

  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
});

test.each([
  ['192.0.2.3', '192.0.2.4'],
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
])('%s and %s have separate limits', async (first, second) => {
  await requestCodeFrom(first).expect(204);

  await requestCodeFrom(second).expect(204);
});
