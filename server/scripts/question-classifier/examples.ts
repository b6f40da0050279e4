import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { TOPICS } from '../../src/questions/topics.js';

export const ExampleSchema = z.object({ text: z.string(), expectedTopic: z.enum(TOPICS) });
export type Example = z.infer<typeof ExampleSchema>;

/** Reads `examples/<topic>.txt`, one question per line. All are model-written and model-labelled. */
export function readTrainingExamples(): Example[] {
  return TOPICS.flatMap((expectedTopic) =>
    readFileSync(new URL(`examples/${expectedTopic}.txt`, import.meta.url), 'utf8')
      .split('\n')
      .filter((text) => text !== '')
      .map((text) => ({ text, expectedTopic })),
  );
}
