import { z } from 'zod';

import { defineRoute } from '../../http/define-route.js';
import { IdParamsSchema } from '../../http/schemas.js';
import type { CombinedReading } from './model.js';
import { CombinedReadingInputSchema, CombinedReadingSchema } from './schemas.js';
import { findCombinedReading, saveCombinedReading } from './service.js';
import { summarizeVerdicts } from './verdict.js';

function serializeCombinedReading(reading: CombinedReading) {
  return { ...reading.get(), verdict: summarizeVerdicts(reading.rows) };
}

export const handAndStarsRoutes = [
  defineRoute({
    method: 'get',
    path: '/scans/:id/hand-and-stars',
    operationId: 'getHandAndStars',
    summary: "Get a scan's saved Hand and Stars report, or null",
    params: IdParamsSchema,
    response: z.object({ report: z.union([CombinedReadingSchema, z.null()]) }),
    errors: ['notFound'],
    async handler({ user, params }) {
      const reading = await findCombinedReading(user.id, params.id);
      return { report: reading && serializeCombinedReading(reading) };
    },
  }),

  defineRoute({
    method: 'put',
    path: '/scans/:id/hand-and-stars',
    operationId: 'saveHandAndStars',
    summary: "Compare a scan's mounts with the person's chart, and save the report",
    params: IdParamsSchema,
    body: CombinedReadingInputSchema,
    response: CombinedReadingSchema,
    errors: ['notFound', 'conflict', 'planLimitReached'],
    handler: async ({ user, params, body, dependencies }) =>
      serializeCombinedReading(await saveCombinedReading(user.id, params.id, body, dependencies)),
  }),
];
