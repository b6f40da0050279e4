export const navigation = {
  openMenu: 'Menu',
  tabs: {
    today: 'Today',
    kundli: 'Kundli',
    palm: 'Palm',
    panchang: 'Panchang',
    ask: 'Ask',
  },
  menu: {
    people: {
      title: 'People',
      description: 'Family and friends with their birth details',
    },
    match: {
      title: 'Kundli match',
      description: '36 gunas, poruthams and Manglik check',
    },
    readings: {
      title: 'Readings',
      description: 'Birth chart, week and year ahead',
    },
    tools: {
      title: 'Tools',
      description: 'Vastu compass, baby names, numerology',
    },
    plans: {
      title: 'Plans',
      description: 'Your plan and single reports',
    },
    settings: {
      title: 'Settings',
      description: 'Language, alerts and privacy',
    },
  },
};
