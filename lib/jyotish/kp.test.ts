import { parseLongitude, PUBLISHED } from '../../test/published-kundli';
import { getKpLords } from './kp';

function toLords({ star_lord, sub_lord }) {
  return { starLord: star_lord.toLowerCase(), subLord: sub_lord.toLowerCase() };
}

it.each(PUBLISHED.kpSubs)('sub $sub_number holds from its start to just before its end', (row) => {
  expect(getKpLords(parseLongitude(row.sign, row.start_dms))).toEqual(toLords(row.expected));
  expect(getKpLords(parseLongitude(row.sign, row.end_dms) - 1e-6)).toEqual(toLords(row.expected));
});

it.each(Object.entries(PUBLISHED.fullChart.expected.bodies))(
  'gives the published lords of %s',
  (_body, expected) => {
    expect(getKpLords(expected.longitude)).toEqual(toLords(expected));
  },
);

it('changes from the Saturn sub to the Mercury sub between Virgo and Libra', () => {
  expect(getKpLords(parseLongitude(6, '27:53:20'))).toEqual({
    starLord: 'mars',
    subLord: 'saturn',
  });
  expect(getKpLords(180)).toEqual({ starLord: 'mars', subLord: 'mercury' });
});
