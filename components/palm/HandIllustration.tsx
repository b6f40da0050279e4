import Svg, { Path } from 'react-native-svg';
import { HAND_CREASE_PATHS, HAND_OUTLINE_PATH, HAND_VIEW_BOX } from '@/components/brand/hand-shape';
import { useTheme } from '@/lib/theme/theme';
import { HAND_SILHOUETTE_FILL, PALM_LINE_COLORS } from '@/lib/theme/tokens';

const CREASE_TYPES = ['heart', 'head', 'life', 'fate'] as const;

/** A generic hand. It illustrates the feature and never stands for a scan. */
export function HandIllustration({ width }: { width: number }) {
  const { colors } = useTheme();
  const box = HAND_VIEW_BOX;
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * box.height) / box.width}
      viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}
    >
      <Path
        d={HAND_OUTLINE_PATH}
        fill={HAND_SILHOUETTE_FILL}
        stroke={colors.primary}
        strokeWidth={3}
      />
      {CREASE_TYPES.map((type) => (
        <Path
          key={type}
          d={HAND_CREASE_PATHS[type]}
          fill="none"
          stroke={PALM_LINE_COLORS[type]}
          strokeWidth={6}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
