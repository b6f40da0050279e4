import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { setLatinName } from '@/lib/stores/latin-names';
import { removeStoredReadings } from '@/lib/stores/stored-readings';
import { readResponse, useApi } from './client';
import type { components, paths } from './generated/schema';

export type Person = components['schemas']['Person'];
export type PersonInput =
  paths['/people/{id}']['put']['requestBody']['content']['application/json'];

export const PEOPLE_QUERY_KEY = ['people'];

export function usePeople() {
  const api = useApi();
  return useQuery({
    queryKey: PEOPLE_QUERY_KEY,
    queryFn: async () => (await readResponse(api.GET('/people'))).people,
  });
}

function upsertPerson(people: Person[], savedPerson: Person): Person[] {
  if (!people.some(({ id }) => id === savedPerson.id)) return [...people, savedPerson];
  return people.map((person) => (person.id === savedPerson.id ? savedPerson : person));
}

export function useSavePerson() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, input }: { id: string; input: PersonInput }) =>
      readResponse(api.PUT('/people/{id}', { params: { path: { id } }, body: input })),
    onSuccess: async (savedPerson) => {
      await queryClient.cancelQueries({ queryKey: PEOPLE_QUERY_KEY });
      queryClient.setQueryData<Person[]>(PEOPLE_QUERY_KEY, (people = []) =>
        upsertPerson(people, savedPerson),
      );
      // Usage counts and the state of readings depend on the list of people.
      void queryClient.invalidateQueries();
    },
  });
}

export function useDeletePerson() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      readResponse(api.DELETE('/people/{id}', { params: { path: { id } } })),
    onSuccess: async (_reply, deletedId) => {
      await queryClient.cancelQueries({ queryKey: PEOPLE_QUERY_KEY });
      queryClient.setQueryData<Person[]>(PEOPLE_QUERY_KEY, (people) =>
        people?.filter(({ id }) => id !== deletedId),
      );
      setLatinName(deletedId, undefined);
      // Their cached scans, questions and readings go with them.
      queryClient.removeQueries({
        type: 'inactive',
        predicate: ({ queryKey, state }) =>
          JSON.stringify([queryKey, state.data]).includes(deletedId),
      });
      void removeStoredReadings(deletedId);
      void queryClient.invalidateQueries();
    },
  });
}
