export const ascendants = {
  aries:
    'With Mars ruling your chart, you meet life head-on and learn by going first. People find you frank and energising; your growth lies in staying for the middle of a task as gladly as its start.',
  taurus:
    'You come across as calm, pleasant and difficult to hurry. Venus, your ruling planet, gives a love of comfort and good workmanship, and what you build patiently tends to stay built.',
  gemini:
    'You approach the world with a question ready. Ruled by Mercury, you are sociable, adaptable and young in manner, and life goes best when your many interests feed one main thread.',
  cancer:
    'The Moon rules your chart, so you feel your way into a situation before you commit. Gentle on first meeting, you prove remarkably tenacious once someone or something is in your care.',
  leo: 'There is something upright and open in your bearing that people trust. The Sun rules your chart, and you thrive when you have a domain of your own and people to be generous to.',
  virgo:
    'You observe first and speak once you have something useful to add. Mercury, your chart’s ruler, makes you skilful and discerning, and others rate you more highly than you rate yourself.',
  libra:
    'Courtesy is your way through the world, and it opens many doors. With Venus as your ruler, you have a trader’s sense of fair exchange, and life’s turning points often arrive through other people.',
  scorpio:
    'People sense that there is more to you than you show, and they are right. Mars rules your chart from behind a still surface, giving you the resolve to begin again whenever you choose.',
  sagittarius:
    'You treat life as a journey that ought to mean something. Jupiter, your ruler, makes you cheerful, principled and plain-spoken, and you are often cast as a guide whether or not you applied.',
  capricorn:
    'Reserved at first, you let your record speak for you. Saturn rules your chart, so you take the long route with a sure step, and each decade tends to suit you better than the last.',
  aquarius:
    'You are friendly with everyone and entirely like no one. Under Saturn’s rule you think for yourself and work steadily, most happily on something that benefits people you may never meet.',
  pisces:
    'You adapt to people as water does to a vessel, and they feel accepted around you. Jupiter rules your chart, lending imagination and trust; a few firm commitments give these their direction.',
};
