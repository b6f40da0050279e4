import { describeManglik } from '../i18n/descriptions/manglik';
import { FORMATTERS } from '../i18n/formatter';
import { checkManglik } from './manglik';
import { PLANETS, SIGNS } from './zodiac';

/** By default Mars is in Gemini, in no Manglik house and outside Jupiter's aspect. */
function checkSigns(overrides) {
  const signs = {
    ascendant: 'aries',
    moon: 'aries',
    venus: 'aries',
    jupiter: 'aries',
    mars: 'gemini',
    ...overrides,
  };
  return checkManglik({
    ascendant: signs.ascendant && { signIndex: SIGNS.indexOf(signs.ascendant) },
    planets: PLANETS.map((body) => ({ body, signIndex: SIGNS.indexOf(signs[body] ?? 'aries') })),
  });
}

test('Mars is Manglik in houses 1, 4, 7, 8 and 12', () => {
  const manglikSigns = SIGNS.filter((mars) => checkSigns({ mars }).status === 'high');
  expect(manglikSigns).toEqual(['aries', 'cancer', 'libra', 'scorpio', 'pisces']);
});

test.each(['ascendant', 'moon'])('a Manglik house from the %s alone is low', (reference) => {
  expect(checkSigns({ [reference]: 'gemini' }).status).toBe('low');
});

test.each([
  [{ ascendant: 'taurus' }, { reference: 'ascendant', house: 2 }],
  [{ venus: 'pisces' }, { reference: 'venus', house: 4 }],
])('%j is a note and not a status', (signs, expectedNote) => {
  expect(checkSigns(signs)).toMatchObject({ status: 'none', notes: [expectedNote] });
});

test.each([
  [{ mars: 'scorpio' }, { kind: 'ownSign' }],
  [{ mars: 'capricorn', ascendant: 'capricorn' }, { kind: 'exalted' }],
  [{ mars: 'aquarius', ascendant: 'aquarius' }, { kind: 'leoOrAquarius' }],
  [
    { mars: 'cancer', ascendant: 'capricorn' },
    { kind: 'houseAndSign', house: 7 },
  ],
  [{ mars: 'cancer', jupiter: 'cancer' }, { kind: 'withJupiter' }],
  [{ mars: 'cancer', jupiter: 'pisces' }, { kind: 'jupiterAspect' }],
])('%j has a cancellation and stays Manglik', (signs, expectedCancellation) => {
  const check = checkSigns(signs);
  expect(check.cancellations).toEqual([expectedCancellation]);
  expect(check.status).not.toBe('none');
});

test('a chart with nothing to cancel has no cancellation', () => {
  expect(checkSigns({ mars: 'leo' }).cancellations).toEqual([]);
});

test('an unknown birth time is described from the Moon alone', () => {
  const description = describeManglik(
    FORMATTERS.en,
    checkSigns({ ascendant: null, mars: 'cancer' }),
  );
  expect(description.status).toBe('Manglik from the Moon');
});
