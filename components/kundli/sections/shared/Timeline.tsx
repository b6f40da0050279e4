import { useState } from 'react';
import { View } from 'react-native';
import { Caption, Text } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { Interval } from '@/lib/jyotish/chart-types';
import { getElapsedFraction } from '@/lib/jyotish/intervals';
import { useTheme } from '@/lib/theme/theme';
import type { ColorName } from '@/lib/theme/tokens';

export interface TimelineSegment extends Interval {
  color: ColorName;
  /** Shown only where the segment is wide enough. */
  label?: string;
  isDimmed?: boolean;
  /** The share of the track's height, from the bottom; the default is 1. */
  heightFraction?: number;
}

interface TimelineTrackProps {
  range: Interval;
  segments: readonly TimelineSegment[];
  now?: Date;
  height?: number;
}

const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_WIDTH = 2;
const LABEL_CHARACTER_WIDTH = 8;
const CAPITAL_M_WIDTH = 13;
const DIMMED_OPACITY = 0.78;
const TODAY_LABEL_WIDTH = 48;
/** "Today" replaces the label of an end when it is within this share of the axis from it. */
const END_LABEL_FRACTION = 0.22;

function toPercentage(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

function estimateLabelWidth(label: string): number {
  return [...label].reduce(
    (width, character) => width + (character === 'M' ? CAPITAL_M_WIDTH : LABEL_CHARACTER_WIDTH),
    0,
  );
}

/** Moves a label to the wider side of the marker for today, when that falls inside its segment. */
function getLabelPadding(segmentWidth: number, markerOffset: number) {
  if (markerOffset <= 0 || markerOffset >= segmentWidth) return { paddingLeft: 0, paddingRight: 0 };
  return markerOffset < segmentWidth / 2
    ? { paddingLeft: markerOffset, paddingRight: 0 }
    : { paddingLeft: 0, paddingRight: segmentWidth - markerOffset };
}

/** A bar of periods for a `HeroCard`. It is decorative, so its parent gives it a label. */
export function TimelineTrack({ range, segments, now, height = 30 }: TimelineTrackProps) {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const todayOffset = now ? getElapsedFraction(range, now) * trackWidth : 0;
  return (
    <View
      aria-hidden
      className="rounded-md bg-foreground/10"
      style={{ height }}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
    >
      {segments.map(({ start, end, color, label = '', isDimmed, heightFraction = 1 }) => {
        const left = getElapsedFraction(range, start) * trackWidth;
        const width = Math.max(
          MIN_SEGMENT_WIDTH,
          getElapsedFraction(range, end) * trackWidth - left - SEGMENT_GAP,
        );
        const labelPadding = getLabelPadding(width, todayOffset - left);
        const labelWidth = width - labelPadding.paddingLeft - labelPadding.paddingRight;
        return (
          <View
            key={start.getTime()}
            className="absolute bottom-0 items-center justify-center rounded"
            style={{
              ...labelPadding,
              left,
              width,
              height: height * heightFraction,
              backgroundColor: colors[color],
              opacity: isDimmed ? DIMMED_OPACITY : 1,
            }}
          >
            {labelWidth >= estimateLabelWidth(label) + 2 && (
              <Text
                size="caption"
                weight="semibold"
                color="onPrimary"
                allowFontScaling={false}
                numberOfLines={1}
              >
                {label}
              </Text>
            )}
          </View>
        );
      })}
      {now && (
        <View
          className="absolute -bottom-1.5 -top-1.5 -ml-[2.5px] w-[5px] rounded-full border border-background/60 bg-foreground"
          style={{ left: toPercentage(getElapsedFraction(range, now)) }}
        />
      )}
    </View>
  );
}

interface TimelineAxisProps {
  range: Interval;
  startLabel: string;
  endLabel: string;
  middleLabel?: string;
  now?: Date;
}

export function TimelineAxis({ range, startLabel, middleLabel, endLabel, now }: TimelineAxisProps) {
  const { t } = useI18n();
  const todayFraction = now ? getElapsedFraction(range, now) : null;
  const coversStart = todayFraction !== null && todayFraction < END_LABEL_FRACTION;
  const coversEnd = todayFraction !== null && todayFraction > 1 - END_LABEL_FRACTION;
  return (
    <View aria-hidden className="flex-row justify-between">
      <Caption allowFontScaling={false}>{coversStart ? ' ' : startLabel}</Caption>
      <Caption allowFontScaling={false}>{middleLabel}</Caption>
      <Caption allowFontScaling={false}>{coversEnd ? ' ' : endLabel}</Caption>
      {todayFraction !== null && (
        <Text
          size="caption"
          weight="semibold"
          allowFontScaling={false}
          className="absolute text-center"
          style={{
            left: toPercentage(Math.min(0.97, Math.max(0.03, todayFraction))),
            width: TODAY_LABEL_WIDTH,
            marginLeft: -TODAY_LABEL_WIDTH / 2,
          }}
        >
          {t('common.today')}
        </Text>
      )}
    </View>
  );
}
