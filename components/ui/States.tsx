import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeError, isConnectionError } from '@/lib/api/errors';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Banner, type Action } from './Banner';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Heading, Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Replaces the icon. */
  picture?: ReactNode;
  action?: Action;
}

/** An empty, locked or permission-denied state with one next action. */
export function EmptyState({
  title,
  message,
  icon = 'sparkles-outline',
  picture,
  action,
}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="pb-2">{picture ?? <IconTile name={icon} size={72} />}</View>
      <Heading className="text-center">{title}</Heading>
      <Text color="mutedForeground" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3" />}
    </View>
  );
}

/** Replaces content that failed to load. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useI18n();
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'errors.offlineTitle' : 'errors.title')}
      message={describeError(error, t)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Reports a failed action beside the content; renders nothing while `error` is null. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useI18n();
  if (!error) return null;
  return (
    <Banner
      tone="error"
      icon={isConnectionError(error) ? 'cloud-offline-outline' : undefined}
      message={describeError(error, t)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Placeholder blocks with the given heights, in points. */
export function Skeleton({ heights }: { heights: readonly number[] }) {
  const { t } = useI18n();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-muted" style={{ height }} />
      ))}
    </View>
  );
}
