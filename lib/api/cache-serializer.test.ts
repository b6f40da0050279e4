import { MAX_CACHE_BYTES, serializeCache } from './cache-serializer';

function createQuery(queryHash, dataUpdatedAt, data) {
  return { queryHash, state: { dataUpdatedAt, data } };
}

function listSavedHashes(queries) {
  const saved = JSON.parse(serializeCache({ clientState: { mutations: [], queries } }));
  return saved.clientState.queries.map((query) => query.queryHash);
}

test('the oldest query is left out when the UTF-8 size exceeds the limit', () => {
  // Three bytes a character, so two of these texts fit and three do not.
  const text = 'क'.repeat(MAX_CACHE_BYTES / 8);
  const queries = [1, 3, 2].map((day) => createQuery(`day ${day}`, day, text));

  expect(listSavedHashes(queries)).toEqual(['day 3', 'day 2']);
});

test('one oversized query does not displace older ones', () => {
  const queries = [
    createQuery('people', 1, []),
    createQuery('history', 2, 'a'.repeat(MAX_CACHE_BYTES)),
  ];

  expect(listSavedHashes(queries)).toEqual(['people']);
});

test('a query marked persistsFirstPageOnly is saved without its later pages', () => {
  const data = { pages: ['newest', 'older'], pageParams: [null, 'cursor'] };
  const query = { ...createQuery('history', 1, data), meta: { persistsFirstPageOnly: true } };

  const saved = JSON.parse(serializeCache({ clientState: { mutations: [], queries: [query] } }));

  expect(saved.clientState.queries[0].state.data).toEqual({
    pages: ['newest'],
    pageParams: [null],
  });
});
