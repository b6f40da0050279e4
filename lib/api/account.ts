import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { readResponse, useApi } from './client';
import type { components } from './generated/schema';

export type User = components['schemas']['User'];

export const USER_QUERY_KEY = ['user'];

export function useUser() {
  const api = useApi();
  return useQuery({ queryKey: USER_QUERY_KEY, queryFn: () => readResponse(api.GET('/me')) });
}

export function useUpdateUser() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { language?: User['language']; homeCityId?: string }) =>
      readResponse(api.PATCH('/me', { body })),
    onSuccess: (user) => queryClient.setQueryData(USER_QUERY_KEY, user),
  });
}
