import { dehydrate, QueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { queryClient } from '@/lib/api/query-client';
import { getScanQueryKey, SCAN_LISTS_QUERY_KEY } from '@/lib/api/scan-query-keys';
import { failWithNetworkError, type FakeRequest } from '@/test/fake-api';
import { ASHA } from '@/test/people';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { SCAN, SCAN_SUMMARY } from '@/test/scans';

const RAVI = { ...ASHA, id: 'ravi', name: 'Ravi', isSelf: false };
const EARLIER_SCAN = { ...SCAN_SUMMARY, id: 'earlier', createdAt: '2026-12-01T06:00:00Z' };
const LATER_SCAN = { ...SCAN_SUMMARY, id: 'later', createdAt: '2027-01-09T20:00:00Z' };

function listTwoPages({ url }: FakeRequest) {
  return url.searchParams.get('cursor') === '7'
    ? { scans: [EARLIER_SCAN], nextCursor: null }
    : { scans: [SCAN_SUMMARY], nextCursor: 7 };
}

describe('the Palm tab', () => {
  test("lists a person's scans under that person's name only", async () => {
    const listScans = ({ url }: FakeRequest) => ({
      scans: url.searchParams.get('personId') === RAVI.id ? [SCAN_SUMMARY] : [],
      nextCursor: null,
    });

    await renderApp('/palm', { people: [ASHA, RAVI], routes: { 'GET /scans': listScans } });

    expect(screen.getByText(/^Past scans/)).toHaveTextContent('Past scans of Ravi');
  });

  test('Show more adds the next page', async () => {
    await renderApp('/palm', { routes: { 'GET /scans': listTwoPages } });

    await pressButton('Show more');

    expect(screen.getAllByText(/^Scanned/)).toHaveLength(2);
    expect(screen.queryByText('Show more')).toBeNull();
  });
});

test('kept photos ask the server for the kept ones only', async () => {
  const { requests } = await renderApp('/palm/photos', { routes: { 'GET /scans': listTwoPages } });

  const listRequest = requests.find(({ route }) => route === 'GET /scans');
  expect(listRequest?.url.search).toBe('?group=keptPhotos');
});

describe('after a refetch of the first page, a saved scan', () => {
  async function isSavedAfterRefetch(scan: typeof SCAN_SUMMARY) {
    await renderApp('/palm', { people: [ASHA], routes: { 'GET /scans': listTwoPages } });
    queryClient.setQueryData(getScanQueryKey(scan.id), scan);
    await act(() => queryClient.refetchQueries({ queryKey: SCAN_LISTS_QUERY_KEY }));
    await advanceTime();
    return queryClient.getQueryData(getScanQueryKey(scan.id)) !== undefined;
  }

  test('stays when the page lists it', async () => {
    expect(await isSavedAfterRefetch(SCAN_SUMMARY)).toBe(true);
  });

  test('stays when it belongs to a later page', async () => {
    expect(await isSavedAfterRefetch(EARLIER_SCAN)).toBe(true);
  });

  test('is dropped when the page should list it and does not', async () => {
    expect(await isSavedAfterRefetch(LATER_SCAN)).toBe(false);
  });

  test('is dropped when its person has been deleted', async () => {
    expect(await isSavedAfterRefetch({ ...EARLIER_SCAN, personId: RAVI.id })).toBe(false);
  });
});

describe('offline, with the cache that 1.0.0 saved', () => {
  const releasedClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  releasedClient.setQueryData(['people'], [ASHA]);
  releasedClient.setQueryData(['scanList'], [SCAN_SUMMARY, { ...EARLIER_SCAN, photoKept: true }]);
  releasedClient.setQueryData(['scan', SCAN.id], SCAN);
  const cache = { buster: '', timestamp: 1, clientState: dehydrate(releasedClient) };
  const options = {
    savedItems: { 'account.queries.v1': JSON.stringify(cache) },
    routes: { 'GET /people': failWithNetworkError },
  };

  test('a scan opens from the Palm tab', async () => {
    await renderApp('/palm', options);

    await pressButton(/Scanned 9 Jan 2027/);

    expect(screen.getByText('Heart reading')).toBeOnTheScreen();
  });

  test('the kept photos are listed', async () => {
    await renderApp('/palm/photos', options);

    expect(screen.getByText(/^Scanned/)).toHaveTextContent('Scanned 1 Dec 2026');
  });
});
