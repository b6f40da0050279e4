import { moonForecasts } from './today/moon-forecasts';
import { planetForecasts } from './today/planet-forecasts';
import { tips } from './today/tips';

export const today = {
  greeting: 'Namaste',
  namedGreeting: 'Namaste, %{name}',
  prompt: {
    title: 'Make this day yours',
    message:
      'With your birth date and place, you get your own reading and rashifal here each morning.',
  },
  shortcuts: { match: 'Match', muhurat: 'Muhurat', vastu: 'Vastu', names: 'Names' },
  tip: {
    upay: 'This morning’s upay',
    vastu: 'This morning’s Vastu tip',
    weekdayLord: '%{weekday}’s planet: %{planet}',
  },
  tips,
  rashifal: {
    title: 'Today’s rashifal',
    signs: 'Moon sign',
    ownSign: '%{sign} · yours',
    uncertainSign:
      'The Moon was in %{signs} on the day you were born. Without a birth time, read both signs.',
    verdicts: { strong: 'A day to act', steady: 'A steady day', gentle: 'A day to go gently' },
    favourableAreas: 'In your favour: %{areas}',
    noFavourableArea: 'One thing at a time works best',
    areas: {
      moon: 'The day',
      sun: 'Work',
      mars: 'Energy',
      mercury: 'Dealings',
      jupiter: 'Growth',
      venus: 'Love',
      saturn: 'Duties',
    },
    effects: { favourable: 'Favourable', obstructed: 'Held back', unfavourable: 'Needs patience' },
    obstructedMoon: {
      a: 'Some things may need a second try.',
      b: 'Allow extra time for everything.',
      c: 'Results may be slow to show.',
    },
    source: '%{planet} in %{sign}, %{ordinal} from %{moonSign}, until %{end}',
    vedha: 'vedha by %{planets}',
    expand: 'Read in full',
    collapse: 'Show less',
  },
  moonForecasts,
  planetForecasts,
  upcoming: {
    title: 'Coming up',
    calendar: 'Calendar',
    countdown: { one: 'Tomorrow', other: 'In %{count} days' },
  },
  links: {
    title: 'Go deeper',
    panchang: { title: 'Today’s full Panchang', description: 'End times, moonrise and Choghadiya' },
    kundli: { title: 'Your birth chart', description: 'Planets, dashas and yogas' },
    palm: { title: 'Read your palm', description: 'Your lines, beside your chart' },
    ask: { title: 'Ask a question', description: 'Answered from your own chart' },
  },
};
