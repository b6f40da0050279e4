import { en } from './en';
import { hi } from './hi';

function listMessages(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => listMessages(child, `${path}.${key}`));
}

function listPlaceholders(message) {
  return [...new Set(message.match(/%\{\w+\}/g))].sort().join();
}

const englishMessages = new Map(listMessages(en));
const hindiMessages = new Map(listMessages(hi));

test('both languages use the same placeholders, except for the English am and pm', () => {
  const mismatchedKeys = [...englishMessages]
    .filter(([key]) => !key.startsWith('.common.time.'))
    .filter(
      ([key, message]) => listPlaceholders(message) !== listPlaceholders(hindiMessages.get(key)),
    )
    .map(([key]) => key);
  expect(mismatchedKeys).toEqual([]);
});

test('no message is blank', () => {
  const blankMessages = [...englishMessages, ...hindiMessages].filter(([, text]) => !text.trim());
  expect(blankMessages).toEqual([]);
});
