export const matchManglik = {
  title: 'Manglik',
  meaning:
    'Mars in the 1st, 4th, 7th, 8th or 12th house is read as strong drive in close relationships. It is common, and it is no cause for worry.',
  statuses: { none: 'Not Manglik', low: 'Low Manglik', high: 'High Manglik' },
  moonOnlyStatuses: {
    none: 'Not Manglik from the Moon',
    low: 'Manglik from the Moon',
    high: 'Manglik from the Moon',
  },
  references: { ascendant: 'the ascendant', moon: 'the Moon', venus: 'Venus' },
  counted: 'Mars is in the %{house} from %{reference}, which counts as Manglik.',
  notCounted: 'Mars is in the %{house} from %{reference}, which does not count.',
  unknownTime:
    'Without a birth time, Mars cannot be checked from the ascendant. This result is for the Moon in %{sign}.',
  note: 'Some traditions also count Mars in the %{house} from %{reference}, as it is here.',
  notesTitle: 'In other traditions',
  cancellationsTitle: 'What softens it',
  cancellations: {
    ownSign: 'Mars is in its own sign, %{sign}, where it is steady.',
    exalted: 'Mars is exalted in %{sign}, where its energy is disciplined.',
    leoOrAquarius: 'Tradition exempts Mars in %{sign}.',
    houseAndSign: 'Tradition exempts Mars in the %{house} when the sign is %{sign}.',
    withJupiter: 'Jupiter shares a sign with Mars and calms it.',
    jupiterAspect: 'Jupiter aspects Mars and calms it.',
  },
};
