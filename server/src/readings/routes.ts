import { defineRoute } from '../http/define-route.js';
import { IdParamsSchema } from '../http/schemas.js';
import { getOwnedReading, listReadings } from './queries.js';
import { ReadingListQuerySchema, ReadingPageSchema, ReadingSchema } from './schemas.js';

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
];
