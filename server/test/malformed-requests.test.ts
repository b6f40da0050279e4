import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { ROUTES } from '../src/routes.js';
import { createSampleAccount, sendRequest } from './sample-account.js';
import { startTestServer } from './test-server.js';

const SEED = 20_270_110;
const RUNS_PER_ROUTE = 60;

const server = await startTestServer();

const awkwardValue = fc.oneof(
  fc.constantFrom(undefined, null, true, '', ' ', '\0', '\ud800', 'x'.repeat(10_000), '__proto__'),
  fc.constantFrom(-1, 0, 0.5, 2 ** 31, 1e308, [], {}, [[]], '$1', "'; --", '0000-00-00'),
  fc.constantFrom('0000-01-01', '9999-12-31', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'),
  fc.uuid(),
  fc.string({ unit: 'grapheme' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const awkwardSegment = fc.oneof(
  fc.constantFrom('%', '%00', '%E0%A4', 'null', '-1'),
  fc.uuid(),
  fc.stringMatching(/^\w{1,40}$/),
);

/** Draws `value` with one part, at any depth, replaced by an awkward value. */
function corruptValue(value, replacement) {
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (keys.length === 0) return replacement;

  return fc
    .constantFrom(...keys)
    .chain((key) =>
      fc
        .oneof(replacement, { arbitrary: corruptValue(value[key], replacement), weight: 3 })
        .map((part) => Object.assign(structuredClone(value), { [key]: part })),
    );
}

function corruptRequest(route, sample = {}) {
  const queryKeys = Object.keys(route.query?.shape ?? { unknown: null });
  const queryValue = awkwardValue.map((value) => (JSON.stringify(value) ?? '').replaceAll('"', ''));
  const variants = [
    fc.record({
      query: fc
        .tuple(fc.constantFrom(...queryKeys), queryValue)
        .map(([key, value]) => ({ ...sample.query, [key]: value })),
    }),
  ];
  if (sample.params)
    variants.push(fc.record({ params: corruptValue(sample.params, awkwardSegment) }));
  if (Buffer.isBuffer(sample.body)) {
    const length = fc.nat(sample.body.length - 1);
    variants.push(fc.record({ body: length.map((end) => sample.body.subarray(0, end)) }));
  } else if (sample.body) {
    const body = corruptValue(sample.body, awkwardValue);
    variants.push({ arbitrary: fc.record({ body }), weight: 10 });
  }
  if (sample.body) {
    const contentType = fc.constantFrom('json', 'text', 'jpeg', 'application/json; charset=latin1');
    variants.push(fc.record({ body: fc.oneof(fc.string(), fc.json()), contentType }));
  }
  return fc.oneof(...variants).map((changes) => ({ ...sample, ...changes }));
}

const ROUTES_WITH_INPUT = ROUTES.filter(({ params, query, body }) => params || query || body);

test.each(ROUTES_WITH_INPUT)('$method $path never answers 5xx', async (route) => {
  const { user, requests } = await createSampleAccount(server);
  // Otherwise the limits would refuse most requests before the code under test.
  for (const rateLimit of Object.values(server.dependencies.rateLimits)) {
    vi.spyOn(rateLimit, 'consume').mockResolvedValue();
  }

  await fc.assert(
    fc.asyncProperty(corruptRequest(route, requests[route.operationId]), async (request) => {
      const { status, body } = await sendRequest(user.api, route, request);

      expect(status, body.error?.code).toBeLessThan(500);
    }),
    { seed: SEED, numRuns: RUNS_PER_ROUTE, endOnFailure: true },
  );
});
