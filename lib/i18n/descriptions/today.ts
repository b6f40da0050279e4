import { getItem } from '../../collections';
import { countDaysBetween, toEpochDay } from '../../geo/civil-date';
import { toLocalDateTime } from '../../geo/time-zone';
import type { Rashifal, RashifalTransit } from '../../today/rashifal';
import type { Tip } from '../../today/tips';
import type { Formatter } from '../formatter';

const MOON_VARIANTS = ['a', 'b', 'c'] as const;
/** A later date carries its year. */
const MAX_DAYS_WITHOUT_YEAR = 180;

export function describeTip({ t }: Formatter, { lord, key, kind }: Tip) {
  return { title: t(`today.tip.${kind}`), body: t(`today.tips.${lord}.${key}`) };
}

export function formatFavourableAreas({ t }: Formatter, { areas }: Rashifal): string {
  const names = areas
    .filter(({ effect }) => effect === 'favourable')
    .map(({ planet }) => t(`today.rashifal.areas.${planet}`));
  if (names.length === 0) return t('today.rashifal.noFavourableArea');
  return t('today.rashifal.favourableAreas', { areas: names.join(', ') });
}

export function formatForecast({ t }: Formatter, transit: RashifalTransit, date: string): string {
  const { planet, houseFromMoon, effect } = transit;
  const isObstructed = effect === 'obstructed';
  if (planet === 'moon') {
    const variant = getItem(MOON_VARIANTS, toEpochDay(date) % MOON_VARIANTS.length);
    const forecast = t(`today.moonForecasts.${houseFromMoon}.${variant}`);
    return isObstructed ? `${forecast} ${t(`today.rashifal.obstructedMoon.${variant}`)}` : forecast;
  }
  const forecast = t(`today.planetForecasts.${planet}.${houseFromMoon}`);
  return isObstructed ? `${forecast} ${t(`today.planetForecasts.${planet}.obstructed`)}` : forecast;
}

/** Names the transit that a forecast rests on, its last date, and any planets that obstruct it. */
export function formatTransitSource(
  { t, formatDate, formatList, formatSign }: Formatter,
  transit: RashifalTransit,
  { date, signIndex }: Rashifal,
  tzName: string,
): string {
  const endDate = toLocalDateTime(transit.end, tzName).date;
  const isDistant = countDaysBetween(date, endDate) > MAX_DAYS_WITHOUT_YEAR;
  const source = t('today.rashifal.source', {
    planet: t(`zodiac.bodies.${transit.planet}`),
    sign: formatSign(transit.signIndex),
    ordinal: t(`zodiac.ordinals.${transit.houseFromMoon}`),
    moonSign: formatSign(signIndex),
    end: formatDate(endDate, isDistant ? 'long' : 'dayLongMonth'),
  });
  if (transit.effect !== 'obstructed') return source;
  const planets = transit.obstructingPlanets.map((planet) => t(`zodiac.bodies.${planet}`));
  return `${source} · ${t('today.rashifal.vedha', { planets: formatList(planets) })}`;
}
