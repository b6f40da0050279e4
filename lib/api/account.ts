import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/lib/services/services';
import { endSession } from '@/lib/stores/session';
import { readResponse, useApi } from './client';
import { ApiError } from './errors';
import type { components } from './generated/schema';

export type User = components['schemas']['User'];

const USER_QUERY_KEY = ['user'];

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

export function useSetPassword() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { password: string; currentPassword?: string }) =>
      readResponse(api.PUT('/me/password', { body })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY }),
  });
}

const EXPORT_MUTATION_KEY = ['export'];

export function useExportData() {
  const api = useApi();
  const { archiveSharer } = useServices();
  return useMutation({
    mutationKey: EXPORT_MUTATION_KEY,
    mutationFn: async () => {
      const zipStream = await readResponse(api.GET('/export', { parseAs: 'stream' }));
      if (!zipStream) throw new ApiError('unexpectedResponse');
      await archiveSharer.share(zipStream, 'Tararekha-data.zip');
    },
  });
}

export function useIsExporting(): boolean {
  return useIsMutating({ mutationKey: EXPORT_MUTATION_KEY }) > 0;
}

export function useDeleteAccount() {
  const api = useApi();
  const { tokenStore } = useServices();
  return useMutation({
    mutationFn: () => readResponse(api.DELETE('/me')),
    onSuccess: ({ requiresManualAppleRevocation }) =>
      endSession(tokenStore, requiresManualAppleRevocation ? 'deletedWithAppleLink' : 'deleted'),
  });
}
