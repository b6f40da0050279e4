export const calendarTerms = {
  panchang: {
    name: 'Panchang',
    meaning:
      'The Hindu almanac, named for the five parts of a day: tithi, vara, nakshatra, yoga and karana.',
  },
  tithi: {
    name: 'Tithi',
    meaning: 'A lunar day: the time the Moon takes to gain 12° on the Sun. It can end at any hour.',
  },
  paksha: {
    name: 'Paksha',
    meaning: 'Half a lunar month: Shukla while the Moon waxes, Krishna while it wanes.',
  },
  panchangYoga: {
    name: 'Yoga',
    meaning: 'One of 27 qualities of the day, found by adding the positions of the Sun and Moon.',
  },
  karana: { name: 'Karana', meaning: 'Half a tithi, used to judge which tasks suit those hours.' },
  vara: {
    name: 'Vara',
    meaning: 'The weekday, which in the Panchang runs from one sunrise to the next.',
  },
  prahar: {
    name: 'Prahar',
    meaning: 'A quarter of the day or of the night, about three hours long.',
  },
  purnimanta: {
    name: 'Purnimanta',
    meaning: 'Months that end at the full Moon, as counted in most of North India.',
  },
  amanta: {
    name: 'Amanta',
    meaning: 'Months that end at the new Moon, as counted in much of South and West India.',
  },
  adhika: {
    name: 'Adhika maas',
    meaning:
      'An extra month, added about every three years to keep lunar months in step with the seasons.',
  },
  vikramSamvat: {
    name: 'Vikram Samvat',
    meaning: 'The traditional year count, about 57 years ahead of the common calendar.',
  },
  rahuKaal: {
    name: 'Rahu Kaal',
    meaning:
      'About 90 minutes each day when new starts are usually put off. Routine work carries on.',
  },
  yamaganda: {
    name: 'Yamaganda',
    meaning:
      'An eighth of the daytime that tradition avoids for setting out or starting something important.',
  },
  gulika: {
    name: 'Gulika Kaal',
    meaning: 'Saturn’s share of the daytime. What is begun in it is said to repeat.',
  },
  abhijit: {
    name: 'Abhijit muhurat',
    meaning:
      'About 48 minutes around local noon, good for most beginnings on any day but Wednesday.',
  },
  choghadiya: {
    name: 'Choghadiya',
    meaning: 'Day and night divided into eight parts each, as a quick guide to a good time.',
  },
  muhurat: {
    name: 'Muhurat',
    meaning: 'A favourable time chosen from the Panchang for an important beginning.',
  },
  vrat: {
    name: 'Vrat',
    meaning: 'A vow kept on a particular day, usually with prayer and some form of fasting.',
  },
  parana: { name: 'Parana', meaning: 'The proper time to end a fast.' },
  ekadashi: {
    name: 'Ekadashi',
    meaning: 'The eleventh tithi of each fortnight, kept as a fast for Vishnu.',
  },
  purnima: { name: 'Purnima', meaning: 'The full Moon, and the last tithi of Shukla paksha.' },
  amavasya: { name: 'Amavasya', meaning: 'The new Moon, and the last tithi of Krishna paksha.' },
  pradosh: {
    name: 'Pradosh',
    meaning: 'The first fifth of the night, from sunset, when evening worship is held.',
  },
  nishita: {
    name: 'Nishita',
    meaning:
      'About 48 minutes around the middle of the night, kept for Shivaratri and Janmashtami worship.',
  },
  pitruPaksha: {
    name: 'Pitru Paksha',
    meaning: 'The fortnight before Sharad Navratri, set aside for remembering ancestors.',
  },
  sankranti: { name: 'Sankranti', meaning: 'The moment the Sun enters a new sign, once a month.' },
  bhadra: {
    name: 'Bhadra',
    meaning: 'The hours of Vishti karana. Ceremonies such as tying a rakhi wait until it ends.',
  },
  chaturmas: {
    name: 'Chaturmas',
    meaning:
      'Four months from Devshayani to Devuthani Ekadashi, kept for devotion, when weddings pause.',
  },
  kharmas: {
    name: 'Kharmas',
    meaning:
      'The month the Sun spends in Sagittarius or in Pisces, when weddings are usually not held.',
  },
};
