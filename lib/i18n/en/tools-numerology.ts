export const toolsNumerology = {
  title: 'Numerology',
  summary: 'The numbers of any name and birth date',
  name: 'Name in English letters',
  nameHint: 'Spell it as you usually write it.',
  nameTooLong: 'A name can have up to %{max} characters.',
  empty: {
    title: 'Enter a name or a date',
    message: 'The numbers appear as you type, with every sum shown.',
  },
  needsLatin:
    'The name number is counted from English letters. Type the name as it is spelled in English.',
  kinds: {
    mulank: {
      title: 'Mulank',
      meaning: 'Your nature, from the day of birth',
    },
    bhagyank: {
      title: 'Bhagyank',
      meaning: 'Your path, from the whole date',
    },
    nameNumber: {
      title: 'Name number',
      meaning: 'How others see you, by Chaldean values',
    },
  },
  sameAsAbove: 'The same number again, so this quality is stronger in you.',
  numbers: {
    '1': {
      trait: 'Initiative',
      reading:
        'One likes to begin things and to stand on its own feet. It does best when it leaves room for other people’s ideas.',
    },
    '2': {
      trait: 'Sensitivity',
      reading:
        'Two notices feelings and brings people together. It does best when it says plainly what it needs.',
    },
    '3': {
      trait: 'Wisdom',
      reading:
        'Three loves to learn, teach and encourage. It does best when it finishes one thing before starting the next.',
    },
    '4': {
      trait: 'Originality',
      reading:
        'Four questions the usual way and works hard at its own. It does best with a steady routine.',
    },
    '5': {
      trait: 'Curiosity',
      reading:
        'Five is quick, talkative and at home with change. It does best when it stays long enough to go deep.',
    },
    '6': {
      trait: 'Harmony',
      reading:
        'Six cares for beauty, comfort and the people at home. It does best when it can also say no.',
    },
    '7': {
      trait: 'Insight',
      reading:
        'Seven looks beneath the surface and needs time alone. It does best when it shares what it finds.',
    },
    '8': {
      trait: 'Perseverance',
      reading:
        'Eight builds slowly, fairly and to last. It does best when it stops to enjoy what is already done.',
    },
    '9': {
      trait: 'Courage',
      reading:
        'Nine acts boldly and stands up for others. It does best when it takes a breath before it answers.',
    },
  },
};
