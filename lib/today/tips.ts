import { getItem } from '../collections';
import { getWeekdayIndex, toEpochDay } from '../geo/civil-date';
import type { ClassicalPlanet } from '../jyotish/zodiac';
import { getWeekdayLord } from './weekday-lord';

/** The tips of each weekday, in the order of the weeks. */
const TIP_KEYS = [
  'upay1',
  'upay2',
  'vastu1',
  'upay3',
  'vastu2',
  'upay4',
  'upay5',
  'vastu3',
  'upay6',
  'upay7',
  'vastu4',
  'upay8',
  'vastu5',
] as const;

export interface Tip {
  lord: ClassicalPlanet;
  key: (typeof TIP_KEYS)[number];
  kind: 'upay' | 'vastu';
}

/** Depends on `date` alone, so a notification and the screen agree. Repeats after 91 days. */
export function getTip(date: string): Tip {
  const weekIndex = Math.floor(toEpochDay(date) / 7);
  // The weekday offset mixes both kinds within a week.
  const key = getItem(TIP_KEYS, (weekIndex + getWeekdayIndex(date)) % TIP_KEYS.length);
  return { lord: getWeekdayLord(date), key, kind: key.startsWith('upay') ? 'upay' : 'vastu' };
}
