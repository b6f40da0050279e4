export const kaalSarp = {
  statuses: { none: 'Not present', partial: 'Partial only', present: 'Present' },
  typeName: '%{name} type',
  none: 'The planets lie on both sides of Rahu and Ketu, so Kaal Sarp does not form.',
  partial:
    '%{planet} alone lies on the other side of Rahu and Ketu. That breaks the pattern, so it does not count as the dosha.',
  present:
    'All seven planets lie on one side of Rahu and Ketu. Tradition reads this as effort that pays off in stages, and it is no cause for worry.',
  unknownType: 'Its type depends on Rahu’s house, which needs a birth time.',
  picture: 'The planets on either side of the line from Rahu to Ketu',
};
