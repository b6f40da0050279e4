export const houses = {
  '1': { title: 'Self and nature', themes: 'personality, confidence and direction' },
  '2': { title: 'Family and means', themes: 'family, speech and resources' },
  '3': { title: 'Courage and skill', themes: 'initiative, communication and siblings' },
  '4': { title: 'Home and roots', themes: 'home, mother and peace of mind' },
  '5': { title: 'Learning and creativity', themes: 'study, creativity and children' },
  '6': { title: 'Work and challenges', themes: 'daily work, service and competition' },
  '7': { title: 'Marriage and partners', themes: 'marriage, partnership and public dealings' },
  '8': { title: 'Change and depth', themes: 'change, research and shared resources' },
  '9': { title: 'Faith and fortune', themes: 'beliefs, teachers and long journeys' },
  '10': { title: 'Career and standing', themes: 'career, responsibility and reputation' },
  '11': { title: 'Gains and friends', themes: 'income, friends and ambitions' },
  '12': { title: 'Rest and release', themes: 'solitude, spending and distant places' },
};
