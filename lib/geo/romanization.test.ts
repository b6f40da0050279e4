import { romanizeDevanagari } from './romanization';

test.each([
  ['वाराणसी', 'varanasi'],
  ['मुंबई', 'mumbai'],
  ['चंडीगढ़', 'chandigarh'],
  ['मालेगाँव', 'malegaon'],
  ['ऋषिकेश', 'rishikesh'],
  ['श्रीनगर, JK', 'shrinagar, JK'],
])('romanizes %s as %s', (text, expected) => {
  expect(romanizeDevanagari(text)).toBe(expected);
});

test('reads a precomposed nukta letter like the decomposed one', () => {
  expect(romanizeDevanagari('हापु\u095c')).toBe('hapur');
});
