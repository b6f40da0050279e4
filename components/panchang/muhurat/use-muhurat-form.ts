import { useState } from 'react';
import { addDays } from '@/lib/geo/civil-date';
import type { DateRange } from '@/lib/panchang/festivals';
import { MAX_MUHURAT_DAY_COUNT } from '@/lib/panchang/muhurat';
import type { MuhuratEventType } from '@/lib/panchang/muhurat-rules';
import { LAST_PANCHANG_DATE } from '@/lib/panchang/solar-day';

function createLongestRange(startDate: string): DateRange {
  const endDate = addDays(startDate, MAX_MUHURAT_DAY_COUNT - 1);
  return { startDate, endDate: endDate < LAST_PANCHANG_DATE ? endDate : LAST_PANCHANG_DATE };
}

/** Holds the finder's choices. The range starts today until another is chosen. */
export function useMuhuratForm(today: string) {
  const [eventType, setEventType] = useState<MuhuratEventType>('wedding');
  const [personId, setPersonId] = useState<string | null>(null);
  const [chosenRange, setChosenRange] = useState<DateRange | null>(null);
  const range = chosenRange ?? createLongestRange(today);
  return {
    eventType,
    personId,
    ...range,
    setEventType,
    setPersonId,
    setStartDate: (startDate: string) => setChosenRange(createLongestRange(startDate)),
    setEndDate: (endDate: string) => setChosenRange({ ...range, endDate }),
  };
}

export type MuhuratForm = ReturnType<typeof useMuhuratForm>;
