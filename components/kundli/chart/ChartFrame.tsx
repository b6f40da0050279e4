import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import {
  CHART_MARGIN,
  CHART_SIZE,
  FRAME_SIZE,
  getCornerStrokePath,
  type ChartStyle,
} from '@/lib/chart-drawing/frames';
import { getBoxCenter, toSvgPath } from '@/lib/chart-drawing/geometry';
import type { HouseLayout } from '@/lib/chart-drawing/layout';
import { getItem } from '@/lib/collections';
import { listAspectedHouses } from '@/lib/jyotish/aspects';
import type { House, Planet } from '@/lib/jyotish/zodiac';
import { useTheme } from '@/lib/theme/theme';

/** Dashed lines to the houses that `planet` aspects, and a tint on those houses. */
function Aspects({ houses, planet }: { houses: readonly HouseLayout[]; planet: Planet }) {
  const { colors } = useTheme();
  const labels = houses.flatMap((house) => house.labels);
  const label = labels.find(({ placement }) => placement.body === planet && !placement.isTransit);
  if (!label) return null;
  const origin = getBoxCenter(label.box);
  const color = colors[planet];
  const aspectedHouses = listAspectedHouses(planet, label.placement.house).map((house) =>
    getItem(houses, house - 1),
  );
  return (
    <>
      {aspectedHouses.map(({ house, anchor }) => (
        <G key={house}>
          <Line
            x1={origin.x}
            y1={origin.y}
            x2={anchor.x}
            y2={anchor.y}
            stroke={color}
            strokeWidth={1.2}
            strokeDasharray="4 4"
            opacity={0.7}
          />
          <Circle cx={anchor.x} cy={anchor.y} r={3} fill={color} />
        </G>
      ))}
      {/* These masks hide the lines behind the text, so every tint is drawn after them. */}
      {[...houses.map(({ signBox }) => signBox), ...labels.map(({ box }) => box)].map(
        (box, index) => (
          <Rect
            key={index}
            {...box}
            x={box.x - 2}
            width={box.width + 4}
            rx={5}
            fill={colors.chartBackground}
            stroke={box === label.box ? color : 'none'}
          />
        ),
      )}
      <Path
        d={aspectedHouses.map(({ polygon }) => toSvgPath(polygon)).join('')}
        fill={color}
        opacity={0.12}
      />
    </>
  );
}

interface ChartFrameProps {
  houses: readonly HouseLayout[];
  chartStyle: ChartStyle;
  selectedHouse?: House;
  aspectingPlanet?: Planet;
}

/** The lines and tints of a chart, without its text. */
export function ChartFrame({
  houses,
  chartStyle,
  selectedHouse,
  aspectingPlanet,
}: ChartFrameProps) {
  const { colors } = useTheme();
  const firstPolygon = getItem(houses, 0).polygon;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${-CHART_MARGIN} ${-CHART_MARGIN} ${FRAME_SIZE} ${FRAME_SIZE}`}
    >
      <Rect
        x={0.5 - CHART_MARGIN}
        y={0.5 - CHART_MARGIN}
        width={FRAME_SIZE - 1}
        height={FRAME_SIZE - 1}
        rx={10}
        fill={colors.chartBackground}
        stroke={colors.chartLine}
        strokeOpacity={0.6}
      />
      {aspectingPlanet && <Aspects houses={houses} planet={aspectingPlanet} />}
      <Path d={toSvgPath(firstPolygon)} fill={colors.primary} opacity={0.1} />
      {selectedHouse && (
        <Path
          d={toSvgPath(getItem(houses, selectedHouse - 1).polygon)}
          fill={colors.accent}
          opacity={0.12}
        />
      )}
      <G fill="none" stroke={colors.chartLine} strokeLinejoin="round">
        <Path d={houses.map(({ polygon }) => toSvgPath(polygon)).join('')} />
        <Rect width={CHART_SIZE} height={CHART_SIZE} strokeWidth={1.6} />
        {chartStyle === 'south' && (
          <Path d={getCornerStrokePath(firstPolygon)} stroke={colors.primary} strokeWidth={1.4} />
        )}
      </G>
    </Svg>
  );
}
