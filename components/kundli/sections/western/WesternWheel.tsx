import { Circle, G, Line, Path } from 'react-native-svg';
import { createRange, getItem } from '@/lib/collections';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { AspectKind, WesternAspect, WesternChart } from '@/lib/jyotish/western/western-chart';
import { SIGNS } from '@/lib/jyotish/zodiac';
import { tintColor } from '@/lib/theme/color';
import { useTheme } from '@/lib/theme/theme';
import type { ColorName } from '@/lib/theme/tokens';
import { toArcPath, toLine, toPoint } from '../shared/polar';
import { PolarCanvas } from '../shared/PolarCanvas';
import { Glyph } from './Glyph';
import { BODY_GLYPHS, SIGN_GLYPHS } from './glyphs';
import {
  getRotation,
  GLYPH_SIZE,
  layOutMarks,
  listHouseLabels,
  listMarkLabels,
  RADII,
  WHEEL_SIZE,
  type WheelMark,
} from './wheel-layout';

const TICK_DEGREES = 5;

/** Fire, earth, air and water. */
const ELEMENT_COLORS: readonly ColorName[] = ['mars', 'mercury', 'jupiter', 'moon'];

export const ASPECT_COLORS: Record<AspectKind, ColorName> = {
  conjunction: 'mutedForeground',
  sextile: 'moon',
  trine: 'moon',
  square: 'danger',
  opposition: 'danger',
};

/** `rotation` is the longitude that is drawn at the left of the wheel. */
interface LayerProps {
  rotation: number;
}

/** One path, because each SVG element is a native view on a phone. */
function getTicksPath(rotation: number): string {
  return createRange(360 / TICK_DEGREES)
    .map((tickIndex) => {
      const angle = tickIndex * TICK_DEGREES - rotation;
      const { x1, y1, x2, y2 } = toLine(angle, RADII.signs, angle, RADII.signs - 3);
      return `M${x1} ${y1}L${x2} ${y2}`;
    })
    .join('');
}

function SignRing({ rotation }: LayerProps) {
  const { colors } = useTheme();
  const middleRadius = (RADII.rim + RADII.signs) / 2;
  return (
    <G>
      {SIGNS.map((sign, signIndex) => {
        const angle = signIndex * 30 - rotation;
        const color = colors[getItem(ELEMENT_COLORS, signIndex % ELEMENT_COLORS.length)];
        return (
          <G key={sign}>
            <Path
              d={toArcPath(angle, angle + 30, middleRadius)}
              fill="none"
              stroke={tintColor(color)}
              strokeWidth={RADII.rim - RADII.signs}
            />
            <Line {...toLine(angle, RADII.signs, angle, RADII.rim)} stroke={colors.chartLine} />
            <Glyph
              path={SIGN_GLYPHS[sign]}
              color={color}
              size={18}
              {...toPoint(angle + 15, middleRadius)}
            />
          </G>
        );
      })}
      <Path d={getTicksPath(rotation)} stroke={colors.chartLine} strokeWidth={0.75} />
    </G>
  );
}

function HouseRing({ cusps, rotation }: LayerProps & { cusps: number[] }) {
  const { colors } = useTheme();
  return (
    <G>
      <Circle r={RADII.houses} fill="none" stroke={colors.chartLine} />
      {cusps.map((cusp, index) => (
        <Line
          key={index}
          {...toLine(cusp - rotation, RADII.aspects, cusp - rotation, RADII.signs)}
          stroke={colors.chartLine}
          strokeWidth={index % 3 === 0 ? 1.5 : 0.6}
        />
      ))}
    </G>
  );
}

function AspectLines({ aspects, rotation }: LayerProps & { aspects: WesternAspect[] }) {
  const { colors } = useTheme();
  return aspects.map(({ kind, first, second }) => (
    <Line
      key={`${first.body}:${second.body}`}
      {...toLine(
        first.longitude - rotation,
        RADII.aspects,
        second.longitude - rotation,
        RADII.aspects,
      )}
      stroke={colors[ASPECT_COLORS[kind]]}
      strokeDasharray={ASPECT_COLORS[kind] === 'danger' ? '4 2.5' : undefined}
    />
  ));
}

function Marks({ marks, rotation }: LayerProps & { marks: WheelMark[] }) {
  const { colors } = useTheme();
  return (
    <G>
      {/* These strokes hide the cusp lines behind the labels, so they are all drawn first. */}
      {marks.map(({ name, angle }) => (
        <Line
          key={name}
          {...toLine(angle, RADII.glyph, angle, RADII.degree - 4)}
          stroke={colors.chartBackground}
          strokeWidth={GLYPH_SIZE + 2}
          strokeLinecap="round"
        />
      ))}
      {marks.map(({ name, color, longitude, angle }) => (
        <G key={name}>
          <Line
            {...toLine(longitude - rotation, RADII.signs, angle, RADII.pointer)}
            stroke={colors[color]}
            strokeWidth={1.2}
          />
          {name !== 'ascendant' && name !== 'midheaven' && (
            <Glyph
              path={BODY_GLYPHS[name]}
              color={colors[color]}
              size={GLYPH_SIZE}
              {...toPoint(angle, RADII.glyph)}
            />
          )}
        </G>
      ))}
    </G>
  );
}

export function WesternWheel({ western }: { western: WesternChart }) {
  const { t, formatSign } = useI18n();
  const { colors } = useTheme();
  const rotation = getRotation(western);
  const marks = layOutMarks(western);
  const placements = western.planets.map(({ body, signIndex }) =>
    t('kundliSections.shared.planetInSign', {
      planet: t(`zodiac.bodies.${body}`),
      sign: formatSign(signIndex),
    }),
  );
  return (
    <PolarCanvas
      size={WHEEL_SIZE}
      description={t('kundliSections.western.wheel', { placements: placements.join(', ') })}
      labels={[...listHouseLabels(western), ...marks.flatMap((mark) => listMarkLabels(t, mark))]}
    >
      <Circle r={RADII.rim} fill={colors.chartBackground} />
      <SignRing rotation={rotation} />
      {western.houses && <HouseRing cusps={western.houses.cusps} rotation={rotation} />}
      <AspectLines aspects={western.aspects} rotation={rotation} />
      <Marks marks={marks} rotation={rotation} />
      {[RADII.rim, RADII.signs, RADII.aspects].map((radius) => (
        <Circle
          key={radius}
          r={radius}
          fill="none"
          stroke={colors.chartLine}
          strokeWidth={radius === RADII.rim ? 2 : 1}
        />
      ))}
    </PolarCanvas>
  );
}
