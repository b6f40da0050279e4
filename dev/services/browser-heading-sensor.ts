import type { HeadingReading } from '@/lib/compass/heading';
import type { HeadingSensor } from '@/lib/services/heading-sensor';

/** Holds a `HeadingReading` as JSON, or `null` for a phone without a compass. */
export const BROWSER_HEADING_KEY = 'dev.heading';

const UPDATE_INTERVAL_MS = 100;
const DEFAULT_READING: HeadingReading = { heading: 45, needsCalibration: false };

/** Repeats the reading that `localStorage` holds, or north-east when it holds none. */
export const browserHeadingSensor: HeadingSensor = {
  subscribe(listener) {
    const timer = setInterval(() => {
      const storedReading = localStorage.getItem(BROWSER_HEADING_KEY);
      const reading: HeadingReading | null = storedReading
        ? JSON.parse(storedReading)
        : DEFAULT_READING;
      if (reading) listener(reading);
    }, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
