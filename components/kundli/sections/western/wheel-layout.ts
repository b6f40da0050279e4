import { normalizeDegrees } from '@/lib/astronomy/angles';
import { getItem } from '@/lib/collections';
import { formatAngle } from '@/lib/i18n/numbers';
import type { Translate } from '@/lib/i18n/translator';
import { spreadGlyphAngles } from '@/lib/jyotish/western/glyph-layout';
import type { WesternBody, WesternChart } from '@/lib/jyotish/western/western-chart';
import type { ColorName } from '@/lib/theme/tokens';
import { toPoint } from '../shared/polar';
import type { CanvasLabel } from '../shared/PolarCanvas';
import { getBodyColor } from './glyphs';

export const WHEEL_SIZE = 360;
export const RADII = {
  rim: 178,
  signs: 151,
  pointer: 142,
  glyph: 129,
  degree: 106,
  retrograde: 90,
  houses: 82,
  aspects: 65,
};
export const GLYPH_SIZE = 21;

/** At `RADII.glyph` this angle spans more than a glyph's diagonal. */
const GLYPH_SEPARATION_DEGREES = 14;
/** A narrower house, as Placidus gives far from the equator, has no room for its number. */
const MIN_NUMBERED_HOUSE_DEGREES = 10;

/** A planet or a chart angle on the wheel. */
export interface WheelMark {
  name: WesternBody | 'ascendant' | 'midheaven';
  color: ColorName;
  longitude: number;
  isRetrograde: boolean;
  /** Where the mark is drawn, clear of its neighbours. */
  angle: number;
}

/** Returns the longitude that is drawn at the left of the wheel. */
export function getRotation({ houses }: WesternChart): number {
  return houses?.ascendant ?? 0;
}

export function layOutMarks(western: WesternChart): WheelMark[] {
  const { planets, houses } = western;
  const marks: Omit<WheelMark, 'angle'>[] = planets.map(({ body, longitude, isRetrograde }) => ({
    name: body,
    color: getBodyColor(body),
    longitude,
    isRetrograde,
  }));
  if (houses) {
    for (const name of ['ascendant', 'midheaven'] as const) {
      marks.push({ name, color: 'primary', longitude: houses[name], isRetrograde: false });
    }
  }
  const angles = spreadGlyphAngles(
    marks.map(({ longitude }) => longitude),
    GLYPH_SEPARATION_DEGREES,
  );
  return marks.map((mark, index) => ({
    ...mark,
    angle: getItem(angles, index) - getRotation(western),
  }));
}

export function listMarkLabels(
  t: Translate,
  { name, color, longitude, isRetrograde, angle }: WheelMark,
): CanvasLabel[] {
  const labels: CanvasLabel[] = [
    {
      ...toPoint(angle, RADII.degree),
      text: formatAngle(longitude % 30, 'degree'),
      color: 'mutedForeground',
      fontSize: 12,
    },
  ];
  if (isRetrograde) {
    labels.push({
      ...toPoint(angle, RADII.retrograde),
      text: t('kundli.marks.retrograde.symbol'),
      color,
      fontSize: 10,
      weight: 'bold',
    });
  }
  if (name === 'ascendant' || name === 'midheaven') {
    labels.push({
      ...toPoint(angle, RADII.glyph),
      text: t(`kundliSections.western.${name}Mark`),
      color,
      fontSize: 13,
      weight: 'bold',
    });
  }
  return labels;
}

export function listHouseLabels(western: WesternChart): CanvasLabel[] {
  const cusps = western.houses?.cusps ?? [];
  return cusps.flatMap((cusp, index) => {
    const width = normalizeDegrees(getItem(cusps, (index + 1) % cusps.length) - cusp);
    if (width < MIN_NUMBERED_HOUSE_DEGREES) return [];
    const center = toPoint(
      cusp + width / 2 - getRotation(western),
      (RADII.houses + RADII.aspects) / 2,
    );
    return [{ ...center, text: String(index + 1), color: 'accent', fontSize: 11 }];
  });
}
