import { Text, View, type ViewStyle } from 'react-native';
import { CHART_MARGIN, SIGN_FONT_SIZE, type ChartStyle } from '@/lib/chart-drawing/frames';
import type { Box } from '@/lib/chart-drawing/geometry';
import { DEGREE_SCALE, LABEL_SPACING, MARK_SCALE } from '@/lib/chart-drawing/label-text';
import type { ChartLabel, HouseLayout } from '@/lib/chart-drawing/layout';
import { tintColor } from '@/lib/theme/color';
import { useTheme } from '@/lib/theme/theme';
import { FONT_FAMILIES, LINE_HEIGHT_RATIOS } from '@/lib/theme/tokens';

// The text is native and not SVG, because native text shapes Devanagari on both platforms.

/** Extra room around a label's box, so that a wider rendering is neither wrapped nor clipped. */
const OVERFLOW = 12;

/** Converts a box in drawing units to an absolute position in points. */
export function toBoxStyle({ x, y, width, height }: Box, scale: number, overflow = 0): ViewStyle {
  return {
    position: 'absolute',
    left: (x + CHART_MARGIN - overflow) * scale,
    top: (y + CHART_MARGIN - overflow) * scale,
    width: (width + 2 * overflow) * scale,
    height: (height + 2 * overflow) * scale,
  };
}

interface RunProps {
  text: string;
  size: number;
  color: string;
  weight: keyof typeof FONT_FAMILIES;
  offset?: { marginLeft?: number; top: number };
}

function TextRun({ text, size, color, weight, offset }: RunProps) {
  if (text === '') return null;
  const style = {
    color,
    fontSize: size,
    lineHeight: size * LINE_HEIGHT_RATIOS.devanagari,
    fontFamily: FONT_FAMILIES[weight],
  };
  return (
    <Text allowFontScaling={false} style={[style, offset]}>
      {text}
    </Text>
  );
}

function PlanetLabel({ label, scale }: { label: ChartLabel; scale: number }) {
  const { colors } = useTheme();
  const { body, isTransit } = label.placement;
  const color = colors[body === 'ascendant' ? 'primary' : body];
  const size = label.fontSize * scale;
  const pillStyle = {
    borderWidth: 0.75,
    borderRadius: size / 3,
    borderColor: color,
    backgroundColor: tintColor(color),
  };
  return (
    <>
      {isTransit && (
        <View
          style={[
            toBoxStyle({ ...label.box, y: label.box.y + 0.5, height: label.box.height - 1 }, scale),
            pillStyle,
          ]}
        />
      )}
      <View
        testID={`chart-label-${isTransit ? 'transit-' : ''}${body}`}
        className="flex-row items-center justify-center"
        style={toBoxStyle(label.box, scale, OVERFLOW)}
      >
        <TextRun
          text={label.name}
          size={size}
          color={color}
          weight={isTransit ? 'regular' : 'bold'}
          offset={{ top: size * 0.08 }}
        />
        <TextRun
          text={label.marks}
          size={size * MARK_SCALE}
          color={color}
          weight="bold"
          offset={{ top: -size * 0.18 }}
        />
        <TextRun
          text={label.degree}
          size={size * DEGREE_SCALE}
          color={colors.mutedForeground}
          weight="regular"
          offset={{ marginLeft: size * LABEL_SPACING, top: size * 0.12 }}
        />
      </View>
    </>
  );
}

interface HouseTextProps {
  layout: HouseLayout;
  chartStyle: ChartStyle;
  scale: number;
}

export function HouseText({ layout, chartStyle, scale }: HouseTextProps) {
  const { colors } = useTheme();
  const alignment =
    chartStyle === 'north' ? { alignItems: 'center' as const } : { paddingLeft: OVERFLOW * scale };
  return (
    <>
      <View
        className="justify-center"
        style={[toBoxStyle(layout.signBox, scale, OVERFLOW), alignment]}
      >
        <TextRun
          text={layout.signText}
          size={SIGN_FONT_SIZE * scale}
          color={colors.accent}
          weight={chartStyle === 'north' ? 'semibold' : 'medium'}
          offset={{ top: scale }}
        />
      </View>
      {layout.labels.map((label, index) => (
        <PlanetLabel key={index} label={label} scale={scale} />
      ))}
    </>
  );
}
