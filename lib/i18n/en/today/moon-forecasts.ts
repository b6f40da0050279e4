/** By the Moon's house from the sign. It stays up to three days, hence three variants. */
export const moonForecasts = {
  '1': {
    a: 'Good for introductions and asking in person. Do not hand your own decision to someone else.',
    b: 'Good for a new photograph, a profile or a first impression. Do not play down what you can do.',
    c: 'Good for reviving a personal project that had stalled. Other people’s errands can wait.',
  },
  '2': {
    a: 'Use the day to check the pantry and the month’s accounts. Put off lending and borrowing things.',
    b: 'Use the day to sort receipts and valuables. Put off haggling, as you may give in too soon.',
    c: 'Use the day to reread or revise what you know. Do not measure yourself against a relative.',
  },
  '3': {
    a: 'Good for an audition, a pitch or a first class. Do not wait for someone to go with you.',
    b: 'Good for a short trip and for meeting people on their own ground. Do not stay at the desk all day.',
    c: 'Good for writing, and for anything made by hand. Do not polish it so long that it never goes out.',
  },
  '4': {
    a: 'Use the day for plants, cooking and small repairs. Put off talk of moving house.',
    b: 'Use the day for work you know by heart. Put off a long drive if it can wait.',
    c: 'Use the day to see to the vehicle and the household bills. Leave old family complaints alone.',
  },
  '5': {
    a: 'Use the day for practice papers and rehearsal. Put off anything that depends on a lucky guess.',
    b: 'Use the day for a rough draft. Hold off showing it until you have slept on it.',
    c: 'Use the day for music, a mantra or a game. Do not lecture anyone younger than you.',
  },
  '6': {
    a: 'Good for lodging a complaint or chasing a stuck request. Do not settle for a vague answer.',
    b: 'Good for emptying the inbox and paying back favours. Do not take on another person’s quarrel.',
    c: 'Good for helping a colleague or caring for an animal. Do not skip lunch to get more done.',
  },
  '7': {
    a: 'Good for meeting customers and finding new ones. Do not leave the terms unspoken.',
    b: 'Good for an apology, or for accepting one. Do not bring up who started it.',
    c: 'Good for an outing, or for choosing something together. Do not decide for both of you.',
  },
  '8': {
    a: 'Use the day for backups and old files. Put off announcements and launches.',
    b: 'Use the day to clear one cupboard you avoid. If a message stings, answer it tomorrow.',
    c: 'Use the day to look for what was mislaid. Do not pass on what you were told in confidence.',
  },
  '9': {
    a: 'Use the day to compare courses or plan a journey. Put off the booking until you have checked twice.',
    b: 'Use the day for a small act of charity. Stay out of debates on faith or politics.',
    c: 'Use the day to prepare, because luck is slow. Do not count on a last-minute exception.',
  },
  '10': {
    a: 'Good for official work and visits to an office. Do not go without your papers in order.',
    b: 'Good for an application or a request to a senior. Do not bury the point in a long preface.',
    c: 'Good for setting the week’s targets. Do not spend your best hours on small favours.',
  },
  '11': {
    a: 'Good for sending an invoice or naming your fee. Do not undersell yourself out of politeness.',
    b: 'Good for asking an elder sibling or a mentor for a hand. Do not hint when you can say it.',
    c: 'Good for hosting, or for gathering people around a cause. Do not keep good news to yourself.',
  },
  '12': {
    a: 'Use the day for meditation or a slow walk. Do not agree to a late night.',
    b: 'Use the day to write to someone far away. Put off shopping, online most of all.',
    c: 'Use the day to visit someone who cannot get out. Do not expect quick thanks or quick replies.',
  },
};
