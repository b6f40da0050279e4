import type { Planet } from './zodiac';

export const DASHA_SYSTEMS = ['vimshottari', 'ashtottari'] as const;
export type DashaSystem = (typeof DASHA_SYSTEMS)[number];

export interface DashaLord {
  lord: Planet;
  years: number;
  /** The number of consecutive nakshatras that the lord rules. */
  nakshatraCount: number;
}

export interface DashaCycle {
  totalYears: number;
  /** The nakshatra at which the first lord's arc starts. */
  firstNakshatraIndex: number;
  /** The number of nakshatras after which the lords repeat. */
  nakshatraCount: number;
  lords: readonly DashaLord[];
}

export const DASHA_CYCLES: Record<DashaSystem, DashaCycle> = {
  vimshottari: {
    totalYears: 120,
    firstNakshatraIndex: 0,
    nakshatraCount: 9,
    lords: [
      { lord: 'ketu', years: 7, nakshatraCount: 1 },
      { lord: 'venus', years: 20, nakshatraCount: 1 },
      { lord: 'sun', years: 6, nakshatraCount: 1 },
      { lord: 'moon', years: 10, nakshatraCount: 1 },
      { lord: 'mars', years: 7, nakshatraCount: 1 },
      { lord: 'rahu', years: 18, nakshatraCount: 1 },
      { lord: 'jupiter', years: 16, nakshatraCount: 1 },
      { lord: 'saturn', years: 19, nakshatraCount: 1 },
      { lord: 'mercury', years: 17, nakshatraCount: 1 },
    ],
  },
  ashtottari: {
    totalYears: 108,
    firstNakshatraIndex: 5,
    nakshatraCount: 27,
    lords: [
      { lord: 'sun', years: 6, nakshatraCount: 4 },
      { lord: 'moon', years: 15, nakshatraCount: 3 },
      { lord: 'mars', years: 8, nakshatraCount: 4 },
      { lord: 'mercury', years: 17, nakshatraCount: 3 },
      { lord: 'saturn', years: 10, nakshatraCount: 3 },
      { lord: 'jupiter', years: 19, nakshatraCount: 3 },
      { lord: 'rahu', years: 12, nakshatraCount: 4 },
      { lord: 'venus', years: 21, nakshatraCount: 3 },
    ],
  },
};

/** Returns one round of the system's lords, starting with `firstLord`. */
export function listLordsFrom(system: DashaSystem, firstLord: Planet): DashaLord[] {
  const { lords } = DASHA_CYCLES[system];
  const firstIndex = lords.findIndex(({ lord }) => lord === firstLord);
  return [...lords.slice(firstIndex), ...lords.slice(0, firstIndex)];
}

/** Returns the lord in whose share `position` falls, with the fraction of it already passed. */
export function findLordAt(
  lords: readonly DashaLord[],
  position: number,
  getShare: (lord: DashaLord) => number,
): DashaLord & { elapsedFraction: number } {
  let remainder = position;
  for (const lord of lords) {
    const share = getShare(lord);
    if (remainder < share) return { ...lord, elapsedFraction: remainder / share };
    remainder -= share;
  }
  throw new RangeError(`position ${position} is beyond the last lord's share`);
}
