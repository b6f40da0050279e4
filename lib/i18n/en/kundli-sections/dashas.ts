export const dashas = {
  system: 'Dasha system',
  running: 'Running now',
  probablyRunning: 'Probably running now',
  nextMahadasha: '%{planet} mahadasha begins in %{date}',
  nextMahadashaAround: '%{planet} mahadasha begins around %{date}',
  timeline: 'Timeline of mahadashas from %{range}',
  levels: {
    mahadasha: '%{planet} mahadasha',
    antardasha: '%{planet} antardasha',
    pratyantardasha: '%{planet} pratyantardasha',
  },
  showEarlier: 'Show %{count} earlier periods',
  balance: 'Balance at birth',
  balanceValue: '%{planet}, %{years} y %{months} m %{days} d',
  method:
    'Counted from the Moon with the Lahiri ayanamsa and a year of %{days} days. Another ayanamsa or year length gives other dates.',
  unknownTime: {
    one: 'These dates assume a birth at noon and can be off by up to %{count} year, so the shorter periods are left out.',
    other:
      'These dates assume a birth at noon and can be off by up to %{count} years, so the shorter periods are left out.',
  },
};
