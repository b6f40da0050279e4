export const timingTerms = {
  transit: {
    name: 'Transit',
    meaning: 'Where a planet is in the sky now, counted from your birth Moon. Also called gochar.',
  },
  vedha: {
    name: 'Vedha',
    meaning: 'A second planet placed so that it holds back a helpful transit for a while.',
  },
  dasha: {
    name: 'Dasha',
    meaning: 'A stretch of life led by one planet, when its themes come to the front.',
  },
  mahadasha: {
    name: 'Mahadasha',
    meaning: 'A main period, lasting years, that sets the broad theme of that part of life.',
  },
  antardasha: {
    name: 'Antardasha',
    meaning: 'A sub-period within a mahadasha, lasting from a few months to a few years.',
  },
  pratyantardasha: {
    name: 'Pratyantardasha',
    meaning: 'A short period within an antardasha, lasting days to months, used for finer timing.',
  },
  vimshottari: {
    name: 'Vimshottari',
    meaning:
      'The most widely used dasha system: nine planets share a 120-year cycle that starts from your nakshatra.',
  },
  ashtottari: {
    name: 'Ashtottari',
    meaning:
      'A 108-year dasha cycle of eight planets, without Ketu, often read as a second opinion.',
  },
  sadeSati: {
    name: 'Sade Sati',
    meaning:
      'About seven and a half years when Saturn crosses your Moon sign and the signs on either side.',
  },
  dhaiya: {
    name: 'Dhaiya',
    meaning: 'About two and a half years when Saturn is in the 4th or 8th sign from your Moon.',
  },
  rashifal: {
    name: 'Rashifal',
    meaning: 'A reading for a day or longer, based on the transits from your Moon sign.',
  },
  prashna: {
    name: 'Prashna',
    meaning: 'A chart cast for the moment you ask a question. It needs no birth details.',
  },
};
