import type { PalmLineType } from '../../palm/analysis-schemas.js';
import { business } from '../text/subjects/business.js';
import { career } from '../text/subjects/career.js';
import { children } from '../text/subjects/children.js';
import { education } from '../text/subjects/education.js';
import { family } from '../text/subjects/family.js';
import { finance } from '../text/subjects/finance.js';
import { jobChange } from '../text/subjects/job-change.js';
import { marriage } from '../text/subjects/marriage.js';
import { personality } from '../text/subjects/personality.js';
import { property } from '../text/subjects/property.js';
import { relationship } from '../text/subjects/relationship.js';
import { spirituality } from '../text/subjects/spirituality.js';
import type { SubjectText } from '../text/subjects/subject-text.js';
import { travel } from '../text/subjects/travel.js';
import { wellbeing } from '../text/subjects/wellbeing.js';
import type { InterpretedYoga } from '../text/yogas.js';
import type { House, Planet, TimingTopic } from '../vocabulary.js';

export const LIFE_SUBJECTS = [
  'personality',
  'wellbeing',
  'career',
  'finance',
  'marriage',
  'family',
  'education',
  'relationship',
  'jobChange',
  'business',
  'children',
  'property',
  'travel',
  'spirituality',
] as const;
export type LifeSubject = (typeof LIFE_SUBJECTS)[number];

export const SUBJECTS = [
  ...LIFE_SUBJECTS,
  'currentPeriod',
  'dosha',
  'remedy',
  'palm',
  'chartFact',
] as const;
export type Subject = (typeof SUBJECTS)[number];

export interface SubjectRule {
  /** `moon` is the house that the natal Moon occupies. */
  house: House | 'moon';
  /** The natural significator. */
  karaka: Planet;
  yogas: readonly InterpretedYoga[];
  palmLine?: PalmLineType;
  timingTopic?: TimingTopic;
  isForAdultsOnly?: true;
  text: SubjectText;
}

export const SUBJECT_RULES: Record<LifeSubject, SubjectRule> = {
  personality: {
    house: 1,
    karaka: 'sun',
    yogas: ['ruchaka', 'hamsa', 'bhadra', 'shubhaKartari', 'papaKartari'],
    palmLine: 'life',
    text: personality,
  },
  wellbeing: {
    house: 'moon',
    karaka: 'moon',
    yogas: ['gajakesari', 'kemadruma', 'shakata', 'durudhara', 'anapha'],
    palmLine: 'head',
    text: wellbeing,
  },
  career: {
    house: 10,
    karaka: 'saturn',
    yogas: ['dharmaKarmadhipati', 'shasha', 'amala', 'raja'],
    palmLine: 'fate',
    timingTopic: 'career',
    text: career,
  },
  finance: {
    house: 2,
    karaka: 'jupiter',
    yogas: ['lakshmi', 'vasumati', 'chandraMangala', 'dhana', 'sunapha'],
    palmLine: 'sun',
    text: finance,
  },
  marriage: {
    house: 7,
    karaka: 'venus',
    yogas: ['malavya'],
    palmLine: 'heart',
    timingTopic: 'marriage',
    isForAdultsOnly: true,
    text: marriage,
  },
  family: { house: 4, karaka: 'moon', yogas: [], text: family },
  education: {
    house: 5,
    karaka: 'mercury',
    yogas: ['saraswati', 'budhaditya'],
    palmLine: 'head',
    text: education,
  },
  relationship: {
    house: 5,
    karaka: 'venus',
    yogas: ['malavya'],
    palmLine: 'heart',
    isForAdultsOnly: true,
    text: relationship,
  },
  jobChange: {
    house: 6,
    karaka: 'rahu',
    yogas: ['harsha'],
    palmLine: 'fate',
    timingTopic: 'jobChange',
    text: jobChange,
  },
  business: {
    house: 7,
    karaka: 'mercury',
    yogas: ['bhadra', 'chandraMangala', 'dhana'],
    palmLine: 'head',
    text: business,
  },
  children: { house: 5, karaka: 'jupiter', yogas: [], text: children },
  property: { house: 4, karaka: 'mars', yogas: [], text: property },
  travel: { house: 12, karaka: 'rahu', yogas: [], palmLine: 'life', text: travel },
  spirituality: {
    house: 9,
    karaka: 'jupiter',
    yogas: ['hamsa', 'guruChandala', 'vimala'],
    text: spirituality,
  },
};
