import { ARCSECONDS_PER_DEGREE } from '../astronomy/angles';
import { getItem } from '../collections';
import { DASHA_CYCLES, findLordAt, listLordsFrom } from './dasha-systems';
import type { Planet } from './zodiac';

export interface KpLords {
  starLord: Planet;
  subLord: Planet;
}

const NAKSHATRA_ARCSECONDS = 48_000;
const SUB_ARCSECONDS_PER_YEAR = 400;

export function getNakshatraLord(nakshatraIndex: number): Planet {
  const { lords } = DASHA_CYCLES.vimshottari;
  return getItem(lords, nakshatraIndex % lords.length).lord;
}

/** The subs divide a nakshatra in the Vimshottari proportions, starting with its own lord. */
export function getKpLords(longitude: number): KpLords {
  // The epsilon puts a boundary such as 1°53′20″, which no float holds exactly, in the later sub.
  const arcseconds = (longitude * ARCSECONDS_PER_DEGREE + 1e-7) % (27 * NAKSHATRA_ARCSECONDS);
  const starLord = getNakshatraLord(Math.floor(arcseconds / NAKSHATRA_ARCSECONDS));
  const sub = findLordAt(
    listLordsFrom('vimshottari', starLord),
    arcseconds % NAKSHATRA_ARCSECONDS,
    ({ years }) => years * SUB_ARCSECONDS_PER_YEAR,
  );
  return { starLord, subLord: sub.lord };
}
