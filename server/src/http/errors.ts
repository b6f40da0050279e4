import { z } from 'zod';

import { FeatureSchema } from '../entitlements/plans.js';

/** The HTTP status of every error code. 401 means only that the session is missing or has ended. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  unauthenticated: 401,
  planLimitReached: 402,
  notFound: 404,
  conflict: 409,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,

  codeIncorrect: 422,
  codeExpired: 422,
  codeLocked: 422,
  mailUnavailable: 503,
  credentialsIncorrect: 422,
  identityTokenInvalid: 422,
  emailCodeRequired: 409,
  providerUnavailable: 503,

  selfUnderage: 422,
  selfRequired: 409,
  selfAlreadyExists: 409,
  personUnderage: 422,
  dateIncorrect: 422,
  photoInvalid: 422,

  receiptInvalid: 422,
  receiptOwnedByAnotherAccount: 409,
  alreadyPurchased: 409,
  storeUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

const ErrorDetailsSchema = z.object({
  retryAfterSeconds: z.int().optional(),
  fields: z
    .record(z.string(), z.string())
    .optional()
    .describe('With invalidRequest: the violated rule of each field, by dotted path.'),
  attemptsLeft: z.int().optional().describe('With codeIncorrect.'),
  feature: FeatureSchema.optional(),
  email: z.string().optional().describe('With emailCodeRequired: the address to confirm.'),
});

export const ErrorSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' }),
      message: z.string().describe('For developers. The app translates `code`.'),
      ...ErrorDetailsSchema.shape,
    }),
  })
  .meta({ id: 'Error' });

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: z.infer<typeof ErrorDetailsSchema> = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }
}
