export const muhurat = {
  occasion: 'What is the occasion?',
  events: {
    wedding: 'Wedding',
    grihaPravesh: 'Griha pravesh',
    vehicle: 'Vehicle',
    newStart: 'New start',
  },
  from: 'From',
  to: 'To',
  person: "Rank for someone's Moon",
  anyone: 'For anyone',
  forPerson: 'For %{name}',
  invalidRange: 'Choose an end date within %{dayCount} days from the start.',
  uncertainMoon: "%{name}'s birth time is unknown, so the Moon at noon is used.",
  resultCount: {
    one: '%{count} muhurat',
    other: '%{count} muhurats',
  },
  order: {
    label: 'Sort by',
    rank: 'Rank',
    date: 'Date',
  },
  best: 'Best muhurat',
  rank: 'No. %{rank}',
  duration: {
    minutes: '%{minutes} min',
    hours: '%{hours} h %{minutes} min',
  },
  reasons: {
    nakshatra: {
      one: '%{nakshatras} nakshatra suits this occasion',
      other: '%{nakshatras} nakshatras suit this occasion',
    },
    weekday: {
      favourable: '%{weekday} is a favoured day',
      neutral: '%{weekday} is allowed, but not favoured',
    },
    tara: {
      favourable: '%{tara} tara is good for %{name}',
      caution: '%{tara} tara is weak for %{name}',
    },
    moon: {
      favourable: "The Moon is strong in the %{house} from %{name}'s Moon",
      neutral: "The Moon adds no strength in the %{house} from %{name}'s Moon",
    },
    rahuKaal: 'Leave out Rahu Kaal, %{range}',
  },
  blockedTitle: 'Days set aside',
  blockers: {
    venusAsta: {
      name: 'Venus combust',
      meaning: "Venus is lost in the Sun's glare. The dates are approximate.",
    },
    jupiterAsta: {
      name: 'Jupiter combust',
      meaning: "Jupiter is lost in the Sun's glare. The dates are approximate.",
    },
    adhika: {
      name: 'Adhika month',
      meaning: 'The extra lunar month is kept for prayer.',
    },
    kharmas: {
      name: 'Kharmas',
      meaning: 'The Sun is in Sagittarius or Pisces.',
    },
    chaturmas: {
      name: 'Chaturmas',
      meaning: 'The four months in which Vishnu is said to rest.',
    },
    grihaPraveshMonth: {
      name: 'Unsuitable lunar month',
      meaning: 'Chaitra, Ashadha to Ashwina, and Pausha are not used for moving in.',
    },
    pitruPaksha: {
      name: 'Pitru Paksha',
      meaning: 'The fortnight is kept for remembering ancestors.',
    },
  },
  empty: {
    title: 'No muhurat on these dates',
    blocked: 'Set aside by tradition: %{blockers}.',
    noMatch: 'No day here has a suitable nakshatra, tithi and weekday together.',
    next: 'The next one is on %{date}.',
    searchFromNext: 'Search from %{date}',
  },
  footnote: 'Times are for %{city}. Family custom may add rules of its own.',
};
