import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useServices } from '@/lib/services/services';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Read again on each return to the foreground, since the phone's settings can change it. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.getPermission(),
    staleTime: 0,
    meta: { persist: false },
  }).data;
}

export function useRequestNotificationPermission() {
  const { t } = useI18n();
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await notifier.configureChannel(t('alerts.title'));
      return notifier.requestPermission();
    },
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}
