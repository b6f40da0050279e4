export const traditionTerms = {
  lalKitab: {
    name: 'Lal Kitab',
    meaning:
      'A twentieth-century school from Punjab that reads planets by house and suggests everyday remedies.',
  },
  upay: {
    name: 'Upay',
    meaning:
      'A remedy: a simple act, such as feeding birds or helping an elder, done with a planet in mind.',
  },
  mulank: {
    name: 'Mulank',
    meaning: 'Your root number: the day of the month you were born, added down to one digit.',
  },
  bhagyank: {
    name: 'Bhagyank',
    meaning: 'Your destiny number: your whole birth date, added down to one digit.',
  },
  vastu: {
    name: 'Vastu',
    meaning: 'The Indian tradition of arranging a home by direction and the five elements.',
  },
  mount: {
    name: 'Mount',
    meaning:
      'An area of the palm, such as the pad below a finger, that palmistry links to a planet.',
  },
};
