import { accountRoutes } from './account/routes.js';
import { emailRoutes } from './auth/email-routes.js';
import { entitlementRoutes } from './entitlements/routes.js';
import type { Route } from './http/define-route.js';
import { healthRoute } from './http/health-route.js';
import { peopleRoutes } from './people/routes.js';

export const ROUTES: readonly Route[] = [
  healthRoute,
  ...emailRoutes,
  ...accountRoutes,
  ...peopleRoutes,
  ...entitlementRoutes,
];
