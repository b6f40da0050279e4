export const planets = {
  sun: 'The Sun stands for your sense of self, your authority and your father.',
  moon: 'The Moon stands for your mind, your feelings and your mother.',
  mars: 'Mars stands for courage, drive, land and siblings.',
  mercury: 'Mercury stands for reasoning, speech, learning and trade.',
  jupiter: 'Jupiter stands for wisdom, faith, teachers and children.',
  venus: 'Venus stands for love, beauty, art and comfort.',
  saturn: 'Saturn stands for duty, patience and work that takes time.',
  rahu: 'Rahu stands for ambition and the pull of the new and the foreign.',
  ketu: 'Ketu stands for detachment, intuition and the inner search.',
};
