import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ListCard, ListRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { formatFestivalBasis, formatFestivalName } from '@/lib/i18n/festival-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import { isAnnualFestival, type Festival } from '@/lib/panchang/festivals';
import { DateTile } from '../DateTile';
import { useCityClock } from '../use-city-clock';
import { FestivalSheet } from './FestivalSheet';

/** Their names already state the month and the tithi. */
const KEYS_NAMED_BY_TITHI: readonly Festival['key'][] = ['purnima', 'amavasya', 'kartikaPurnima'];

interface FestivalRowProps {
  festival: Festival;
  isToday: boolean;
  onPress: () => void;
}

function FestivalRow({ festival, isToday, onPress }: FestivalRowProps) {
  const formatter = useI18n();
  const { t } = formatter;
  const clock = useCityClock(festival.date);

  /** Leads with the time at which a fast ends, where there is one. */
  function describeFestival(): string {
    if (festival.calendar === 'lunar' && festival.ekadashi) {
      return t('festivals.paranaSummary', {
        range: clock.formatInterval(festival.ekadashi.parana),
      });
    }
    if (festival.calendar === 'lunar' && festival.moonrise) {
      return t('festivals.moonriseSummary', { time: clock.formatInstant(festival.moonrise) });
    }
    if (festival.calendar === 'lunar' && KEYS_NAMED_BY_TITHI.includes(festival.key)) {
      return t('festivals.tithiSummary', { time: clock.formatInstant(festival.tithi.end) });
    }
    return formatFestivalBasis(formatter, festival);
  }

  return (
    <ListRow
      title={
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semibold" className="shrink">
            {formatFestivalName(formatter, festival)}
          </Text>
          {isToday && <Badge label={t('common.today')} color="primary" />}
        </View>
      }
      subtitle={describeFestival()}
      leading={
        <DateTile
          date={festival.date}
          caption="shortWeekday"
          color={isAnnualFestival(festival) ? 'accent' : 'mutedForeground'}
        />
      }
      onPress={onPress}
    />
  );
}

interface FestivalListProps {
  festivals: Festival[];
  /** Rows of this date carry a badge. */
  today?: string;
  onOpenDay?: (date: string) => void;
}

/** Each row opens the festival's description, times and the reason for its date. */
export function FestivalList({ festivals, today, onOpenDay }: FestivalListProps) {
  const [openFestival, setOpenFestival] = useState<Festival | null>(null);
  return (
    <>
      <ListCard>
        {festivals.map((festival) => (
          <FestivalRow
            key={festival.date + festival.key}
            festival={festival}
            isToday={festival.date === today}
            onPress={() => setOpenFestival(festival)}
          />
        ))}
      </ListCard>
      {openFestival && (
        <FestivalSheet
          festivals={[openFestival]}
          onOpenDay={onOpenDay}
          onClose={() => setOpenFestival(null)}
        />
      )}
    </>
  );
}
