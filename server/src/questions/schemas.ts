import { z } from 'zod';

import { IdSchema, InstantSchema, defineText } from '../http/schemas.js';
import { PersonInputSchema } from '../people/schemas.js';
import { ChartFactsSchema, ChartSnapshotSchema } from '../readings/snapshot-schemas.js';
import { CitedParagraphSchema, LocalizedTextSchema } from '../readings/source-schemas.js';
import { DateSchema } from '../readings/vocabulary.js';
import { ANSWERABLE_TOPICS } from './topics.js';

const MAX_QUESTION_LENGTH = 500;

const TopicSchema = z.enum(ANSWERABLE_TOPICS).meta({ id: 'QuestionTopic' });

const ModeSchema = z.enum(['chat', 'prashna']).meta({ id: 'QuestionMode' });
export type QuestionMode = z.infer<typeof ModeSchema>;

const PrashnaMomentSchema = z
  .object({
    instant: z.iso.datetime(),
    placeName: z.object({ en: defineText(200), hi: defineText(200) }),
    latitude: PersonInputSchema.shape.lat,
    longitude: PersonInputSchema.shape.lon,
    tzName: PersonInputSchema.shape.tzName,
  })
  .describe('The time and place that the app draws the Prashna chart from.')
  .meta({ id: 'PrashnaMoment' });
export type PrashnaMoment = z.infer<typeof PrashnaMomentSchema>;

const inputShape = {
  personId: IdSchema,
  text: defineText(MAX_QUESTION_LENGTH),
  topic: TopicSchema.optional().describe(
    'The topic that the user chose. It replaces the classified topic, but never a refusal.',
  ),
};

export const QuestionInputSchema = z
  .discriminatedUnion('mode', [
    z.object({ mode: z.literal('chat'), ...inputShape, snapshot: ChartSnapshotSchema }),
    z.object({
      mode: z.literal('prashna'),
      ...inputShape,
      moment: PrashnaMomentSchema,
      chart: ChartFactsSchema.refine((chart) => chart.ascendant !== null, 'Needs an ascendant'),
    }),
  ])
  .meta({ id: 'QuestionInput' });
export type QuestionInput = z.infer<typeof QuestionInputSchema>;

const AnswerWindowSchema = z
  .object({
    startDate: DateSchema,
    endDate: DateSchema,
    strength: z.enum(['strong', 'good', 'moderate']),
  })
  .meta({ id: 'AnswerWindow' });

const SuggestionSchema = z
  .object({ text: LocalizedTextSchema, topic: TopicSchema })
  .meta({ id: 'QuestionSuggestion' });
export type Suggestion = z.infer<typeof SuggestionSchema>;

const AnswerSchema = z
  .object({
    headline: LocalizedTextSchema.describe('The direct answer, which the paragraphs explain.'),
    paragraphs: z.array(CitedParagraphSchema).min(1),
    windows: z.array(AnswerWindowSchema),
    followUps: z.array(SuggestionSchema),
  })
  .meta({ id: 'Answer' });
export type Answer = z.infer<typeof AnswerSchema>;

const QuestionSchema = z
  .object({
    id: z.uuid(),
    personId: z.uuid(),
    mode: ModeSchema,
    text: z.string(),
    topic: TopicSchema,
    moment: z.union([PrashnaMomentSchema, z.null()]),
    answer: AnswerSchema,
    birthDetailsVersion: z.int().describe("The person's version when the question was asked."),
    askedAt: InstantSchema,
  })
  .meta({ id: 'Question' });

const UnchargedReplySchema = z
  .discriminatedUnion('outcome', [
    z.object({ outcome: z.literal('refused'), isSelfHarm: z.boolean() }),
    z.object({ outcome: z.literal('needsTopic'), topics: z.array(TopicSchema) }),
    z.object({ outcome: z.literal('needsPalmScan') }),
    z.object({ outcome: z.literal('adultsOnly') }),
    z.object({
      outcome: z.literal('notCovered'),
      subject: z.enum(['matchDosha', 'otherDosha', 'divisionalChart']),
    }),
  ])
  .describe('The question was neither stored nor charged.');
export type UnchargedReply = z.infer<typeof UnchargedReplySchema>;

export const ReplySchema = z
  .union([
    z.object({ outcome: z.literal('answered'), question: QuestionSchema }),
    UnchargedReplySchema,
  ])
  .meta({ id: 'QuestionReply' });

export const HistoryQuerySchema = z.object({
  personId: IdSchema,
  mode: ModeSchema,
  before: IdSchema.optional().describe('The `nextCursor` of the previous page.'),
});
export type HistoryQuery = z.infer<typeof HistoryQuerySchema>;

export const HistoryPageSchema = z
  .object({ questions: z.array(QuestionSchema), nextCursor: z.uuid().nullable() })
  .meta({ id: 'QuestionPage' });
