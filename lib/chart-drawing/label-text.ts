import type { Formatter } from '../i18n/formatter';
import { formatAngle } from '../i18n/numbers';
import type { DiagramPlacement } from '../jyotish/chart-types';
import { isNode } from '../jyotish/zodiac';

export const MARKS = ['retrograde', 'combust', 'exalted', 'debilitated', 'vargottama'] as const;
export type Mark = (typeof MARKS)[number];

/** Font sizes of a label's parts, as fractions of its name's size. */
export const MARK_SCALE = 0.68;
export const DEGREE_SCALE = 0.8;
/** The space before the degree, and on each side of a transit's name, in ems. */
export const LABEL_SPACING = 0.2;

export type LabelDetail = 'minute' | 'degree' | 'name';

export interface LabelText {
  name: string;
  marks: string;
  degree: string;
}

/** Advance widths in ems: Noto Sans Devanagari Bold for letters, Regular for angles. */
// prettier-ignore
const CHARACTER_WIDTHS: Record<string, number> = {
  A: 0.7, C: 0.64, J: 0.33, K: 0.67, M: 0.95, R: 0.66, S: 0.56, V: 0.65,
  a: 0.6, c: 0.52, e: 0.6, o: 0.62, s: 0.5, u: 0.66,
  अ: 0.85, क: 0.83, ग: 0.62, च: 0.69, ब: 0.62, म: 0.65, र: 0.45, ल: 0.74, व: 0.6, श: 0.76, स: 0.74,
  // Only in the conjunct ग्न, which is a little wider than ग.
  न: 0.08, '्': 0,
  'ा': 0.28, 'ु': 0, 'ू': 0, 'े': 0, 'ं': 0,
  '°': 0.43, '′': 0.25, '▲': 0.8, '▼': 0.8, '◆': 0.8,
};
const DIGIT_WIDTH = 0.56;

function measureText(text: string): number {
  let width = 0;
  for (const character of text) width += CHARACTER_WIDTHS[character] ?? DIGIT_WIDTH;
  return width;
}

export function listMarks(placement: DiagramPlacement): Mark[] {
  const { body } = placement;
  const hasMark: Record<Mark, boolean> = {
    // The mean nodes are always retrograde, so the mark would say nothing.
    retrograde: placement.isRetrograde && body !== 'ascendant' && !isNode(body),
    combust: placement.isCombust,
    exalted: placement.isExalted,
    debilitated: placement.isDebilitated,
    vargottama: placement.isVargottama,
  };
  return MARKS.filter((mark) => hasMark[mark]);
}

export function createLabelText(
  placement: DiagramPlacement,
  { t }: Formatter,
): Record<LabelDetail, LabelText> {
  const name = t(`zodiac.abbreviations.${placement.body}`);
  const marks = listMarks(placement)
    .map((mark) => t(`kundli.marks.${mark}.symbol`))
    .join('');
  const formatDegree = (precision: 'minute' | 'degree') =>
    placement.isTransit ? '' : formatAngle(placement.degreeInSign, precision);
  return {
    minute: { name, marks, degree: formatDegree('minute') },
    degree: { name, marks, degree: formatDegree('degree') },
    name: { name, marks, degree: '' },
  };
}

/** Returns the label's width in ems of its name. */
export function measureLabel({ name, marks, degree }: LabelText, isTransit: boolean): number {
  const degreeWidth = degree === '' ? 0 : LABEL_SPACING + measureText(degree) * DEGREE_SCALE;
  const transitPadding = isTransit ? 2 * LABEL_SPACING : 0;
  return measureText(name) + measureText(marks) * MARK_SCALE + degreeWidth + transitPadding;
}
