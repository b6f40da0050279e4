import { defineRoute } from '../http/define-route.js';
import { EntitlementSchema } from './schemas.js';
import { summarizeEntitlement } from './service.js';

export const entitlementRoutes = [
  defineRoute({
    method: 'get',
    path: '/entitlement',
    operationId: 'getEntitlement',
    summary: 'Get the plan, its usage and limits, one-off unlocks and the plan table',
    response: EntitlementSchema,
    handler: ({ user, dependencies }) => summarizeEntitlement(user.id, dependencies),
  }),
];
