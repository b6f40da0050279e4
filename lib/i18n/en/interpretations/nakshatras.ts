export const nakshatras = {
  ashwini:
    'Ashwini belongs to the twin horsemen who arrive first when help is needed. You are quick to start and quick to assist, with a freshness that dislikes long explanations.',
  bharani:
    'The name means “she who bears”, and you can carry a thing through to its full term. You feel strongly, keep your own rules and do not look away from hard tasks.',
  krittika:
    'Agni, the fire that both cooks and purifies, rules Krittika. You cut through pretence and hold high standards, and those who know you find a protective warmth behind the sharp edge.',
  rohini:
    'Rohini is the Moon’s favourite, the star of things that grow. You have charm and a gift for making gardens, homes and projects flourish, and you hold closely to what you love.',
  mrigashira:
    'Like the deer that is its symbol, you are gentle, alert and always following a scent. The search delights you as much as the finding, whether for a place, a fact or the right thing to buy.',
  ardra:
    'Ardra is Rudra’s storm and the green that follows it. Your mind is probing and your feelings are strong, and you often understand things best just after they have been shaken up.',
  punarvasu:
    'Punarvasu means the return of the light, and second attempts go well for you. Content with little and slow to resent, you can wander far and still find your way home.',
  pushya:
    'Pushya means to nourish, and tradition honours it above the other stars. You are dutiful and steadying, the person others come to for a meal and sound advice.',
  ashlesha:
    'The coiled serpent of Ashlesha stands for insight and a close embrace. You read people accurately, keep your own counsel, and protect the few you let in with great determination.',
  magha:
    'Magha is the throne of the ancestors. You have a sense of where you come from and of what is owed to it, and you carry responsibility with a certain ceremony.',
  purvaPhalguni:
    'This is the star of rest after work, ruled by Bhaga, the giver of delight. You are affectionate, artistic and good company, and you produce your best when you are enjoying yourself.',
  uttaraPhalguni:
    'Aryaman, the guardian of friendship and promises, presides here. You help in practical ways and stand by an agreement, and you feel it keenly when others treat one lightly.',
  hasta:
    'Hasta is the hand, and yours is a clever one. Craft, humour and resourcefulness come easily, and you feel calmest when there is something to make or mend.',
  chitra:
    'Chitra, the bright one, belongs to the architect of the gods. You see how a thing could be both well built and beautiful, and you like your work to be unmistakably yours.',
  swati:
    'Swati’s symbol is a young shoot in the wind, which bends and stays rooted. You value independence, deal tactfully with all sorts of people, and often come into your own gradually.',
  vishakha:
    'The victory arch is Vishakha’s emblem, and you keep your eye on the far side of it. You can work for years towards one aim; comparing your progress with others only slows you.',
  anuradha:
    'Ruled by Mitra, the friend, Anuradha is the lotus that flowers in any pond. You bring people together, stay devoted through lean times, and often do well away from your birthplace.',
  jyeshtha:
    'Jyeshtha means the eldest, and you take that role whatever your place in the family. Capable and protective, you handle a crisis well and could ask for help a little sooner.',
  mula: 'Mula is the root, and you are not satisfied until you have reached it. You question foundations that others take for granted, and can clear the ground and plant again.',
  purvaAshadha:
    'Called the unconquered, this star of the waters gives a buoyant belief in your own course. You are persuasive and hard to discourage, and you lift the spirits of any team.',
  uttaraAshadha:
    'This is the later victory, the kind that lasts. You commit slowly and then completely, and people of very different views agree that you can be trusted.',
  shravana:
    'Shravana means hearing, and you learn by listening well. You keep the stories and knowledge that others let slip, though a careless remark can stay with you too long.',
  dhanishtha:
    'The drum is Dhanishtha’s symbol, and you have a sense of timing in music and in life. You are energetic, open-handed and at your best setting the beat for a group.',
  shatabhisha:
    'Shatabhisha is a circle of a hundred stars under Varuna, lord of the night sky. You are private and independent, with the patience to solve what has puzzled everyone else.',
  purvaBhadrapada:
    'A mild manner and a fierce idealism live side by side in this star. When something matters to you, you will give up a good deal of comfort for it.',
  uttaraBhadrapada:
    'Its deity is the serpent of the deep, where the water is always still. You are patient, restrained and kind, and your advice is valued because you never rush to give it.',
  revati:
    'Pushan, who sees travellers safely home, watches over the last nakshatra. You are soft-hearted towards strays and strangers, and good at bringing things to a graceful close.',
};
