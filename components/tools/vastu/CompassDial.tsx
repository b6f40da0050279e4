import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { normalizeDegrees } from '@/lib/astronomy/angles';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getVastuZone } from '@/lib/jyotish/vastu';
import { SCREEN_PADDING } from '@/lib/theme/tokens';
import { CompassFace } from './CompassFace';

const MAX_DIAL_SIZE = 300;
/** Android delivers a sample every 200 ms, so the dial is still turning when the next arrives. */
const TURN_ANIMATION = { duration: 220, easing: Easing.linear };

/** `angle` is the heading in degrees, not wrapped to [0, 360). */
export function CompassDial({ angle }: { angle: number }) {
  const { t } = useI18n();
  const size = Math.min(MAX_DIAL_SIZE, useWindowDimensions().width - 4 * SCREEN_PADDING);
  const zone = getVastuZone(angle);
  const zoneName = t(`tools.vastu.zones.${zone}.name`);
  useAnnouncement(zoneName);
  const animatedAngle = useSharedValue(angle);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-animatedAngle.get()}deg` }],
  }));

  useEffect(() => {
    animatedAngle.set(withTiming(angle, TURN_ANIMATION));
  }, [angle, animatedAngle]);

  return (
    <HeroCard className="items-center gap-0 pt-2">
      <Icon name="caret-down" color="primary" />
      <View
        accessible
        role="img"
        aria-label={t('tools.vastu.dialLabel', { zone: zoneName })}
        className="items-center justify-center"
      >
        <Animated.View style={rotationStyle}>
          <CompassFace size={size} highlightedZone={zone} />
        </Animated.View>
        <View className="absolute">
          <Text size="display" weight="serif" allowFontScaling={false}>
            {`${normalizeDegrees(Math.round(angle))}°`}
          </Text>
        </View>
      </View>
      <Heading className="pt-3 text-center">{zoneName}</Heading>
      <Caption className="text-center">{t('tools.vastu.instruction')}</Caption>
    </HeroCard>
  );
}
