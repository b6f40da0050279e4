import { View } from 'react-native';
import { Circle, G, Line } from 'react-native-svg';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { normalizeDegrees } from '@/lib/astronomy/angles';
import { describeKaalSarp } from '@/lib/i18n/descriptions/kaal-sarp';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { BirthChart } from '@/lib/jyotish/chart-types';
import type { KaalSarpCheck } from '@/lib/jyotish/kaal-sarp';
import { getPlanet, isNode, type Planet } from '@/lib/jyotish/zodiac';
import { tintColor } from '@/lib/theme/color';
import { useTheme } from '@/lib/theme/theme';
import { toLine, toPoint } from './shared/polar';
import { PolarCanvas } from './shared/PolarCanvas';
import { TermTitle } from './shared/TermTitle';

const PICTURE_SIZE = 192;
const ORBIT_RADIUS = 80;
const MARK_RADIUS = 14;

/** Spaces the planets of each side evenly and in order, because only the side matters here. */
function layOutPlanets({ planets }: BirthChart): { planet: Planet; angle: number }[] {
  const rahuLongitude = getPlanet(planets, 'rahu').longitude;
  const sortedPlanets = planets
    .filter(({ body }) => !isNode(body))
    .map(({ body, longitude }) => ({
      planet: body,
      angle: normalizeDegrees(longitude - rahuLongitude),
    }))
    .sort((first, second) => first.angle - second.angle);
  return (['rahu', 'ketu'] as const).flatMap((node, sideIndex) => {
    const side = sortedPlanets
      .filter(({ angle }) => Math.floor(angle / 180) === sideIndex)
      .map(({ planet }) => planet);
    return [node, ...side].map((planet, index) => ({
      planet,
      angle: 180 * (sideIndex + index / (side.length + 1)),
    }));
  });
}

function NodeAxisPicture({ chart }: { chart: BirthChart }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const marks = layOutPlanets(chart).map(({ planet, angle }) => ({
    planet,
    ...toPoint(angle, ORBIT_RADIUS),
  }));
  return (
    <View className="self-center" style={{ width: PICTURE_SIZE }}>
      <PolarCanvas
        size={PICTURE_SIZE}
        description={t('kundliSections.kaalSarp.picture')}
        labels={marks.map(({ planet, x, y }) => ({
          x,
          y,
          text: t(`zodiac.abbreviations.${planet}`),
          color: planet,
          fontSize: 13,
          weight: 'bold',
        }))}
      >
        <Circle r={ORBIT_RADIUS} fill={colors.chartBackground} stroke={colors.chartLine} />
        <Line
          {...toLine(0, ORBIT_RADIUS, 180, ORBIT_RADIUS)}
          stroke={colors.chartLine}
          strokeDasharray="5 4"
        />
        {marks.map(({ planet, x, y }) => (
          <G key={planet}>
            <Circle cx={x} cy={y} r={MARK_RADIUS} fill={colors.card} />
            <Circle
              cx={x}
              cy={y}
              r={MARK_RADIUS}
              fill={tintColor(colors[planet])}
              stroke={isNode(planet) ? colors[planet] : 'none'}
            />
          </G>
        ))}
      </PolarCanvas>
    </View>
  );
}

export function KaalSarpCard({ chart, check }: { chart: BirthChart; check: KaalSarpCheck }) {
  const formatter = useI18n();
  const { status, paragraphs } = describeKaalSarp(formatter, check);
  return (
    <Card className="gap-3">
      <View className="items-start gap-2">
        <TermTitle term="kaalSarp" title={formatter.t('glossary.kaalSarp.name')} />
        <Badge label={status} color={check.status === 'present' ? 'accent' : 'success'} />
      </View>
      <NodeAxisPicture chart={chart} />
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  );
}
