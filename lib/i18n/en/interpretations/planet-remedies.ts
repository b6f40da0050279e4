export const planetRemedies = {
  sun: 'Begin important work with a sip of water and a bite of jaggery, and seek the blessing of your father or an elder.',
  moon: 'Touch the feet of your mother or an elderly woman, and offer water to anyone who comes to your door.',
  mars: 'Stand by your brothers and friends, and share something sweet from your kitchen on Tuesdays.',
  mercury:
    'Scatter a handful of soaked green moong for the birds, and be as good as your word to sisters and aunts.',
  jupiter: 'Water a peepal tree, wear a small turmeric tilak, and stay in touch with a teacher.',
  venus: 'Set aside the first roti for a cow, and keep your clothes clean and neatly mended.',
  saturn: 'Feed the crows on Saturdays, and never keep a worker waiting for what is due.',
  rahu: 'Clear broken gadgets and clutter from the house and roof, and treat those who clean your street with respect.',
  ketu: 'Give a piece of your roti to a dog, and pass on a spare blanket when the weather turns cold.',
};
