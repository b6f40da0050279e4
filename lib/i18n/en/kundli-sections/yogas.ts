export const yogas = {
  checked: 'Out of %{count} classical yogas',
  found: { one: 'This chart has %{count} yoga', other: 'This chart has %{count} yogas' },
  noneFound: 'This chart has none',
  yogasTitle: 'Yogas',
  doshasTitle: 'Doshas',
  formedBy: 'Formed by %{planets}.',
  full: 'Full',
  challenging: 'Asks for effort',
  unknownTime: 'Yogas that are counted from the ascendant need a birth time and are left out.',
};
