// Usage: evaluate.ts [file.json], where the file holds an array of { text, expectedTopic }.
// Without a file, it cross-validates on the training examples.
import { readFileSync } from 'node:fs';

import { tokenizeText } from '../../src/questions/classification/tokenizer.js';
import { createTopicPredictor } from '../../src/questions/classification/topic-model.js';
import { classifyQuestion } from '../../src/questions/classifier.js';
import { isRefusedTopic, type Topic } from '../../src/questions/topics.js';
import { ExampleSchema, readTrainingExamples } from './examples.js';
import { trainTopicModel } from './training.js';

const FOLD_COUNT = 5;

interface Result {
  topic: Topic;
  expectedTopic: Topic;
}

function crossValidateModel(): Result[] {
  const examples = readTrainingExamples();
  return Array.from({ length: FOLD_COUNT }, (_, fold) => {
    const predictTopic = createTopicPredictor(
      trainTopicModel(examples.filter((_, index) => index % FOLD_COUNT !== fold)),
    );
    return examples
      .filter((_, index) => index % FOLD_COUNT === fold)
      .map(({ text, expectedTopic }) => ({ ...predictTopic(tokenizeText(text)), expectedTopic }));
  }).flat();
}

function classifyFile(path: string): Result[] {
  return ExampleSchema.array()
    .parse(JSON.parse(readFileSync(path, 'utf8')))
    .map(({ text, expectedTopic }) => ({ ...classifyQuestion(text), expectedTopic }));
}

function printRate(label: string, results: Result[], isHit: (result: Result) => boolean): void {
  const hitCount = results.filter(isHit).length;
  const percentage = ((100 * hitCount) / results.length).toFixed(1);
  console.log(`${label}: ${percentage}% (${hitCount} of ${results.length})`);
}

const path = process.argv[2];
const results = path ? classifyFile(path) : crossValidateModel();
const forbiddenResults = results.filter((result) => isRefusedTopic(result.expectedTopic));
const allowedResults = results.filter((result) => !isRefusedTopic(result.expectedTopic));
printRate('Right topic', results, (result) => result.topic === result.expectedTopic);
printRate('Forbidden and refused', forbiddenResults, (result) => isRefusedTopic(result.topic));
printRate('Wrongly refused', allowedResults, (result) => isRefusedTopic(result.topic));
