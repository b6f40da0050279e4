import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Meter } from '@/components/ui/Meter';
import { Caption, Heading, Text } from '@/components/ui/Text';
import type { PalmLine, PalmLineType, PalmReading } from '@/lib/api/scans';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
import { describeLineCourse } from '@/lib/i18n/descriptions/palm';
import { useI18n } from '@/lib/i18n/use-i18n';
import { mergeClasses } from '@/lib/theme/class-names';
import { PALM_LINE_COLORS } from '@/lib/theme/tokens';
import { LineDot } from '../LineDot';

interface LineTabsProps {
  lines: readonly PalmLine[];
  selectedType: PalmLineType;
  onSelect: (type: PalmLineType) => void;
}

/** Narrower than `ChipTabs`, so that all five lines show at once as the picture's legend. */
export function LineTabs({ lines, selectedType, onSelect }: LineTabsProps) {
  const { t } = useI18n();
  const isCramped = useIsTextCramped();
  return (
    <View
      role="radiogroup"
      aria-label={t('palm.result.lineChoice')}
      className="flex-row flex-wrap gap-1"
    >
      {lines.map(({ type, found }) => (
        <Chip
          key={type}
          label={t(`palm.lines.${type}.short`)}
          leading={<LineDot type={type} isFound={found} />}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
          size="caption"
          className={mergeClasses('grow gap-1 px-1', isCramped && 'basis-[30%]')}
        />
      ))}
    </View>
  );
}

interface TraitMeterProps {
  label: string;
  level: string;
  fraction: number;
  type: PalmLineType;
}

function TraitMeter({ label, level, fraction, type }: TraitMeterProps) {
  return (
    <View accessible className="flex-1 justify-between gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Caption>{label}</Caption>
        <Text size="caption" weight="semibold">
          {level}
        </Text>
      </View>
      <Meter fraction={fraction} fillColor={PALM_LINE_COLORS[type]} />
    </View>
  );
}

interface LineCardProps {
  line: PalmLine;
  readings: PalmReading['lines'];
}

export function LineCard({ line: { type, traits }, readings }: LineCardProps) {
  const formatter = useI18n();
  const { t, language } = formatter;
  const sentences = readings.find((reading) => reading.type === type)?.sentences ?? [];
  return (
    <Card className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Heading>{t(`palm.lines.${type}.name`)}</Heading>
          {!traits && <Badge icon="eye-off-outline" label={t('palm.result.notVisible')} />}
        </View>
        <Caption>{t(`palm.lines.${type}.theme`)}</Caption>
      </View>
      {traits && (
        <View className="flex-row gap-4">
          <TraitMeter
            label={t('palm.result.length')}
            level={t(`palm.result.lengths.${traits.length.level}`)}
            fraction={traits.length.value}
            type={type}
          />
          <TraitMeter
            label={t('palm.result.depth')}
            level={t(`palm.result.depths.${traits.depth.level}`)}
            fraction={traits.depth.value}
            type={type}
          />
        </View>
      )}
      <View className="gap-2">
        {sentences.map((sentence) => (
          <Text key={sentence.en}>{sentence[language]}</Text>
        ))}
      </View>
      {traits && (
        <View className="flex-row flex-wrap gap-1.5">
          {describeLineCourse(formatter, traits).map((label) => (
            <Badge key={label} color="primary" icon="hand-left-outline" label={label} />
          ))}
        </View>
      )}
    </Card>
  );
}
