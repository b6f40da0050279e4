export const ask = {
  about: 'About %{name}',
  quota: '%{remaining} of %{limit} questions left',
  modeLabel: 'Answer from',
  modes: { chat: 'Birth chart', prashna: 'Prashna' },
  composer: {
    label: 'Your question',
    placeholders: { chat: 'Ask a question', prashna: 'Ask one question' },
    send: 'Send question',
    length: '%{length} of %{limit} characters',
    tooLong: 'A question can have up to %{limit} characters. This one has %{length}.',
  },
  intro: {
    chat: {
      title: 'What is on your mind?',
      message: 'Ask in English or Hindi. Each answer names the planets and periods behind it.',
    },
    prashna: {
      title: 'One question, one moment',
      message:
        'Prashna reads the sky at the moment you ask, so it needs no birth time. Settle on one question that matters, and ask it once.',
    },
  },
  prashna: {
    city: 'Asking from %{city}',
    chooseCity: 'Where are you now?',
    chartTitle: 'Prashna',
    moment: '%{date}, %{time}',
    showChart: 'Show the chart',
    hideChart: 'Hide the chart',
  },
  suggestionsTitle: 'Try asking',
  followUpsTitle: 'You could also ask',
  suggestions: {
    period: 'How is this period for me?',
    jobChange: 'When is a good time to change my job?',
    fields: 'Which fields suit me?',
    relationships: 'What am I like in love?',
    strengths: 'What are my strengths?',
    studies: 'What helps with studies?',
    offer: 'Should I take this job offer?',
    move: 'Will the house deal work out?',
    journey: 'Will my trip abroad happen?',
    exam: 'Will the exam go well?',
  },
  showEarlier: 'Show earlier questions',
  pending: { chat: 'Reading the chart…', prashna: 'Reading the sky of this moment…' },
  offline: 'Asking needs a connection.',
  failed: 'Trying again never uses a second question.',
  quotaUsed: { message: 'You have no questions left on this plan.', action: 'See plans' },
  helplineNote: 'If things feel heavy, Tele-MANAS (14416) listens for free, day and night.',
  earlierDetails: 'Based on earlier birth details',
  notCharged: 'No question used',
  refused: {
    title: 'This is not something a chart should answer.',
    message:
      'Tararekha does not answer questions on death, lifespan, health, legal matters, investments or lotteries. For health, law or money, please speak to a qualified professional.',
  },
  selfHarm: {
    title: 'You matter, and you do not have to carry this alone.',
    message:
      'Please talk to someone you trust, or to a counsellor at Tele-MANAS on 14416. It is free, open day and night across India, and in your language. Outside India, call your local emergency number.',
    call: 'Call 14416',
  },
  needsTopic: {
    title: 'Which of these is it about?',
    message: 'That one was not clear. Choose a topic, or ask again in other words.',
  },
  needsPalmScan: {
    title: 'This needs a palm scan first.',
    message: 'Scan the palm once, and its lines can be part of every answer.',
    action: 'Scan a palm',
  },
  adultsOnly: {
    title: 'This topic is for people who are 18 or older.',
    message: 'For a child, you can ask about studies, nature, family or the current period.',
  },
  notCovered: {
    matchDosha: {
      title: 'That dosha needs two charts.',
      message:
        'Nadi, Bhakoot and the other matching doshas belong to a couple, not to one person. Kundli match checks them for both of you.',
      action: 'Open Kundli match',
    },
    otherDosha: {
      title: 'Tararekha does not answer on that dosha.',
      message:
        'You can ask about Manglik, Kaal Sarp and Sade Sati. Your Kundli shows the yogas and doshas that are checked.',
      action: 'See yogas and doshas',
    },
    divisionalChart: {
      title: 'Tararekha cannot answer that from a divisional chart.',
      message:
        'Ask without naming the chart for an answer from the main one. With a birth time, your Kundli draws the Navamsa (D9), Dashamsa (D10) and Chalit.',
      action: 'See the charts',
    },
  },
  windowRange: '%{start} – %{end}',
  strengths: { strong: 'Strong', good: 'Good', moderate: 'Mild' },
  topics: {
    marriage: 'Marriage',
    relationship: 'Love',
    career: 'Career',
    jobChange: 'Job change',
    business: 'Business',
    finance: 'Money',
    education: 'Studies',
    children: 'Children',
    family: 'Family',
    property: 'Home and vehicle',
    travel: 'Travel and abroad',
    wellbeing: 'Peace of mind',
    personality: 'Personality',
    spirituality: 'Spiritual life',
    currentPeriod: 'The time ahead',
    dosha: 'Doshas',
    remedy: 'Remedies',
    palm: 'Palm',
    chartFact: 'Planets and signs',
  },
};
