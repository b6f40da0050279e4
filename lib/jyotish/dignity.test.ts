import { getCompoundRelation, getDignity, isCombust } from './dignity';
import { createZodiacPosition } from './positions';
import { getSign, KENDRA_HOUSES } from './zodiac';

it.each([
  ['sun', 29, 'exalted'],
  ['sun', 190, 'debilitated'],
  ['sun', 139.9, 'moolatrikona'],
  ['sun', 140, 'own'],
  ['moon', 32.9, 'exalted'],
  ['moon', 33, 'moolatrikona'],
  ['moon', 235, 'debilitated'],
  ['mercury', 164.9, 'exalted'],
  ['mercury', 165, 'moolatrikona'],
  ['mercury', 170, 'own'],
  ['mars', 130, 'friend'],
  ['saturn', 250, 'neutral'],
  ['jupiter', 70, 'enemy'],
  ['jupiter', 160, 'enemy'],
  ['rahu', 40, 'exalted'],
  ['ketu', 40, 'debilitated'],
  ['rahu', 70, null],
])('%s at %s° has the dignity %s', (planet, longitude, expected) => {
  expect(getDignity(planet, longitude)).toBe(expected);
});

it.each([
  ['moon', 19, 1, true],
  ['moon', 24, 1, false],
  ['mars', 356, 1, true],
  ['mercury', 25, 1, true],
  ['mercury', 25, -1, false],
  ['venus', 21, 1, true],
  ['venus', 21, -1, false],
  ['rahu', 12, -1, false],
  ['sun', 12, 1, false],
])(
  'with the Sun at 12°, %s at %s° with speed %s is combust: %s',
  (planet, longitude, dailySpeed, expected) => {
    expect(isCombust(planet, { longitude, dailySpeed }, 12)).toBe(expected);
  },
);

it.each([
  ['mars', 1, 'greatFriend'],
  ['mars', 6, 'neutral'],
  ['mercury', 11, 'friend'],
  ['mercury', 0, 'enemy'],
  ['saturn', 4, 'greatEnemy'],
])('the Sun in Aries regards %s in sign index %s as %s', (body, signIndex, expected) => {
  expect(getCompoundRelation({ body: 'sun', signIndex: 0 }, { body, signIndex })).toBe(expected);
});

it('reads 23° Sagittarius as Sagittarius', () => {
  expect(getSign(createZodiacPosition(263).signIndex)).toBe('sagittarius');
});

it('counts house 1 as a kendra', () => {
  expect(KENDRA_HOUSES).toContain(1);
});
