import {
  PALM_LINE_TYPES,
  type LineTraits,
  type PalmLineType,
} from '../../palm/analysis-schemas.js';
import { getElement } from '../chart-lookup.js';
import type { ChartSnapshot } from '../snapshot-schemas.js';
import type { LocalizedText } from '../source-schemas.js';
import { citeAscendant, citePlacement, createParagraph } from '../sources.js';
import { fillText, joinSentences } from '../text/localized-text.js';
import { getSignName } from '../text/names.js';
import { HAND_NOTES, HAND_SHAPE_TEXTS, PALM_LINE_TEXTS } from '../text/palm.js';
import type { ComposerContext, Composition, ScannedPalm } from './context.js';
import type { Factor } from './factor.js';
import { createMoonFactor } from './planet-factors.js';

const PALM_WEIGHT = 4.75;

/** The life line is read by its arc, never by its length. */
function getLineText(line: PalmLineType, { length, curvature }: LineTraits): LocalizedText {
  return line === 'fate' || line === 'sun'
    ? PALM_LINE_TEXTS[line][length.level]
    : PALM_LINE_TEXTS[line][curvature.level];
}

/** Empty when `line` was not found on the palm. */
export function listLineFactors({ scanId, analysis }: ScannedPalm, line: PalmLineType): Factor[] {
  const traits = analysis.lines.find(({ type }) => type === line)?.traits;
  if (!traits) return [];
  return [
    {
      weight: PALM_WEIGHT,
      text: getLineText(line, traits),
      sources: [{ type: 'palmLine', scanId, line }],
    },
  ];
}

/** Compares the hand's element with that of the ascendant, or of the Moon without a birth time. */
export function createHandShapeFactor(
  { scanId, analysis }: ScannedPalm,
  snapshot: ChartSnapshot,
): Factor {
  const { element } = analysis.handShape;
  const { signIndex } = snapshot.ascendant ?? snapshot.planets.moon;
  const note = getElement(signIndex) === element ? HAND_NOTES.sameElement : HAND_NOTES.otherElement;
  return {
    weight: PALM_WEIGHT,
    text: joinSentences(
      HAND_SHAPE_TEXTS[element],
      fillText(note, { sign: getSignName(signIndex) }),
    ),
    sources: [
      { type: 'handShape', scanId, element },
      snapshot.ascendant ? citeAscendant(snapshot.ascendant) : citePlacement(snapshot, 'moon'),
    ],
  };
}

export function composePalm({ snapshot, palm }: ComposerContext): Composition {
  if (!palm) {
    const { text, sources } = createMoonFactor(snapshot);
    return {
      tone: 'mixed',
      paragraphs: [createParagraph(joinSentences(HAND_NOTES.noScan, text), sources)],
    };
  }
  const factors = [
    createHandShapeFactor(palm, snapshot),
    ...PALM_LINE_TYPES.flatMap((line) => listLineFactors(palm, line)),
  ];
  return {
    tone: 'mixed',
    paragraphs: factors.map(({ text, sources }) => createParagraph(text, sources)),
  };
}
