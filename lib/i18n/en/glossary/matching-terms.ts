export const matchingTerms = {
  koota: {
    name: 'Koota',
    meaning: 'One of eight comparisons of two birth Moons. Together they make the score out of 36.',
  },
  varna: {
    name: 'Varna',
    meaning:
      'Your natural approach to work and duty, by Moon sign. It has nothing to do with caste.',
  },
  vashya: {
    name: 'Vashya',
    meaning: 'How easily two people influence each other and share the lead.',
  },
  tara: {
    name: 'Tara',
    meaning:
      'The count from one nakshatra to another, read for how supportive a person or a day is.',
  },
  yoni: {
    name: 'Yoni',
    meaning: 'The animal symbol of a nakshatra, read for instinct and closeness.',
  },
  grahaMaitri: {
    name: 'Graha Maitri',
    meaning: 'The friendship between the rulers of two Moon signs, read for a meeting of minds.',
  },
  gana: {
    name: 'Gana',
    meaning:
      'Temperament by nakshatra: Deva is gentle, Manushya practical and Rakshasa strong-willed.',
  },
  bhakoot: {
    name: 'Bhakoot',
    meaning: 'The distance between two Moon signs, read for how a couple runs a shared life.',
  },
  nadi: {
    name: 'Nadi',
    meaning:
      'One of three inner rhythms, by nakshatra. Tradition sees different Nadis as balancing each other.',
  },
  porutham: {
    name: 'Porutham',
    meaning: 'One of the ten checks in South Indian matching, each either met or not met.',
  },
};
