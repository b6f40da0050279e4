export const avasthas = {
  bala: { name: 'Bala', meaning: 'Still gathering strength; gives about a quarter of its results' },
  kumara: { name: 'Kumara', meaning: 'Growing in strength; gives about half of its results' },
  yuva: { name: 'Yuva', meaning: 'At full strength; gives its results freely' },
  vriddha: { name: 'Vriddha', meaning: 'Past its peak strength; gives modest, unhurried results' },
  mrita: {
    name: 'Mrita',
    meaning: 'Only a name for the lowest strength by degree; works in the background',
  },
  jagrat: { name: 'Jagrat', meaning: 'Awake in a sign that suits it; acts at full strength' },
  swapna: { name: 'Swapna', meaning: 'Dreaming; acts at about half strength' },
  sushupti: { name: 'Sushupti', meaning: 'Resting; its strength shows when you make the effort' },
  deepta: { name: 'Deepta', meaning: 'Radiant; at its strongest and easy to notice' },
  swastha: { name: 'Swastha', meaning: 'At home in its own sign; strong and dependable' },
  pramudita: {
    name: 'Pramudita',
    meaning: 'On the best of terms with its sign’s lord in this chart; gives generously',
  },
  shanta: {
    name: 'Shanta',
    meaning: 'On good terms with its sign’s lord in this chart; gives steady support',
  },
  dina: {
    name: 'Dina',
    meaning: 'On neutral terms with its sign’s lord in this chart; gives moderate results',
  },
  dukhita: {
    name: 'Dukhita',
    meaning: 'At odds with its sign’s lord in this chart; its results take more effort',
  },
  khala: {
    name: 'Khala',
    meaning: 'In a sign that suits it poorly; gains strength through practice',
  },
  vikala: {
    name: 'Vikala',
    meaning: 'Shares its sign with a demanding planet, so its strength is divided',
  },
  kopa: {
    name: 'Kopa',
    meaning: 'Outshone by the nearby Sun; its strength shows less on the outside',
  },
};
