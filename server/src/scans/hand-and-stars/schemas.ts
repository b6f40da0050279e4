import { z } from 'zod';

import { InstantSchema } from '../../http/schemas.js';
import { mountPlanetSchema } from '../../palm/analysis-schemas.js';
import { ChartSnapshotSchema } from '../../readings/snapshot-schemas.js';
import { CitedParagraphSchema, LocalizedTextSchema } from '../../readings/source-schemas.js';
import { StrengthLevelSchema } from '../reading/strength.js';

const VerdictSchema = z.enum(['agree', 'partial', 'differ']).meta({ id: 'Verdict' });
export type Verdict = z.infer<typeof VerdictSchema>;

const SideSchema = z.object({ level: StrengthLevelSchema, evidence: LocalizedTextSchema });

const CombinedRowSchema = z
  .object({
    planet: mountPlanetSchema.describe('Names both the mount and its planet.'),
    verdict: VerdictSchema,
    confidence: z.int().min(0).max(100),
    hand: SideSchema,
    chart: SideSchema,
    basis: CitedParagraphSchema,
  })
  .meta({ id: 'CombinedRow' });
export type CombinedRow = z.infer<typeof CombinedRowSchema>;

export const CombinedReadingSchema = z
  .object({
    palmScanId: z.uuid(),
    personId: z.uuid(),
    birthDetailsVersion: z.int(),
    verdict: VerdictSchema.describe('Of all rows together.'),
    rows: z.array(CombinedRowSchema),
    createdAt: InstantSchema,
  })
  .meta({ id: 'CombinedReading' });

export const CombinedReadingInputSchema = z.object({
  snapshot: ChartSnapshotSchema,
  birthDetailsVersion: z.int().min(1).describe('Of the person that `snapshot` was built from.'),
});
export type CombinedReadingInput = z.infer<typeof CombinedReadingInputSchema>;
