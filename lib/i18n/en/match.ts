import { matchAttributes } from './match-attributes';
import { matchKootas } from './match-kootas';
import { matchManglik } from './match-manglik';
import { matchPoruthams } from './match-poruthams';

export const match = {
  attributes: matchAttributes,
  kootas: matchKootas,
  poruthams: matchPoruthams,
  manglik: matchManglik,
  title: 'Kundli match',
  sides: {
    bride: 'Bride',
    groom: 'Groom',
  },
  outOf: 'out of %{max}',
  scoreLabel: '%{score} out of %{max}',
  bands: {
    low: 'A low score',
    fair: 'A fair match',
    good: 'A good match',
    excellent: 'An excellent match',
    uncertain: 'It depends on the birth time',
  },
  summary: {
    strengths: 'Strong in %{strengths}',
    noStrengths: 'Read each koota for the detail',
    unknownTimeRange:
      'No birth time is saved for %{names}. Over that day the total can be from %{lowest} to %{highest}. At 12 noon it is %{total}.',
    unknownTimeSameTotal:
      'No birth time is saved for %{names}, but the total is %{total} at every hour of that day.',
    poruthams: '%{metCount} of 10 met',
    uncertainPoruthams:
      '%{metCount} of 10 met, and up to %{uncertainCount} more, depending on the birth time',
  },
  poruthamStatuses: {
    met: 'Met',
    notMet: 'Not met',
    uncertain: 'Depends',
  },
  lordRelations: {
    same: 'Both Moon signs are ruled by %{lord}.',
    friend: '%{lord} counts %{otherLord} as a friend.',
    neutral: '%{lord} is neutral towards %{otherLord}.',
    enemy: '%{lord} counts %{otherLord} as a rival.',
  },
  cancellations: {
    sameLord: 'Both signs have the same lord, so tradition treats this dosha as cancelled.',
    friendlyLords: 'The two sign lords are friends, so tradition treats this dosha as cancelled.',
    differentPada:
      'You share a birth star but not its pada, so tradition treats this dosha as cancelled.',
    differentSign:
      'You share a birth star but not a Moon sign, so tradition treats this dosha as cancelled.',
    differentNakshatra:
      'You share a Moon sign but not a birth star, so tradition treats this dosha as cancelled.',
    pointsStay: 'The points are not added back to the total.',
  },
  manglikComparisons: {
    neither: 'Neither of you is Manglik.',
    both: 'You are both Manglik, which tradition treats as balanced: each cancels the other.',
    bride:
      '%{bride} is Manglik and %{groom} is not. This is common, and is read as a difference in drive.',
    groom:
      '%{groom} is Manglik and %{bride} is not. This is common, and is read as a difference in drive.',
    unknown:
      'A full Manglik comparison needs both birth times. Only the check from the Moon is made without one.',
  },
  tabs: {
    kootas: '8 kootas',
    poruthams: '10 poruthams',
    manglik: 'Manglik',
  },
  shortTabs: { kootas: 'Kootas', poruthams: 'Poruthams', manglik: 'Manglik' },
  factor: {
    why: 'Why this result',
    reading: 'For the two of you',
    cancelled: 'Cancelled',
    doshaCancelled: 'Dosha cancelled',
    noonNote: 'This changes during the day of birth. The explanation is for 12 noon.',
  },
  charts: {
    title: 'Both charts',
    open: 'See both charts',
    moonFirst: 'Birth time unknown, so the Moon’s sign is the first house.',
  },
  setup: {
    intro: 'Compare two birth charts by the eight kootas, the ten poruthams and the Manglik check.',
    chooseSide: {
      bride: 'Choose the bride',
      groom: 'Choose the groom',
    },
    chosenSide: '%{side}: %{name}. Change',
    swap: 'Swap sides',
    sidesNote:
      'A few rules count from one side to the other, so the sides can change the score. Anyone can take either side.',
    submit: 'See the match',
    adultsOnly: 'Matching is for adults only',
    childAdded: '%{name} is saved, but is under 18 and cannot be matched.',
    recent: 'Recent matches',
    recentEmpty: 'Matches you open will be listed here.',
    remove: 'Remove %{couple} from recent matches',
  },
  unavailable: {
    title: 'This match is not available',
    message: 'A match needs two different adults from your people.',
    action: 'Choose two people',
  },
  pdf: {
    koota: 'Koota',
    points: 'Points',
    total: 'Total',
    born: 'Born',
    place: 'Place',
    moonSign: 'Moon sign',
    nakshatra: 'Nakshatra',
    timeUnknown: 'time unknown',
    explained: 'The kootas explained',
  },
  closingNote:
    'A score is one traditional view of two charts. It cannot tell anyone whether to marry: that rests on the two people.',
};
