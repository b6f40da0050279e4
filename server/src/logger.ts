import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { BaseError } from 'sequelize';

interface SerializedError {
  type: string;
  code?: string;
  message?: string;
  stack?: string[];
  cause?: SerializedError;
}

/** The SQLSTATE, SMTP or system code of an error, including one that Sequelize has wrapped. */
export function getErrorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  if ('parent' in error) return getErrorCode(error.parent);
  return 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}

/** Database and SMTP errors quote bound values and addresses, so only their code is kept. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };

  const code = getErrorCode(error);
  const mayQuoteInput = code !== undefined || error instanceof BaseError;
  return {
    type: error.name,
    code,
    message: mayQuoteInput ? undefined : error.message,
    stack: error.stack?.match(/(?<=^ {4}at ).+$/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log failures as `logger.error({ error }, 'message')`, so that they are serialized safely. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError, err: serializeError } }, destination);
}
