import { z } from 'zod';

import { CursorSchema, IdSchema, InstantSchema } from '../http/schemas.js';
import { ChartSnapshotSchema, MatchSnapshotSchema } from './snapshot-schemas.js';
import { CitedParagraphSchema, LocalizedTextSchema } from './source-schemas.js';
import { DateSchema, ToneSchema } from './vocabulary.js';

const PersonalKindSchema = z.enum(['daily', 'weekly', 'natal', 'yearAhead']);
export type PersonalKind = z.infer<typeof PersonalKindSchema>;

const ReadingKindSchema = z
  .enum([...PersonalKindSchema.options, 'compatibility'])
  .meta({ id: 'ReadingKind' });
export type ReadingKind = z.infer<typeof ReadingKindSchema>;

const SectionSchema = z
  .object({
    key: z.enum([
      'overview',
      'self',
      'mind',
      'learning',
      'work',
      'money',
      'relationships',
      'family',
      'currentPeriod',
      'remedies',
      'days',
      'background',
      'dashas',
      'jupiter',
      'saturn',
      'rahu',
      'seasons',
      'windows',
      'portraits',
      'emotions',
      'communication',
      'affection',
      'conflict',
      'expectations',
      'kootas',
      'yearsAhead',
    ]),
    tone: z.union([ToneSchema, z.null()]),
    paragraphs: z.array(CitedParagraphSchema).min(1),
  })
  .meta({ id: 'ReadingSection' });
export type Section = z.infer<typeof SectionSchema>;

/** Stored as it is. A change of format needs a new `version` and a migration. */
const ReadingBodySchema = z.object({
  version: z.literal(1),
  sections: z.array(SectionSchema),
  days: z.array(z.object({ date: DateSchema, tone: ToneSchema })).describe('Empty unless weekly.'),
});
export type ReadingBody = z.infer<typeof ReadingBodySchema>;

export const ReadingSummarySchema = z
  .object({
    id: z.uuid(),
    kind: ReadingKindSchema,
    personId: z.uuid().describe('The bride of a compatibility report.'),
    partnerId: z.uuid().nullable().describe('The groom of a compatibility report.'),
    birthDetailsVersion: z.int().describe("The person's when the reading was written."),
    partnerBirthDetailsVersion: z.int().nullable(),
    periodStart: DateSchema,
    periodEnd: DateSchema.nullable().describe('The last day it is current; null for no end.'),
    headline: LocalizedTextSchema,
    createdAt: InstantSchema,
  })
  .meta({ id: 'ReadingSummary' });

export const ReadingSchema = z
  .object({ ...ReadingSummarySchema.shape, body: ReadingBodySchema })
  .meta({ id: 'Reading' });

const ChartedPersonSchema = z
  .object({
    id: IdSchema,
    birthDetailsVersion: z.int().describe('The version that the snapshot was calculated from.'),
    snapshot: ChartSnapshotSchema,
  })
  .meta({ id: 'ChartedPerson' });
export type ChartedPerson = z.infer<typeof ChartedPersonSchema>;

export const ReadingInputSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: PersonalKindSchema, person: ChartedPersonSchema }),
    z
      .object({
        kind: z.literal('compatibility'),
        person: ChartedPersonSchema.describe('The bride.'),
        partner: ChartedPersonSchema.describe('The groom.'),
        match: MatchSnapshotSchema,
      })
      .refine(({ person, partner }) => person.id !== partner.id, 'person and partner must differ'),
  ])
  .meta({ id: 'ReadingInput' });
export type ReadingInput = z.infer<typeof ReadingInputSchema>;

export const ReadingListQuerySchema = z.object({
  group: z.enum(['reports', 'daily']).default('reports').describe('`reports` is every other kind.'),
  personId: IdSchema.optional().describe('Matches the partner too.'),
  currentOn: DateSchema.optional(),
  cursor: CursorSchema,
});
export type ReadingListQuery = z.infer<typeof ReadingListQuerySchema>;

export const ReadingPageSchema = z.object({
  readings: z.array(ReadingSummarySchema),
  nextCursor: z.int().nullable(),
});
