import type { LayoutRectangle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { HAND_OUTLINE_PATH, HAND_VIEW_BOX } from '@/components/brand/hand-shape';
import type { HandSide } from '@/lib/api/scans';
import type { CameraLayout } from '@/lib/palm/camera-crops';
import { useTheme } from '@/lib/theme/theme';

/** The palm of `HAND_OUTLINE_PATH`, in its coordinates. */
const PALM_CENTER_Y = 445;
const PALM_WIDTH = 176;

const { x, y, width, height } = HAND_VIEW_BOX;
const TRANSFORMS = { left: 'scale(1 1)', right: `translate(${2 * x + width} 0) scale(-1 1)` };

/** Sizes a preview that starts at the top of the screen and is centred on the guide's palm. */
export function getCameraLayout(guideBox: LayoutRectangle): CameraLayout {
  const scale = Math.min(guideBox.width / width, guideBox.height / height);
  const palmCenterY = guideBox.y + guideBox.height / 2 + (PALM_CENTER_Y - y - height / 2) * scale;
  return {
    previewSize: { width: guideBox.width + 2 * guideBox.x, height: 2 * palmCenterY },
    guidePalmWidth: PALM_WIDTH * scale,
  };
}

/** Dashed until the photo can be taken. A dark edge keeps it visible on a bright background. */
export function HandGuide({ hand, isReady }: { hand: HandSide; isReady: boolean }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
      <G testID="hand-guide" transform={TRANSFORMS[hand]} fill="none" strokeLinecap="round">
        <Path d={HAND_OUTLINE_PATH} stroke={colors.background} strokeWidth={5} opacity={0.4} />
        <Path
          d={HAND_OUTLINE_PATH}
          stroke={isReady ? colors.success : colors.primary}
          strokeWidth={2.2}
          strokeDasharray={isReady ? undefined : '7 7'}
        />
      </G>
    </Svg>
  );
}
