import { z } from 'zod';

import {
  handShapeSchema,
  mountPlanetSchema,
  palmLineTypeSchema,
} from '../palm/analysis-schemas.js';
import {
  DashaLevelSchema,
  DateSchema,
  DignitySchema,
  HouseReferenceSchema,
  HouseSchema,
  KootaSchema,
  NakshatraIndexSchema,
  PlanetSchema,
  SignIndexSchema,
  TaraSchema,
  TimingTopicSchema,
  YogaKeySchema,
} from './vocabulary.js';

const SourceChartSchema = z
  .enum(['prashna', 'bride', 'groom'])
  .describe("The chart that the fact belongs to. Absent for the person's own birth chart.");
export type SourceChart = z.infer<typeof SourceChartSchema>;

function defineSource<const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) {
  return z.object({ type: z.literal(type), chart: SourceChartSchema.optional(), ...shape });
}

const houseShape = { planet: PlanetSchema, house: HouseSchema, reference: HouseReferenceSchema };
const dateRangeShape = { startDate: DateSchema, endDate: DateSchema };

/** A fact that a paragraph rests on. The app labels it, explains it and opens its screen. */
export const SourceSchema = z
  .discriminatedUnion('type', [
    defineSource('ascendant', { signIndex: SignIndexSchema }),
    defineSource('placement', {
      ...houseShape,
      signIndex: SignIndexSchema,
      dignity: DignitySchema.nullable(),
    }),
    defineSource('nakshatra', { planet: PlanetSchema, nakshatraIndex: NakshatraIndexSchema }),
    // `planet` rules `house` and occupies `lordHouse`.
    defineSource('lordship', { ...houseShape, lordHouse: HouseSchema }),
    defineSource('aspect', houseShape),
    defineSource('dasha', { planet: PlanetSchema, level: DashaLevelSchema, ...dateRangeShape }),
    // The two dates are equal for a position on one day.
    defineSource('transit', { ...houseShape, signIndex: SignIndexSchema, ...dateRangeShape }),
    defineSource('tara', {
      tara: TaraSchema,
      nakshatraIndex: NakshatraIndexSchema,
      date: DateSchema,
    }),
    defineSource('yoga', { yoga: YogaKeySchema, planets: z.array(PlanetSchema) }),
    defineSource('dosha', {
      dosha: z.enum(['manglik', 'kaalSarp', 'sadeSati', 'dhaiya']),
      isPresent: z.boolean(),
    }),
    defineSource('timingWindow', { topic: TimingTopicSchema, ...dateRangeShape }),
    defineSource('palmLine', { scanId: z.uuid(), line: palmLineTypeSchema }),
    defineSource('palmMount', { scanId: z.uuid(), planet: mountPlanetSchema }),
    defineSource('handShape', { scanId: z.uuid(), element: handShapeSchema.shape.element }),
    defineSource('koota', { koota: KootaSchema, score: z.number(), max: z.number() }),
    defineSource('gunaMilan', { total: z.number() }),
  ])
  .meta({ id: 'Source' });
export type Source = z.infer<typeof SourceSchema>;

/** Text is composed and stored in both languages, so switching needs no request and no quota. */
export const LocalizedTextSchema = z
  .object({ en: z.string(), hi: z.string() })
  .meta({ id: 'LocalizedText' });
export type LocalizedText = z.infer<typeof LocalizedTextSchema>;

export const CitedParagraphSchema = z
  .object({ text: LocalizedTextSchema, sources: z.array(SourceSchema).min(1) })
  .meta({ id: 'CitedParagraph' });
export type CitedParagraph = z.infer<typeof CitedParagraphSchema>;
