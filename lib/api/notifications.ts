import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { DeviceToken } from '@/lib/services/notifier';
import { readResponse, useApi } from './client';
import type { components } from './generated/schema';

export type NotificationPreferences = components['schemas']['NotificationPreferences'];

const PREFERENCES_QUERY_KEY = ['notificationPreferences'];

export function useNotificationPreferences() {
  const api = useApi();
  return useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: () => readResponse(api.GET('/me/notification-preferences')),
  });
}

export function useSaveNotificationPreferences() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: NotificationPreferences) =>
      readResponse(api.PUT('/me/notification-preferences', { body })),
    onSuccess: async (preferences) => {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_QUERY_KEY });
      queryClient.setQueryData(PREFERENCES_QUERY_KEY, preferences);
    },
  });
}

export function useSaveDeviceToken() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: DeviceToken) => readResponse(api.PUT('/me/device-token', { body })),
  });
}
