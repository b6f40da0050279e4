import { defineRoute } from '../http/define-route.js';
import { IdParamsSchema } from '../http/schemas.js';
import { getOwnedReading, listReadings } from './queries.js';
import {
  ReadingInputSchema,
  ReadingListQuerySchema,
  ReadingPageSchema,
  ReadingSchema,
} from './schemas.js';
import { saveReading } from './service.js';

export const readingRoutes = [
  defineRoute({
    method: 'get',
    path: '/readings',
    operationId: 'listReadings',
    summary: 'List one page of saved readings, newest first',
    query: ReadingListQuerySchema,
    response: ReadingPageSchema,
    handler: ({ user, query }) => listReadings(user.id, query),
  }),

  defineRoute({
    method: 'get',
    path: '/readings/:id',
    operationId: 'getReading',
    summary: 'Get a saved reading in both languages',
    params: IdParamsSchema,
    response: ReadingSchema,
    errors: ['notFound'],
    handler: ({ user, params }) => getOwnedReading(user.id, params.id),
  }),

  defineRoute({
    method: 'put',
    path: '/readings/:id',
    operationId: 'saveReading',
    summary: 'Write a reading under a client-generated id, or return the one that is still current',
    params: IdParamsSchema,
    body: ReadingInputSchema,
    response: ReadingSchema,
    errors: ['notFound', 'planLimitReached', 'personUnderage', 'dateIncorrect', 'conflict'],
    handler: ({ user, params, body, dependencies }) =>
      saveReading(user.id, params.id, body, dependencies),
  }),
];
