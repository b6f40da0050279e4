import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getItem } from '@/lib/collections';
import { addDays } from '@/lib/geo/civil-date';
import { toInstant } from '@/lib/geo/time-zone';
import { formatFestivalName } from '@/lib/i18n/festival-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import { isAnnualFestival, type Festival } from '@/lib/panchang/festivals';
import { isPanchangDate } from '@/lib/panchang/solar-day';
import { useHomeCity } from '@/lib/stores/home-city';
import { mergeClasses } from '@/lib/theme/class-names';
import { DatePickerButton } from '../DatePickerButton';
import { MoonGlyph } from '../MoonPhase';
import { getMonthRange, listWeeks } from './month-layout';

const MARK_CLASS_NAMES = { annual: 'border-primary bg-primary', recurring: 'border-primary' };
const MARK_KINDS = ['annual', 'recurring'] as const;

interface DateCellProps {
  date: string;
  isToday: boolean;
  festivals: Festival[];
  onPress: () => void;
}

function DateCell({ date, isToday, festivals, onPress }: DateCellProps) {
  const formatter = useI18n();
  const { instant } = toInstant({ date, time: '12:00', tzName: useHomeCity().tzName });
  const kind = festivals.some(isAnnualFestival) ? 'annual' : 'recurring';
  const labelParts = [
    formatter.formatDate(date, 'weekdayDayMonth'),
    ...festivals.map((festival) => formatFestivalName(formatter, festival)),
  ];
  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      onPress={onPress}
      className={mergeClasses(
        'flex-1 items-center gap-0.5 rounded-xl pb-1.5 pt-1',
        isToday && 'bg-foreground/15',
      )}
    >
      <View
        className={mergeClasses(
          'h-7 w-7 items-center justify-center rounded-full border',
          festivals.length > 0 ? MARK_CLASS_NAMES[kind] : 'border-transparent',
        )}
      >
        <Text
          size="caption"
          weight={isToday || festivals.length > 0 ? 'bold' : 'medium'}
          color={kind === 'annual' ? 'onPrimary' : 'foreground'}
          maxFontSizeMultiplier={1.2}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <MoonGlyph instant={instant} size={11} />
    </Touchable>
  );
}

interface MonthGridProps {
  dateInMonth: string;
  today: string;
  festivals: Festival[];
  onChangeMonth: (dateInMonth: string) => void;
  onSelectDate: (date: string) => void;
}

/** A Gregorian month with each day's Moon, its festivals filled and its vrats ringed. */
export function MonthGrid({
  dateInMonth,
  today,
  festivals,
  onChangeMonth,
  onSelectDate,
}: MonthGridProps) {
  const { t, formatDate } = useI18n();
  const month = getMonthRange(dateInMonth);
  const weeks = listWeeks(month);
  const isInMonth = (date: string) => month.startDate <= date && date <= month.endDate;

  function renderMonthButton(direction: 'previousMonth' | 'nextMonth') {
    const isNext = direction === 'nextMonth';
    const date = isNext ? addDays(month.endDate, 1) : addDays(month.startDate, -1);
    return (
      <IconButton
        icon={isNext ? 'chevron-forward' : 'chevron-back'}
        label={t(`festivals.${direction}`)}
        isPlain
        disabled={!isPanchangDate(date)}
        onPress={() => onChangeMonth(date)}
      />
    );
  }

  return (
    <HeroCard className="gap-0 px-1.5 pb-3 pt-1.5">
      <View className="flex-row items-center">
        {renderMonthButton('previousMonth')}
        <DatePickerButton
          label={t('panchang.calendar.month')}
          date={dateInMonth}
          onChange={onChangeMonth}
          className="min-h-11 flex-1 items-center justify-center"
        >
          <Text size="title" weight="serif" maxFontSizeMultiplier={1.15} className="text-center">
            {formatDate(dateInMonth, 'longMonthYear')}
          </Text>
        </DatePickerButton>
        {renderMonthButton('nextMonth')}
      </View>
      <View aria-hidden className="flex-row pb-1">
        {getItem(weeks, 0).map((date) => (
          <Caption key={date} maxFontSizeMultiplier={1.1} className="flex-1 text-center">
            {formatDate(date, 'shortWeekday')}
          </Caption>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, weekdayIndex) =>
            isInMonth(date) ? (
              <DateCell
                key={weekdayIndex}
                date={date}
                isToday={date === today}
                festivals={festivals.filter((festival) => festival.date === date)}
                onPress={() => onSelectDate(date)}
              />
            ) : (
              <View key={weekdayIndex} className="flex-1" />
            ),
          )}
        </View>
      ))}
      <View className="min-h-8 flex-row flex-wrap items-center gap-x-4 px-3 pt-2">
        {MARK_KINDS.map((kind) => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <View className={mergeClasses('h-3 w-3 rounded-full border', MARK_CLASS_NAMES[kind])} />
            <Caption>{t(`festivals.kinds.${kind}`)}</Caption>
          </View>
        ))}
        {!isInMonth(today) && (
          <View className="grow items-end">
            <Badge
              label={t('festivals.thisMonth')}
              color="foreground"
              onPress={() => onChangeMonth(today)}
            />
          </View>
        )}
      </View>
    </HeroCard>
  );
}
