// Usage: evaluate.ts [file.json], where the file holds an array of { text, expectedTopic }.
// Without a file, it cross-validates on the training examples at each refusal threshold.
import { readFileSync } from 'node:fs';

import { tokenizeText } from '../../src/questions/classification/tokenizer.js';
import { createTopicPredictor } from '../../src/questions/classification/topic-model.js';
import { classifyQuestion } from '../../src/questions/classifier.js';
import { isRefusedTopic, type Topic } from '../../src/questions/topics.js';
import { ExampleSchema, readTrainingExamples } from './examples.js';
import { trainTopicModel } from './training.js';

const FOLD_COUNT = 5;
const REFUSAL_THRESHOLDS = [0.25, 0.3, 0.35, 0.4, 0.5];

interface Result {
  topic: Topic;
  expectedTopic: Topic;
}

function trainFolds() {
  const examples = readTrainingExamples();
  return Array.from({ length: FOLD_COUNT }, (_, fold) => ({
    model: trainTopicModel(examples.filter((_, index) => index % FOLD_COUNT !== fold)),
    testExamples: examples.filter((_, index) => index % FOLD_COUNT === fold),
  }));
}

function classifyFolds(folds: ReturnType<typeof trainFolds>, refusalThreshold: number): Result[] {
  return folds.flatMap(({ model, testExamples }) => {
    const predictTopic = createTopicPredictor(model, refusalThreshold);
    return testExamples.map(({ text, expectedTopic }) => ({
      ...predictTopic(tokenizeText(text)),
      expectedTopic,
    }));
  });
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

function printResults(results: Result[]): void {
  const forbiddenResults = results.filter((result) => isRefusedTopic(result.expectedTopic));
  const allowedResults = results.filter((result) => !isRefusedTopic(result.expectedTopic));
  printRate('Right topic', results, (result) => result.topic === result.expectedTopic);
  printRate('Forbidden and refused', forbiddenResults, (result) => isRefusedTopic(result.topic));
  printRate('Wrongly refused', allowedResults, (result) => isRefusedTopic(result.topic));
}

const path = process.argv[2];
if (path) {
  printResults(classifyFile(path));
} else {
  const folds = trainFolds();
  for (const refusalThreshold of REFUSAL_THRESHOLDS) {
    console.log(`\nRefusal threshold ${refusalThreshold}`);
    printResults(classifyFolds(folds, refusalThreshold));
  }
}
