import { accountRoutes } from './account/routes.js';
import { emailRoutes } from './auth/email-routes.js';
import { passwordRoutes } from './auth/password-routes.js';
import { providerRoutes } from './auth/provider-routes.js';
import { billingRoutes } from './billing/routes.js';
import { entitlementRoutes } from './entitlements/routes.js';
import type { Route } from './http/define-route.js';
import { healthRoute } from './http/health-route.js';
import { notificationRoutes } from './notifications/routes.js';
import { peopleRoutes } from './people/routes.js';
import { questionRoutes } from './questions/routes.js';
import { readingRoutes } from './readings/routes.js';
import { handAndStarsRoutes } from './scans/hand-and-stars/routes.js';
import { scanRoutes } from './scans/routes.js';

export const ROUTES: readonly Route[] = [
  healthRoute,
  ...emailRoutes,
  ...passwordRoutes,
  ...providerRoutes,
  ...accountRoutes,
  ...notificationRoutes,
  ...billingRoutes,
  ...peopleRoutes,
  ...scanRoutes,
  ...questionRoutes,
  ...handAndStarsRoutes,
  ...readingRoutes,
  ...entitlementRoutes,
];
