import { View } from 'react-native';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { useEntitlement } from '@/lib/api/entitlement';
import { useCurrentReadings } from '@/lib/api/readings';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { ReadingRequest } from '@/lib/readings/reading-input';
import { findCurrentReading, getReadingAccess } from '@/lib/readings/reading-status';
import { openReadingRequest } from './reading-routes';
import { KIND_ICONS } from './reading-styles';
import { useReadingDay } from './use-reading-day';

const STATUS_MARKS = {
  saved: { labelKey: 'readings.ready', name: 'checkmark-circle', color: 'success' },
  locked: {
    labelKey: 'readings.locked.mark',
    name: 'lock-closed-outline',
    color: 'mutedForeground',
  },
} as const;

/** Leads to one reading, and shows whether it is saved or locked. Goes inside a `ListCard`. */
export function ReadingRequestRow({ request }: { request: ReadingRequest }) {
  const { t } = useI18n();
  const { date } = useReadingDay();
  const { data: entitlement } = useEntitlement();
  const { data: readings = [] } = useCurrentReadings(request.person.id, date);
  const isSaved = findCurrentReading(readings, request, date) !== undefined;
  const isLocked =
    !isSaved && entitlement && getReadingAccess(entitlement, request).type === 'locked';

  return (
    <ListRow
      leading={<IconTile {...KIND_ICONS[request.kind]} />}
      title={t(`readings.kinds.${request.kind}.title`)}
      subtitle={t(`readings.kinds.${request.kind}.summary`)}
      trailing={
        (isSaved && <StatusMark status="saved" />) ||
        (isLocked && <StatusMark status="locked" />) ||
        undefined
      }
      onPress={() => openReadingRequest(request)}
    />
  );
}

function StatusMark({ status }: { status: keyof typeof STATUS_MARKS }) {
  const { t } = useI18n();
  const { labelKey, ...iconProps } = STATUS_MARKS[status];
  return (
    <View accessible role="img" aria-label={t(labelKey)}>
      <Icon {...iconProps} />
    </View>
  );
}
