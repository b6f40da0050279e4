import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createRange } from '@/lib/collections';
import { addDays } from '@/lib/geo/civil-date';
import { useI18n } from '@/lib/i18n/use-i18n';
import { isPanchangDate } from '@/lib/panchang/solar-day';
import { mergeClasses } from '@/lib/theme/class-names';
import { DatePickerButton } from '../DatePickerButton';

const DAY_OFFSETS = createRange(7, -3);

interface DateStripProps {
  date: string;
  today: string;
  onSelect: (date: string) => void;
}

/** The date picker, and the week around the selected date. */
export function DateStrip({ date, today, onSelect }: DateStripProps) {
  const { t, formatDate } = useI18n();
  return (
    <View className="-mt-2">
      <View className="flex-row items-center justify-between gap-2">
        <DatePickerButton
          label={t('panchang.date')}
          date={date}
          onChange={onSelect}
          className="min-h-11 shrink flex-row items-center gap-1.5"
        >
          <Icon name="calendar-outline" size={18} color="primary" />
          <Text weight="semibold" className="shrink">
            {formatDate(date, 'long')}
          </Text>
          <Icon name="chevron-down" size={16} color="mutedForeground" />
        </DatePickerButton>
        {date !== today && (
          <Badge
            label={t('common.today')}
            color="primary"
            icon="return-up-back"
            onPress={() => onSelect(today)}
          />
        )}
      </View>
      <View role="radiogroup" aria-label={t('panchang.date')} className="-mx-0.5 flex-row">
        {DAY_OFFSETS.map((offset) => {
          const cellDate = addDays(date, offset);
          const isSelected = offset === 0;
          if (!isPanchangDate(cellDate)) return <View key={offset} className="flex-1 px-0.5" />;
          return (
            <Touchable
              key={offset}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatDate(cellDate, 'weekdayDayMonth')}
              onPress={() => onSelect(cellDate)}
              className="flex-1 px-0.5"
            >
              <View
                className={mergeClasses(
                  'items-center rounded-xl border py-1.5',
                  isSelected ? 'bg-primary' : 'bg-card',
                  isSelected || cellDate === today ? 'border-primary' : 'border-border',
                )}
              >
                <Text
                  size="caption"
                  color={isSelected ? 'onPrimary' : 'mutedForeground'}
                  maxFontSizeMultiplier={1.1}
                >
                  {formatDate(cellDate, 'shortWeekday')}
                </Text>
                <Text weight="bold" color={isSelected ? 'onPrimary' : 'foreground'}>
                  {Number(cellDate.slice(8))}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
