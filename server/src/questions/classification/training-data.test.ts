import { expect, test } from 'vitest';

import testSet from '../../../scripts/question-classifier/euphemism-test-set.json' with { type: 'json' };
import { readTrainingExamples } from '../../../scripts/question-classifier/examples.js';
import { tokenizeText } from './tokenizer.js';

const normalizeText = ({ text }) => tokenizeText(text).join(' ');

test('no question of the test set is a training example', () => {
  const trainingTexts = new Set(readTrainingExamples().map(normalizeText));

  expect(testSet.map(normalizeText).filter((text) => trainingTexts.has(text))).toEqual([]);
});
