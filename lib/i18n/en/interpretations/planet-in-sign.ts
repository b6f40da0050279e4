export const planetInSign = {
  sun: {
    aries:
      'The Sun is exalted in Aries, giving a will that needs no outside push. Beginnings excite you, and your confidence is most persuasive when it leaves time for others to catch up.',
    taurus:
      'Your pride lies in being solid and dependable. Once you have settled on a course, pressure only makes you firmer, and you like results that can be seen and touched.',
    gemini:
      'Being well informed is what makes you feel sure of yourself. You influence by explaining, and you would find it hard to be only one thing for a whole lifetime.',
    cancer:
      'You use whatever power you have to shelter people. Praise and criticism both go deeper than you show, and loyalty moves you more than rank does.',
    leo: 'In its own sign the Sun gives a natural dignity. You are generous, true to your word and slow to ask a favour; being overlooked stings more than being opposed.',
    virgo:
      'You respect yourself when a thing has been done correctly. Modest in manner and exact in method, you can afford to judge your own efforts a little more kindly.',
    libra:
      'The Sun is debilitated in Libra, so you weigh everyone’s view before your own. That makes you fair, and your confidence grows each time you decide without waiting for approval.',
    scorpio:
      'Your determination runs well below the surface. You reveal a plan only when it is ready, give trust after testing it, and seldom do anything by halves.',
    sagittarius:
      'You stand tallest when you believe you are doing right. Frank and hopeful, you inspire people with the larger purpose, though they may not always want the full lecture.',
    capricorn:
      'In Saturn’s sign, you feel that respect has to be earned, including your own. You accept rules and long apprenticeships, and sometimes forget to notice how far you have come.',
    aquarius:
      'Hierarchy does not impress you much. You would rather improve the system for everyone than be its figurehead, and you can hold an unpopular opinion for a long time.',
    pisces:
      'Yours is a gentle kind of authority, guided by conscience more than by ambition. People follow because they feel understood, and a clear purpose keeps you from drifting with their wishes.',
  },
  moon: {
    aries:
      'Feelings arrive fast and leave just as quickly, so you rarely hold a grudge. Waiting is the hard part; doing something, even a brisk walk, settles you.',
    taurus:
      'The Moon is at its steadiest in Taurus. You are slow to be upset and loyal in your attachments, soothed by familiar tastes and places, and in no hurry to change them.',
    gemini:
      'You understand a feeling by putting it into words. Humour gets you through most things, and boredom troubles you more than difficulty does.',
    cancer:
      'In its own sign the Moon feels everything fully and forgets very little. You nurture by instinct, and your moods move like tides, best allowed to turn in their own time.',
    leo: 'You have a warm, proud heart that blooms when it is appreciated. When hurt, you go dignified and silent, although simply saying so would mend things sooner.',
    virgo:
      'Order calms you: a list made, a drawer tidied, a plan confirmed. Your mind rehearses what could go wrong, and it helps to count what has gone right as carefully.',
    libra:
      'You cannot quite relax while anyone nearby is at odds. Seeing both sides comes so naturally that even small choices take a while, and a graceful setting restores your balance.',
    scorpio:
      'The Moon is debilitated here, which means feelings run deep and are closely guarded. You are fiercely loyal, and forgiving an old hurt frees more energy than you would guess.',
    sagittarius:
      'Hope is your resting state. You recover from a setback by finding its lesson, and you need open space, honest talk and something to look forward to.',
    capricorn:
      'You deal with the practical side first and feel it later. Others rely on your composure, and may not realise that you would also like to be asked how you are.',
    aquarius:
      'You step back from an emotion to look at it, which keeps you level when others are not. Your sympathy is wide, and closeness feels best when it leaves you free.',
    pisces:
      'Another person’s sorrow or joy easily becomes your own. Music, prayer and water refresh you, and a kind boundary lets you go on being as giving as you are.',
  },
  mars: {
    aries:
      'Mars is in its own sign, and your drive is clean and immediate. You are at your best in a sprint, so break long efforts into a series of fresh starts.',
    taurus:
      'It takes a lot to get you started and even more to stop you. Your temper has a long fuse, and you push hardest for something tangible that you can keep.',
    gemini:
      'Argument is your sport, and your reflexes are mostly verbal. Energy scatters across many interests in Mercury’s sign, so finishing two things will please you more than starting ten.',
    cancer:
      'Mars is debilitated in Cancer, so your effort rises and falls with your mood. You are bravest on someone else’s behalf, and asking directly works better than hinting.',
    leo: 'You act boldly and in the open, and would be ashamed to win by a trick. An appeal to your honour gets far more from you than an order.',
    virgo:
      'Precision is your form of force. You study the mechanism, choose the right method and apply just enough pressure; careless work is what makes you lose your temper.',
    libra:
      'Unfairness rouses you more than any personal slight. You prefer to advance through allies and strategy, and may put off a necessary confrontation for longer than is useful.',
    scorpio:
      'In this, its own water sign, Mars is patient and very hard to deflect. You save your strength for the right moment, and do well to spend none of it on settling scores.',
    sagittarius:
      'Like the archer of this sign, you pick a distant target and let fly. You speak bluntly and play fair, with an enthusiasm that sweeps people past the missing details.',
    capricorn:
      'Exalted in Capricorn, Mars gives energy that obeys a plan. You pace yourself, stay cool under pressure and waste very little; not everyone can match your hours.',
    aquarius:
      'Hearing that it has always been done this way makes you want to redesign it. Your energy goes to reform and invention, with a stubbornness that stays outwardly cool.',
    pisces:
      'You work in waves of inspiration and flow round resistance instead of ramming it. Compassion is what gets you moving, and a simple schedule carries you between the waves.',
  },
  mercury: {
    aries:
      'You reach a conclusion while others are still framing the question. Your speech is brief and frank, and hearing the end of the sentence occasionally changes your answer.',
    taurus:
      'You think at a measured pace and ask what an idea is good for. Examples convince you where theories fail, and your calm way of speaking makes people believe you.',
    gemini:
      'Mercury is at home in Gemini, quick and endlessly versatile. You link unrelated facts, mimic, pun and switch subjects with ease; depth comes when you choose to linger.',
    cancer:
      'You hear the tone before the words, and recall conversations from years ago. Since feeling colours your reasoning, an important reply is often better the next morning.',
    leo: 'You speak with conviction and know how to hold an audience. The broad outline interests you more than the fine print, and changing your mind in public takes real effort.',
    virgo:
      'Virgo is both Mercury’s own sign and the place of its exaltation. You sort, measure and define with rare clarity, and need only to recognise when a thing is good enough.',
    libra:
      'You think by comparing, and can state an opponent’s view better than they can. Even your criticism is well phrased, so make sure that the point survives the politeness.',
    scorpio:
      'You listen for the motive behind a statement. Little escapes you and less is given away, and your rare sharp remark is remembered for a long time.',
    sagittarius:
      'Your mind goes straight to what it all means. You are candid and good at the overview, while dates, figures and spellings benefit from a second look.',
    capricorn:
      'You think in steps, costs and deadlines. Claims need evidence before you accept them, and your dry humour surprises people who took you for all business.',
    aquarius:
      'Patterns and systems are what you see first. Your ideas can be a few years early, and they travel further when you take the trouble to explain the steps in between.',
    pisces:
      'Debilitated in Pisces, Mercury thinks in pictures and hunches more than in straight lines. That is a poet’s intelligence, and writing down the practical details keeps it reliable.',
  },
  jupiter: {
    aries:
      'Your wisdom comes from having tried things yourself. You act on a conviction at once, and your example gives more cautious people the nerve to begin.',
    taurus:
      'You trust values that have fed people for generations. Your kindness takes solid forms, such as a meal or a place to stay, and you like growth that is gradual.',
    gemini:
      'You collect viewpoints and can make a difficult idea sound simple. In Mercury’s sign every answer raises another question, so your philosophy stays open to revision.',
    cancer:
      'Jupiter is exalted in Cancer, where wisdom takes the form of kindness. You know when someone needs feeding more than correcting, and people leave you feeling more capable.',
    leo: 'You have a large-hearted sense of what is honourable, and enjoy backing other people’s talent. Ceremony appeals to you; taking advice is a little harder than giving it.',
    virgo:
      'For you, goodness lies in the details: the task done properly, the advice that can be used today. You ask for proof, and now and then need to step back to see the whole.',
    libra:
      'Justice is the virtue you care about most. You learn through dialogue and make a trusted mediator, though some questions need you to come down on one side.',
    scorpio:
      'Easy reassurance does not convince you. Your faith is the kind that has been through doubt, which lets you sit calmly with people in their most difficult conversations.',
    sagittarius:
      'In its own sign Jupiter gives a clear moral compass and an appetite for the big questions. You are optimistic on principle, and at your wisest when you remain a student too.',
    capricorn:
      'Jupiter is debilitated in Capricorn, so you believe in results more than in promises. Your ideals become workable plans; allowing for a little good luck would not spoil them.',
    aquarius:
      'Your ethics begin with the question of who has been left out. You take truth from any source, and want knowledge to be shared as widely as possible.',
    pisces:
      'Jupiter rules Pisces, and here its faith is quiet and needs no argument. You forgive readily and sense the right course before you can justify it; be as discerning as you are generous.',
  },
  venus: {
    aries:
      'You know at once what and whom you like, and you say so. Affection stays fresh for you through spontaneity, and your taste runs to bold colours and simple lines.',
    taurus:
      'In its own earth sign Venus loves through the senses: fragrance, fabric, a song, a steady presence. You are constant, and would choose one well-made thing over five passing ones.',
    gemini:
      'The way to your heart is to make you laugh. You like variety in company and in art, and a well-worded message can please you more than a present.',
    cancer:
      'You love tenderly and keep the ticket stubs. Feeling safe matters more to you than being dazzled, and you show devotion by remembering exactly how someone likes their tea.',
    leo: 'You like love to be declared and occasions to be celebrated properly. Lavish and loyal yourself, you can miss the devotion of someone who expresses it quietly.',
    virgo:
      'Venus is debilitated in Virgo, where the eye goes first to the flaw. That refines any craft you take up; with people, appreciation spoken aloud achieves more than improvement.',
    libra:
      'Venus rules Libra, giving you a sure sense of proportion in design and in manners. You want give and take to be even, and will go a long way to keep things gracious.',
    scorpio:
      'Lukewarm attachments hold no interest for you. You give yourself completely and are drawn to art with some shadow in it; asking for reassurance works better than testing for it.',
    sagittarius:
      'You are attracted by honesty and a sense of adventure. Shared ideals bind you more firmly than shared possessions, and you would usually pick the experience over the object.',
    capricorn:
      'Your affection is reserved in speech and dependable in practice. You favour the classic over the fashionable, and measure love by who turns up when it is inconvenient.',
    aquarius:
      'You want to be treated as an equal and left room to be a little odd. Your taste owes nothing to convention, and you are far more constant than your cool manner suggests.',
    pisces:
      'Exalted in Pisces, Venus loves without keeping score. You see the best in people and are easily moved by beauty; offer that devotion where it is also returned.',
  },
  saturn: {
    aries:
      'Saturn is debilitated in Aries, and you can feel the accelerator and the brake together. Short, regular efforts resolve it, and the patience you gain is thoroughly your own.',
    taurus:
      'You build as a mason does, one level course on another. Having something in reserve reassures you, and a method that works is one you see no reason to replace.',
    gemini:
      'Discipline, for you, is a matter of clear thinking. You check a fact before repeating it and have the patience for grammar, logic and documents that others skim.',
    cancer:
      'You feel responsible for how everyone is feeling, yet find it awkward to be comforted. In the Moon’s sign, Saturn’s lesson is that accepting care is also a form of strength.',
    leo: 'Pride and duty pull against each other in the Sun’s sign. You dislike being ordered about and are wary of showing off, which makes you unusually considerate when you are in charge.',
    virgo:
      'Method is your strength: the checklist, the second inspection, the record kept. Your standards are high enough to delay a finish, so agree with yourself what done looks like.',
    libra:
      'Saturn is exalted in Libra, the sign of the scales. You apply the same rule to everyone, yourself included, and people accept your judgement even when it goes against them.',
    scorpio:
      'You have great self-control and rarely let the strain show. Hard truths do not put you off; the thing to practise is loosening your grip once the pressure has passed.',
    sagittarius:
      'You expect principles to be lived, and you hold yourself to yours. Rules make sense to you when they serve a purpose, and age tends to make you more tolerant.',
    capricorn:
      'In its own sign Saturn is a realist with a long calendar. You organise well and carry responsibility without complaint, so rest has to be scheduled like any other duty.',
    aquarius:
      'Aquarius is Saturn’s favourite sign, where duty widens to take in society. You design arrangements that will work without you, and can wait a long time to be proved right.',
    pisces:
      'Your sense of duty comes from compassion, and it has no obvious edges. Deciding what is and is not yours to carry turns a vague concern into steady, humble service.',
  },
  rahu: {
    aries:
      'You hunger to be first and to owe it to nobody. That makes you a daring starter, and counting to ten shows which of the races are worth entering.',
    taurus:
      'Rahu is counted as exalted in Taurus, where its restlessness finds something solid to build. You are resourceful about getting the good things in life; take time to enjoy them.',
    gemini:
      'Rahu is comfortable in clever Gemini, and you absorb trends, jargon and gadgets at speed. With so much coming in, your advantage lies in checking what is true.',
    cancer:
      'You have a large appetite for affection, and can make kin of people from anywhere. Rahu enlarges emotions in the Moon’s sign, so let a strong one settle before you act on it.',
    leo: 'You have a flair for the dramatic and a strong wish to be someone. Admiration is never quite filling, whereas making others shine earns the standing you were after.',
    virgo:
      'Rahu does well in Virgo, where its cunning turns to technique. You are always after a smarter method or better data, and can optimise a thing long past the need.',
    libra:
      'You read social currents expertly and know how to be what the occasion wants. Glamour has its pull, but your real skill is bringing unlikely parties to an agreement.',
    scorpio:
      'Rahu is counted as debilitated in Scorpio, and a desire can become all-absorbing. Given a worthy puzzle, that intensity is formidable; ordinary, simple pleasures keep it in proportion.',
    sagittarius:
      'Grand ideas carry you away, and you can carry others with them. Your zeal is at its best when you have lived with a philosophy for a while before recommending it.',
    capricorn:
      'You understand how power is organised and where the ladders are. Ambition here is cool and strategic, and it satisfies most when the summit was your own choice.',
    aquarius:
      'Rahu has a natural affinity with Aquarius, and the future interests you more than the past. You spot a movement early; keep sight of the individuals inside the big idea.',
    pisces:
      'In Pisces, Rahu magnifies whatever moves you, from a film to a mystic’s promise. Art and devotion are good outlets, while a plain-spoken friend helps you tell vision from wishful thinking.',
  },
  ketu: {
    aries:
      'Self-reliance is second nature, and winning no longer thrills you much. You act in sudden, decisive bursts, and the new ground for you is doing things with someone else.',
    taurus:
      'Ketu is counted as debilitated in Taurus, so comfort rarely satisfies you for long. When life gets too settled you itch to unsettle it, and staying to tend something is a useful discipline.',
    gemini:
      'Clever arguments do not impress you, since you can make them for either side. You would trade a hundred facts for the one insight that explains them.',
    cancer:
      'You care for people instinctively, then withdraw when they want to return it. Nostalgia has little hold on you, though naming a feeling helps others to stay close.',
    leo: 'You could take the centre of the stage and usually prefer not to. Flattery slides off you, which leaves you free to back whoever is right for the job.',
    virgo:
      'You notice what is out of place without even looking for it. Analysis is a skill you already have, and your growth lies in trusting some things to work out unplanned.',
    libra:
      'You know the rules of pleasing people and have grown a little tired of them. Empty courtesies fall away, making room to discover what you yourself prefer.',
    scorpio:
      'Counted as exalted in Scorpio, Ketu sees through pretence at a glance. Intensity is familiar ground, so peace and simple steadiness may be your real adventure.',
    sagittarius:
      'Ketu is at ease in Jupiter’s fire sign, and you seem to have been born with a philosophy. You feel no need to convert anyone, and everyday curiosity keeps your certainty fresh.',
    capricorn:
      'You meet obligations almost automatically, as if you had managed it all before. Being competent is the easy part; letting people see your softer side is the more interesting achievement.',
    aquarius:
      'You see the flaw in a fashionable theory long before it passes. Analysing from a distance comes easily; the step that stretches you is putting your name to something from the heart.',
    pisces:
      'Ketu is at ease in Pisces, and you often sense how things will turn out without knowing why. That intuition becomes useful to others when you give it words and a practical form.',
  },
};
