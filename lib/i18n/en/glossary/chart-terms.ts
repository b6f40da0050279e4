export const chartTerms = {
  kundli: {
    name: 'Kundli',
    meaning:
      'Your birth chart: a map of where the planets stood at the time and place you were born.',
  },
  lagna: {
    name: 'Lagna',
    meaning:
      'The sign rising in the east at birth, also called the ascendant. It becomes your first house.',
  },
  rashi: {
    name: 'Rashi',
    meaning: 'One of the twelve signs. “Your rashi” means the sign the Moon was in at your birth.',
  },
  nakshatra: {
    name: 'Nakshatra',
    meaning: 'One of 27 star groups on the Moon’s path. The Moon spends about a day in each.',
  },
  pada: {
    name: 'Pada',
    meaning: 'A quarter of a nakshatra. It gives the traditional first syllable of a name.',
  },
  bhava: {
    name: 'Bhava',
    meaning: 'A house: one of twelve parts of the chart, each covering an area of life.',
  },
  d1: {
    name: 'Birth chart (D1)',
    meaning: 'The main chart, with each planet in its sign and the houses counted from the Lagna.',
  },
  d9: {
    name: 'Navamsa (D9)',
    meaning:
      'A finer chart that divides each sign in nine, read for marriage and a planet’s inner strength.',
  },
  d10: {
    name: 'Dashamsa (D10)',
    meaning: 'A finer chart that divides each sign in ten, read for career and public standing.',
  },
  chalit: {
    name: 'Chalit',
    meaning:
      'A chart that draws houses from the Lagna’s exact degree, so a planet can shift to a neighbouring house.',
  },
  moonChart: {
    name: 'Moon chart',
    meaning:
      'The birth chart with the Moon’s sign as the first house, read for how life feels to you.',
  },
  ayanamsa: {
    name: 'Ayanamsa',
    meaning:
      'The gap, now about 24°, between the Vedic and Western zodiacs. Tararekha uses the Lahiri value.',
  },
  meanNode: {
    name: 'Mean node',
    meaning: 'Rahu and Ketu placed by their average motion, as in most Indian almanacs.',
  },
  sripati: {
    name: 'Sripati',
    meaning:
      'The classical way to draw Chalit houses, with the Lagna at the middle of the first house.',
  },
  starLord: {
    name: 'Star lord',
    meaning: 'The planet that rules the nakshatra a planet stands in, and colours what it gives.',
  },
  subLord: {
    name: 'Sub lord',
    meaning:
      'The ruler of one of a nakshatra’s nine unequal parts, used in the KP system for finer judgement.',
  },
  avastha: {
    name: 'Avastha',
    meaning: 'A planet’s state, which shows how fully it can give its results.',
  },
  baladi: {
    name: 'Baladi avastha',
    meaning: 'Five levels of strength, set by how far a planet has moved through its sign.',
  },
  jagradadi: {
    name: 'Jagradadi avastha',
    meaning: 'How alert a planet is in its sign: awake, dreaming or asleep.',
  },
  deeptadi: {
    name: 'Deeptadi avastha',
    meaning: 'A planet’s mood, judged from its sign and the company it keeps.',
  },
  dignity: {
    name: 'Dignity',
    meaning: 'How well a sign suits a planet, from exalted at best to debilitated at weakest.',
  },
  exalted: {
    name: 'Exalted',
    meaning: 'In the sign where the planet shows its best qualities most easily.',
  },
  debilitated: {
    name: 'Debilitated',
    meaning: 'In the sign that suits the planet least, so its qualities grow through practice.',
  },
  moolatrikona: {
    name: 'Moolatrikona',
    meaning: 'A planet’s favourite stretch of the zodiac, second in strength only to exaltation.',
  },
  ownSign: {
    name: 'Own sign',
    meaning: 'In a sign that the planet itself rules, where it is comfortable and dependable.',
  },
  benefic: {
    name: 'Benefic',
    meaning: 'A gentle planet: Jupiter, Venus, Mercury or the waxing Moon.',
  },
  malefic: {
    name: 'Malefic',
    meaning: 'A demanding planet, such as Saturn or Mars, that gives its results through effort.',
  },
  retrograde: {
    name: 'Retrograde',
    meaning: 'Seeming to move backwards as seen from Earth. Its matters tend to get a second look.',
  },
  combust: {
    name: 'Combust',
    meaning: 'Too close to the Sun to be seen, so the planet works more privately.',
  },
  vargottama: {
    name: 'Vargottama',
    meaning: 'In the same sign in the birth chart and the Navamsa, which makes a planet steadier.',
  },
  aspect: {
    name: 'Aspect',
    meaning: 'The influence a planet casts on another house or planet from where it stands.',
  },
  houseLord: {
    name: 'House lord',
    meaning:
      'The planet that rules the sign in a house. It carries that house’s matters to wherever it sits.',
  },
  kendra: {
    name: 'Kendra',
    meaning: 'Houses 1, 4, 7 and 10: the pillars of the chart, where planets act most visibly.',
  },
  trikona: {
    name: 'Trikona',
    meaning: 'Houses 1, 5 and 9: the houses of talent, purpose and good fortune.',
  },
  dusthana: {
    name: 'Dusthana',
    meaning: 'Houses 6, 8 and 12, where growth comes through effort, change and letting go.',
  },
  avakhada: {
    name: 'Avakhada',
    meaning: 'A table of traits taken from your birth Moon, used for naming and matching.',
  },
  ghatak: {
    name: 'Ghatak',
    meaning:
      'The month, day and other times that tradition skips for big beginnings, by Moon sign.',
  },
  tatva: { name: 'Tatva', meaning: 'The element of your Moon sign: fire, earth, air or water.' },
  yunja: {
    name: 'Yunja',
    meaning: 'Whether your nakshatra belongs to the first, middle or last of three groups.',
  },
  paya: {
    name: 'Paya',
    meaning: 'A symbolic metal (gold, silver, copper or iron) given by the Moon’s place at birth.',
  },
  yoga: {
    name: 'Yoga',
    meaning: 'A named combination of planets that tradition reads as one theme.',
  },
  dosha: {
    name: 'Dosha',
    meaning:
      'A pattern that asks for some care. Doshas are common, and other placements often cancel them.',
  },
  manglik: {
    name: 'Manglik',
    meaning:
      'Mars in house 1, 4, 7, 8 or 12 from the Lagna or Moon: a common sign of strong will in partnership.',
  },
  kaalSarp: {
    name: 'Kaal Sarp',
    meaning:
      'All seven planets on one side of Rahu and Ketu, read as effort that pays off in stages.',
  },
  tropical: {
    name: 'Tropical zodiac',
    meaning:
      'The Western zodiac, which starts at the March equinox, so signs often differ from your Vedic ones.',
  },
  midheaven: {
    name: 'Midheaven',
    meaning:
      'The point of the zodiac crossing the meridian at birth, read for career and public life.',
  },
  placidus: {
    name: 'Placidus',
    meaning:
      'The most common Western house system. It divides the sky by time, so houses differ in size.',
  },
  wholeSign: {
    name: 'Whole Sign',
    meaning:
      'A house system in which each sign is exactly one house, starting with the rising sign.',
  },
};
