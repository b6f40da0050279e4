import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  listStoredReadingIds,
  readLatestDailyReading,
  readStoredReading,
  storeLatestDailyReading,
  storeReading,
} from '@/lib/stores/stored-readings';
import { readResponse, useApi, type ApiClient } from './client';
import { ENTITLEMENT_QUERY_KEY } from './entitlement';
import { hasErrorCode } from './errors';
import type { components } from './generated/schema';
import { PEOPLE_QUERY_KEY, type Person } from './people';

type Schemas = components['schemas'];
export type Source = Schemas['Source'];
export type CitedParagraph = Schemas['CitedParagraph'];
export type Reading = Schemas['Reading'];
export type ReadingSummary = Schemas['ReadingSummary'];
export type ReadingSection = Schemas['ReadingSection'];
export type ReadingKind = Schemas['ReadingKind'];
export type ReadingInput = Schemas['ReadingInput'];
export type Tone = Schemas['Tone'];
export type ReadingGroup = 'reports' | 'daily';

const LISTS_QUERY_KEY = ['readings', 'lists'];

/** Bodies have their own storage rows; the persisted query cache is one row, capped at 2 MB. */
const BODY_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 5 * 60_000, meta: { persist: false } };

function getReadingQueryKey(id: string) {
  return ['readings', 'body', id];
}

async function downloadReading(api: ApiClient, id: string): Promise<Reading> {
  const reading = await readResponse(api.GET('/readings/{id}', { params: { path: { id } } }));
  await storeReading(reading);
  return reading;
}

/** Stores the readings that were written on another phone, so that they open offline here too. */
async function downloadMissingReadings(api: ApiClient, ids: readonly string[]) {
  const storedIds = await listStoredReadingIds();
  for (const id of ids) {
    if (!storedIds.has(id)) await downloadReading(api, id);
  }
}

function getPagesOptions(api: ApiClient, group: ReadingGroup) {
  return infiniteQueryOptions({
    queryKey: [...LISTS_QUERY_KEY, group],
    initialPageParam: null as number | null,
    queryFn: async ({ pageParam }) => {
      const query = { group, cursor: pageParam ?? undefined };
      const page = await readResponse(api.GET('/readings', { params: { query } }));
      // A failed download is repeated by the next fetch of the page, or when the reading is opened.
      downloadMissingReadings(
        api,
        page.readings.map(({ id }) => id),
      ).catch(() => undefined);
      return page;
    },
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** The server returns the saved reading when one is current, so a retry under a new id is free. */
async function saveReading(api: ApiClient, queryClient: QueryClient, body: ReadingInput) {
  try {
    const params = { path: { id: randomUUID() } };
    const reading = await readResponse(api.PUT('/readings/{id}', { params, body }));
    await storeReading(reading);
    void queryClient.invalidateQueries({ queryKey: LISTS_QUERY_KEY });
    // The list must name the reading offline, even if its screen is not opened before then.
    void queryClient.prefetchInfiniteQuery(
      getPagesOptions(api, body.kind === 'daily' ? 'daily' : 'reports'),
    );
    return reading;
  } catch (error) {
    // The birth details were changed on another phone.
    if (hasErrorCode(error, 'conflict'))
      void queryClient.invalidateQueries({ queryKey: PEOPLE_QUERY_KEY });
    throw error;
  }
}

/** A reading never changes, so the stored copy is used whenever there is one. */
export function useReading(id: string) {
  const api = useApi();
  return useQuery({
    ...BODY_QUERY_OPTIONS,
    queryKey: getReadingQueryKey(id),
    queryFn: async () => (await readStoredReading(id)) ?? downloadReading(api, id),
  });
}

export function useDailyReading(person: Person, date: string, buildInput: () => ReadingInput) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    ...BODY_QUERY_OPTIONS,
    queryKey: ['readings', 'daily', person.id, person.birthDetailsVersion, date],
    queryFn: async () => {
      const stored = await readLatestDailyReading(person.id);
      const isCurrent =
        stored?.periodStart === date && stored.birthDetailsVersion === person.birthDetailsVersion;
      if (isCurrent) return stored;
      const reading = await saveReading(api, queryClient, buildInput());
      await storeLatestDailyReading(reading);
      return reading;
    },
  });
}

export function useSaveReading(buildInput: () => ReadingInput) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => saveReading(api, queryClient, buildInput()),
    // setQueryData would create the query without its options, and so persist the body.
    onSuccess: (reading) =>
      queryClient.prefetchQuery({
        ...BODY_QUERY_OPTIONS,
        queryKey: getReadingQueryKey(reading.id),
        queryFn: () => reading,
      }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY }),
  });
}

export function useReadingPages(group: ReadingGroup) {
  return useInfiniteQuery(getPagesOptions(useApi(), group));
}

/** The key leaves out `date`, so that yesterday's list still serves offline; callers check periods. */
export function useCurrentReadings(personId: string, date: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...LISTS_QUERY_KEY, 'current', personId],
    queryFn: async () =>
      (
        await readResponse(
          api.GET('/readings', { params: { query: { personId, currentOn: date } } }),
        )
      ).readings,
  });
}
