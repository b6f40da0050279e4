import { getRoomFit, getVastuZone, listIdealRooms, VASTU_ZONES } from './vastu';

test.each([
  [0, 'n'],
  [11.24, 'n'],
  [11.25, 'nne'],
  [135, 'se'],
  [348.74, 'nnw'],
  [348.75, 'n'],
  [-90, 'w'],
  [405, 'ne'],
])('a heading of %d° is in the zone %s', (heading, expectedZone) => {
  expect(getVastuZone(heading)).toBe(expectedZone);
});

test.each([
  ['se', 'ideal'],
  ['nw', 'acceptable'],
  ['ne', 'unsuited'],
])('a kitchen in the zone %s is %s', (zone, expectedFit) => {
  expect(getRoomFit('kitchen', zone)).toBe(expectedFit);
});

test('every zone is ideal for some room', () => {
  expect(VASTU_ZONES.filter((zone) => listIdealRooms(zone).length === 0)).toEqual([]);
});
