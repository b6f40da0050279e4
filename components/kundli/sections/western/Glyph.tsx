import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { WesternBody } from '@/lib/jyotish/western/western-chart';
import { tintColor } from '@/lib/theme/color';
import { useTheme } from '@/lib/theme/theme';
import { toCenteredViewBox } from '../shared/polar';
import { BODY_GLYPHS, getBodyColor, GLYPH_UNITS } from './glyphs';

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

export function BodyTile({ body, size = 38 }: { body: WesternBody; size?: number }) {
  const color = useTheme().colors[getBodyColor(body)];
  return (
    <View aria-hidden style={{ borderRadius: size * 0.3, backgroundColor: tintColor(color) }}>
      <Svg width={size} height={size} viewBox={toCenteredViewBox(size)}>
        <Glyph path={BODY_GLYPHS[body]} color={color} size={size * 0.6} />
      </Svg>
    </View>
  );
}
