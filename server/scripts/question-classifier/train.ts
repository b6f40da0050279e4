import { writeFileSync } from 'node:fs';

import { readTrainingExamples } from './examples.js';
import { trainTopicModel } from './training.js';

const OUTPUT_URL = new URL(
  '../../src/questions/classification/generated/topic-model.json',
  import.meta.url,
);

const examples = readTrainingExamples();
const json = JSON.stringify(trainTopicModel(examples));
writeFileSync(OUTPUT_URL, `${json}\n`);
console.log(`Trained on ${examples.length} examples; wrote ${json.length} bytes of weights.`);
