import { z } from 'zod';

import { definePublicRoute } from './define-route.js';

export const healthRoute = definePublicRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that the server and its database answer',
  response: z.object({ status: z.literal('ok') }),
  errors: ['serviceUnavailable'],
  async handler({ dependencies }) {
    await dependencies.sequelize.authenticate();
    return { status: 'ok' as const };
  },
});
