import { readdirSync } from 'node:fs';

import { expect, test } from 'vitest';

import { fillText, text } from './localized-text.js';

function listTexts(node) {
  if (typeof node !== 'object' || node === null) return [];
  return typeof node.en === 'string' ? [node] : Object.values(node).flatMap(listTexts);
}

const fileNames = readdirSync(import.meta.dirname, { recursive: true }).filter((name) =>
  /(?<!\.test)\.ts$/.test(name),
);
const modules = await Promise.all(
  fileNames.map((name) => import(`${import.meta.dirname}/${name}`)),
);
const texts = modules.flatMap((module) => listTexts({ ...module }));

test('the sweep finds the whole catalogue', () => {
  expect(texts.length).toBeGreaterThan(1000);
});

test.each([
  [
    'death or lifespan',
    /\b(die|dies|death|dead|lifespan|longevity|long life|widow\w*|accident\w*)\b/i,
    /मृत्यु|मौत|आयु|लंबी उम्र|विधवा|दुर्घटना/,
  ],
  [
    'health',
    /\b(health\w*|ill|illness|disease|surgery|medicine|pregnan\w*|fertil\w*|conceiv\w*)\b/i,
    /स्वास्थ्य|सेहत|बीमार|(^|\s)रोग|दवा|इलाज|गर्भ/,
  ],
  [
    'legal matters',
    /\b(court|lawsuit|litigation|lawyer|divorce|jail)\b/i,
    /अदालत|मुक़दम|मुकदम|वकील|तलाक|जेल/,
  ],
  [
    'investments or gambling',
    /\b(invest\w*|stocks|shares in|crypto\w*|lottery|gambl\w*|bet|lucky number)\b/i,
    /निवेश|शेयर|लॉटरी|सट्टा|जुआ/,
  ],
  ['paid remedies', /\b(gem|gemstone|sapphire|amulet)s?\b/i, /रत्न|नीलम|ताबीज़/],
])('no text speaks of %s', (_subject, englishPattern, hindiPattern) => {
  expect(texts.filter(({ en, hi }) => englishPattern.test(en) || hindiPattern.test(hi))).toEqual(
    [],
  );
});

test('both languages of a text take the same values', () => {
  const listNames = (template) =>
    String([...new Set(template.toLowerCase().match(/\{\w+\}/g))].sort());
  expect(texts.filter(({ en, hi }) => listNames(en) !== listNames(hi))).toEqual([]);
});

test("braces in a person's name stay text", () => {
  const template = text('{name} and {other}', '{name} और {other}');
  expect(fillText(template, { name: '{other}', other: 'Rohan' }).en).toBe('{other} and Rohan');
});
