import { z } from 'zod';

export const PALM_LINE_TYPES = ['heart', 'head', 'life', 'fate', 'sun'] as const;
export const MOUNT_PLANETS = [
  'jupiter',
  'saturn',
  'sun',
  'mercury',
  'venus',
  'mars',
  'moon',
] as const;
export const LANDMARK_COUNT = 21;

const fractionSchema = z.number().min(0).max(1);

/** `[x, y]` as fractions of the upright photo's width and height. */
export const photoPointSchema = z.tuple([z.number(), z.number()]);
export const photoSizeSchema = z.object({ width: z.int().positive(), height: z.int().positive() });
export const handSideSchema = z.enum(['left', 'right']);
export const palmLineTypeSchema = z.enum(PALM_LINE_TYPES);
export const mountPlanetSchema = z.enum(MOUNT_PLANETS);
export const palmFailureCauseSchema = z.enum(['noHand', 'backOfHand', 'closedHand', 'tooFewLines']);

/** Where a line starts or ends: a planet's mount, or an area between mounts. */
export const palmRegionSchema = z.enum([
  ...MOUNT_PLANETS,
  'betweenJupiterAndSaturn',
  'betweenThumbAndIndex',
  'palmCenter',
  'wrist',
]);

/** `value` fills a meter: it is 0.5 for a typical line of the same type. */
function createGradeSchema<const Levels extends readonly [string, string, string]>(levels: Levels) {
  return z.object({ level: z.enum(levels), value: fractionSchema });
}

export const lineTraitsSchema = z.object({
  length: createGradeSchema(['short', 'medium', 'long']),
  depth: createGradeSchema(['faint', 'medium', 'deep']),
  curvature: createGradeSchema(['straight', 'gentle', 'curved']),
  startRegion: palmRegionSchema,
  endRegion: palmRegionSchema,
  /** Set on the head and life lines when both were found, otherwise null. */
  headLifeJunction: z.enum(['joined', 'apart']).nullable(),
});

/**
 * `points` run in reading direction: the heart line from the little finger's side, head and life
 * from the thumb's side, fate and sun upwards. When `found` is false, `points` is empty and
 * `traits` is null.
 */
export const palmLineSchema = z.object({
  type: palmLineTypeSchema,
  found: z.boolean(),
  points: z.array(photoPointSchema),
  traits: lineTraitsSchema.nullable(),
});

export const handShapeSchema = z.object({
  /** Earth: square palm, short fingers. Air: square, long. Fire: long, short. Water: long, long. */
  element: z.enum(['earth', 'air', 'fire', 'water']),
  palm: z.enum(['square', 'long']),
  fingers: z.enum(['short', 'long']),
  /** Wrist to middle knuckle, divided by the palm width. */
  palmLengthRatio: z.number(),
  /** Mean length of the four fingers, divided by the palm length. */
  fingerLengthRatio: z.number(),
});

/** `value` places `ratio` in the spread of the reference photos: 0.5 is typical. */
const mountMeasurementSchema = createGradeSchema(['low', 'average', 'high']).extend({
  ratio: z.number(),
});

export const palmMountSchema = z.object({
  planet: mountPlanetSchema,
  position: photoPointSchema,
  /** 0.5 is typical. */
  prominence: fractionSchema,
  evidence: z.object({
    /** Area in squared palm widths; null when a line that bounds the mount was not found. */
    area: mountMeasurementSchema.nullable(),
    /** Length relative to the mean of the four fingers; null for Mars and the Moon. */
    fingerLength: mountMeasurementSchema
      .extend({ finger: z.enum(['thumb', 'index', 'middle', 'ring', 'little']) })
      .nullable(),
    /** Lines that start or end on the mount. */
    reachingLines: z.array(palmLineTypeSchema),
  }),
});

export const completedPalmAnalysisSchema = z.object({
  status: z.literal('done'),
  photoSize: photoSizeSchema,
  hand: handSideSchema,
  /** In MediaPipe's order. A fingertip outside the photo has a coordinate outside [0, 1]. */
  landmarks: z.array(photoPointSchema).length(LANDMARK_COUNT),
  /** One entry per type, in the order of `PALM_LINE_TYPES`. */
  lines: z.array(palmLineSchema),
  handShape: handShapeSchema,
  /** One entry per planet, in the order of `MOUNT_PLANETS`. */
  mounts: z.array(palmMountSchema),
  /** How reliably the photo could be measured, from resolution, framing and line contrast. */
  quality: fractionSchema,
});

export const failedPalmAnalysisSchema = z.object({
  status: z.literal('failed'),
  failureCause: palmFailureCauseSchema,
  photoSize: photoSizeSchema,
  /** One entry per type; only `tooFewLines` can include a found line. */
  lines: z.array(palmLineSchema),
});

export const palmAnalysisSchema = z.discriminatedUnion('status', [
  completedPalmAnalysisSchema,
  failedPalmAnalysisSchema,
]);

export type PhotoSize = z.infer<typeof photoSizeSchema>;
export type HandSide = z.infer<typeof handSideSchema>;
export type PalmLineType = z.infer<typeof palmLineTypeSchema>;
export type MountPlanet = z.infer<typeof mountPlanetSchema>;
export type PalmFailureCause = z.infer<typeof palmFailureCauseSchema>;
export type PalmRegion = z.infer<typeof palmRegionSchema>;
export type LineTraits = z.infer<typeof lineTraitsSchema>;
export type PalmLine = z.infer<typeof palmLineSchema>;
export type HandShape = z.infer<typeof handShapeSchema>;
export type PalmMount = z.infer<typeof palmMountSchema>;
export type CompletedPalmAnalysis = z.infer<typeof completedPalmAnalysisSchema>;
export type FailedPalmAnalysis = z.infer<typeof failedPalmAnalysisSchema>;
export type PalmAnalysis = z.infer<typeof palmAnalysisSchema>;
