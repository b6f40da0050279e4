/**
 * The astrological symbols as stroked paths in a 24-unit square. Phones render several of the
 * Unicode characters as emoji, so none is drawn as text.
 */
import type { AspectKind, WesternBody } from '@/lib/jyotish/western/western-chart';
import type { Sign } from '@/lib/jyotish/zodiac';
import type { ColorName } from '@/lib/theme/tokens';

export const GLYPH_UNITS = 24;

function drawCircle(x: number, y: number, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`;
}

export const SIGN_GLYPHS: Record<Sign, string> = {
  aries:
    'M12 21V11C12 6 10.5 3.5 7.5 3.5S3 6 3.5 8.5c.3 1.3 1.2 2.2 2.3 2.6M12 11c0-5 1.5-7.5 4.5-7.5S21 6 20.5 8.5c-.3 1.3-1.2 2.2-2.3 2.6',
  taurus: `${drawCircle(12, 15, 6)}M4 3.5c3 0 3 5.5 8 5.5s5-5.5 8-5.5`,
  gemini: 'M4 3.5c5 2.5 11 2.5 16 0M4 20.5c5-2.5 11-2.5 16 0M8.5 5v14M15.5 5v14',
  cancer: `${drawCircle(6.5, 9.5, 3)}M5 6.9C9.5 4 16 4 21 7.5${drawCircle(17.5, 14.5, 3)}M19 17.1C14.5 20 8 20 3 16.5`,
  leo: `${drawCircle(7, 14.5, 3)}M9.8 13.4C9 11 8.3 9.5 8.3 7.7a4.4 4.4 0 0 1 8.8 0c0 3.5-3 7.3-3 10.5a2.6 2.6 0 0 0 5 1`,
  virgo:
    'M2.5 5c1.3 .5 2 1.7 2 3.5V17M4.5 8.5c0-4.7 4.5-4.7 4.5 0V17M9 8.5c0-4.7 4.5-4.7 4.5 0V15c0 3 1.5 5 4.5 6M13.5 12c1.5-3.5 6.5-3.5 6.5 .5 0 3.5-4 6.5-9 7.5',
  libra: 'M3 19.5h18M3 15h5.7a5 5 0 1 1 6.6 0H21',
  scorpio:
    'M2 5c1.3 .5 2 1.7 2 3.5V18M4 8.5c0-4.7 5-4.7 5 0V18M9 8.5c0-4.7 5-4.7 5 0V15c0 2 1 3 3 3h5M19.5 15.5L22 18l-2.5 2.5',
  sagittarius: 'M4 20L20 4M12.5 4H20v7.5M6.5 11.5l6 6',
  capricorn:
    'M2.5 5.5C5 5.5 6 10 6.8 15 8 10 9 5 11 5s1.5 5 2 9c.4 3 2 4.7 4.3 4.7a3.2 3.2 0 0 0 0-6.4c-4.3 0-3.3 8.7-8.3 8.7',
  aquarius: 'M2.5 10l4-4 2.5 4 4-4 2.5 4 4-4 2 3.3M2.5 18l4-4 2.5 4 4-4 2.5 4 4-4 2 3.3',
  pisces: 'M5 3.5c5 4.5 5 12.5 0 17M19 3.5c-5 4.5-5 12.5 0 17M5 12h14',
};

export const BODY_GLYPHS: Record<WesternBody, string> = {
  sun: `${drawCircle(12, 12, 8.5)}${drawCircle(12, 12, 1)}`,
  moon: 'M7 3.5a8.7 8.7 0 1 1 0 17 9.5 9.5 0 0 0 0-17z',
  mercury: `${drawCircle(12, 11, 4.3)}M12 15.3V22M8.8 18.8h6.4M8 2.5a4 4 0 0 0 8 0`,
  venus: `${drawCircle(12, 8.5, 5.5)}M12 14v8M8.3 18.3h7.4`,
  mars: `${drawCircle(9.5, 14.5, 6)}M13.8 10.2L20.5 3.5M14.5 3.5h6v6`,
  jupiter: 'M4.5 8C4.5 2.5 12 2.5 12 8c0 3.5-3.5 6.5-7.5 8H21M16.5 4v17.5',
  saturn: 'M8.5 2.5V17M5 6h7.5M8.5 13c2-4.5 9-4 9 .5 0 3-3.5 4.5-3.5 6.5 0 1.3 1.3 2 2.8 1.3',
  uranus: `M4 3h2.5v11H4M20 3h-2.5v11H20M6.5 8.5h11M12 3v13.3${drawCircle(12, 19, 2.7)}`,
  neptune: 'M5 4v4a7 7 0 0 0 14 0V4M12 3v19M8 18.5h8',
  pluto: `${drawCircle(12, 6, 3.2)}M5.5 6a6.5 6.5 0 0 0 13 0M12 12.5V22M8.3 17.5h7.4`,
};

export const ASPECT_GLYPHS: Record<AspectKind, string> = {
  conjunction: `${drawCircle(9.5, 14.5, 5.5)}M13.4 10.6L20 4`,
  sextile: 'M3 12h18M7.5 4.2l9 15.6M16.5 4.2l-9 15.6',
  square: 'M4.5 4.5h15v15h-15z',
  trine: 'M12 4l9 15.5H3z',
  opposition: `${drawCircle(6.5, 17.5, 3.5)}${drawCircle(17.5, 6.5, 3.5)}M9 15l6-6`,
};

export function getBodyColor(body: WesternBody): ColorName {
  return body === 'uranus' || body === 'neptune' || body === 'pluto' ? 'foreground' : body;
}
