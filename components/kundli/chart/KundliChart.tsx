import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Caption, Heading } from '@/components/ui/Text';
import {
  CHART_MARGIN,
  FRAME_SIZE,
  SOUTH_CENTER_BOX,
  type ChartStyle,
} from '@/lib/chart-drawing/frames';
import { createBoxAround } from '@/lib/chart-drawing/geometry';
import { findChartTarget, layOutChart, type HouseLayout } from '@/lib/chart-drawing/layout';
import type { Formatter } from '@/lib/i18n/formatter';
import { formatAngle } from '@/lib/i18n/numbers';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { ChartDiagram } from '@/lib/jyotish/chart-types';
import type { House, Planet } from '@/lib/jyotish/zodiac';
import { SCREEN_PADDING } from '@/lib/theme/tokens';
import { ChartFrame } from './ChartFrame';
import { HouseText, toBoxStyle } from './ChartText';

const HOUSE_TARGET_SIZE = 48;

interface KundliChartProps {
  diagram: ChartDiagram;
  chartStyle: ChartStyle;
  /** Names the chart for screen readers, and in the middle of a South chart. */
  title: string;
  subtitle?: string;
  selectedHouse?: House;
  /** Draws this planet's aspects. */
  aspectingPlanet?: Planet;
  onPressHouse?: (house: House) => void;
  onPressPlanet?: (planet: Planet) => void;
}

function describeHouse(
  { house, signIndex, labels }: HouseLayout,
  { t, formatHouse, formatSign }: Formatter,
): string {
  const bodies = labels.map(({ placement }) => {
    const body = t(`zodiac.bodies.${placement.body}`);
    return placement.isTransit
      ? t('kundli.transits.body', { body })
      : `${body} ${formatAngle(placement.degreeInSign)}`;
  });
  return [formatHouse(house), formatSign(signIndex), ...bodies].join(', ');
}

/** A square chart that fills its parent's width. */
export function KundliChart({
  diagram,
  chartStyle,
  title,
  subtitle,
  selectedHouse,
  aspectingPlanet,
  onPressHouse,
  onPressPlanet,
}: KundliChartProps) {
  const formatter = useI18n();
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - 2 * SCREEN_PADDING);
  const scale = width / FRAME_SIZE;
  const houses = useMemo(
    () => layOutChart(diagram, chartStyle, formatter),
    [diagram, chartStyle, formatter],
  );

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .withTestId('chart-tap')
    .onEnd(({ x, y }, isSuccessful) => {
      const target = findChartTarget(houses, {
        x: x / scale - CHART_MARGIN,
        y: y / scale - CHART_MARGIN,
      });
      if (!isSuccessful || !target) return;
      const placement = target.label?.placement;
      if (onPressPlanet && placement && placement.body !== 'ascendant' && !placement.isTransit)
        onPressPlanet(placement.body);
      else onPressHouse?.(target.house);
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        role="group"
        aria-label={title}
        collapsable={false}
        className="aspect-square w-full"
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <ChartFrame
          houses={houses}
          chartStyle={chartStyle}
          selectedHouse={selectedHouse}
          aspectingPlanet={aspectingPlanet}
        />
        <View aria-hidden className="pointer-events-none absolute inset-0">
          {houses.map((layout) => (
            <HouseText key={layout.house} layout={layout} chartStyle={chartStyle} scale={scale} />
          ))}
          {chartStyle === 'south' && (
            <View
              className="items-center justify-center px-2"
              style={toBoxStyle(SOUTH_CENTER_BOX, scale)}
            >
              <Heading
                size={scale < 0.85 ? 'body' : 'title'}
                allowFontScaling={false}
                numberOfLines={2}
                className="text-center"
              >
                {title}
              </Heading>
              <Caption allowFontScaling={false} numberOfLines={3} className="text-center">
                {subtitle}
              </Caption>
            </View>
          )}
        </View>
        {houses.map((layout) => (
          <View
            key={layout.house}
            accessible
            role={onPressHouse ? 'button' : 'img'}
            aria-label={describeHouse(layout, formatter)}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={() => onPressHouse?.(layout.house)}
            style={toBoxStyle(
              createBoxAround(layout.anchor, HOUSE_TARGET_SIZE, HOUSE_TARGET_SIZE),
              scale,
            )}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
