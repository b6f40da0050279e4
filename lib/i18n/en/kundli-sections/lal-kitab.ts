export const lalKitab = {
  chartNote: 'Each planet keeps its house, and the first house is always read as Aries.',
  needsTime:
    'Lal Kitab reads planets by their houses alone, and the houses change about every two hours.',
  debtsTitle: 'Debts (rin)',
  debtsNote: 'A debt here is a duty to remember. Most charts show a few.',
  noDebts: 'This chart shows none of the nine debts.',
  shownBy: 'Shown by %{placements}',
  remediesTitle: 'Everyday remedies',
};
