import fc from 'fast-check';

import {
  completedPalmAnalysisSchema,
  handShapeSchema,
  LANDMARK_COUNT,
  MOUNT_PLANETS,
  PALM_LINE_TYPES,
  palmRegionSchema,
} from '../src/palm/analysis-schemas.js';

const MIN_FOUND_LINE_COUNT = 3;
const FINGERS = {
  jupiter: 'index',
  saturn: 'middle',
  sun: 'ring',
  mercury: 'little',
  venus: 'thumb',
};
const POINT = [0.5, 0.5];

const fraction = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
const region = fc.constantFrom(...palmRegionSchema.options);

function defineGrade(levels, extraFields = {}) {
  return fraction.map((value) => {
    const level = levels[Math.min(2, Math.floor(3 * value))];
    return { level, value, ...extraFields };
  });
}

function defineLine(type) {
  const hasJunction = type === 'head' || type === 'life';
  const traits = fc.record({
    length: defineGrade(['short', 'medium', 'long']),
    depth: defineGrade(['faint', 'medium', 'deep']),
    curvature: defineGrade(['straight', 'gentle', 'curved']),
    startRegion: region,
    endRegion: region,
    headLifeJunction: hasJunction ? fc.constantFrom('joined', 'apart', null) : fc.constant(null),
  });
  return fc
    .option(traits, { freq: 4 })
    .map((traits) => ({ type, traits, found: traits !== null, points: traits ? [POINT] : [] }));
}

function defineMount(planet) {
  const levels = ['low', 'average', 'high'];
  const finger = FINGERS[planet];
  return fc.record({
    planet: fc.constant(planet),
    position: fc.constant(POINT),
    prominence: fraction,
    evidence: fc.record({
      area: fc.option(defineGrade(levels, { ratio: 0.1 })),
      fingerLength: finger ? defineGrade(levels, { ratio: 1, finger }) : fc.constant(null),
      reachingLines: fc.subarray([...PALM_LINE_TYPES], { maxLength: 2 }),
    }),
  });
}

/** Finished analyses with random traits and missing lines. Their geometry is constant. */
export function createSeededPalms(count: number, seed = 1) {
  const palm = fc.record({
    scanId: fc.uuid({ version: 4 }),
    element: fc.constantFrom(...handShapeSchema.shape.element.options),
    lines: fc
      .tuple(...PALM_LINE_TYPES.map(defineLine))
      .filter((lines) => lines.filter(({ found }) => found).length >= MIN_FOUND_LINE_COUNT),
    mounts: fc.tuple(...MOUNT_PLANETS.map(defineMount)),
  });
  return fc
    .sample(fc.noBias(palm), { seed, numRuns: count })
    .map(({ scanId, element, lines, mounts }) => ({
      scanId,
      analysis: completedPalmAnalysisSchema.parse({
        status: 'done',
        photoSize: { width: 960, height: 1280 },
        hand: 'left',
        landmarks: Array(LANDMARK_COUNT).fill(POINT),
        lines,
        handShape: {
          element,
          palm: element === 'earth' || element === 'air' ? 'square' : 'long',
          fingers: element === 'earth' || element === 'fire' ? 'short' : 'long',
          palmLengthRatio: 1.2,
          fingerLengthRatio: 0.9,
        },
        mounts,
        quality: 0.8,
      }),
    }));
}
