// Prints the values of src/palm/reference-distributions.ts.
// Usage: npm run calibrate:palm -- <photo directory>...
import {
  MOUNT_PLANETS,
  PALM_LINE_TYPES,
  type PalmLineType,
} from '../../src/palm/analysis-schemas.js';
import type { Point } from '../../src/palm/geometry.js';
import type { Distribution } from '../../src/palm/grading.js';
import { LONG_FINGERS } from '../../src/palm/hand-anatomy.js';
import { locatePalm } from '../../src/palm/hand-locator.js';
import { loadHandModels } from '../../src/palm/hand-models.js';
import { classifyHandShape } from '../../src/palm/hand-shape.js';
import { type TracedLines, traceLines } from '../../src/palm/line-tracer.js';
import { measureLine } from '../../src/palm/line-traits.js';
import { measureMountArea, measureRelativeFingerLength } from '../../src/palm/mounts.js';
import { fitPalmFrame } from '../../src/palm/palm-frame.js';
import { decodePhoto } from '../../src/palm/photo.js';
import { computeQuantile } from '../../src/palm/statistics.js';
import { readPhotoDirectories } from './photo-directory.js';

/** In palm widths. A rare line's few samples can give a spread below the measurement's noise. */
const MIN_LENGTH_SPREAD = 0.06;

interface Sample {
  landmarks: Point[];
  lines: TracedLines;
}

const models = await loadHandModels();
const samples: Sample[] = [];
for (const { jpegBuffer } of await readPhotoDirectories(process.argv.slice(2))) {
  const photo = await decodePhoto(jpegBuffer);
  const palm = await locatePalm(models, photo);
  if ('failureCause' in palm) continue;
  samples.push({ ...palm, lines: traceLines(photo, fitPalmFrame(palm.landmarks)) });
}

/** The spread is half the range from the 16th to the 84th percentile: σ of a normal distribution. */
function computeDistributions<Key extends string>(
  keys: readonly Key[],
  measureSample: (key: Key, sample: Sample) => number | null | undefined,
) {
  const entries = keys.map((key): [Key, Distribution] => {
    const values = samples.flatMap((sample) => measureSample(key, sample) ?? []);
    const spread = (computeQuantile(values, 0.84) - computeQuantile(values, 0.16)) / 2;
    const median = Number(computeQuantile(values, 0.5).toPrecision(3));
    return [key, { median, spread: Number(spread.toPrecision(2)) }];
  });
  return Object.fromEntries(entries);
}

function computeLineDistributions(type: PalmLineType) {
  const { length, ...others } = computeDistributions(
    ['length', 'depth', 'curvature'],
    (trait, { lines }) => lines[type] && measureLine(lines[type], lines)[trait],
  );
  const spread = Math.max(length?.spread ?? 0, MIN_LENGTH_SPREAD);
  return { length: { ...length, spread }, ...others };
}

const distributions = {
  sampleCount: samples.length,
  lines: Object.fromEntries(PALM_LINE_TYPES.map((type) => [type, computeLineDistributions(type)])),
  mountAreas: computeDistributions(MOUNT_PLANETS, (planet, { lines }) =>
    measureMountArea(planet, lines),
  ),
  fingerLengths: computeDistributions(['thumb', ...LONG_FINGERS], (finger, { landmarks }) =>
    measureRelativeFingerLength(landmarks, finger),
  ),
  handShape: computeDistributions(
    ['palmLengthRatio', 'fingerLengthRatio'],
    (ratio, { landmarks }) => classifyHandShape(landmarks)[ratio],
  ),
};
console.log(JSON.stringify(distributions));
