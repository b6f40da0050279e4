import { G, Path, Polyline } from 'react-native-svg';
import type { PalmAnalysis, PalmLine, PalmLineType } from '@/lib/api/scans';
import { buildHandSilhouette } from '@/lib/palm/hand-silhouette';
import { formatSvgPoints, type PalmLayout } from '@/lib/palm/palm-layout';
import { useTheme } from '@/lib/theme/theme';
import { HAND_SILHOUETTE_FILL, PALM_LINE_COLORS } from '@/lib/theme/tokens';

const OUTLINE_WIDTH = 1.3;
const EDGE_WIDTH = 1;
const LINE_WIDTH = 2.5;
const SELECTED_LINE_WIDTH = 4;

/** The outline of the user's own hand, drawn from its landmarks. */
export function HandSilhouette({
  landmarks,
  layout,
}: Pick<PalmAnalysis, 'landmarks'> & { layout: PalmLayout }) {
  const { colors } = useTheme();
  return (
    <Path
      testID="hand-silhouette"
      d={buildHandSilhouette(landmarks.map(layout.projectPoint))}
      fill={HAND_SILHOUETTE_FILL}
      stroke={colors.primary}
      strokeWidth={OUTLINE_WIDTH}
    />
  );
}

interface PalmLinesProps {
  lines: readonly PalmLine[];
  layout: PalmLayout;
  selectedType?: PalmLineType;
  /** Draws thin lines in one colour, behind other marks. */
  isMuted?: boolean;
}

/** Each found line in its colour, edged to show on any skin: light when selected, else dark. */
export function PalmLines({ lines, layout, selectedType, isMuted }: PalmLinesProps) {
  const { colors } = useTheme();
  return lines
    .filter(({ found }) => found)
    .map(({ type, points }) => {
      const svgPoints = formatSvgPoints(points.map(layout.projectPoint));
      const isSelected = type === selectedType;
      const lineWidth = isSelected ? SELECTED_LINE_WIDTH : LINE_WIDTH;
      return (
        <G key={type} fill="none" strokeLinecap="round" strokeLinejoin="round">
          {!isMuted && (
            <Polyline
              points={svgPoints}
              stroke={isSelected ? colors.foreground : colors.background}
              strokeOpacity={isSelected ? 1 : 0.45}
              strokeWidth={lineWidth + 2 * EDGE_WIDTH}
            />
          )}
          <Polyline
            testID={`palm-line-${type}`}
            points={svgPoints}
            stroke={isMuted ? colors.chartLine : PALM_LINE_COLORS[type]}
            strokeWidth={isMuted ? OUTLINE_WIDTH : lineWidth}
          />
        </G>
      );
    });
}
