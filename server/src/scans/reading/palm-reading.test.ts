import { expect, test } from 'vitest';

import { MAJOR_LINE_TEXTS } from './major-line-text.js';
import { composePalmReading } from './palm-reading.js';

function readLine(line) {
  const analysis = { lines: [line], handShape: { element: 'air' }, mounts: [] };
  return composePalmReading(analysis).lines[0].sentences.map(({ en }) => en);
}

test('each sentence of a line starts from a measured trait', () => {
  const traits = {
    length: { level: 'long' },
    depth: { level: 'faint' },
    curvature: { level: 'straight' },
    startRegion: 'betweenThumbAndIndex',
    endRegion: 'moon',
    headLifeJunction: 'apart',
  };

  expect(readLine({ type: 'head', traits })).toEqual([
    expect.stringContaining('apart from the life line'),
    expect.stringContaining('to the Moon mount'),
    expect.stringContaining('longer than most'),
    expect.stringContaining('fine trace'),
    expect.stringContaining('Running straight'),
  ]);
});

test('a line that was not found is reported as not visible', () => {
  expect(readLine({ type: 'fate', traits: null })).toEqual([
    expect.stringContaining('No fate line is visible'),
  ]);
});

test('the life line never speaks of lifespan or health', () => {
  expect(JSON.stringify(MAJOR_LINE_TEXTS.life)).not.toMatch(
    /lifespan|long life|years|death|health|illness|आयु|उम्र|मृत्यु|सेहत|बीमार/i,
  );
});
