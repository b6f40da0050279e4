import { createRange, getItem } from '../collections';
import { getWeekday } from './names';
import type { SolarDay } from './solar-day';
import { getPart, toInterval, type Interval, type Span } from './span';

const DAY_CHOGHADIYA_CYCLE = ['udveg', 'char', 'labh', 'amrit', 'kaal', 'shubh', 'rog'] as const;
const NIGHT_CHOGHADIYA_CYCLE = ['shubh', 'amrit', 'char', 'rog', 'kaal', 'labh', 'udveg'] as const;

export type ChoghadiyaName = (typeof DAY_CHOGHADIYA_CYCLE)[number];
export type PeriodQuality = 'good' | 'neutral' | 'unfavourable';

export interface Choghadiya extends Interval {
  name: ChoghadiyaName;
  quality: PeriodQuality;
}

export interface DayPeriods {
  /** Sunrise to sunset. */
  daytime: Interval;
  rahuKaal: Interval;
  yamaganda: Interval;
  gulika: Interval;
  abhijit: Interval;
  /** False on Wednesday, when tradition does not use Abhijit. */
  isAbhijitObserved: boolean;
  dayChoghadiyas: Choghadiya[];
  nightChoghadiyas: Choghadiya[];
}

// Each table is indexed by weekday, from Sunday.
const RAHU_KAAL_EIGHTHS = [8, 2, 7, 5, 6, 4, 3];
const YAMAGANDA_EIGHTHS = [5, 4, 3, 2, 1, 7, 6];
const GULIKA_EIGHTHS = [7, 6, 5, 4, 3, 2, 1];
const FIRST_DAY_CHOGHADIYAS = ['udveg', 'amrit', 'rog', 'labh', 'shubh', 'char', 'kaal'] as const;
const FIRST_NIGHT_CHOGHADIYAS = ['shubh', 'char', 'kaal', 'udveg', 'amrit', 'rog', 'labh'] as const;

const CHOGHADIYA_QUALITIES: Record<ChoghadiyaName, PeriodQuality> = {
  amrit: 'good',
  shubh: 'good',
  labh: 'good',
  char: 'neutral',
  udveg: 'unfavourable',
  kaal: 'unfavourable',
  rog: 'unfavourable',
};

function listChoghadiyas(
  span: Span,
  cycle: readonly ChoghadiyaName[],
  firstName: ChoghadiyaName,
): Choghadiya[] {
  return createRange(8).map((offset) => {
    const name = getItem(cycle, (cycle.indexOf(firstName) + offset) % cycle.length);
    return {
      name,
      quality: CHOGHADIYA_QUALITIES[name],
      ...toInterval(getPart(span, offset + 1, 8)),
    };
  });
}

/** Returns null unless the Sun both rises and sets. */
export function getRahuKaal({ sunrise, sunset, daytime, weekdayIndex }: SolarDay): Span | null {
  if (sunrise === null || sunset === null) return null;
  return getPart(daytime, getItem(RAHU_KAAL_EIGHTHS, weekdayIndex), 8);
}

/** Returns null unless the Sun both rises and sets, because every period divides that span. */
export function computeDayPeriods(day: SolarDay): DayPeriods | null {
  const rahuKaal = getRahuKaal(day);
  if (!rahuKaal) return null;
  const { daytime, night, weekdayIndex } = day;
  return {
    daytime: toInterval(daytime),
    rahuKaal: toInterval(rahuKaal),
    yamaganda: toInterval(getPart(daytime, getItem(YAMAGANDA_EIGHTHS, weekdayIndex), 8)),
    gulika: toInterval(getPart(daytime, getItem(GULIKA_EIGHTHS, weekdayIndex), 8)),
    abhijit: toInterval(getPart(daytime, 8, 15)),
    isAbhijitObserved: getWeekday(weekdayIndex) !== 'wednesday',
    dayChoghadiyas: listChoghadiyas(
      daytime,
      DAY_CHOGHADIYA_CYCLE,
      getItem(FIRST_DAY_CHOGHADIYAS, weekdayIndex),
    ),
    nightChoghadiyas: listChoghadiyas(
      night,
      NIGHT_CHOGHADIYA_CYCLE,
      getItem(FIRST_NIGHT_CHOGHADIYAS, weekdayIndex),
    ),
  };
}
