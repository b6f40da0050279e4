export const debts = {
  pitru: {
    name: 'Pitru rin (ancestors)',
    meaning:
      'Lal Kitab reads this as something left unfinished towards elders or a family tradition. It is a reminder to honour those you learnt from, and no fault of yours.',
    remedy:
      'Gather the family to clean a place of worship or water a peepal tree, remembering your elders by name.',
  },
  swa: {
    name: 'Swa rin (self)',
    meaning:
      'This debt is owed to your own conscience, for customs or convictions set aside too quickly. It asks you to keep the promises that you make to yourself.',
    remedy:
      'Offer water to the rising Sun, with your family when you can, and keep one small daily resolve.',
  },
  matru: {
    name: 'Matru rin (mother)',
    meaning:
      'It points to a mother’s care that went unthanked somewhere in the family’s story. Peace at home grows when those who look after others are looked after too.',
    remedy:
      'Give unhurried time to your mother or someone like her, and help keep a river, well or pond clean.',
  },
  stri: {
    name: 'Stri rin (women)',
    meaning:
      'The tradition links this to women of the family not being given their due. It is repaid in everyday respect, and in a fair share of both work and say.',
    remedy:
      'Take over a chore that a woman in your family always does, and feed a cow when you have the chance.',
  },
  sambandhi: {
    name: 'Sambandhi rin (relatives)',
    meaning:
      'An old coolness between relatives or friends is the theme here. You are well placed to be the one who lets it end.',
    remedy:
      'Turn up for a relative’s celebration or difficult day, and lend a hand without being asked.',
  },
  bahin: {
    name: 'Bahin rin (sisters and daughters)',
    meaning:
      'This concerns a sister or daughter whose trust once deserved better. The family answers it by backing the hopes of its girls.',
    remedy:
      'Keep in touch with your sisters, daughters or nieces, and help a girl with her studies.',
  },
  nirdayi: {
    name: 'Nirdayi rin (harshness)',
    meaning:
      'Lal Kitab ties this to a hard bargain once driven with someone who could not refuse. It says nothing about your nature, and asks only for fairness when you hold the advantage.',
    remedy: 'Share a meal with someone who works with their hands, and thank workers by name.',
  },
  ajanma: {
    name: 'Ajanma rin (broken trust)',
    meaning:
      'Despite its name, “the unborn”, this is about a trust once broken with in-laws or close associates. Plain dealing now is what settles it.',
    remedy:
      'Return what you have borrowed, keep your word to relatives, and share a coconut with the family.',
  },
  kudrati: {
    name: 'Kudrati rin (nature)',
    meaning:
      'This is a debt to creatures who cannot speak for themselves. Small, regular kindnesses count for more here than one large gesture.',
    remedy: 'Put out a roti and clean water for street dogs, and help a neighbour who lives alone.',
  },
};
