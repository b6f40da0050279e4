export const yogas = {
  checked: 'Out of %{count} classical yogas',
  found: { one: '%{count} forms in this chart', other: '%{count} form in this chart' },
  noneFound: 'None forms in this chart',
  yogasTitle: 'Yogas',
  doshasTitle: 'Doshas',
  formedBy: 'Formed by %{planets}.',
  full: 'Full',
  challenging: 'Asks for effort',
  unknownTime: 'Yogas that are counted from the ascendant need a birth time and are left out.',
};
