import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { ForeignKeyConstraintError, UniqueConstraintError } from 'sequelize';

import { isTransientDatabaseError } from '../database/connection.js';
import { ApiError } from './errors.js';

/** Express and its body parsers report a client's fault as an error with a 4xx `status`. */
function convertFrameworkError(error: unknown): ApiError | undefined {
  if (!(error instanceof Error && 'status' in error)) return undefined;
  switch (error.status) {
    case 400:
      return new ApiError('invalidRequest', 'The URL or the body is malformed.');
    case 413: {
      const limit = 'limit' in error ? `${String(error.limit)} bytes` : 'the limit';
      return new ApiError('payloadTooLarge', `The body is larger than ${limit}.`);
    }
    case 415:
      return new ApiError('unsupportedMediaType', 'The charset or encoding is not supported.');
    default:
      return undefined;
  }
}

function convertError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isTransientDatabaseError(error)) {
    return new ApiError('serviceUnavailable', 'The database is unavailable.', {
      retryAfterSeconds: 5,
    });
  }
  // A concurrent request deleted the parent record, or took the same id.
  if (error instanceof ForeignKeyConstraintError) {
    return new ApiError('notFound', 'A referenced record does not exist.');
  }
  if (error instanceof UniqueConstraintError) {
    return new ApiError('conflict', 'A record with this identifier already exists.');
  }
  return convertFrameworkError(error) ?? new ApiError('internalError', 'Internal server error.');
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new ApiError('notFound', 'No route matches this method and path.');
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, details } = convertError(error);
    if (status >= 500) logger.error({ error }, 'Request failed');

    // A streamed reply has begun, so only a broken connection can tell the client that it failed.
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    response.status(status).json({ error: { code, message, ...details } });
  };
}
