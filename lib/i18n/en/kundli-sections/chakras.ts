export const chakras = {
  birthStar: 'Birth nakshatra',
  padaAndSign: 'Pada %{pada} · Moon in %{sign}',
  avakhadaTitle: 'Avakhada chakra',
  panchangTitle: 'Panchang of the birth',
  ghatakTitle: 'Ghatak chakra',
  ghatakNote:
    'Tradition avoids these for an important new start. They say nothing about ordinary days.',
  unknownTime:
    'Without a birth time, anything that changed that day shows each of its values. Pada, name syllable and rashi paya are left out.',
  labels: {
    signLord: 'Sign lord',
    nakshatraLord: 'Nakshatra lord',
    nameSyllable: 'Name syllable',
    nakshatraPaya: 'Nakshatra paya',
    rashiPaya: 'Rashi paya',
    month: 'Month',
    sunrise: 'Sunrise',
    sunset: 'Sunset',
  },
  syllable: '%{devanagari} (%{latin})',
  moonByGender: '%{male} for men, %{female} for women',
  tatvas: { fire: 'Fire', earth: 'Earth', air: 'Air', water: 'Water' },
  yunjas: { purva: 'Purva', madhya: 'Madhya', antya: 'Antya' },
  payas: { gold: 'Gold', silver: 'Silver', copper: 'Copper', iron: 'Iron' },
};
