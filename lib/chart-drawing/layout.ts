import { getItem } from '../collections';
import type { Formatter } from '../i18n/formatter';
import type { ChartDiagram, DiagramPlacement } from '../jyotish/chart-types';
import { getHouseSignIndex, HOUSES, type House } from '../jyotish/zodiac';
import { NORTH_CELLS, SOUTH_CELLS, type Cell, type ChartStyle } from './frames';
import { isInBox, isInPolygon, type Box, type Point } from './geometry';
import { createLabelText, measureLabel, type LabelDetail, type LabelText } from './label-text';
import { packRows } from './row-packing';

export interface ChartLabel extends LabelText {
  placement: DiagramPlacement;
  box: Box;
  fontSize: number;
}

export interface HouseLayout extends Cell {
  house: House;
  signIndex: number;
  /** The sign's number in the North style, and its name in the South style. */
  signText: string;
  labels: ChartLabel[];
}

/** In order of preference: a crowded house drops minutes, then degrees, then shrinks. */
const LABEL_FORMATS: readonly { detail: LabelDetail; fontSize: number }[] = [
  { detail: 'minute', fontSize: 14 },
  { detail: 'minute', fontSize: 13 },
  { detail: 'minute', fontSize: 12 },
  { detail: 'degree', fontSize: 13 },
  { detail: 'degree', fontSize: 12 },
  ...[13, 12, 11, 10, 9, 8, 7, 6].map((fontSize) => ({ detail: 'name' as const, fontSize })),
];

/** Devanagari abbreviations are narrow, with marks above and below the letter. */
const SCRIPT_METRICS = {
  en: { fontScale: 1, rowHeightRatio: 1.2 },
  hi: { fontScale: 1.15, rowHeightRatio: 1.35 },
};

function layOutLabels(
  cell: Cell,
  placements: DiagramPlacement[],
  formatter: Formatter,
): ChartLabel[] {
  if (placements.length === 0) return [];
  const items = placements.map((placement) => ({
    placement,
    texts: createLabelText(placement, formatter),
  }));
  const { fontScale, rowHeightRatio } = SCRIPT_METRICS[formatter.language];
  for (const { detail, fontSize: baseFontSize } of LABEL_FORMATS) {
    const fontSize = baseFontSize * fontScale;
    const widths = items.map(
      ({ placement, texts }) => measureLabel(texts[detail], placement.isTransit) * fontSize,
    );
    const boxes = packRows(cell, widths, fontSize * rowHeightRatio);
    if (boxes)
      return items.map(({ placement, texts }, index) => ({
        ...texts[detail],
        placement,
        fontSize,
        box: getItem(boxes, index),
      }));
  }
  throw new RangeError(`${placements.length} placements do not fit in one house`);
}

/** Places every label of `diagram`, in house order. The screen and the PDF both draw this. */
export function layOutChart(
  diagram: ChartDiagram,
  style: ChartStyle,
  formatter: Formatter,
): HouseLayout[] {
  return HOUSES.map((house) => {
    const signIndex = getHouseSignIndex(house, diagram.firstSignIndex);
    const cell =
      style === 'north' ? getItem(NORTH_CELLS, house - 1) : getItem(SOUTH_CELLS, signIndex);
    const placements = diagram.placements.filter((placement) => placement.house === house);
    return {
      ...cell,
      house,
      signIndex,
      signText: style === 'north' ? String(signIndex + 1) : formatter.formatSign(signIndex),
      labels: layOutLabels(cell, placements, formatter),
    };
  });
}

/** Returns the house under `point`, with the label there if any; null outside every house. */
export function findChartTarget(
  houses: readonly HouseLayout[],
  point: Point,
): { house: House; label?: ChartLabel } | null {
  const layout = houses.find(({ polygon }) => isInPolygon(point, polygon));
  if (!layout) return null;
  return { house: layout.house, label: layout.labels.find(({ box }) => isInBox(point, box)) };
}
