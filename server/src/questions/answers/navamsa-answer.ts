/** Placements in the Navamsa (D9), which follow from the nakshatra and pada in the snapshot. */
import { getItem } from '../../readings/chart-lookup.js';
import type { ChartSnapshot } from '../../readings/snapshot-schemas.js';
import {
  citeAscendant,
  citeNakshatra,
  citePlacement,
  createParagraph,
} from '../../readings/sources.js';
import { fillText, joinSentences, text } from '../../readings/text/localized-text.js';
import {
  PLANET_NAMES,
  getHouseName,
  getNakshatraName,
  getSignName,
} from '../../readings/text/names.js';
import { HOUSES } from '../../readings/vocabulary.js';
import type { QuestionDetails } from '../classification/details.js';
import { createContent, type AnswerContent } from './content.js';

type Position = NonNullable<ChartSnapshot['ascendant']>;

const PADAS_PER_NAKSHATRA = 4;
const SIGN_COUNT = 12;

const ASCENDANT_HEADLINE = text('Your Navamsa ascendant is {sign}.', 'आपका नवांश लग्न {sign} है।');
const PLANET_HEADLINE = text(
  'In your Navamsa, {planet} is in {sign}, in the {house}.',
  'आपकी नवांश कुंडली में {planet} {sign} राशि में, {house} में है।',
);
const DERIVATION = text(
  'In your birth chart it is in {sign}, in pada {pada} of {nakshatra}, and that pada sets its Navamsa sign.',
  'जन्म कुंडली में यह {sign} राशि में, {nakshatra} नक्षत्र के चरण {pada} में है। नवांश की राशि इसी चरण से तय होती है।',
);
const VARGOTTAMA = text(
  'The sign is the same in both charts (vargottama), which tradition counts as a strength.',
  'दोनों कुंडलियों में राशि एक ही है (वर्गोत्तम), जिसे परंपरा बल मानती है।',
);
const TIME_SENSITIVITY = text(
  'The Navamsa ascendant changes about every 13 minutes, so it and the houses depend on an exact birth time.',
  'नवांश लग्न लगभग हर 13 मिनट में बदलता है, इसलिए लग्न और भाव जन्म के सटीक समय पर निर्भर हैं।',
);

/** Each pada is one navamsa, and the 108 padas cycle through the signs from Aries. */
function getNavamsaSignIndex({ nakshatraIndex, pada }: Position): number {
  return (nakshatraIndex * PADAS_PER_NAKSHATRA + pada - 1) % SIGN_COUNT;
}

function describeDerivation(position: Position) {
  const { signIndex, nakshatraIndex, pada } = position;
  const values = {
    sign: getSignName(signIndex),
    nakshatra: getNakshatraName(nakshatraIndex),
    pada,
  };
  return joinSentences(
    fillText(DERIVATION, values),
    getNavamsaSignIndex(position) === signIndex && VARGOTTAMA,
    TIME_SENSITIVITY,
  );
}

/** Returns null unless the birth time is known and the question locates a planet or the ascendant. */
export function answerNavamsaQuestion(
  { planet, house, facts }: QuestionDetails,
  snapshot: ChartSnapshot,
): AnswerContent | null {
  const { ascendant } = snapshot;
  if (!ascendant || house) return null;
  const ascendantSignIndex = getNavamsaSignIndex(ascendant);

  if (planet) {
    const position = snapshot.planets[planet];
    const signIndex = getNavamsaSignIndex(position);
    const houseIndex = (signIndex - ascendantSignIndex + SIGN_COUNT) % SIGN_COUNT;
    const headline = fillText(PLANET_HEADLINE, {
      planet: PLANET_NAMES[planet],
      sign: getSignName(signIndex),
      house: getHouseName(getItem(HOUSES, houseIndex)),
    });
    const sources = [citePlacement(snapshot, planet), citeNakshatra(snapshot, planet)];
    return createContent(headline, [createParagraph(describeDerivation(position), sources)]);
  }
  if (!facts.includes('ascendant')) return null;
  return createContent(fillText(ASCENDANT_HEADLINE, { sign: getSignName(ascendantSignIndex) }), [
    createParagraph(describeDerivation(ascendant), [citeAscendant(ascendant)]),
  ]);
}
