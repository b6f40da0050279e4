import { View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Reading, ReadingSection } from '@/lib/api/readings';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
import { formatReadingPeriod } from '@/lib/i18n/descriptions/reading';
import { useI18n } from '@/lib/i18n/use-i18n';
import { mergeClasses } from '@/lib/theme/class-names';
import { SECTION_ICONS, TONE_ICONS } from './reading-styles';

const TONES = ['supportive', 'mixed', 'demanding'] as const;

function WeekStrip({ days }: { days: Reading['body']['days'] }) {
  const { t, formatDate } = useI18n();
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row gap-1">
        {days.map(({ date, tone }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatDate(date, 'weekdayDayMonth')}: ${t(`readings.dayTones.${tone}`)}`}
            className="flex-1 items-center gap-0.5 rounded-xl bg-foreground/10 py-2"
          >
            <Caption numberOfLines={1} allowFontScaling={false}>
              {formatDate(date, 'shortWeekday')}
            </Caption>
            <Text weight="semibold" allowFontScaling={false}>
              {Number(date.slice(-2))}
            </Text>
            <Icon {...TONE_ICONS[tone]} size={18} />
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap gap-x-3">
        {TONES.map((tone) => (
          <View key={tone} className="flex-row items-center gap-1">
            <Icon {...TONE_ICONS[tone]} size={14} />
            <Caption>{t(`readings.dayTones.${tone}`)}</Caption>
          </View>
        ))}
      </View>
    </View>
  );
}

interface ContentsProps {
  sections: ReadingSection[];
  onSelect: (key: ReadingSection['key']) => void;
}

function Contents({ sections, onSelect }: ContentsProps) {
  const { t } = useI18n();
  const isCramped = useIsTextCramped();
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {sections.map(({ key, tone }) => (
        <Touchable
          key={key}
          onPress={() => onSelect(key)}
          className={mergeClasses(
            'min-h-11 grow flex-row items-center gap-1.5 rounded-xl bg-foreground/10 py-1.5 pl-2 pr-1',
            isCramped ? 'basis-full' : 'basis-[45%]',
          )}
        >
          <Icon
            {...(tone ? TONE_ICONS[tone] : { name: SECTION_ICONS[key].name, color: 'primary' })}
            size={16}
          />
          <View className="flex-1">
            <Text size="caption" weight="semibold">
              {t(`readings.sections.${key}`)}
            </Text>
            {tone && <Caption>{t(`readings.tones.${tone}`)}</Caption>}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** The headline, with the week's days or with tiles that jump to the sections. */
export function ReadingHero({
  reading,
  onSelect,
}: { reading: Reading } & Pick<ContentsProps, 'onSelect'>) {
  const formatter = useI18n();
  const { days, sections } = reading.body;
  const chapters = sections.filter(({ key }) => key !== 'overview');
  const ratedChapters = chapters.filter(({ tone }) => tone !== null);
  const tiles = ratedChapters.length > 0 ? ratedChapters : chapters;
  return (
    <HeroCard>
      <View>
        <Caption>{formatReadingPeriod(formatter, reading)}</Caption>
        <Heading size="display" maxFontSizeMultiplier={1.3}>
          {reading.headline[formatter.language]}
        </Heading>
      </View>
      {days.length > 0 && <WeekStrip days={days} />}
      {days.length === 0 && tiles.length > 0 && <Contents sections={tiles} onSelect={onSelect} />}
    </HeroCard>
  );
}
