import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Avatar } from '@/components/ui/Avatar';
import { HeroCard } from '@/components/ui/HeroCard';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
import {
  describeMatch,
  formatPossibleNakshatras,
  formatScoreRange,
} from '@/lib/i18n/descriptions/match';
import { useI18n } from '@/lib/i18n/use-i18n';
import { MAX_TOTAL } from '@/lib/jyotish/match/kootas';
import type { Match, ScoreRange } from '@/lib/jyotish/match/match';
import type { Couple, Side } from '@/lib/jyotish/match/moon-profile';
import { useTheme } from '@/lib/theme/theme';

const RING_SIZE = 116;
const RING_WIDTH = 9;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function RingArc({ score, color, opacity }: { score: number; color: string; opacity: number }) {
  return (
    <Circle
      r={RING_RADIUS}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={RING_WIDTH}
      strokeLinecap="round"
      strokeDasharray={[(score / MAX_TOTAL) * RING_LENGTH, RING_LENGTH]}
      transform={`translate(${RING_SIZE / 2} ${RING_SIZE / 2}) rotate(-90)`}
    />
  );
}

/** Returns the largest size at which `score`, from "19" to "12.5–27.5", fits inside the ring. */
function getScoreSize(score: string) {
  if (score.length <= 4) return 'display';
  return score.length <= 7 ? 'title' : 'body';
}

/** The solid arc is the lowest possible total, and the faint arc the highest. */
function ScoreRing({ range }: { range: ScoreRange }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const score = formatScoreRange(range);
  return (
    <View
      accessible
      role="img"
      aria-label={t('match.scoreLabel', { score, max: MAX_TOTAL })}
      className="items-center justify-center"
      style={{ width: RING_SIZE, height: RING_SIZE }}
    >
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <RingArc score={MAX_TOTAL} color={colors.foreground} opacity={0.14} />
        <RingArc score={range.highest} color={colors.primary} opacity={0.45} />
        <RingArc score={range.lowest} color={colors.primary} opacity={1} />
      </Svg>
      <Text size={getScoreSize(score)} weight="serif" allowFontScaling={false}>
        {score}
      </Text>
      <Caption allowFontScaling={false} className="-mt-1">
        {t('match.outOf', { max: MAX_TOTAL })}
      </Caption>
    </View>
  );
}

export function ScoreCard({ match, names }: { match: Match; names: Couple<string> }) {
  const formatter = useI18n();
  const isTextCramped = useIsTextCramped();
  const { headline, strengths } = describeMatch(formatter, match, names);
  const ring = <ScoreRing range={match.totalRange} />;

  function renderSide(side: Side) {
    return (
      <View className="flex-1 items-center pt-2">
        {!isTextCramped && <Avatar name={names[side]} isMuted />}
        <Text weight="semibold" numberOfLines={1} className="pt-1 text-center">
          {names[side]}
        </Text>
        <Caption maxFontSizeMultiplier={1.2} className="text-center">
          {formatPossibleNakshatras(formatter, match.possibleMoons[side])}
        </Caption>
      </View>
    );
  }

  return (
    <HeroCard className="px-2">
      {isTextCramped && <View className="items-center">{ring}</View>}
      <View className="flex-row items-start gap-0.5">
        {renderSide('bride')}
        {!isTextCramped && ring}
        {renderSide('groom')}
      </View>
      <View className="px-2">
        <Heading className="text-center">{headline}</Heading>
        <Caption className="text-center">{strengths}</Caption>
      </View>
    </HeroCard>
  );
}
