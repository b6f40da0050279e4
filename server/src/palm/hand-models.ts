import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { LANDMARK_COUNT } from './analysis-schemas.js';
import { normalizeExposure } from './exposure.js';
import { type AffineTransform, type Point, transformPoint } from './geometry.js';
import { compileModel, runImageModel } from './litert-runtime.js';
import type { DecodedPhoto } from './photo.js';
import { warpRgb } from './photo-warp.js';
import { computeSigmoid } from './statistics.js';

const DETECTOR_INPUT_SIZE = 192;
const LANDMARK_INPUT_SIZE = 224;
/** The range of palm_detection_full.tflite, from hands_solution_packed_assets_loader.js. */
const DETECTOR_BYTE_RANGE = [11, 2_341_291] as const;
const VALUES_PER_BOX = 18;
const ANCHOR_CENTERS = [...listAnchorCenters(24, 2), ...listAnchorCenters(12, 6)];

/** A square of the photo, in pixels. `upDirection` is the unit vector towards its top edge. */
export interface PhotoRegion {
  center: Point;
  size: number;
  upDirection: Point;
  isMirrored: boolean;
}

export interface PalmDetection {
  score: number;
  center: Point;
  size: number;
  wrist: Point;
  middleKnuckle: Point;
}

export interface LandmarkPrediction {
  /** In photo pixels. */
  landmarks: Point[];
  presence: number;
  /** The probability that the unmirrored photo shows a right hand, from either side. */
  rightHandProbability: number;
}

export interface HandModels {
  detectPalm(photo: DecodedPhoto, region: PhotoRegion): Promise<PalmDetection>;
  predictLandmarks(photo: DecodedPhoto, region: PhotoRegion): Promise<LandmarkPrediction>;
}

function listAnchorCenters(gridSize: number, anchorsPerCell: number): Point[] {
  const stride = DETECTOR_INPUT_SIZE / gridSize;
  return Array.from({ length: gridSize * gridSize * anchorsPerCell }, (_, anchorIndex) => {
    const cellIndex = Math.floor(anchorIndex / anchorsPerCell);
    return [
      ((cellIndex % gridSize) + 0.5) * stride,
      (Math.floor(cellIndex / gridSize) + 0.5) * stride,
    ];
  });
}

function createRegionTransform(region: PhotoRegion, inputSize: number): AffineTransform {
  const scale = region.size / inputSize;
  const horizontalScale = region.isMirrored ? -scale : scale;
  const [upX, upY] = region.upDirection;
  const xAxis: Point = [-upY * horizontalScale, upX * horizontalScale];
  const yAxis: Point = [-upX * scale, -upY * scale];
  const corner: Point = [-inputSize / 2, -inputSize / 2];
  return { origin: transformPoint({ origin: region.center, xAxis, yAxis }, corner), xAxis, yAxis };
}

function readModelFile(fileName: string): Promise<Buffer> {
  return readFile(createRequire(import.meta.url).resolve(`@mediapipe/hands/${fileName}`));
}

/** Loads MediaPipe's palm detector and hand landmark model. `runModel` performs each inference. */
export async function loadHandModels(runModel = runImageModel): Promise<HandModels> {
  const packedAssets = await readModelFile('hands_solution_packed_assets.data');
  const detector = await compileModel(packedAssets.subarray(...DETECTOR_BYTE_RANGE));
  const landmarkModel = await compileModel(await readModelFile('hand_landmark_full.tflite'));

  return {
    async detectPalm(photo, region) {
      const toPhoto = createRegionTransform(region, DETECTOR_INPUT_SIZE);
      const pixels = warpRgb(photo, toPhoto, DETECTOR_INPUT_SIZE);
      const outputs = await runModel(detector, pixels, DETECTOR_INPUT_SIZE);
      const [boxes = [], logits = new Float32Array()] = outputs;
      const bestLogit = Math.max(...logits);
      const anchorIndex = logits.indexOf(bestLogit);
      const [anchorX, anchorY] = ANCHOR_CENTERS[anchorIndex] ?? [0, 0];
      const readValue = (offset: number) => boxes[anchorIndex * VALUES_PER_BOX + offset] ?? 0;
      const readPoint = (offset: number) =>
        transformPoint(toPhoto, [anchorX + readValue(offset), anchorY + readValue(offset + 1)]);
      return {
        score: computeSigmoid(bestLogit),
        center: readPoint(0),
        size: (Math.max(readValue(2), readValue(3)) * region.size) / DETECTOR_INPUT_SIZE,
        wrist: readPoint(4),
        middleKnuckle: readPoint(8),
      };
    },

    async predictLandmarks(photo, region) {
      const toPhoto = createRegionTransform(region, LANDMARK_INPUT_SIZE);
      const pixels = warpRgb(photo, toPhoto, LANDMARK_INPUT_SIZE);
      normalizeExposure(pixels, LANDMARK_INPUT_SIZE);
      const outputs = await runModel(landmarkModel, pixels, LANDMARK_INPUT_SIZE);
      const [coordinates = [], [presence = 0] = [], [handedness = 0] = []] = outputs;
      return {
        landmarks: Array.from({ length: LANDMARK_COUNT }, (_, index) =>
          transformPoint(toPhoto, [coordinates[index * 3] ?? 0, coordinates[index * 3 + 1] ?? 0]),
        ),
        presence,
        rightHandProbability: region.isMirrored ? 1 - handedness : handedness,
      };
    },
  };
}
