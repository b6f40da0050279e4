export const western = {
  wheel: 'Western chart wheel: %{placements}',
  houseSystem: 'House system',
  ascendantMark: 'AC',
  midheavenMark: 'MC',
  tropicalNote: 'Tropical zodiac, %{angle} ahead of Vedic',
  placidusUndefined:
    'Placidus houses are undefined this close to the pole, so the wheel shows Whole Sign houses.',
  unknownTime:
    'Without a birth time the wheel starts at Aries and has no houses. The Moon is shown for noon, without its aspects.',
  planetsTitle: 'Planets',
  aspectsTitle: 'Aspects',
  orb: '%{aspect} · %{angle} from exact\n%{meaning}',
  aspectLegend:
    'In the wheel, solid lines join planets that work together with ease, and dashed lines those in tension. The closest come first.',
  aspects: {
    conjunction: 'Conjunction',
    sextile: 'Sextile',
    square: 'Square',
    trine: 'Trine',
    opposition: 'Opposition',
  },
  aspectMeanings: {
    conjunction: 'They act as one',
    sextile: 'They help each other',
    square: 'They spur each other',
    trine: 'They work with ease',
    opposition: 'They seek a balance',
  },
};
