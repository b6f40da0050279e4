/** The facts that the phone calculates. The server interprets them and derives none itself. */
import { z } from 'zod';

import {
  DashaLevelSchema,
  DateSchema,
  DignitySchema,
  HouseSchema,
  KootaSchema,
  NakshatraIndexSchema,
  PadaSchema,
  PlanetSchema,
  SignIndexSchema,
  TaraSchema,
  TimingTopicSchema,
  YogaKeySchema,
} from './vocabulary.js';

const DAYS_PER_WEEK = 7;

const PlanetListSchema = z.array(PlanetSchema).max(9);
const dateRangeShape = { startDate: DateSchema, endDate: DateSchema };

function defineByPlanet<Value extends z.ZodType>(value: Value) {
  return z.object({
    sun: value,
    moon: value,
    mars: value,
    mercury: value,
    jupiter: value,
    venus: value,
    saturn: value,
    rahu: value,
    ketu: value,
  });
}

const positionShape = {
  longitude: z.number().min(0).lt(360),
  signIndex: SignIndexSchema,
  nakshatraIndex: NakshatraIndexSchema,
  pada: PadaSchema,
};

const PlacementSchema = z
  .object({
    ...positionShape,
    house: HouseSchema,
    ruledHouses: z.array(HouseSchema).max(2),
    dignity: DignitySchema.nullable(),
    isRetrograde: z.boolean(),
    isCombust: z.boolean(),
    isVargottama: z.boolean(),
    isBenefic: z.boolean(),
  })
  .meta({ id: 'SnapshotPlacement' });
export type Placement = z.infer<typeof PlacementSchema>;

const HouseFactsSchema = z.object({
  signIndex: SignIndexSchema,
  lord: PlanetSchema,
  occupants: PlanetListSchema,
  aspectingPlanets: PlanetListSchema,
});
export type HouseFacts = z.infer<typeof HouseFactsSchema>;

/** One chart, of a birth or of a Prashna's moment. Without an ascendant, the Moon is house 1. */
export const ChartFactsSchema = z
  .object({
    ascendant: z.object(positionShape).nullable(),
    planets: defineByPlanet(PlacementSchema),
    houses: z.array(HouseFactsSchema).length(12).describe('House 1 comes first.'),
  })
  .meta({ id: 'ChartFacts' });
export type ChartFacts = z.infer<typeof ChartFactsSchema>;

const DashaSchema = z.object({ level: DashaLevelSchema, lord: PlanetSchema, ...dateRangeShape });
export type Dasha = z.infer<typeof DashaSchema>;

const transitShape = {
  signIndex: SignIndexSchema,
  house: HouseSchema,
  houseFromMoon: HouseSchema,
};

/** One unbroken stay of a planet in a sign. */
const TransitSchema = z.object({
  planet: PlanetSchema,
  ...transitShape,
  isFavourable: z.boolean(),
  ...dateRangeShape,
});
export type Transit = z.infer<typeof TransitSchema>;

const DayTransitSchema = z
  .object({
    ...transitShape,
    effect: z.enum(['favourable', 'obstructed', 'unfavourable']),
    isRetrograde: z.boolean(),
  })
  .meta({ id: 'SnapshotDayTransit' });

/** The sky at 12:00 local time. */
const DaySchema = z.object({
  date: DateSchema,
  weekdayLord: PlanetSchema,
  nakshatraIndex: NakshatraIndexSchema,
  tara: TaraSchema,
  transits: defineByPlanet(DayTransitSchema),
});
export type Day = z.infer<typeof DaySchema>;

const TimingWindowSchema = z.object({
  topic: TimingTopicSchema,
  strength: z.enum(['strong', 'good', 'moderate']),
  ...dateRangeShape,
  antardashaLord: z.union([PlanetSchema, z.null()]),
  jupiterSignIndex: SignIndexSchema,
});
export type TimingWindow = z.infer<typeof TimingWindowSchema>;

const ManglikSchema = z.object({
  status: z.enum(['none', 'low', 'high']),
  houseFromAscendant: z.union([HouseSchema, z.null()]),
  houseFromMoon: HouseSchema,
  cancellations: z
    .array(
      z.enum([
        'ownSign',
        'exalted',
        'leoOrAquarius',
        'withJupiter',
        'jupiterAspect',
        'houseAndSign',
      ]),
    )
    .max(6),
});

const SaturnCycleSchema = z.object({
  kind: z.enum(['sadeSati', 'dhaiya']),
  phase: z.enum(['rising', 'peak', 'setting', 'dhaiya']).nullable(),
  ...dateRangeShape,
});

export const ChartSnapshotSchema = z
  .object({
    version: z.literal(1),
    date: DateSchema.describe("Today in the user's city."),
    ...ChartFactsSchema.shape,
    possibleMoonSignIndexes: z
      .array(SignIndexSchema)
      .min(1)
      .max(2)
      .describe('Two when the birth time is unknown and the Moon changes sign that day.'),
    possibleMoonNakshatraIndexes: z.array(NakshatraIndexSchema).min(1).max(3),
    dashas: z
      .array(DashaSchema)
      .max(80)
      .describe('Vimshottari periods from the running ones on. Empty without a birth time.'),
    yogas: z
      .array(
        z.object({ key: YogaKeySchema, planets: PlanetListSchema, isChallenging: z.boolean() }),
      )
      .max(YogaKeySchema.options.length),
    manglik: ManglikSchema,
    kaalSarp: z.enum(['none', 'partial', 'present']),
    saturnCycle: SaturnCycleSchema.nullable().describe('The running Sade Sati or dhaiya.'),
    nextSadeSati: z.object(dateRangeShape).nullable(),
    transits: z.array(TransitSchema).max(120).describe('Jupiter, Saturn and Rahu, in order.'),
    days: z.array(DaySchema).length(DAYS_PER_WEEK).describe('`date` and the six days after it.'),
    timingWindows: z.array(TimingWindowSchema).max(120).describe('Best first within a topic.'),
  })
  .refine(
    ({ ascendant, dashas, manglik }) =>
      ascendant !== null || (dashas.length === 0 && manglik.houseFromAscendant === null),
    'dashas and manglik.houseFromAscendant need an ascendant',
  )
  .meta({ id: 'ChartSnapshot' });
export type ChartSnapshot = z.infer<typeof ChartSnapshotSchema>;

const ScoreSchema = z.number().min(0).max(36);
const ScoreRangeSchema = z.object({ lowest: ScoreSchema, highest: ScoreSchema });

/** The ends of a range differ only when a birth time is unknown. */
export const MatchSnapshotSchema = z
  .object({
    total: ScoreSchema,
    totalRange: ScoreRangeSchema,
    band: z.enum(['low', 'fair', 'good', 'excellent']).nullable(),
    kootas: z
      .array(
        z.object({
          name: KootaSchema,
          score: ScoreSchema,
          max: ScoreSchema,
          range: ScoreRangeSchema,
          isCancelled: z.boolean(),
        }),
      )
      .length(KootaSchema.options.length),
    manglikComparison: z.enum(['neither', 'bride', 'groom', 'both']).nullable(),
  })
  .meta({ id: 'MatchSnapshot' });
export type MatchSnapshot = z.infer<typeof MatchSnapshotSchema>;
