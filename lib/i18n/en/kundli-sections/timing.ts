export const timing = {
  topic: 'Topic',
  topics: { marriage: 'Marriage', career: 'Career', jobChange: 'Job change' },
  horizon: 'How far ahead',
  years: '%{count} years',
  strongest: 'Strongest window',
  openNow: 'A window is open now, until %{date}',
  nearest: 'The nearest one opens in %{date}',
  timeline: 'Timeline of windows from %{range}; the list below ranks them',
  rankedTitle: 'Best first',
  strengths: { strong: 'Strong', good: 'Good', moderate: 'Moderate' },
  dashaPair: '%{mahadasha}–%{antardasha} dasha',
  dashaReason: '%{period}: %{planet} %{roles}.',
  roles: {
    houseLord: 'rules the %{house}',
    occupant: 'sits in the %{house}',
    d9: 'rules the %{house} of the D9 chart',
    d10: 'rules the %{house} of the D10 chart',
  },
  karakas: {
    marriage: 'stands for marriage',
    career: 'stands for work and standing',
    jobChange: 'stands for a change of course',
  },
  jupiter: {
    occupies: {
      house: 'Jupiter, in %{sign}, moves through the %{house}.',
      lord: 'Jupiter, in %{sign}, passes over %{lord}, lord of the %{house}.',
    },
    aspects: {
      house: 'Jupiter, in %{sign}, aspects the %{house}.',
      lord: 'Jupiter, in %{sign}, aspects %{lord}, lord of the %{house}.',
    },
  },
  natalJupiter: 'the birth chart’s Jupiter',
  notes: {
    marriage:
      'A window marks when partnership comes forward, whether that is a wedding or a new chapter in a marriage. It is a tendency, not a promise.',
    career:
      'A window marks when effort at work tends to be noticed. It is a tendency, not a promise.',
    jobChange:
      'A window marks when a new role tends to come up. Judge any offer on its own merits.',
  },
  startsLater: 'Windows are counted from the age of %{age}.',
  unknownTime:
    'Dasha dates need a birth time, so these windows rest on Jupiter’s transit alone, with houses counted from the Moon.',
  emptyTitle: 'No marked window in these years',
  emptyMessage:
    'The dasha and Jupiter do not point here together. That holds nothing back; try another topic or span.',
};
