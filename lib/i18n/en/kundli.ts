export const kundli = {
  sections: {
    label: 'Parts of the Kundli',
    charts: 'Charts',
    planets: 'Planets',
  },
  chartKind: 'Chart',
  houseList: { one: '%{ordinals} house', other: '%{ordinals} houses' },
  none: 'None',
  kinds: {
    d1: {
      tab: 'D1',
      title: 'Lagna chart',
      moonTab: 'D1',
      moonTitle: 'D1 from the Moon',
    },
    d9: {
      tab: 'D9',
      title: 'Navamsa (D9)',
    },
    chalit: {
      tab: 'Chalit',
      title: 'Chalit chart',
    },
    moon: {
      tab: 'Moon',
      title: 'Moon chart',
    },
    d10: {
      tab: 'D10',
      title: 'Dashamsa (D10)',
    },
  },
  zodiacs: {
    label: 'Tradition',
    vedic: 'Vedic',
    western: 'Western',
  },
  marks: {
    retrograde: {
      symbol: 'R',
      name: 'Retrograde',
    },
    combust: {
      symbol: 'C',
      name: 'Combust',
    },
    exalted: {
      symbol: '▲',
      name: 'Exalted',
    },
    debilitated: {
      symbol: '▼',
      name: 'Debilitated',
    },
    vargottama: {
      symbol: '◆',
      name: 'Vargottama',
    },
  },
  summary: {
    lagna: 'Lagna',
    moonSign: 'Moon sign',
    nakshatra: 'Nakshatra',
  },
  transits: {
    toggle: 'Show today’s transits',
    legend: 'Planets in a box are where they stand today.',
    body: '%{body} today',
  },
  aspectsShown: 'In this chart, %{body} aspects the %{houses}.',
  hideAspects: 'Hide aspects',
  runningDasha: 'Now: %{mahadasha}–%{antardasha} dasha',
  until: 'until %{date}',
  house: {
    fromMoon: '%{house} from the Moon',
    themes: 'This house stands for %{themes}.',
    occupants: 'Planets here',
    lord: 'Lord',
    lordPosition: '%{lord}, in the %{house}',
    aspectedBy: 'Aspected by',
    start: 'Starts at',
    middle: 'Middle',
    end: 'Ends at',
  },
  planet: {
    inSign: '%{body} in %{sign}',
    starLord: 'Star lord',
    subLord: 'Sub lord',
    kpLords: 'Star lord %{starLord} · Sub\u00a0lord\u00a0%{subLord}',
    rules: 'Rules',
    aspects: 'Aspects',
    dailyMotion: 'Daily motion',
    avastha: 'Avastha',
    avasthaName: '%{name} avastha',
  },
  sensitivity: {
    title: 'If the time is a little off',
    message: 'Each sign holds between these clock times. The mark is the time of birth.',
    nearBoundary:
      'The Lagna changes within five minutes of the saved time, so check it against a record if you can.',
    d9Lagna: 'D9 Lagna',
    window: '%{label} is %{sign} from %{earliest} to %{latest}',
  },
  unknownTime: {
    brief: 'Approximate without a birth time.',
    title: 'Birth time not known',
    message:
      'Without a birth time, charts use 12 noon and start from the Moon’s sign. The ascendant, houses, Chalit and D9 ascendant are hidden, and dasha dates are approximate.',
    moonChange: 'The Moon moved from %{from} to %{to} at %{time}.',
    action: 'Add the birth time',
    atNoon: 'at 12 noon',
    moonApproximate: 'Without a birth time, the Moon may be up to 8° from this position.',
    moonRange: 'At 12 noon. That day: %{sign}; %{nakshatra}.',
  },
  method: {
    title: 'How this was calculated',
    subtitle: 'Time, place, ayanamsa and houses',
    instant: 'Universal time',
    offset: 'Local clock',
    coordinates: 'Coordinates',
    north: '%{angle} N',
    south: '%{angle} S',
    east: '%{angle} E',
    west: '%{angle} W',
    ayanamsa: 'Ayanamsa',
    lahiri: 'Lahiri, %{angle}',
    nodes: 'Rahu and Ketu',
    meanNode: 'Mean node',
    houses: 'Houses',
    houseSystem: 'Whole sign; Sripati for Chalit',
    differencesTitle: 'Why other apps differ',
    differences: {
      ayanamsa: {
        title: 'Ayanamsa and planet tables',
        text: 'Apps that also use Lahiri differ by up to two arcminutes. The Raman ayanamsa moves everything by about 1°27′.',
      },
      nodes: {
        title: 'True or mean node',
        text: 'An app that uses the true node puts Rahu and Ketu up to 2° away.',
      },
      clock: {
        title: 'Old clocks',
        text: 'Some apps miss daylight saving, or India’s war time of 1942 to 1945. One hour moves the Lagna by about 15°.',
      },
      ascendant: {
        title: 'The Lagna',
        text: 'Ours is the exact rising point at these coordinates. Drik Panchang’s runs about 12′ ahead in India.',
      },
      kp: {
        title: 'KP sub lords',
        text: 'KP apps use an ayanamsa about 6′ smaller, so a sub lord near its boundary can differ.',
      },
    },
  },
};
