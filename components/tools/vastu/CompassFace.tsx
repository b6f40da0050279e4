import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { toRadians } from '@/lib/astronomy/angles';
import { createRange } from '@/lib/collections';
import { useI18n } from '@/lib/i18n/use-i18n';
import { VASTU_ZONES, ZONE_DEGREES, type VastuZone } from '@/lib/jyotish/vastu';
import { useTheme } from '@/lib/theme/theme';
import { getZoneColor } from './zone-colors';

// Radii in drawing units; the face is 200 units wide and centred on the origin.
const TICK_RADIUS = 99;
const ZONE_OUTER_RADIUS = 90;
const ZONE_INNER_RADIUS = 62;
const HUB_RADIUS = 36;
const TICK_DEGREES = 5;
/** The label size and the face size, in points, at which 16 labels fit their zones. */
const LABEL_SIZE_RATIO = 13 / 300;

function formatPoint(radius: number, degrees: number): string {
  return `${radius * Math.sin(toRadians(degrees))} ${-radius * Math.cos(toRadians(degrees))}`;
}

const EDGE_DEGREES = ZONE_DEGREES / 2 - 0.5;

/** The northern zone and ray; the others are rotations of them. */
const ZONE_PATH = [
  `M ${formatPoint(ZONE_OUTER_RADIUS, -EDGE_DEGREES)}`,
  `A ${ZONE_OUTER_RADIUS} ${ZONE_OUTER_RADIUS} 0 0 1 ${formatPoint(ZONE_OUTER_RADIUS, EDGE_DEGREES)}`,
  `L ${formatPoint(ZONE_INNER_RADIUS, EDGE_DEGREES)}`,
  `A ${ZONE_INNER_RADIUS} ${ZONE_INNER_RADIUS} 0 0 0 ${formatPoint(ZONE_INNER_RADIUS, -EDGE_DEGREES)} Z`,
].join(' ');

function createRayPath(tipRadius: number): string {
  return `M ${formatPoint(HUB_RADIUS, -9)} L 0 ${-tipRadius} L ${formatPoint(HUB_RADIUS, 9)} Z`;
}

interface CompassFaceProps {
  size: number;
  highlightedZone?: VastuZone;
  /** Shown in the hub. */
  children?: ReactNode;
}

/** The 16 zones with north at the top. It is drawn for the hero palette. */
export function CompassFace({ size, highlightedZone, children }: CompassFaceProps) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const scale = size / 200;
  const labelRadius = ((ZONE_OUTER_RADIUS + ZONE_INNER_RADIUS) / 2) * scale;
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        <Circle r={ZONE_OUTER_RADIUS + 1} fill={colors.background} fillOpacity={0.7} />
        {createRange(360 / TICK_DEGREES).map((index) => (
          <Line
            key={index}
            y1={-TICK_RADIUS}
            y2={-TICK_RADIUS + (index % 9 === 0 ? 6.5 : 3)}
            transform={`rotate(${index * TICK_DEGREES})`}
            stroke={index % 9 === 0 ? colors.primary : colors.mutedForeground}
            strokeWidth={index % 9 === 0 ? 1.2 : 0.5}
          />
        ))}
        {VASTU_ZONES.map((zone, index) => (
          <G key={zone} transform={`rotate(${index * ZONE_DEGREES})`}>
            <Path
              d={ZONE_PATH}
              fill={colors[getZoneColor(zone)]}
              fillOpacity={zone === highlightedZone ? 1 : 0.3}
            />
            {index % 2 === 0 && (
              <Path
                d={createRayPath(index % 4 === 0 ? 58 : 49)}
                fill={zone === 'n' ? colors.danger : colors.primary}
                fillOpacity={index % 4 === 0 ? 1 : 0.5}
              />
            )}
          </G>
        ))}
        <Circle r={HUB_RADIUS} fill={colors.background} stroke={colors.primary} strokeWidth={0.8} />
      </Svg>
      {VASTU_ZONES.map((zone, index) => (
        <View
          key={zone}
          className="absolute"
          style={{
            transform: [{ rotate: `${index * ZONE_DEGREES}deg` }, { translateY: -labelRadius }],
          }}
        >
          <Text
            size="caption"
            weight={index % 2 === 0 ? 'bold' : 'regular'}
            color={zone === highlightedZone ? 'onPrimary' : 'foreground'}
            allowFontScaling={false}
            style={{ fontSize: size * LABEL_SIZE_RATIO }}
          >
            {t(`tools.vastu.zones.${zone}.short`)}
          </Text>
        </View>
      ))}
      <View>{children}</View>
    </View>
  );
}
