import { buildTestChart } from '../../test/chart-builder';
import { checkKaalSarp } from './kaal-sarp';

it.each([
  [20, 'anant'],
  [200, 'takshak'],
])('is present with Rahu at %s° and all planets on one side, as %s', (rahu, type) => {
  expect(checkKaalSarp(buildTestChart({ rahu }))).toMatchObject({ status: 'present', type });
});

it('judges by longitude, so a planet in the sign of Rahu can be outside', () => {
  expect(checkKaalSarp(buildTestChart({ rahu: 20, mars: 19 }))).toMatchObject({
    status: 'partial',
    type: null,
    outsidePlanets: ['mars'],
  });
});

it('is absent with two planets outside', () => {
  expect(checkKaalSarp(buildTestChart({ rahu: 20, mars: 19, moon: 201 })).status).toBe('none');
});

it('has no type when the time is unknown', () => {
  expect(checkKaalSarp(buildTestChart({ ascendant: null, rahu: 20 }))).toMatchObject({
    status: 'present',
    type: null,
  });
});
