import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toClockTime } from '@/lib/alerts/alert-time';
import { createRange } from '@/lib/collections';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
import { formatCityName } from '@/lib/i18n/city-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useHomeCity } from '@/lib/stores/home-city';
import { mergeClasses } from '@/lib/theme/class-names';

const FIRST_LISTED_HOUR = 4;
const HOURS = createRange(24, FIRST_LISTED_HOUR).map((hour) => hour % 24);

interface AlertHourRowProps {
  localHour: number;
  disabled: boolean;
  onChange: (localHour: number) => void;
}

export function AlertHourRow({ localHour, disabled, onChange }: AlertHourRowProps) {
  const { t, language, formatTime } = useI18n();
  const city = formatCityName(useHomeCity(), language);
  const isCramped = useIsTextCramped();
  const [isOpen, setIsOpen] = useState(false);

  function selectHour(hour: number) {
    setIsOpen(false);
    onChange(hour);
  }

  return (
    <>
      <ListRow
        title={<Text weight="medium">{t('alerts.time.label')}</Text>}
        subtitle={t('alerts.time.value', { time: formatTime(toClockTime(localHour)), city })}
        onPress={disabled ? undefined : () => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('alerts.time.label')}
          subtitle={t('alerts.time.zone', { city })}
          onClose={() => setIsOpen(false)}
        >
          <View
            role="radiogroup"
            aria-label={t('alerts.time.label')}
            className="flex-row flex-wrap gap-1.5"
          >
            {HOURS.map((hour) => (
              <Chip
                key={hour}
                label={formatTime(toClockTime(hour))}
                isSelected={hour === localHour}
                onPress={() => selectHour(hour)}
                className={mergeClasses('grow px-0', isCramped ? 'basis-[45%]' : 'basis-[30%]')}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
