import { PUBLISHED, toBirthDetails } from '../../test/published-kundli';
import { computeAvakhada } from './avakhada';
import { computeBirthChart } from './birth-chart';
import { getGhatak } from './ghatak';
import { createZodiacPosition } from './positions';
import { getPlanet } from './zodiac';

/** The publishers' spellings that differ from our keys. */
const KEYS_BY_SPELLING = {
  Ashwa: 'horse',
  Ashwin: 'ashwina',
  Chatuspad: 'chatushpada',
  Dev: 'deva',
  Fiery: 'fire',
  Gaj: 'elephant',
  Garija: 'gara',
  Golden: 'gold',
  Maanav: 'manava',
  Manava: 'manushya',
  Parbhaag: 'antya',
  Poorva: 'purva',
  Saa: 'sa',
  Shoodra: 'shudra',
  Vrish: 'taurus',
  Vrishchika: 'scorpio',
};

function toKey(spelling) {
  return KEYS_BY_SPELLING[spelling] ?? spelling.toLowerCase();
}

function toExpectedAvakhada(row) {
  const fields = ['varna', 'vashya', 'yoni', 'gana', 'nadi', 'yunja', 'tatva'];
  return {
    ...Object.fromEntries(fields.map((field) => [field, toKey(row[field])])),
    nakshatraPaya: toKey(row.nakshatra_paya),
  };
}

function computeForPada(nakshatraNumber, pada) {
  const longitude = (((nakshatraNumber - 1) * 4 + pada - 0.5) * 360) / 108;
  return computeAvakhada({ ...createZodiacPosition(longitude), house: null });
}

it.each(PUBLISHED.avakhadas)(
  'gives the published Avakhada of nakshatra $nakshatra',
  ({ nakshatra, pada, expected }) => {
    const avakhada = computeForPada(nakshatra, pada);
    expect(avakhada).toMatchObject(toExpectedAvakhada(expected));
    expect(avakhada.nameSyllable.latin.toLowerCase()).toBe(toKey(expected.name_syllable));
  },
);

it('gives the published Avakhada of a whole chart', () => {
  const { avakhada: expected } = PUBLISHED.fullChart.expected;
  const { planets } = computeBirthChart(toBirthDetails(PUBLISHED.fullChart));
  expect(computeAvakhada(getPlanet(planets, 'moon'))).toMatchObject({
    ...toExpectedAvakhada(expected),
    rashiPaya: toKey(expected.rashi_paya),
  });
});

it('changes the nakshatra paya after Bharani, Mrigashira, Anuradha and Uttara Bhadrapada', () => {
  const payas = [2, 3, 5, 6, 17, 18, 26, 27].map(
    (number) => computeForPada(number, 1).nakshatraPaya,
  );
  expect(payas).toEqual(['gold', 'iron', 'iron', 'silver', 'silver', 'copper', 'copper', 'gold']);
});

it('gives the published Ghatak row, apart from the yoga on which sources differ', () => {
  const [{ moon_sign: signNumber, expected }] = PUBLISHED.ghataks;
  expect(getGhatak(signNumber - 1)).toMatchObject({
    month: toKey(expected.month),
    tithiNumbers: expected.tithis,
    weekday: toKey(expected.weekday),
    nakshatra: toKey(expected.nakshatra),
    karana: toKey(expected.karana),
    prahar: expected.prahar,
    moonSigns: { male: toKey(expected.ghat_sign) },
    ascendant: toKey(expected.lagna),
  });
});
