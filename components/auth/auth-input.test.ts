import { getEditedCode, normalizeCode, parseEmail } from './auth-input';

test('parseEmail accepts capitals and stray spaces', () => {
  expect(parseEmail(' Asha@Example.com ')).toBe('asha@example.com');
});

test.each(['', 'asha', 'asha@example', 'asha@@example.com'])('parseEmail rejects "%s"', (text) => {
  expect(parseEmail(text)).toBeNull();
});

test.each(['123 456', '१२३४५६', 'Code: 123-456.'])('normalizeCode reads "%s"', (text) => {
  expect(normalizeCode(text)).toBe('123456');
});

test.each([
  ['12345', '123456', '123456'],
  ['123456', '12345', '12345'],
  ['123456', '1234567', '7'],
  ['12', '12987654', '987654'],
  ['123456', '987654', '987654'],
])('getEditedCode turns code "%s" and text "%s" into "%s"', (code, text, expectedCode) => {
  expect(getEditedCode(code, text)).toBe(expectedCode);
});
