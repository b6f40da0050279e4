import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.js';
import { createRouter } from './http/define-route.js';
import { createErrorHandler, rejectUnknownRoute } from './http/error-handler.js';
import { createRequestLogger } from './http/request-logger.js';
import { ROUTES } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.disable('etag');

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(createRouter(ROUTES, dependencies));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
