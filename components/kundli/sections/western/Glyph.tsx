import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { tintColor } from '@/lib/theme/color';
import { useTheme } from '@/lib/theme/theme';
import type { ColorName } from '@/lib/theme/tokens';
import { toCenteredViewBox } from '../shared/polar';
import { GLYPH_UNITS } from './glyphs';

const TILE_SIZE = 38;

interface GlyphProps {
  path: string;
  color: string;
  size: number;
  x?: number;
  y?: number;
}

/** Draws a symbol inside an `Svg`, centred on `x` and `y`. */
export function Glyph({ path, color, size, x = 0, y = 0 }: GlyphProps) {
  return (
    <Path
      d={path}
      transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / GLYPH_UNITS})`}
      fill="none"
      stroke={color}
      strokeWidth={1.9}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function GlyphTile({ path, color }: { path: string; color: ColorName }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{ borderRadius: TILE_SIZE * 0.3, backgroundColor: tintColor(colors[color]) }}
    >
      <Svg width={TILE_SIZE} height={TILE_SIZE} viewBox={toCenteredViewBox(TILE_SIZE)}>
        <Glyph path={path} color={colors[color]} size={TILE_SIZE * 0.6} />
      </Svg>
    </View>
  );
}
