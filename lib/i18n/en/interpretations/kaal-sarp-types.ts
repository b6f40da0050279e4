export const kaalSarpTypes = {
  '1': {
    name: 'Anant',
    meaning:
      'Rahu in the first house and Ketu in the seventh put the stress on finding yourself. Partnerships grow easier once you have less to prove.',
  },
  '2': {
    name: 'Kulik',
    meaning:
      'The axis runs from the second house to the eighth, through family and resources. Security is built in stages, helped by measured speech.',
  },
  '3': {
    name: 'Vasuki',
    meaning:
      'With Rahu in the third house you trust effort more than luck. Siblings and mentors are more willing to help than you assume.',
  },
  '4': {
    name: 'Shankhpal',
    meaning:
      'Home and career take turns in claiming you, with Rahu in the fourth house. Putting down roots may take a few attempts, and is worth them.',
  },
  '5': {
    name: 'Padma',
    meaning:
      'Rahu in the fifth house can send study and creative work by a roundabout route. The detours often supply your most original ideas.',
  },
  '6': {
    name: 'Mahapadma',
    meaning:
      'This is among the most workable types, since Rahu enjoys the sixth house. Challenges sharpen you, as long as you balance them with time off.',
  },
  '7': {
    name: 'Takshak',
    meaning:
      'Rahu in the seventh house makes other people your great teachers. Clear expectations serve you well, at home and in any joint venture.',
  },
  '8': {
    name: 'Karkotak',
    meaning:
      'Plans are apt to be revised midway when Rahu is in the eighth house. You develop a talent for adapting and for seeing beneath appearances.',
  },
  '9': {
    name: 'Shankhachood',
    meaning:
      'From the ninth house, Rahu has you work out your beliefs for yourself. Fortune tends to pick up once you stop waiting for it.',
  },
  '10': {
    name: 'Ghatak',
    meaning:
      'Rahu in the tenth house pours your energy into work, sometimes through several changes of direction. Time kept for home and parents steadies the climb.',
  },
  '11': {
    name: 'Vishdhar',
    meaning:
      'Goals and networks loom large with Rahu in the eleventh house. Rewards come in bursts, and may take you far from where you began.',
  },
  '12': {
    name: 'Sheshnag',
    meaning:
      'Rahu in the twelfth house draws you to distant places and a rich inner life. Recognition often follows a long spell of unseen work.',
  },
};
