import { z } from 'zod';

import { IdSchema, InstantSchema } from '../http/schemas.js';
import {
  completedPalmAnalysisSchema,
  handSideSchema,
  palmFailureCauseSchema,
} from '../palm/analysis-schemas.js';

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

export const ScanSchema = z
  .object({
    id: z.uuid(),
    ...ScanInputSchema.shape,
    status: ScanStatusSchema,
    failureCause: z.union([ScanFailureCauseSchema, z.null()]),
    analysis: z.union([PalmAnalysisSchema, z.null()]).describe('Set when `status` is done.'),
    createdAt: InstantSchema,
  })
  .meta({ id: 'Scan' });
