import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { createRange } from '@/lib/collections';
import { useTheme } from '@/lib/theme/theme';
import { HAND_CREASE_PATHS, HAND_OUTLINE_PATH, HAND_STAR_PATH } from './hand-shape';

const NAKSHATRA_COUNT = 27;
const KUNDLI_PATH = 'M-94 -94H94V94H-94ZM-94 -94L94 94M94 -94L-94 94M0 -94L94 0L0 94L-94 0Z';

/** The app's mark: a palm over a Kundli, inside the ring of the nakshatras. */
export function Emblem({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-150 -150 300 300">
      <G fill="none" stroke={colors.primary}>
        <G opacity={0.55}>
          <Circle r={148} />
          <Circle r={133} strokeWidth={0.6} />
          {createRange(NAKSHATRA_COUNT).map((index) => (
            <Line
              key={index}
              y1={-133}
              y2={-148}
              transform={`rotate(${(index * 360) / NAKSHATRA_COUNT})`}
            />
          ))}
        </G>
        <Path d={KUNDLI_PATH} strokeWidth={0.6} opacity={0.3} />
        <G
          transform="scale(0.49) translate(-203 -372)"
          strokeWidth={3.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={HAND_OUTLINE_PATH} fill={colors.card} />
          {Object.entries(HAND_CREASE_PATHS).map(([name, path]) => (
            <Path key={name} d={path} />
          ))}
          <Path d={HAND_STAR_PATH} fill={colors.primary} strokeWidth={1} />
        </G>
      </G>
    </Svg>
  );
}
