export const sadeSatiPhases = {
  rising: {
    name: 'Rising phase',
    meaning:
      'Saturn is in the sign before your Moon. Outgoings and time away from home may increase, and it is a good stretch for simplifying and dropping what you have outgrown.',
  },
  peak: {
    name: 'Peak phase',
    meaning:
      'Saturn crosses your Moon sign, and responsibilities feel more personal. Keep your routine and your people close; many look back on this as the time they came of age.',
  },
  setting: {
    name: 'Setting phase',
    meaning:
      'Saturn has moved to the sign after your Moon, and the weight begins to lift. Attention turns to family and household matters, where patient words consolidate what you have learnt.',
  },
  dhaiya: {
    name: 'Dhaiya',
    meaning:
      'This shorter passage of about two and a half years asks for patience at home when Saturn is fourth from your Moon, and with changing plans when it is eighth.',
  },
};
