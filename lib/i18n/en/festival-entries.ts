export const festivalEntries = {
  chaitraNavratri: {
    name: 'Chaitra Navratri, Ugadi',
    description:
      'The lunar year opens with nine nights for Durga. It is also Ugadi and Gudi Padwa.',
  },
  gangaur: {
    name: 'Gangaur',
    description: 'Women honour Gauri and Shiva with songs and processions, above all in Rajasthan.',
  },
  ramaNavami: {
    name: 'Rama Navami',
    description: 'The birth of Rama, celebrated at midday with readings from the Ramayana.',
  },
  hanumanJayanti: {
    name: 'Hanuman Jayanti',
    description: 'The birth of Hanuman, marked with the Chalisa and the Sundarkand.',
  },
  akshayaTritiya: {
    name: 'Akshaya Tritiya',
    description: 'A day for giving and for beginnings, whose merit is said never to fade.',
  },
  parashuramaJayanti: {
    name: 'Parashurama Jayanti',
    description: 'The birth of Parashurama, the sixth avatar of Vishnu.',
  },
  sitaNavami: {
    name: 'Sita Navami',
    description: 'The day King Janaka found Sita in a furrow of his field.',
  },
  narasimhaJayanti: {
    name: 'Narasimha Jayanti',
    description: 'Vishnu appeared at dusk as the man-lion to protect Prahlada.',
  },
  buddhaPurnima: {
    name: 'Buddha Purnima',
    description: 'The birth and awakening of the Buddha, kept with meditation and giving.',
  },
  vatSavitri: {
    name: 'Vat Savitri',
    description:
      "Married women fast and tie thread round the banyan, recalling Savitri's devotion.",
  },
  shaniJayanti: {
    name: 'Shani Jayanti',
    description: 'The birth of Shani, marked with an oil lamp and service to those in need.',
  },
  gangaDussehra: {
    name: 'Ganga Dussehra',
    description: 'The descent of the Ganga to earth, celebrated with a bath and evening aarti.',
  },
  vatPurnima: {
    name: 'Vat Purnima',
    description: "Savitri's banyan fast, as it is kept in Maharashtra, Gujarat and the south.",
  },
  rathYatra: {
    name: 'Rath Yatra',
    description: 'Jagannath, Balabhadra and Subhadra ride their chariots through Puri.',
  },
  guruPurnima: {
    name: 'Guru Purnima',
    description: "A day to thank one's teachers, on the birthday of the sage Vyasa.",
  },
  hariyaliTeej: {
    name: 'Hariyali Teej',
    description: 'A monsoon festival of swings and mehndi, for the union of Parvati and Shiva.',
  },
  nagPanchami: {
    name: 'Nag Panchami',
    description: 'The serpent deities are honoured with prayers for the family.',
  },
  rakshaBandhan: {
    name: 'Raksha Bandhan',
    description: "Sisters tie a rakhi on their brothers' wrists, once Bhadra has ended.",
  },
  kajariTeej: {
    name: 'Kajari Teej',
    description: 'Women fast, sing kajari songs and worship the neem tree.',
  },
  krishnaJanmashtami: {
    name: 'Krishna Janmashtami',
    description: "The birth of Krishna, celebrated at midnight after a day's fast.",
  },
  hartalikaTeej: {
    name: 'Hartalika Teej',
    description: "A fast and night vigil that recalls Parvati's resolve to marry Shiva.",
  },
  ganeshChaturthi: {
    name: 'Ganesh Chaturthi',
    description: 'Ganesha is welcomed home at midday for up to ten days of celebration.',
  },
  rishiPanchami: {
    name: 'Rishi Panchami',
    description: 'A fast in gratitude to the seven sages.',
  },
  radhaAshtami: {
    name: 'Radha Ashtami',
    description: 'The birth of Radha, celebrated above all in Barsana and Vrindavan.',
  },
  anantChaturdashi: {
    name: 'Anant Chaturdashi',
    description: 'Vishnu is worshipped as Ananta, and Ganesha is given his farewell.',
  },
  pitruPakshaStart: {
    name: 'Pitru Paksha begins',
    description: 'The fortnight for remembering ancestors with water, food and giving.',
  },
  sarvaPitruAmavasya: {
    name: 'Sarva Pitru Amavasya',
    description: 'The last day of Pitru Paksha, when all ancestors are remembered together.',
  },
  sharadNavratri: {
    name: 'Sharad Navratri',
    description: 'Nine autumn nights for Durga begin with the setting of the kalash.',
  },
  durgaAshtami: {
    name: 'Durga Ashtami',
    description: 'The eighth day of Navratri, for Mahagauri and the honouring of young girls.',
  },
  mahaNavami: {
    name: 'Maha Navami',
    description: 'Navratri closes with a havan and the worship of Siddhidatri.',
  },
  vijayadashami: {
    name: 'Dussehra',
    description:
      'Vijayadashami marks the victory of Rama over Ravana and of Durga over Mahishasura.',
  },
  sharadPurnima: {
    name: 'Sharad Purnima',
    description: 'The autumn full Moon, when kheer is left out in the moonlight.',
  },
  karwaChauth: {
    name: 'Karwa Chauth',
    description: "A fast for one's spouse, kept from dawn until the Moon is seen.",
  },
  ahoiAshtami: {
    name: 'Ahoi Ashtami',
    description: 'Mothers fast for their children until the stars come out.',
  },
  dhanteras: {
    name: 'Dhanteras',
    description: 'Diwali week opens with evening prayers to Dhanvantari, Lakshmi and Kubera.',
  },
  narakChaturdashi: {
    name: 'Narak Chaturdashi',
    description: "An oil bath before dawn recalls Krishna's victory over Narakasura.",
  },
  diwali: {
    name: 'Diwali',
    description: 'The festival of lamps, with Lakshmi Puja after sunset.',
  },
  govardhanPuja: {
    name: 'Govardhan Puja',
    description: 'A mound of food, the annakut, recalls Krishna lifting Govardhan hill.',
  },
  bhaiDooj: {
    name: 'Bhai Dooj',
    description: 'Sisters welcome their brothers with a tilak and a meal.',
  },
  chhathPuja: {
    name: 'Chhath Puja',
    description: 'Standing in water, devotees offer arghya to the setting and then the rising Sun.',
  },
  tulasiVivah: {
    name: 'Tulasi Vivah',
    description: 'The wedding of Tulasi and Shaligram opens the marriage season.',
  },
  kartikaPurnima: {
    name: 'Kartika Purnima',
    description: "A day of river baths and floating lamps, and of Guru Nanak's birth.",
  },
  vivahPanchami: {
    name: 'Vivah Panchami',
    description: 'The wedding anniversary of Rama and Sita.',
  },
  gitaJayanti: {
    name: 'Gita Jayanti',
    description: 'The day Krishna spoke the Bhagavad Gita to Arjuna.',
  },
  makarSankranti: {
    name: 'Makar Sankranti',
    description: 'The Sun enters Capricorn: a harvest festival of kites, sesame and jaggery.',
  },
  sakatChauth: {
    name: 'Sakat Chauth',
    description: 'Mothers fast for their children and offer sesame sweets to Ganesha at moonrise.',
  },
  mauniAmavasya: {
    name: 'Mauni Amavasya',
    description: 'A day of silence and of bathing in sacred rivers.',
  },
  vasantPanchami: {
    name: 'Vasant Panchami',
    description: 'Spring is welcomed in yellow, with prayers to Saraswati.',
  },
  rathaSaptami: {
    name: 'Ratha Saptami',
    description: "The Sun's own festival, greeted with a bath at dawn.",
  },
  mahaShivaratri: {
    name: 'Maha Shivaratri',
    description: 'The great night of Shiva, kept with a fast and a vigil.',
  },
  holikaDahan: {
    name: 'Holika Dahan',
    description: "The bonfire on the eve of Holi recalls Prahlada's faith.",
  },
  holi: {
    name: 'Holi',
    description: 'The festival of colours, of spring and of making up.',
  },
  sheetalaAshtami: {
    name: 'Sheetala Ashtami',
    description: 'Also called Basoda: food cooked the day before is offered to Sheetala Mata.',
  },
  ekadashi: {
    name: 'Ekadashi',
    description: 'A fast for Vishnu on the eleventh tithi, broken the next day at parana.',
  },
  pradosh: {
    name: 'Pradosh Vrat',
    description: 'A fast for Shiva on the thirteenth tithi, with worship after sunset.',
  },
  sankashtiChaturthi: {
    name: 'Sankashti Chaturthi',
    description: 'A monthly fast for Ganesha, broken at moonrise.',
  },
  masikShivaratri: {
    name: 'Masik Shivaratri',
    description: 'The monthly night of Shiva, just before the new Moon.',
  },
  purnima: {
    name: 'Purnima',
    description: 'The full Moon day, for a sacred bath, giving and the Satyanarayan katha.',
  },
  amavasya: {
    name: 'Amavasya',
    description: 'The new Moon day, for quiet, giving and remembering ancestors.',
  },
  sankranti: {
    name: 'Sankranti',
    description: 'The Sun enters a new sign and a solar month begins.',
  },
};
