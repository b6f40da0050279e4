import { parseLatitude, parseLongitude, parseUtcOffset } from './coordinates';

test.each([
  [' 26.91 ', 26.91],
  ['26,91', 26.91],
  ['२६.९१', 26.91],
  ['26.91° N', 26.91],
  ['26°55′N', 26.916667],
  ['26 55 N', 26.916667],
  ['26N55', 26.916667],
  ['N 26:55', 26.916667],
  ['26 55 उत्तर', 26.916667],
  [`33°52'12" south`, -33.87],
  ['−0 30', -0.5],
])('parseLatitude reads %j as %d', (text, expectedDegrees) => {
  expect(parseLatitude(text)).toEqual({ isValid: true, value: expect.closeTo(expectedDegrees, 5) });
});

test.each([
  [' ', 'empty'],
  ['Jaipur', 'unreadable'],
  ['26.91, 75.79', 'unreadable'],
  ['26.5 30', 'unreadable'],
  ['90.1', 'outOfRange'],
  ['26 60', 'outOfRange'],
  ['75 E', 'wrongAxis'],
  ['-26 N', 'conflictingSign'],
])('parseLatitude rejects %j as %s', (text, cause) => {
  expect(parseLatitude(text)).toEqual({ isValid: false, cause });
});

test.each([
  ['151E12', 151.2],
  ['74 W', -74],
  ['-74 W', -74],
])('parseLongitude reads %j as %d', (text, expectedDegrees) => {
  expect(parseLongitude(text)).toEqual({
    isValid: true,
    value: expect.closeTo(expectedDegrees, 5),
  });
});

test.each([
  ['+5:30', 330],
  ['5.5', 330],
  ['5,5', 330],
  ['5.50', 330],
  ['5.75', 345],
  ['UTC+05:30', 330],
  ['GMT + 5 : 30', 330],
  ['+0530', 330],
  ['530', 330],
  ['५:३०', 330],
  ['5:53:20', 353],
  ['-4', -240],
  ['−0:30', -30],
  ['-0', 0],
  ['UTC', 0],
])('parseUtcOffset reads %j as %d minutes', (text, value) => {
  expect(parseUtcOffset(text)).toEqual({ isValid: true, value });
});

test.each([
  ['', 'empty'],
  ['5.30', 'ambiguous'],
  ['5.45', 'ambiguous'],
  ['5:3', 'unreadable'],
  ['five', 'unreadable'],
  ['5:60', 'outOfRange'],
  ['+15', 'outOfRange'],
])('parseUtcOffset rejects %j as %s', (text, cause) => {
  expect(parseUtcOffset(text)).toEqual({ isValid: false, cause });
});
