import { defineRoute } from '../http/define-route.js';
import { IdParamsSchema } from '../http/schemas.js';
import {
  HistoryPageSchema,
  HistoryQuerySchema,
  QuestionInputSchema,
  ReplySchema,
} from './schemas.js';
import { askQuestion, listQuestions } from './service.js';

export const questionRoutes = [
  defineRoute({
    method: 'get',
    path: '/questions',
    operationId: 'listQuestions',
    summary: "List one page of a person's answered questions, newest first",
    query: HistoryQuerySchema,
    response: HistoryPageSchema,
    errors: ['notFound'],
    handler: ({ user, query }) => listQuestions(user.id, query),
  }),

  defineRoute({
    method: 'put',
    path: '/questions/:id',
    operationId: 'askQuestion',
    summary: 'Ask under a client-generated id; a retry returns the stored answer without a charge',
    params: IdParamsSchema,
    body: QuestionInputSchema,
    response: ReplySchema,
    errors: ['planLimitReached', 'notFound', 'conflict'],
    handler: ({ user, params, body, dependencies }) =>
      askQuestion(user.id, params.id, body, dependencies),
  }),
];
