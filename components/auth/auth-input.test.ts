import { normalizeCode, parseEmail } from './auth-input';

test('parseEmail accepts capitals and stray spaces', () => {
  expect(parseEmail(' Asha@Example.com ')).toBe('asha@example.com');
});

test.each(['', 'asha', 'asha@example', 'asha@@example.com'])('parseEmail rejects "%s"', (text) => {
  expect(parseEmail(text)).toBeNull();
});

test.each(['123 456', '१२३४५६', 'Code: 123-456.'])('normalizeCode reads "%s"', (text) => {
  expect(normalizeCode(text)).toBe('123456');
});
