import { PUBLISHED } from '../../test/published-kundli';
import { getNavamsaLongitude, getVargaSignIndex, isVargottama } from './vargas';
import { getSign } from './zodiac';

const NAVAMSA_ROWS = Object.entries(PUBLISHED.fullChart.expected.bodies).filter(
  ([, row]) => row.d9_longitude,
);

it.each(NAVAMSA_ROWS)('gives the published D9 longitude of %s', (_body, row) => {
  expect(getNavamsaLongitude(row.longitude)).toBeCloseTo(row.d9_longitude, 2);
});

it.each([
  [0, 'aries'],
  [29, 'capricorn'],
  [30, 'capricorn'],
  [70, 'virgo'],
  [229, 'capricorn'],
  [359, 'leo'],
])('puts %s° in the D10 sign %s', (longitude, expected) => {
  expect(getSign(getVargaSignIndex(longitude, 'd10'))).toBe(expected);
});

it('finds vargottama in the first, middle and last part of movable, fixed and dual signs', () => {
  expect([1, 45, 89, 4, 31, 61].map(isVargottama)).toEqual([true, true, true, false, false, false]);
});
