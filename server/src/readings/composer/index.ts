/** The one composer behind every reading and answer. */
import { composeChartOverview } from './chart-facts.js';
import type { ComposerContext, Composition } from './context.js';
import { composeDoshas, composeRemedies } from './doshas.js';
import { composeLifeSubject } from './life-subject.js';
import { composePalm } from './palm-factors.js';
import { composeCurrentPeriod } from './periods.js';
import type { Subject } from './subjects.js';

export {
  describeAscendant,
  describeHouse,
  describeNakshatra,
  describePlanet,
  describeUnknownTime,
  describeYogas,
} from './chart-facts.js';
export type { ComposerContext, Composition, ScannedPalm } from './context.js';
export { describeDosha, describeRemedy, type Dosha } from './doshas.js';
export { composeYear } from './periods.js';
export { weighPlanet } from './strength.js';
export {
  LIFE_SUBJECTS,
  SUBJECT_RULES,
  SUBJECTS,
  type LifeSubject,
  type Subject,
} from './subjects.js';
export { composeTiming, type Timing } from './timing.js';

export function composeSubject(subject: Subject, context: ComposerContext): Composition {
  switch (subject) {
    case 'currentPeriod':
      return composeCurrentPeriod(context);
    case 'dosha':
      return composeDoshas(context);
    case 'remedy':
      return composeRemedies(context);
    case 'palm':
      return composePalm(context);
    case 'chartFact':
      return composeChartOverview(context);
    default:
      return composeLifeSubject(subject, context);
  }
}
