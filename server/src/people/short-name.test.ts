import { expect, test } from 'vitest';

import { getShortName } from './short-name.js';

test.each([
  ['Asha Verma', 'Asha'],
  ['आशा वर्मा', 'आशा'],
])('%s is shortened to %s', (name, expectedName) => {
  expect(getShortName(name, 'Rohan Mehta')).toBe(expectedName);
});

test.each(['Dr. Asha Verma', 'Dr Asha Verma', 'K. Ramesh', 'Smt Asha Verma', 'श्री रोहन मेहता'])(
  '%s starts with a title or an initial, and stays whole',
  (name) => {
    expect(getShortName(name, 'Rohan Mehta')).toBe(name);
  },
);

test('a first name that both people have stays with its surname', () => {
  expect(getShortName('Kiran Rao', 'Kiran Shah')).toBe('Kiran Rao');
});
