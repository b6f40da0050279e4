import type { glossary as english } from '../en/glossary';
import { calendarTerms } from './glossary/calendar-terms';
import { chartTerms } from './glossary/chart-terms';
import { matchingTerms } from './glossary/matching-terms';
import { timingTerms } from './glossary/timing-terms';
import { traditionTerms } from './glossary/tradition-terms';

export const glossary: typeof english = {
  ...calendarTerms,
  ...chartTerms,
  ...matchingTerms,
  ...timingTerms,
  ...traditionTerms,
};
