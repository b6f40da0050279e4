import { getItem, toEpochDay } from '../chart-lookup.js';
import type { ComposerContext } from '../composer/context.js';
import { getPlacementValues } from '../composer/phrases.js';
import { getTone } from '../composer/strength.js';
import type { ChartSnapshot, Day } from '../snapshot-schemas.js';
import type { CitedParagraph, LocalizedText } from '../source-schemas.js';
import { citeDayTransit, citePlacement, citeTara, createParagraph } from '../sources.js';
import { DAY_FRAMES, MOON_CONTACT_TEXTS, TARA_TEXTS, WEEKDAY_ACTIONS } from '../text/daily.js';
import { fillText, formatWeekday, joinSentences } from '../text/localized-text.js';
import { MOON_DAY_TEXTS } from '../text/moon-days.js';
import { DAY_NAKSHATRA_ACTIVITIES } from '../text/nakshatras.js';
import { getNakshatraName } from '../text/names.js';
import { PLANETS, type House, type Tara } from '../vocabulary.js';
import { createBody, createSection, type Draft } from './draft.js';

const TARA_POINTS: Record<Tara, number> = {
  janma: 0,
  sampat: 1,
  vipat: -1,
  kshema: 1,
  pratyari: -1,
  sadhaka: 1,
  vadha: -1,
  mitra: 1,
  atiMitra: 1,
};

/** Of the Moon's unfavourable houses, tradition avoids these three and tolerates the rest. */
const MOON_HOUSE_POINTS: Partial<Record<House, number>> = { 4: -1, 8: -2, 12: -1 };
const MOON_EFFECT_POINTS = { favourable: 1, obstructed: 0.5, unfavourable: -0.5 };

function weighMoon({ transits: { moon } }: Day): number {
  return MOON_HOUSE_POINTS[moon.houseFromMoon] ?? MOON_EFFECT_POINTS[moon.effect];
}

/** Adds the Moon's house (chandrabala) and its star (tarabala): -3 to 2. */
export function weighDay(day: Day): number {
  return weighMoon(day) + TARA_POINTS[day.tara];
}

export function getDayValues(day: Day) {
  return {
    weekday: formatWeekday(day.date),
    nakshatra: getNakshatraName(day.nakshatraIndex),
    activity: getItem(DAY_NAKSHATRA_ACTIVITIES, day.nakshatraIndex),
    tara: TARA_TEXTS[day.tara],
  };
}

function getMoonTexts(day: Day) {
  const texts = MOON_DAY_TEXTS[day.transits.moon.houseFromMoon];
  const [headline, advice] = getItem(texts, Math.abs(toEpochDay(day.date)) % texts.length);
  return { headline, advice };
}

/** Marks the tara as a contrast where it disagrees with the Moon's house. */
function getTaraFrame(day: Day): LocalizedText {
  const taraPoints = TARA_POINTS[day.tara];
  if (taraPoints < 0) return DAY_FRAMES.taraAgainst;
  return taraPoints > 0 && weighMoon(day) < 0 ? DAY_FRAMES.taraInFavour : DAY_FRAMES.tara;
}

/** The natal planet that the Moon is crossing or, failing that, the natal house of the day's ruler. */
function describeNatalContact(snapshot: ChartSnapshot, day: Day): CitedParagraph {
  const contacts = PLANETS.filter((planet) => planet !== 'moon').filter(
    (planet) => snapshot.planets[planet].signIndex === day.transits.moon.signIndex,
  );
  const contact = contacts[Math.abs(toEpochDay(day.date)) % (contacts.length + 1)];
  if (contact)
    return createParagraph(MOON_CONTACT_TEXTS[contact], [citePlacement(snapshot, contact)]);

  const text = fillText(DAY_FRAMES.weekdayLord, {
    ...getPlacementValues(snapshot, day.weekdayLord),
    action: WEEKDAY_ACTIONS[snapshot.planets[day.weekdayLord].house],
  });
  return createParagraph(text, [citePlacement(snapshot, day.weekdayLord)]);
}

export function describeDay({ snapshot }: ComposerContext): CitedParagraph[] {
  const day = getItem(snapshot.days, 0);
  return [
    createParagraph(getMoonTexts(day).advice, [citeDayTransit(day, 'moon')]),
    createParagraph(
      fillText(joinSentences(DAY_FRAMES.nakshatra, getTaraFrame(day)), getDayValues(day)),
      [citeTara(day)],
    ),
    describeNatalContact(snapshot, day),
  ];
}

export function composeDailyReading(context: ComposerContext): Draft {
  const day = getItem(context.snapshot.days, 0);
  return {
    headline: getMoonTexts(day).headline,
    periodEnd: context.snapshot.date,
    body: createBody([createSection('overview', describeDay(context), getTone(weighDay(day)))]),
  };
}
