import {
  CHART_MARGIN,
  CHART_SIZE,
  FRAME_SIZE,
  getCornerStrokePath,
  SIGN_FONT_SIZE,
  type ChartStyle,
} from '../chart-drawing/frames';
import { getBoxCenter, toSvgPath } from '../chart-drawing/geometry';
import { DEGREE_SCALE, LABEL_SPACING, MARK_SCALE } from '../chart-drawing/label-text';
import { layOutChart, type ChartLabel, type HouseLayout } from '../chart-drawing/layout';
import { getItem } from '../collections';
import type { Formatter } from '../i18n/formatter';
import type { ChartDiagram } from '../jyotish/chart-types';
import { COLORS } from '../theme/tokens';
import { html, type Html } from './html';

/** From the middle of a line of text down to its baseline, in ems. */
const BASELINE_OFFSET = 0.34;

const colors = COLORS.light;

function renderLabel({
  placement: { body },
  name,
  marks,
  degree,
  box,
  fontSize,
}: ChartLabel): Html {
  const { x, y } = getBoxCenter(box);
  const markRise = marks === '' ? 0 : fontSize * 0.35;
  const runs = [
    name,
    html`<tspan dy="${-markRise}" font-size="${fontSize * MARK_SCALE}">${marks}</tspan>`,
    html`<tspan dx="${fontSize * LABEL_SPACING}" dy="${markRise}" font-size="${fontSize * DEGREE_SCALE}" font-weight="400" fill="${colors.mutedForeground}">${degree}</tspan>`,
  ];
  return html`<text x="${x}" y="${y + fontSize * BASELINE_OFFSET}" text-anchor="middle" font-size="${fontSize}" font-weight="700" fill="${colors[body === 'ascendant' ? 'primary' : body]}">${runs}</text>`;
}

function renderSign({ signBox, signText }: HouseLayout, style: ChartStyle): Html {
  const center = getBoxCenter(signBox);
  const [x, anchor] = style === 'north' ? [center.x, 'middle'] : [signBox.x, 'start'];
  return html`<text x="${x}" y="${center.y + SIGN_FONT_SIZE * BASELINE_OFFSET}" text-anchor="${anchor}" font-size="${SIGN_FONT_SIZE}" fill="${colors.accent}">${signText}</text>`;
}

/** Draws the same layout as the screen. A South chart carries `title` in its middle. */
export function renderChartSvg(
  diagram: ChartDiagram,
  style: ChartStyle,
  formatter: Formatter,
  title = '',
): Html {
  const houses = layOutChart(diagram, style, formatter);
  const firstPolygon = getItem(houses, 0).polygon;
  const southParts = html`<path d="${getCornerStrokePath(firstPolygon)}" stroke="${colors.primary}" /><text x="${CHART_SIZE / 2}" y="${CHART_SIZE / 2 + 5}" text-anchor="middle" font-size="15" fill="${colors.mutedForeground}">${title}</text>`;
  return html`<svg viewBox="${-CHART_MARGIN} ${-CHART_MARGIN} ${FRAME_SIZE} ${FRAME_SIZE}">
    <rect x="${0.5 - CHART_MARGIN}" y="${0.5 - CHART_MARGIN}" width="${FRAME_SIZE - 1}" height="${FRAME_SIZE - 1}" rx="10" fill="${colors.chartBackground}" stroke="${colors.chartLine}" />
    <path d="${toSvgPath(firstPolygon)}" fill="${colors.primary}" fill-opacity="0.1" />
    <path d="${houses.map(({ polygon }) => toSvgPath(polygon))}" fill="none" stroke="${colors.chartLine}" stroke-linejoin="round" />
    ${style === 'south' && southParts} ${houses.map((house) => [renderSign(house, style), house.labels.map(renderLabel)])}
  </svg>`;
}
