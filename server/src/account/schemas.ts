import { z } from 'zod';

import { defineText, InstantSchema, LanguageSchema } from '../http/schemas.js';

export const UserSchema = z
  .object({
    id: z.uuid(),
    email: z.string().nullable(),
    provider: z.enum(['email', 'google', 'apple']),
    hasPassword: z.boolean(),
    language: LanguageSchema,
    homeCityId: z.string().nullable(),
    ageConfirmedAt: InstantSchema,
    createdAt: InstantSchema,
  })
  .meta({ id: 'User' });

export const UserUpdateSchema = z
  .object({ language: LanguageSchema.optional(), homeCityId: defineText(200).nullish() })
  .meta({ id: 'UserUpdate' });
