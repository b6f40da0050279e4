import { z } from 'zod';

import { defineText } from '../http/schemas.js';
import { getLatestCurrentDate } from './age.js';

const EARLIEST_BIRTH_DATE = '1900-01-01';
const MAX_UTC_OFFSET_MINUTES = 15 * 60;

export const PersonInputSchema = z
  .object({
    name: defineText(80),
    gender: z.enum(['female', 'male', 'other']).meta({ id: 'Gender' }),
    birthDate: z.iso
      .date()
      .refine(
        (date) => date >= EARLIEST_BIRTH_DATE && date <= getLatestCurrentDate(),
        `Must be between ${EARLIEST_BIRTH_DATE} and today`,
      ),
    birthTime: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
      .meta({ description: 'Local time as HH:mm; null when unknown.', example: '06:30' })
      .nullable(),
    placeName: defineText(200),
    hindiPlaceName: defineText(200).nullish(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
    // Only the form is checked: the app's time zone database may be newer than the server's.
    tzName: z
      .string()
      .regex(/^[\w+/-]{1,64}$/)
      .meta({ example: 'Asia/Kolkata' }),
    chartStyle: z.enum(['north', 'south']).meta({ id: 'ChartStyle' }),
    isSelf: z.boolean().describe("True for the account's first person, and for no other."),
  })
  .meta({ id: 'PersonInput' });
export type PersonInput = z.infer<typeof PersonInputSchema>;

export const PersonSchema = z
  .object({
    id: z.uuid(),
    ...PersonInputSchema.shape,
    name: z.string(),
    birthDate: z.iso.date(),
    placeName: z.string(),
    hindiPlaceName: z.string().nullable(),
    timeKnown: z.boolean(),
    birthDetailsVersion: z
      .int()
      .describe('Starts at 1 and rises when the birth date, time, place or gender changes.'),
  })
  .meta({ id: 'Person' });
