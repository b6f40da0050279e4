import {
  MOUNT_PLANETS,
  PALM_LINE_TYPES,
  type PalmAnalysis,
  type PalmFailureCause,
  type PalmLine,
} from './analysis-schemas.js';
import { type Point, transformPoint } from './geometry.js';
import { locatePalm, type LocatedPalm } from './hand-locator.js';
import { type HandModels, loadHandModels } from './hand-models.js';
import { classifyHandShape } from './hand-shape.js';
import { traceLines } from './line-tracer.js';
import { computeLineTraits } from './line-traits.js';
import { computeMeasurementQuality } from './measurement-quality.js';
import { assessMount } from './mounts.js';
import { fitPalmFrame } from './palm-frame.js';
import { MOUNT_CENTERS } from './palm-regions.js';
import { type DecodedPhoto, decodePhoto } from './photo.js';
import { roundValue } from './statistics.js';

const MIN_LINE_COUNT = 3;

export interface PalmAnalyzer {
  /** @throws InvalidPhotoError when the buffer is not a complete JPEG within the limits. */
  analyzePhoto(jpegBuffer: Uint8Array): Promise<PalmAnalysis>;
}

function createFailure(
  photo: DecodedPhoto,
  failureCause: PalmFailureCause,
  lines = PALM_LINE_TYPES.map((type): PalmLine => ({
    type,
    found: false,
    points: [],
    traits: null,
  })),
): PalmAnalysis {
  return { status: 'failed', failureCause, photoSize: photo.originalSize, lines };
}

function analyzePalm(photo: DecodedPhoto, { hand, landmarks }: LocatedPalm): PalmAnalysis {
  const frameToPhoto = fitPalmFrame(landmarks);
  const toFractions = ([x, y]: Point): Point => [
    roundValue(x / photo.width, 4),
    roundValue(y / photo.height, 4),
  ];
  const frameToFractions = (point: Point) => toFractions(transformPoint(frameToPhoto, point));

  const tracedLines = traceLines(photo, frameToPhoto);
  const lines = PALM_LINE_TYPES.map((type) => ({
    type,
    found: tracedLines[type] !== undefined,
    points: tracedLines[type]?.points.map(frameToFractions) ?? [],
    traits: computeLineTraits(type, tracedLines),
  }));
  if (lines.filter(({ found }) => found).length < MIN_LINE_COUNT) {
    return createFailure(photo, 'tooFewLines', lines);
  }

  return {
    status: 'done',
    photoSize: photo.originalSize,
    hand,
    landmarks: landmarks.map(toFractions),
    lines,
    handShape: classifyHandShape(landmarks),
    mounts: MOUNT_PLANETS.map((planet) => ({
      planet,
      position: frameToFractions(MOUNT_CENTERS[planet]),
      ...assessMount(planet, landmarks, tracedLines),
    })),
    quality: computeMeasurementQuality(photo, landmarks, tracedLines),
  };
}

/** The analysis blocks the calling thread; the server uses it through `createPalmAnalysisPool`. */
export async function createPalmAnalyzer(handModels?: HandModels): Promise<PalmAnalyzer> {
  const models = handModels ?? (await loadHandModels());
  return {
    async analyzePhoto(jpegBuffer) {
      const photo = await decodePhoto(jpegBuffer);
      const palm = await locatePalm(models, photo);
      if ('failureCause' in palm) return createFailure(photo, palm.failureCause);
      return analyzePalm(photo, palm);
    },
  };
}
