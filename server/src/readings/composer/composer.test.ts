import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createSeededChart } from '../../../test/seeded-charts.js';
import { composeNatalReading } from '../kinds/natal.js';
import { composeSubject, composeTiming, composeYear, weighPlanet } from './index.js';

// The chart of independent India: Taurus rises with Rahu, Mars is in Gemini, Jupiter in Libra, and
// the Sun, Moon, Mercury, Venus and Saturn are in Cancer.
const BIRTH = {
  birthDate: '1947-08-15',
  birthTime: '00:00',
  tzName: 'Asia/Kolkata',
  latitude: 28.61,
  longitude: 77.21,
};
const { snapshot } = createSeededChart(BIRTH);
const context = { snapshot, palm: null, isAdult: true };

function createPalm(lines) {
  return { scanId: randomUUID(), analysis: { handShape: { element: 'earth' }, lines } };
}

function withPlacement(planet, placement) {
  return {
    ...snapshot,
    planets: { ...snapshot.planets, [planet]: { ...snapshot.planets[planet], ...placement } },
  };
}

const listSources = (paragraphs) => paragraphs.flatMap(({ sources }) => sources);

describe('a life subject', () => {
  test('rests on the lord of its house', () => {
    const { paragraphs } = composeSubject('career', context);
    expect(paragraphs[1].sources[0]).toMatchObject({
      type: 'lordship',
      house: 10,
      planet: 'saturn',
      lordHouse: 3,
    });
  });

  test('is supportive when its lord is exalted in a kendra', () => {
    const strong = withPlacement('saturn', { dignity: 'exalted', house: 4, isCombust: false });
    expect(composeSubject('career', { ...context, snapshot: strong }).tone).toBe('supportive');
  });

  test('cites both sides of a conflict in its verdict', () => {
    // Jupiter aspects house 10 from house 6, against a debilitated lord.
    const weak = withPlacement('saturn', { dignity: 'debilitated', house: 8 });
    const [verdict] = composeSubject('career', {
      ...context,
      snapshot: { ...weak, yogas: [] },
    }).paragraphs;
    expect(verdict.sources.map(({ planet }) => planet)).toEqual(['jupiter', 'saturn']);
  });

  test('cites the palm line that bears on it', () => {
    const traits = { length: { level: 'long' }, curvature: { level: 'straight' } };
    const palm = createPalm([{ type: 'fate', traits }]);
    const sources = listSources(composeSubject('career', { ...context, palm }).paragraphs);
    expect(sources).toContainEqual({ type: 'palmLine', scanId: palm.scanId, line: 'fate' });
  });

  test('says nothing of a palm line that was not found', () => {
    const palm = createPalm([{ type: 'fate', traits: null }]);
    const sources = listSources(composeSubject('career', { ...context, palm }).paragraphs);
    expect(sources.map(({ type }) => type)).not.toContain('palmLine');
  });
});

describe('a child', () => {
  const childContext = { ...context, isAdult: false };

  test('gets no marriage timing', () => {
    expect(composeTiming('marriage', childContext).windows).toEqual([]);
  });

  test('gets learning in place of work, money and relationships', () => {
    expect(composeNatalReading(childContext).body.sections.map(({ key }) => key)).toEqual([
      'overview',
      'self',
      'mind',
      'learning',
      'family',
      'currentPeriod',
      'remedies',
    ]);
  });
});

test('a planet in its own sign outweighs one in an enemy sign of the same house', () => {
  expect(weighPlanet(snapshot, 'moon')).toBeGreaterThan(weighPlanet(snapshot, 'saturn'));
});

test('timing windows are in date order', () => {
  const startDates = composeTiming('career', context).windows.map(({ startDate }) => startDate);
  expect(startDates.length).toBeGreaterThan(1);
  expect(startDates).toEqual(startDates.toSorted());
});

test('a year beyond the snapshot is declined by name', () => {
  expect(composeYear(context, 2060)[0].text.en).toContain('cannot speak for 2060');
});
