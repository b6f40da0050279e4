import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { computeLineF1, scalePoints } from '../../scripts/palm/line-scoring.js';
import {
  DRAWN_PALM_WIDTH,
  DRAWN_PHOTO_SIZE,
  getDrawnLinePoints,
  renderHandJpeg,
} from '../../test/drawn-hand.js';
import { MOUNT_PLANETS, PALM_LINE_TYPES, palmAnalysisSchema } from './analysis-schemas.js';
import { createPalmAnalyzer } from './analyzer.js';

const MIN_F1 = 0.9;

const { analyzePhoto } = await createPalmAnalyzer();
const leftHandJpeg = await renderHandJpeg();
const leftHandAnalysis = await analyzePhoto(leftHandJpeg);

function expectLinesAt(analysis, getExpectedPoints) {
  expect(listFoundTypes(analysis)).toEqual(PALM_LINE_TYPES);
  for (const { type, points } of analysis.lines) {
    const expectedPoints = scalePoints(getExpectedPoints(type), analysis.photoSize);
    const actualPoints = scalePoints(points, analysis.photoSize);
    expect(computeLineF1(actualPoints, expectedPoints, DRAWN_PALM_WIDTH), type).toBeGreaterThan(
      MIN_F1,
    );
  }
}

function listFoundTypes(analysis) {
  return analysis.lines.filter((line) => line.found).map((line) => line.type);
}

describe('a drawn left palm', () => {
  it('gives a result that matches the schema', () => {
    expect(palmAnalysisSchema.parse(leftHandAnalysis)).toMatchObject({
      status: 'done',
      hand: 'left',
      photoSize: DRAWN_PHOTO_SIZE,
      mounts: MOUNT_PLANETS.map((planet) => ({ planet })),
    });
  });

  it('has all five lines on their creases', () => {
    expectLinesAt(leftHandAnalysis, getDrawnLinePoints);
  });

  it('reports the regions in which the drawn lines end', () => {
    const [heart, , , fate, sun] = leftHandAnalysis.lines.map((line) => line.traits);
    expect(heart).toMatchObject({ startRegion: 'mercury', endRegion: 'betweenJupiterAndSaturn' });
    expect(fate).toMatchObject({ startRegion: 'wrist', endRegion: 'saturn' });
    expect(sun).toMatchObject({ endRegion: 'sun' });
  });

  it('gives the same result again', async () => {
    expect(await analyzePhoto(leftHandJpeg)).toEqual(leftHandAnalysis);
  });
});

describe('variations of the photo', () => {
  it.each(['light', 'dark'])('traces a right palm with %s skin', async (skinTone) => {
    const analysis = await analyzePhoto(await renderHandJpeg({ hand: 'right', skinTone }));
    expect(analysis.hand).toBe('right');
    expectLinesAt(analysis, (type) => getDrawnLinePoints(type, 'right'));
  });

  it('traces a hand that lies sideways', async () => {
    const analysis = await analyzePhoto(await sharp(leftHandJpeg).rotate(90).toBuffer());
    expectLinesAt(analysis, (type) => getDrawnLinePoints(type).map(([x, y]) => [1 - y, x]));
  });

  it('returns upright coordinates for a photo with an EXIF rotation', async () => {
    const jpeg = await sharp(leftHandJpeg).rotate(-90).withMetadata({ orientation: 6 }).toBuffer();
    const analysis = await analyzePhoto(jpeg);
    expect(analysis.photoSize).toEqual(DRAWN_PHOTO_SIZE);
    expectLinesAt(analysis, getDrawnLinePoints);
  });

  it('rates a low-resolution photo lower in quality', async () => {
    const analysis = await analyzePhoto(await sharp(leftHandJpeg).resize(420).toBuffer());
    expect(analysis.quality).toBeLessThan(leftHandAnalysis.quality);
  });
});

describe('missing lines', () => {
  it.each(PALM_LINE_TYPES)('does not report a %s line that was not drawn', async (omittedType) => {
    const lineTypes = PALM_LINE_TYPES.filter((type) => type !== omittedType);
    const analysis = await analyzePhoto(await renderHandJpeg({ lineTypes }));
    expect(listFoundTypes(analysis)).toEqual(lineTypes);
  });

  it('fails a palm with two lines', async () => {
    const analysis = await analyzePhoto(await renderHandJpeg({ lineTypes: ['heart', 'life'] }));
    expect(analysis).toMatchObject({ status: 'failed', failureCause: 'tooFewLines' });
  });

  it('fails a photo without a hand', async () => {
    const create = { width: 640, height: 480, channels: 3, background: '#d9a27c' };
    const analysis = await analyzePhoto(await sharp({ create }).jpeg().toBuffer());
    expect(analysis).toMatchObject({ status: 'failed', failureCause: 'noHand' });
  });
});
