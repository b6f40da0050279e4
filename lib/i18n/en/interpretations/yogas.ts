export const yogas = {
  ruchaka: {
    name: 'Ruchaka Yoga',
    meaning:
      'One of the five “great person” yogas, formed by a powerful Mars. You have a commander’s nerve, and people fall in behind you when something difficult has to be done.',
  },
  bhadra: {
    name: 'Bhadra Yoga',
    meaning:
      'Mercury at its best forms this “great person” yoga. A clear head and well-chosen words are your chief assets, in scholarship and in business alike.',
  },
  hamsa: {
    name: 'Hamsa Yoga',
    meaning:
      'Jupiter’s “great person” yoga is named for the swan that can separate milk from water. You are respected for your judgement and for living by what you advise.',
  },
  malavya: {
    name: 'Malavya Yoga',
    meaning:
      'A strong Venus in a kendra gives the “great person” yoga of grace. Refined taste, warm relationships and a comfortable way of living tend to gather around you.',
  },
  shasha: {
    name: 'Shasha Yoga',
    meaning:
      'This is Saturn’s “great person” yoga, the mark of an organiser. Your influence grows through endurance and through understanding the people who do the everyday work.',
  },
  vesi: {
    name: 'Vesi Yoga',
    meaning:
      'A planet in the sign after the Sun gives your will a way to express itself. You tend to be even-handed and truthful, in a style set by that planet.',
  },
  vasi: {
    name: 'Vasi Yoga',
    meaning:
      'A planet in the sign before the Sun works like an adviser behind the scenes. You prepare before you appear, and give of your skill generously.',
  },
  ubhayachari: {
    name: 'Ubhayachari Yoga',
    meaning:
      'The Sun has planets on both sides, like a ruler with attendants. You speak well, can shoulder a lot, and usually find support when you take the lead.',
  },
  sunapha: {
    name: 'Sunapha Yoga',
    meaning:
      'A planet in the sign after the Moon turns the mind towards making its own way. What you have is largely self-earned, and you take a quiet pride in that.',
  },
  anapha: {
    name: 'Anapha Yoga',
    meaning:
      'With a planet in the sign before the Moon, you have inner resources to fall back on. It gives good manners, self-possession and an ability to enjoy things without clinging.',
  },
  durudhara: {
    name: 'Durudhara Yoga',
    meaning:
      'Planets flank your Moon on both sides, so the mind is seldom without support. Comforts and helpers tend to be at hand, and you pass them on freely.',
  },
  kemadruma: {
    name: 'Kemadruma Yoga',
    meaning:
      'Your Moon stands without neighbours, so you learn early to rely on yourself and can feel apart from others. Regular company and a daily rhythm supply what the chart leaves open.',
  },
  budhaditya: {
    name: 'Budhaditya Yoga',
    meaning:
      'The Sun and Mercury share a sign, joining purpose to intelligence. It is a common yoga that makes you quick to understand, and it shows most when Mercury is not combust.',
  },
  chandraMangala: {
    name: 'Chandra-Mangala Yoga',
    meaning:
      'The Moon with Mars turns a feeling straight into action. You are enterprising and alert to a chance to earn, with a temper that cools best through work.',
  },
  guruMangala: {
    name: 'Guru-Mangala Yoga',
    meaning:
      'Jupiter gives Mars a worthy aim. You work hardest for what you believe is right, and can teach or lead by doing.',
  },
  gajakesari: {
    name: 'Gajakesari Yoga',
    meaning:
      'Jupiter stands in a kendra from your Moon, pairing the elephant’s calm with the lion’s presence. It gives good sense and a lasting good name, in proportion to the strength of the two planets.',
  },
  adhi: {
    name: 'Adhi Yoga',
    meaning:
      'Mercury, Jupiter and Venus face your Moon from across the chart. People trust you with positions of responsibility, and opposition tends to soften before it reaches you.',
  },
  amala: {
    name: 'Amala Yoga',
    meaning:
      'Amala means spotless: only gentle planets occupy the tenth house from your Lagna or Moon. You become known for decent conduct, and that reputation outlasts any one job.',
  },
  shakata: {
    name: 'Shakata Yoga',
    meaning:
      'Named for a cart wheel, this yoga describes fortunes that dip and come round again. You become good at restarting, and learn not to mistake a slow season for the whole story.',
  },
  vasumati: {
    name: 'Vasumati Yoga',
    meaning:
      'The gentle planets sit in the houses that improve with time. Your means tend to grow through your own efforts, bringing more independence as the years go on.',
  },
  parvata: {
    name: 'Parvata Yoga',
    meaning:
      'The pillars of your chart hold only gentle planets, giving the steadiness of a mountain. You are inclined to be charitable and to become a person of standing where you live.',
  },
  kahala: {
    name: 'Kahala Yoga',
    meaning:
      'Kahala is the great drum that leads a procession. With a strong Lagna lord and Jupiter backing your foundations, you are bold, persistent and able to rally people.',
  },
  shankha: {
    name: 'Shankha Yoga',
    meaning:
      'The yoga of the conch links the lords of learning and service. You put knowledge to work for others, and find contentment in a principled family life.',
  },
  lakshmi: {
    name: 'Lakshmi Yoga',
    meaning:
      'The lords of your fortune and of your Lagna are both strong, so luck and ability pull together. Tradition links this with prosperity that is gracefully held and shared.',
  },
  saraswati: {
    name: 'Saraswati Yoga',
    meaning:
      'The three planets of learning and art are all well placed. Writing, music or scholarship comes naturally to you, and repays serious practice many times over.',
  },
  chamara: {
    name: 'Chamara Yoga',
    meaning:
      'The chamara is the fan waved before an honoured guest. Eloquence and learning win you a hearing, particularly from people in high positions.',
  },
  shubhaKartari: {
    name: 'Shubha Kartari Yoga',
    meaning:
      'Gentle planets stand on either side of your Lagna. You tend to grow up and move among people who wish you well, and you expect kindness because you have known it.',
  },
  papaKartari: {
    name: 'Papa Kartari Yoga',
    meaning:
      'Demanding planets on both sides of your Lagna can make you feel hemmed in by obligations. It builds resilience, and eases when you protect some time that is only yours.',
  },
  harsha: {
    name: 'Harsha Yoga',
    meaning:
      'The lord of obstacles is itself tucked away in a difficult house, so problems tend to undo one another. You come out of contests in better spirits than you went in.',
  },
  sarala: {
    name: 'Sarala Yoga',
    meaning:
      'In this “reversal” yoga the eighth lord turns upheaval to your advantage. You keep a straight course when circumstances shift, and often gain ground just then.',
  },
  vimala: {
    name: 'Vimala Yoga',
    meaning:
      'The lord of spending is contained, which gives simple wants and an independent spirit. You manage well on what you have and dislike being beholden.',
  },
  mahabhagya: {
    name: 'Mahabhagya Yoga',
    meaning:
      'Your Lagna, Sun and Moon all fall in the signs that tradition favours for your day or night birth. The name means great fortune, and it shows as a wholeheartedness that people warm to.',
  },
  rajju: {
    name: 'Rajju Yoga',
    meaning:
      'All seven planets are in movable signs. Travel and fresh starts agree with you, and your best chances may lie some distance from home.',
  },
  musala: {
    name: 'Musala Yoga',
    meaning:
      'Fixed signs hold all seven planets, as firm as the pestle it is named for. You settle, persist and become someone that others plan around.',
  },
  nala: {
    name: 'Nala Yoga',
    meaning:
      'With all seven planets in dual signs, you bend like a reed. You are skilful in several directions and can make use of whatever a situation offers.',
  },
  raja: {
    name: 'Raja Yoga',
    meaning:
      'A lord of action joins a lord of fortune, so effort meets opportunity. It points to a rise in standing, felt most in the dashas of the planets that form it.',
  },
  dharmaKarmadhipati: {
    name: 'Dharma-Karmadhipati Yoga',
    meaning:
      'The lords of purpose and of career are linked, in the most valued of the Raja yogas. You go furthest in work that you would think worth doing anyway.',
  },
  dhana: {
    name: 'Dhana Yoga',
    meaning:
      'A house of earning is tied to a house of talent or luck. Your abilities convert readily into a livelihood, especially during the periods of these planets.',
  },
  parivartana: {
    name: 'Parivartana Yoga',
    meaning:
      'Two planets are guests in each other’s signs. The areas of life they rule move together, so attending to one is often the way to shift the other.',
  },
  neechaBhanga: {
    name: 'Neecha Bhanga Yoga',
    meaning:
      'A debilitated planet gets a helping hand from a well-placed one. What felt like your weak subject early on can become the very thing you are known for.',
  },
  guruChandala: {
    name: 'Guru Chandala Yoga',
    meaning:
      'Jupiter with Rahu questions what it has been taught. You can be a reformer or an original thinker, and do best with mentors whose conduct bears a close look.',
  },
};
