/** By the Moon's house from the sign. It stays up to three days, hence three variants. */
export const moonForecasts = {
  '1': {
    a: 'You feel like yourself, and it shows. Make the introduction or the request in person.',
    b: 'Small comforts go a long way: a proper meal, fresh clothes, an hour that is your own.',
    c: 'Your first instinct is sound. Use it to restart a personal plan that had stalled.',
  },
  '2': {
    a: 'Money slips out in small amounts. Leave the cart overnight before you pay.',
    b: 'A remark at the dinner table can land harder than you meant. Soften the first sentence.',
    c: 'You may feel less valued than you are. Count what is in hand before comparing.',
  },
  '3': {
    a: 'Nerve comes easily. Make the call you have been rehearsing.',
    b: 'Errands and short trips pay off. Line up three and finish them in one round.',
    c: 'A sibling, neighbour or teammate has the missing piece. Ask them directly.',
  },
  '4': {
    a: 'Your mind keeps drifting home. Settle one household matter and the rest gets easier.',
    b: 'You may feel unsettled without a clear reason. Familiar people help more than new plans.',
    c: 'It is easy to read too much into a silence. Ask before you assume.',
  },
  '5': {
    a: 'Ideas come faster than you can judge them. Note them all and choose another day.',
    b: 'A plan may need a second attempt. Treat the first one as a draft.',
    c: 'Someone younger needs your time more than your correction. Leave room in the schedule.',
  },
  '6': {
    a: 'The backlog gives way. Start with the dullest item and keep going.',
    b: 'You hold your ground well in a disagreement. Bring facts and keep it short.',
    c: 'A routine begun today tends to stick. Pick one that takes ten minutes.',
  },
  '7': {
    a: 'Two heads do better than one. Share the task you have been carrying alone.',
    b: 'People meet you halfway. It is a good day to agree on terms or make up.',
    c: 'Company lifts you. Say yes to the shared meal or the outing.',
  },
  '8': {
    a: 'Plans may change at short notice. Keep the list short and leave early.',
    b: 'Feelings run deeper than the occasion calls for. Write the reply, and send it tomorrow.',
    c: 'Quiet digging suits you better than a launch. Check, research and sort old papers.',
  },
  '9': {
    a: 'Luck is slow, so preparation has to do the work. Confirm the time and the route.',
    b: 'An elder’s advice may chafe. Take the useful half and let the argument go.',
    c: 'The big goal looks far away. A few pages or a short prayer brings it back into view.',
  },
  '10': {
    a: 'What you finish today gets seen. Put the visible task first.',
    b: 'People in charge are ready to listen. Bring one clear proposal.',
    c: 'Others look to you to decide. Take the lead, and say who does what.',
  },
  '11': {
    a: 'Earlier effort starts to pay back. Follow up on what you are waiting for.',
    b: 'A friend can open a door. Tell them plainly what you are looking for.',
    c: 'Groups are good to you. Join the gathering, and share your news there.',
  },
  '12': {
    a: 'You have less to give than usual. Decline one thing without guilt.',
    b: 'Time and money both leak unnoticed. Decide your limit for each in the morning.',
    c: 'Work behind the scenes goes best. Put the screen away early tonight.',
  },
};
