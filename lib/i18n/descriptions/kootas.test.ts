import { createRange } from '../../collections';
import { KOOTAS, scoreKoota } from '../../jyotish/match/kootas';
import { createMoonPair, createMoonProfile } from '../../jyotish/match/moon-profile';
import { passesPorutham, PORUTHAMS } from '../../jyotish/match/poruthams';
import { FORMATTERS } from '../formatter';
import { describeKoota, describePorutham } from './kootas';

const names = { bride: 'आशा', groom: 'रोहन' };
const padaMoons = createRange(108).map((index) => createMoonProfile(((index + 0.5) * 360) / 108));
const padaPairs = padaMoons.flatMap((bride) => padaMoons.map((groom) => ({ bride, groom })));

/** Caches lookups of messages without placeholders, which the 11,664 pairs repeat. */
function createCachingFormatter(language) {
  const formatter = FORMATTERS[language];
  const messages = new Map();
  function getMessage(key) {
    if (!messages.has(key)) messages.set(key, formatter.t(key));
    return messages.get(key);
  }
  const t = (key, values) =>
    getMessage(key).replace(/%\{(\w+)\}/g, (placeholder, name) => values?.[name] ?? placeholder);
  return { ...formatter, t };
}

function listTexts({ values, cancellation, ...texts }) {
  return [
    ...Object.values(texts),
    values.bride,
    values.groom,
    ...(cancellation ? [cancellation] : []),
  ];
}

test('over all 108 × 108 pada pairs, every score lies between 0 and its maximum', () => {
  const scores = padaPairs.flatMap((pair) => KOOTAS.map((name) => scoreKoota(name, pair)));
  expect(scores.filter(({ score, max }) => !(score >= 0 && score <= max))).toEqual([]);
});

test.each([
  ['en', /^$|%\{|\[missing|undefined/],
  ['hi', /^$|%\{|[A-Za-z]/],
])('over all 108 × 108 pada pairs, every result is explained in %s', (language, defectPattern) => {
  const formatter = createCachingFormatter(language);
  const texts = new Set();
  for (const moons of padaPairs) {
    const descriptions = [
      ...KOOTAS.map((name) => describeKoota(formatter, scoreKoota(name, moons), { names, moons })),
      ...PORUTHAMS.map((name) =>
        describePorutham(formatter, { name, pass: passesPorutham(name, moons) }, { names, moons }),
      ),
    ];
    for (const text of descriptions.flatMap(listTexts)) texts.add(text);
  }
  expect([...texts].filter((text) => defectPattern.test(text))).toEqual([]);
});

test('a Bhakoot dosha names the two signs, their distance and the cancellation', () => {
  const moons = createMoonPair({ brideMoonLongitude: 15, groomMoonLongitude: 225 });
  const description = describeKoota(FORMATTERS.en, scoreKoota('bhakoot', moons), { names, moons });
  expect(description.reason).toContain('Aries and Scorpio stand 6/8');
  expect(description.cancellation).toContain('same lord');
});
