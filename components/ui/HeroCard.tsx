import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { createRange } from '@/lib/collections';
import { mergeClasses } from '@/lib/theme/class-names';
import { HERO_COLORS, HERO_GRADIENT } from '@/lib/theme/tokens';
import { ThemeScope } from './ThemeScope';

/** Returns a repeatable, irregular fraction in [0, 1) for `seed`. */
function hashToFraction(seed: number): number {
  return Math.abs(Math.sin(seed) * 43758.5453) % 1;
}

/** Fills its parent with the hero gradient and faint stars. */
export function NightSky({ starCount = 22 }: { starCount?: number }) {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <LinearGradient
        colors={HERO_GRADIENT}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {createRange(starCount, 1).map((seed) => (
          <Circle
            key={seed}
            cx={`${hashToFraction(seed) * 100}%`}
            cy={`${hashToFraction(seed * 7.3) * 100}%`}
            r={0.5 + hashToFraction(seed * 3.1) * 0.7}
            fill={HERO_COLORS.foreground}
            opacity={0.15 + hashToFraction(seed * 5.7) * 0.3}
          />
        ))}
      </Svg>
    </View>
  );
}

/** A night-sky card; everything inside it takes the hero palette in both themes. */
export function HeroCard({ className, children, ...props }: ViewProps) {
  return (
    <ThemeScope
      name="hero"
      className={mergeClasses('gap-2 overflow-hidden rounded-card p-4', className)}
      {...props}
    >
      <NightSky />
      {children}
    </ThemeScope>
  );
}
