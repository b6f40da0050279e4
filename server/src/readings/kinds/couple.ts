/** Compares the two charts of a couple, planet by planet. */
import {
  findDasha,
  findMainJupiterStay,
  getElement,
  getHouseFacts,
  getItem,
  type Element,
} from '../chart-lookup.js';
import { getHousePhrase, getMonthValues } from '../composer/phrases.js';
import type { ChartSnapshot } from '../snapshot-schemas.js';
import type { CitedParagraph, LocalizedText } from '../source-schemas.js';
import {
  assignChart,
  citeDasha,
  citeLordship,
  citeNakshatra,
  citePlacement,
  citeTransit,
  createParagraph,
} from '../sources.js';
import { COUPLE_FRAMES, PARTNER_MOON_TEXTS, PARTNER_NEEDS } from '../text/compatibility.js';
import { fillText, formatMonth, joinSentences } from '../text/localized-text.js';
import { BIRTH_NAKSHATRA_TEXTS } from '../text/nakshatras.js';
import { getNakshatraName, getSignName, PLANET_NAMES } from '../text/names.js';
import { HOUSE_THEMES } from '../text/periods.js';
import type { Section } from '../schemas.js';
import { PAIR_TEXTS, type ElementRelation } from '../text/planet-pairs.js';
import { finance } from '../text/subjects/finance.js';
import { HOUSES, type House, type Planet, type Tone } from '../vocabulary.js';
import { createSection } from './draft.js';

export interface Partner {
  side: 'bride' | 'groom';
  name: string;
  snapshot: ChartSnapshot;
}

export type Couple = [bride: Partner, groom: Partner];

const MONEY_HOUSE = 2;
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

export function describePortrait({ side, name, snapshot }: Partner): CitedParagraph {
  const { nakshatraIndex } = snapshot.planets.moon;
  const text = joinSentences(
    fillText(COUPLE_FRAMES.portrait, { name, nakshatra: getNakshatraName(nakshatraIndex) }),
    getItem(BIRTH_NAKSHATRA_TEXTS, nakshatraIndex),
  );
  return createParagraph(text, assignChart(side, [citeNakshatra(snapshot, 'moon')]));
}

/** Says what `other` brings out in a partner, by the house in which the other's Moon falls. */
export function describeMoonOverlay({ name, snapshot }: Partner, other: Partner): CitedParagraph[] {
  const { signIndex } = other.snapshot.planets.moon;
  return HOUSES.filter((house) => getHouseFacts(snapshot, house).signIndex === signIndex).map(
    (house) => {
      const values = {
        name,
        other: other.name,
        house: getHousePhrase(snapshot, house),
        effect: PARTNER_MOON_TEXTS[house],
      };
      return createParagraph(
        fillText(COUPLE_FRAMES.moonHouse, values),
        assignChart(other.side, [citePlacement(other.snapshot, 'moon')]),
      );
    },
  );
}

/** Describes each partner's lord of `house`, or both in one paragraph when it is the same planet. */
function describeLords(
  couple: Couple,
  house: House,
  frames: Record<'own' | 'shared', LocalizedText>,
  meanings: Partial<Record<Planet, LocalizedText>>,
): CitedParagraph[] {
  const getLord = ({ snapshot }: Partner) => getHouseFacts(snapshot, house).lord;
  const cite = ({ side, snapshot }: Partner) => assignChart(side, [citeLordship(snapshot, house)]);
  const describe = (frame: LocalizedText, partner: Partner) =>
    joinSentences(
      fillText(frame, { name: partner.name, planet: PLANET_NAMES[getLord(partner)] }),
      meanings[getLord(partner)],
    );
  const [bride, groom] = couple;
  if (getLord(bride) === getLord(groom)) {
    return [createParagraph(describe(frames.shared, bride), couple.flatMap(cite))];
  }
  return couple.map((partner) => createParagraph(describe(frames.own, partner), cite(partner)));
}

export function describeExpectations(couple: Couple): CitedParagraph[] {
  const frames = { own: COUPLE_FRAMES.expectation, shared: COUPLE_FRAMES.sameExpectation };
  return describeLords(couple, PARTNERSHIP_HOUSE, frames, PARTNER_NEEDS);
}

export function describeMoneyHabits(couple: Couple): CitedParagraph[] {
  const frames = { own: COUPLE_FRAMES.money, shared: COUPLE_FRAMES.sameMoney };
  return describeLords(couple, MONEY_HOUSE, frames, finance.influences);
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
  const transit = findMainJupiterStay(snapshot);
  if (!transit) return null;
  const values = {
    name,
    theme: HOUSE_THEMES[transit.houseFromMoon],
    ...getMonthValues(transit),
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
