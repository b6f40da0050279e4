import { z } from 'zod';

/** Lower-cased, as PostgreSQL returns it, so that ids compare equal as strings. */
export const IdSchema = z.uuid().toLowerCase();

export const IdParamsSchema = z.object({ id: IdSchema });

export const LanguageSchema = z.enum(['en', 'hi']).meta({ id: 'Language' });
export type Language = z.infer<typeof LanguageSchema>;

/** Takes a Date from a handler and sends it as ISO 8601 text. */
export const InstantSchema = z.date();

export const CursorSchema = z.coerce
  .number()
  .int()
  .positive()
  .optional()
  .describe('`nextCursor` of the last page.');

/** Single-line text as people type it: composed, trimmed and with single spaces. */
export function defineText(maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.normalize().replaceAll(/\s+/g, ' ').trim())
    .min(1)
    .max(maxLength);
}
