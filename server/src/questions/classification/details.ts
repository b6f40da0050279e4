import { getItem } from '../../readings/chart-lookup.js';
import { HOUSES } from '../../readings/vocabulary.js';
import { isLifeSubject } from '../topics.js';
import { findConcepts } from './lexicon/index.js';
import { PhraseMatcher } from './phrase-matcher.js';

const NO_CORRECTION = { has: () => true };

/** Returns a function that lists the keys of `terms` whose phrases occur in the tokens, in order. */
function createFinder<Key extends string>(terms: Record<Key, string>): (tokens: string[]) => Key[] {
  const keys = Object.keys(terms).filter((key): key is Key => key in terms);
  const matcher = new PhraseMatcher(keys.map((key) => [key, terms[key]] as const));
  return (tokens) => matcher.findMatches(tokens, NO_CORRECTION).map((match) => match.label);
}

const findIntents = createFinder({
  when: `when, wen, whn, how long, how soon, what age, which age, best age, what year, which year,
    which month, best time, right time, good time, best year, best month, timing, dates, kab, kabtak,
    kis saal, kis umar, kis umra, sahi samay, sahi time, shubh samay, kitna samay, kitne saal`,
  what: `what, wat, which, why, how, hows, whats, who, where, describe, explain, tell me, kaisa, kaisi,
    kaise, kesa, kesi, kyu, kyun, kyon, kyo, kaun, kaunsa, kaunsi, kaunse, konsa, konsi, kis, kahan, kaha,
    kitna, kitne, kitni, kya hai, kya hain, kya karu, kya kare, kya keh*, kya kah*, kya bata*, batao,
    bataiye, bataye, or, ya`,
  whether: `will, wil, should, shud, shall, can, could, is, am i, are, do i, does, any chance, or not, kya,
    ya nahi, chahiye, hoga, hogi, milega, milegi, yog`,
});

/** Wordings that change which of a topic's texts answers the question. */
const findCues = createFinder({
  why: 'why, reason, kyu, kyun, kyon, kyo',
  spouse: 'wife, husband, hubby, spouse, our marriage, my marriage, pati, patni, biwi, dampatya',
  otherPersonsMind: `cheat*, affair, loyal, faithful, love me, loves me, like me, likes me, miss me,
    about me, come back, return, hiding, dhokha, wafadar, wapas, lautegi, lautega, mujhse pyar`,
  gemstone: `gem, gemstone, stone, sapphire, emerald, ruby, pearl, coral, ratna, ratan, neelam,
    pukhraj, moti, munga, panna`,
  dosha: 'dosh*, dosa',
  deity: 'deity, god, goddess, worship, isht*, devta, devata, devi, bhagwan, aradhya, upasana',
});

const findPlanets = createFinder({
  sun: 'sun, suns, surya, suraj, ravi',
  moon: 'moon, moons, chandra, chandrama, chand',
  mars: 'mars, mangal, kuja',
  mercury: 'mercury, budh, budha',
  jupiter: 'jupiter, jupiters, jupitor, guru, brihaspati',
  venus: 'venus, shukra, sukra',
  saturn: 'saturn, saturns, shani, sani',
  rahu: 'rahu, rahus',
  ketu: 'ketu, ketus',
});

/** The words for houses 1 to 12. */
const ORDINALS = [
  '1st first pehl* pahl* pratham',
  '2nd second dusr* dwitiya',
  '3rd third teesr* tritiya',
  '4th fourth chauth* chaturth',
  '5th fifth panchv* pancham',
  '6th sixth chhath* shashth',
  '7th seventh saatv* saptam',
  '8th eighth aathv* ashtam',
  '9th ninth nauv* navam',
  '10th tenth dasv* dasham',
  '11th eleventh gyarah* ekadash',
  '12th twelfth barah* dwadash',
];
const HOUSE_NOUNS = ['house', 'lord', 'bhav', 'bhava', 'ghar'];

const HOUSE_MATCHER = new PhraseMatcher(
  HOUSES.map((house) => {
    const phrases = [
      ...getItem(ORDINALS, house - 1).split(' '),
      `${house}`,
      `${house}ve`,
      `${house} ve`,
    ].flatMap((ordinal) => HOUSE_NOUNS.map((noun) => `${ordinal} ${noun}`));
    return [house, [...phrases, `house ${house}`].join(',')] as const;
  }),
);

const findLines = createFinder({
  heart: 'heart line, heartline, hart line, love line, hriday*, dil ki rekha',
  head: 'head line, headline, brain line, mastishk*, mastak rekha',
  life: 'life line, lifeline, jeevan rekha',
  fate: 'fate line, luck line, destiny line, career line, bhagya rekha, kismat ki lakeer',
  sun: 'sun line, apollo line, surya rekha',
});

const findFacts = createFinder({
  ascendant: 'ascendant, rising, lagna, लग्न, lagan, lagnesh, lagna rashi, rules my chart',
  moonSign: 'moon sign, rashi, rasi, zodiac, my sign, chandra rashi',
  sunSign: 'sun sign, surya rashi',
  nakshatra: 'nakshatra*, nakshtra, birth star, pada, charan',
  yogas: 'yoga, yogas, yog, rajyog*, gajakesari, gajkesari',
  retrograde: 'retrograde, retro, vakri',
  strongestPlanet: 'strongest, most powerful, exalted, sabse majboot, balwan, uchch',
  weakestPlanet: 'weakest, weak planet*, debilitated, kamzor, neech',
  luckyAttributes: 'lucky, shubh ank, shubh rang, shubh din',
});

const findDoshas = createFinder({
  manglik: 'manglik*, mangalik*, mangli, mangal, mars, kuja, chevvai',
  kaalSarp: 'kaal sarp*, kalsarp*, kala sarpa, sarp*',
  sadeSati: `sade sat*, sadesati, sadhe sat*, sadhesati, dhaiya, panoti, shani, saturn, saturns`,
});

/** Doshas that no answer covers. A `matchDosha` belongs to a couple, not to one chart. */
const findUncoveredDoshas = createFinder({
  matchDosha: 'nadi, bhakoot, bhakoota, gana dosh*, gan dosh*, rajju',
  otherDosha: `pitra, pitru, pitri, pitar, pitron, ancestral, matri, matru, grahan, chandal,
    gandmool, gand mool, mool dosh*, kemadrum*, kemdrum, shrapit, shapit, angarak, vish, curse*,
    evil eye, black magic, kala jadu, nazar`,
});

const findDivisionalCharts = createFinder({
  navamsa: 'd9, d 9, navams*, navmansh*, navmans, navansh*, navamansh*, vargottam*',
  other: `d2, d3, d4, d7, d10, d 10, d12, d16, d20, d24, d27, d30, d40, d45, d60, d 60, divisional,
    varga chart, varg kundli, varga kundli, shodashvarg*, hora chart, hora kundli, drekkan*, dreshkan*,
    saptams*, saptmansh*, dasams*, dashams*, dashmansh*, dashamansh*, dwadasams*, dwadashams*,
    dwadshansh*, trimsams*, trimshams*, shashtiams*, shashtyams*, chalit`,
});

const findSpans = createFinder({
  day: 'today, my day, aaj',
  week: 'week, tomorrow, hafta, hafte, saptah, kal ka din',
});

const findYearOffsets = createFinder({
  '0': 'this year, is saal, ye saal, yah saal, yeh saal, is varsh',
  '1': 'next year, coming year, agle saal, agla saal, agle varsh, agla varsh',
});

/** Returns what a question asks for and names, apart from its topic. */
export function extractDetails(tokens: string[]) {
  const intents = findIntents(tokens);
  const year = tokens.find((token) => /^(19|20)\d\d$/.test(token));
  const [yearOffset] = findYearOffsets(tokens);
  return {
    // "When" prevails wherever it stands; then the first question word decides. A statement such
    // as "we keep fighting" asks whether things will go well.
    intent: intents.includes('when') ? 'when' : (intents[0] ?? 'whether'),
    cues: findCues(tokens),
    planet: findPlanets(tokens).at(0) ?? null,
    house: HOUSE_MATCHER.findMatches(tokens, NO_CORRECTION).at(0)?.label ?? null,
    line: findLines(tokens).at(0) ?? null,
    facts: [...new Set(findFacts(tokens))],
    dosha: findDoshas(tokens).at(0) ?? null,
    uncoveredDosha: findUncoveredDoshas(tokens).at(0) ?? null,
    divisionalChart: findDivisionalCharts(tokens).at(0) ?? null,
    /** The area of life that a question on another topic names, as in "a remedy for my career". */
    lifeTopic:
      findConcepts(tokens, NO_CORRECTION)
        .map((match) => match.label.name)
        .find(isLifeSubject) ?? null,
    span: findSpans(tokens).at(0) ?? null,
    year: year === undefined ? null : Number(year),
    /** 0 for "this year" and 1 for "next year". */
    yearOffset: yearOffset === undefined ? null : Number(yearOffset),
  };
}

export type QuestionDetails = ReturnType<typeof extractDetails>;
