import { z } from 'zod';

import { CursorSchema, IdSchema, InstantSchema } from '../http/schemas.js';
import {
  completedPalmAnalysisSchema,
  handSideSchema,
  palmFailureCauseSchema,
  palmLineTypeSchema,
} from '../palm/analysis-schemas.js';
import { PalmReadingSchema } from './reading/palm-reading.js';

export const ScanStatusSchema = z.enum(['capturing', 'analyzing', 'done', 'failed']);
export type ScanStatus = z.infer<typeof ScanStatusSchema>;

export const ScanFailureCauseSchema = z
  .enum([...palmFailureCauseSchema.options, 'photoInvalid', 'interrupted'])
  .meta({ id: 'ScanFailureCause' });
export type ScanFailureCause = z.infer<typeof ScanFailureCauseSchema>;

export const ScanInputSchema = z
  .object({ personId: IdSchema, hand: handSideSchema, photoKept: z.boolean() })
  .meta({ id: 'ScanInput' });
export type ScanInput = z.infer<typeof ScanInputSchema>;

export const PalmAnalysisSchema = completedPalmAnalysisSchema
  .omit({ status: true, hand: true })
  .meta({ id: 'PalmAnalysis' });

const scanShape = { id: z.uuid(), ...ScanInputSchema.shape, createdAt: InstantSchema };

export const ScanSchema = z
  .object({
    ...scanShape,
    status: ScanStatusSchema,
    failureCause: z.union([ScanFailureCauseSchema, z.null()]),
    result: z
      .object({ analysis: PalmAnalysisSchema, reading: PalmReadingSchema })
      .nullable()
      .describe('Set when `status` is done.'),
  })
  .meta({ id: 'Scan' });

const ScanSummarySchema = z
  .object({ ...scanShape, foundLines: z.array(palmLineTypeSchema) })
  .meta({ id: 'ScanSummary' });

export const ScanListQuerySchema = z.object({
  group: z.enum(['all', 'keptPhotos']).default('all'),
  personId: IdSchema.optional(),
  cursor: CursorSchema,
});
export type ScanListQuery = z.infer<typeof ScanListQuerySchema>;

export const ScanPageSchema = z
  .object({ scans: z.array(ScanSummarySchema), nextCursor: z.int().nullable() })
  .meta({ id: 'ScanPage' });
