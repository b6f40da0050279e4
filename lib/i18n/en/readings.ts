import { sources } from './readings/sources';

export const readings = {
  sources,
  yourDay: 'Your day',
  moreReadings: 'Your week, year and full reading',
  ready: 'Ready',
  write: 'Write the reading',
  inside: 'What is inside',
  period: '%{start} – %{end}',
  basedOn: 'Based on: %{sources}',
  kinds: {
    daily: {
      title: 'Daily reading',
    },
    natal: {
      title: 'Birth chart reading',
      summary: 'Nature, mind, work, money, love and family',
    },
    weekly: {
      title: 'Week ahead',
      summary: 'Your best days, and what each is for',
    },
    yearAhead: {
      title: 'Year ahead',
      summary: 'Twelve months of dashas and transits',
    },
    compatibility: {
      title: 'Compatibility report',
      summary: 'How you feel, talk and disagree, in writing',
    },
  },
  offers: {
    natal: {
      title: 'The whole chart, read as one',
      message:
        'Each area of life is weighed from its house, its lord and its yogas, and from the palm if it has been scanned. Every paragraph shows what it rests on.',
    },
    weekly: {
      title: 'Know which day is for what',
      message:
        'The next seven days, counted from the birth Moon and birth star, with the days to use and the one to keep light.',
    },
    yearAhead: {
      title: 'The next twelve months, with dates',
      message: 'What the year is about, when it turns, and which stretches suit a big step.',
    },
    compatibility: {
      title: 'What the score leaves out',
      message:
        'The two charts, compared planet by planet: what comes easily and what needs care. It can be shared as a PDF.',
    },
  },
  sections: {
    overview: 'In brief',
    self: 'Nature',
    mind: 'Mind',
    learning: 'Learning',
    work: 'Work',
    money: 'Money habits',
    relationships: 'Relationships',
    family: 'Family',
    currentPeriod: 'The current period',
    remedies: 'Simple practices',
    days: 'Day by day',
    background: 'The larger picture',
    dashas: 'Dashas',
    jupiter: 'Jupiter',
    saturn: 'Saturn',
    rahu: 'Rahu',
    seasons: 'Month by month',
    windows: 'Good windows',
    portraits: 'The two of you',
    emotions: 'Feelings',
    communication: 'Talking',
    affection: 'Affection',
    conflict: 'Quarrels',
    expectations: 'What each looks for',
    kootas: 'The eight kootas',
    yearsAhead: 'The time ahead',
  },
  previews: {
    self: 'How you come across, and what drives you',
    mind: 'What unsettles you, and what brings you back',
    learning: 'The way of studying that suits best',
    work: 'Where your effort counts most',
    money: 'Where care is needed, and where it comes easily',
    relationships: 'What keeps you close to people',
    family: 'Your place at home',
    currentPeriod: 'What this stretch of life is for, with dates',
    days: 'The Moon’s path through your chart',
    background: 'The slower influences behind the week',
    dashas: 'The periods that run, and when they change',
    seasons: 'The focus of each stretch of the year',
    jupiter: 'Where growth comes from',
    saturn: 'Where patience is asked, Sade Sati included',
    windows: 'For work and for marriage',
    remedies: 'Small habits that cost nothing',
    emotions: 'What comfort means to each of you',
    communication: 'How you explain and decide',
    affection: 'How each of you shows love',
    conflict: 'How you disagree, and the Manglik check',
    expectations: 'And what you bring out in each other',
    kootas: 'What each score means in daily life',
    yearsAhead: 'Your periods, side by side',
  },
  tones: {
    supportive: 'Comes easily',
    mixed: 'Mixed',
    demanding: 'Takes effort',
  },
  dayTones: {
    supportive: 'Good day',
    mixed: 'Even',
    demanding: 'Go gently',
  },
  access: {
    included: 'Included. It is saved, and reopens free in either language.',
    readings: {
      one: 'Uses your last reading of this month.',
      other: 'Uses 1 of the %{count} readings left this month.',
    },
    compatibilityReports: {
      one: 'Uses this month’s compatibility report.',
      other: 'Uses 1 of the %{count} reports left this month.',
    },
  },
  locked: {
    mark: 'Locked',
    action: 'See plans',
    ownReadings: 'Included in every paid plan.',
    addedPersonReadings: 'Readings for other people come from the Family plan’s monthly allowance.',
    compatibilityReports: 'Paid plans include one a month, or buy it for this couple alone.',
  },
  outdated: {
    badge: 'Earlier birth details',
    message: 'This reading is based on earlier birth details, which have since been changed.',
    action: 'Read from the current details',
  },
  missing: {
    title: 'This reading is not here',
    message: 'A person’s readings are deleted together with the person.',
    action: 'See your readings',
  },
  list: {
    forPerson: 'For %{name}',
    startMatch: 'Start by matching two Kundlis',
    saved: 'Saved',
    groups: {
      reports: 'Full readings',
      daily: 'Daily',
    },
    emptyTitle: 'Nothing saved yet',
    emptyMessages: {
      reports: 'Choose a reading above. It stays here, and opens without a connection.',
      daily: 'Open Today, and each day’s reading is kept here.',
    },
  },
};
