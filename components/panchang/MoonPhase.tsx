import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getMoonPhaseAngle } from '@/lib/panchang/instant';
import { useHomeCity } from '@/lib/stores/home-city';
import { MOON_COLORS } from '@/lib/theme/tokens';
import { getLitFraction, getLitPath } from './moon-shape';

const DISC_RADIUS = 36;

/** The larger maria as seen from the north: x, y and radius. */
const MARIA = [
  [-11, -17, 13],
  [6, -15, 9],
  [13, -4, 11],
  [26, -10, 5],
  [-22, -3, 14],
  [-10, 12, 10],
  [22, 8, 7],
] as const;

interface MoonProps {
  instant: Date;
  size: number;
}

/** The Moon as it looks from the home city at `instant`, for a hero background. */
export function MoonPhase({ instant, size }: MoonProps) {
  const { t } = useI18n();
  const { latitude } = useHomeCity();
  const id = useId();
  const phaseAngle = getMoonPhaseAngle(instant);
  const litFraction = getLitFraction(phaseAngle);
  const litPath = getLitPath(phaseAngle, DISC_RADIUS, latitude);
  const orientation = latitude >= 0 ? 1 : -1;
  const label = t(`panchang.moonPhase.${phaseAngle < 180 ? 'waxing' : 'waning'}`, {
    percent: Math.round(litFraction * 100),
  });
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0.6} stopColor={MOON_COLORS.lit} stopOpacity={0.12 + 0.3 * litFraction} />
            <Stop offset={1} stopColor={MOON_COLORS.lit} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`${id}mare`}>
            <Stop offset={0.45} stopColor={MOON_COLORS.maria} />
            <Stop offset={1} stopColor={MOON_COLORS.maria} stopOpacity={0} />
          </RadialGradient>
          <ClipPath id={`${id}lit`}>
            <Path d={litPath} />
          </ClipPath>
        </Defs>
        <Circle r={50} fill={`url(#${id}glow)`} />
        <Circle r={DISC_RADIUS} fill={MOON_COLORS.shadow} />
        <Path d={litPath} fill={MOON_COLORS.lit} />
        <G clipPath={`url(#${id}lit)`}>
          {MARIA.map(([x, y, radius]) => (
            <Circle
              key={x}
              cx={x * orientation}
              cy={y * orientation}
              r={radius}
              fill={`url(#${id}mare)`}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

/** A small, decorative `MoonPhase` without glow or maria. */
export function MoonGlyph({ instant, size }: MoonProps) {
  const { latitude } = useHomeCity();
  return (
    <Svg width={size} height={size} viewBox="-10 -10 20 20">
      <Circle r={10} fill={MOON_COLORS.shadow} />
      <Path d={getLitPath(getMoonPhaseAngle(instant), 10, latitude)} fill={MOON_COLORS.lit} />
    </Svg>
  );
}
