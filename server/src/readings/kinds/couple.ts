/** Compares the two charts of a couple, planet by planet. */
import {
  findDasha,
  findTransit,
  getElement,
  getHouseFacts,
  type Element,
} from '../chart-lookup.js';
import type { ChartSnapshot } from '../snapshot-schemas.js';
import type { CitedParagraph } from '../source-schemas.js';
import {
  assignChart,
  citeDasha,
  citeLordship,
  citePlacement,
  citeTransit,
  createParagraph,
} from '../sources.js';
import {
  COUPLE_FRAMES,
  PAIR_TEXTS,
  PARTNER_NEEDS,
  type ElementRelation,
} from '../text/compatibility.js';
import { fillText, formatMonth, joinSentences } from '../text/localized-text.js';
import { getSignName, PLANET_NAMES } from '../text/names.js';
import { HOUSE_THEMES } from '../text/periods.js';
import type { Section } from '../schemas.js';
import type { Tone } from '../vocabulary.js';
import { createSection } from './draft.js';

export interface Partner {
  side: 'bride' | 'groom';
  name: string;
  snapshot: ChartSnapshot;
}

export type Couple = [bride: Partner, groom: Partner];

const PARTNERSHIP_HOUSE = 7;
const ALLIED_ELEMENTS: Record<Element, Element> = {
  fire: 'air',
  air: 'fire',
  earth: 'water',
  water: 'earth',
};
const RELATION_TONES: Record<ElementRelation, Tone> = {
  same: 'supportive',
  allied: 'supportive',
  different: 'mixed',
};

function getRelation(first: Element, second: Element): ElementRelation {
  if (first === second) return 'same';
  return ALLIED_ELEMENTS[first] === second ? 'allied' : 'different';
}

export function comparePlanet(
  key: Section['key'],
  planet: keyof typeof PAIR_TEXTS,
  couple: Couple,
): Section {
  const [bride, groom] = couple;
  const { styles, relations } = PAIR_TEXTS[planet];
  const getSignIndex = ({ snapshot }: Partner) => snapshot.planets[planet].signIndex;
  const getValues = (partner: Partner) => ({
    name: partner.name,
    planet: PLANET_NAMES[planet],
    sign: getSignName(getSignIndex(partner)),
    style: styles[getElement(getSignIndex(partner))],
  });
  const relation = getRelation(getElement(getSignIndex(bride)), getElement(getSignIndex(groom)));
  const sharedFrame =
    getSignIndex(bride) === getSignIndex(groom)
      ? COUPLE_FRAMES.sameSign
      : COUPLE_FRAMES.sharedPlacement;
  const sharedValues = {
    ...getValues(bride),
    bride: bride.name,
    groom: groom.name,
    brideSign: getValues(bride).sign,
    groomSign: getValues(groom).sign,
  };
  const facts =
    relation === 'same'
      ? [fillText(sharedFrame, sharedValues)]
      : couple.map((partner) => fillText(COUPLE_FRAMES.placement, getValues(partner)));
  const sources = couple.flatMap(({ side, snapshot }) =>
    assignChart(side, [citePlacement(snapshot, planet)]),
  );
  return createSection(
    key,
    [createParagraph(joinSentences(...facts, relations[relation]), sources)],
    RELATION_TONES[relation],
  );
}

export function describeExpectation(
  { side, name, snapshot }: Partner,
  other: Partner,
): CitedParagraph[] {
  const { lord, signIndex } = getHouseFacts(snapshot, PARTNERSHIP_HOUSE);
  const need = PARTNER_NEEDS[lord];
  if (!need) return [];
  const hasOverlay = other.snapshot.planets.moon.signIndex === signIndex;
  const text = fillText(
    joinSentences(COUPLE_FRAMES.expectation, hasOverlay && COUPLE_FRAMES.overlay),
    {
      name,
      other: other.name,
      planet: PLANET_NAMES[lord],
      need,
    },
  );
  return [
    createParagraph(text, [
      ...assignChart(side, [citeLordship(snapshot, PARTNERSHIP_HOUSE)]),
      ...assignChart(other.side, hasOverlay ? [citePlacement(other.snapshot, 'moon')] : []),
    ]),
  ];
}

function describeFocus({ name, snapshot }: Partner): CitedParagraph | null {
  const dasha = findDasha(snapshot, 'antardasha');
  if (dasha) {
    const theme = HOUSE_THEMES[snapshot.planets[dasha.lord].house];
    const values = {
      name,
      theme,
      planet: PLANET_NAMES[dasha.lord],
      end: formatMonth(dasha.endDate),
    };
    return createParagraph(fillText(COUPLE_FRAMES.dasha, values), [citeDasha(dasha)]);
  }
  const transit = findTransit(snapshot, 'jupiter');
  if (!transit) return null;
  const values = {
    name,
    theme: HOUSE_THEMES[transit.houseFromMoon],
    end: formatMonth(transit.endDate),
  };
  return createParagraph(fillText(COUPLE_FRAMES.transit, values), [citeTransit(transit)]);
}

/** Says what occupies one partner at present. */
export function describePresent(partner: Partner): CitedParagraph[] {
  const focus = describeFocus(partner);
  if (!focus) return [];
  const {
    side,
    snapshot: { saturnCycle },
  } = partner;
  if (saturnCycle?.kind !== 'sadeSati')
    return [createParagraph(focus.text, assignChart(side, focus.sources))];
  return [
    createParagraph(
      joinSentences(
        focus.text,
        fillText(COUPLE_FRAMES.sadeSati, { end: formatMonth(saturnCycle.endDate) }),
      ),
      assignChart(side, [...focus.sources, { type: 'dosha', dosha: 'sadeSati', isPresent: true }]),
    ),
  ];
}
