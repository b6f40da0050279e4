import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import type { CombinedRow } from '@/lib/api/hand-and-stars';
import type { PalmAnalysis } from '@/lib/api/scans';
import { computePalmLayout } from '@/lib/palm/palm-layout';
import { VERDICT_COLORS } from '@/lib/palm/verdicts';
import { useTheme } from '@/lib/theme/theme';
import { HandSilhouette, PalmLines } from '../PalmDrawing';

const SHARE_OF_WINDOW_WIDTH = 0.42;
const ASPECT_RATIO = 0.8;

/** The user's hand with a dot on each mount, in its verdict's colour once there are `rows`. */
export function MountMap({ analysis, rows }: { analysis: PalmAnalysis; rows?: CombinedRow[] }) {
  const { colors } = useTheme();
  const width = useWindowDimensions().width * SHARE_OF_WINDOW_WIDTH;
  const frame = { width, height: width / ASPECT_RATIO };
  const layout = computePalmLayout(analysis, frame);
  return (
    <View aria-hidden className="pt-2">
      <Svg {...frame}>
        <HandSilhouette landmarks={analysis.landmarks} layout={layout} />
        <PalmLines lines={analysis.lines} layout={layout} isMuted />
        {analysis.mounts.map(({ planet, position }) => {
          const { x, y } = layout.projectPoint(position);
          const verdict = rows?.find((row) => row.planet === planet)?.verdict;
          return (
            <G key={planet} fill={colors[verdict ? VERDICT_COLORS[verdict] : 'primary']}>
              <Circle cx={x} cy={y} r={7.5} opacity={0.25} />
              <Circle cx={x} cy={y} r={3.8} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
