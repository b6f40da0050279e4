import { z } from 'zod';

import { defineRoute } from '../src/http/define-route.js';

const RowCountSchema = z.int().min(0).max(10_000);

// Copy n repeats the caller's rows in rotation, dated n days earlier. $1 is the user, $2 the total.
const COPY_QUESTIONS = `
  WITH originals AS (
    SELECT *, row_number() OVER () - 1 AS row_index FROM questions WHERE user_id = $1)
  INSERT INTO questions (id, user_id, person_id, mode, text, topic, moment, answer,
    format_version, birth_details_version, asked_at)
  SELECT gen_random_uuid(), user_id, person_id, mode, text, topic, moment, answer,
    format_version, birth_details_version, asked_at - n * interval '1 day'
  FROM generate_series(1, $2 - (SELECT count(*) FROM originals)::integer) n
  JOIN originals ON row_index = n % (SELECT count(*) FROM originals)`;

// A reading without an end date is written only once for its birth details, so it is not copied.
const COPY_READINGS = `
  WITH originals AS (
    SELECT *, row_number() OVER () - 1 AS row_index FROM readings
    WHERE user_id = $1 AND period_end IS NOT NULL)
  INSERT INTO readings (id, user_id, kind, person_id, birth_details_version,
    period_start, period_end, headline, body, created_at)
  SELECT gen_random_uuid(), user_id, kind, person_id, birth_details_version,
    period_start - n, period_end - n, headline, body, created_at - n * interval '1 day'
  FROM generate_series($2 - (SELECT count(*) FROM readings WHERE user_id = $1)::integer, 1, -1) n
  JOIN originals ON row_index = n % (SELECT count(*) FROM originals)
  ORDER BY n DESC`;

export const devHistoryRoute = defineRoute({
  method: 'put',
  path: '/dev/history',
  operationId: 'extendDevHistory',
  summary: "Copy the caller's questions and readings into the past, up to the given totals",
  body: z.object({ questionCount: RowCountSchema, readingCount: RowCountSchema }),
  async handler({ user, body, dependencies: { sequelize } }) {
    await sequelize.query(COPY_QUESTIONS, { bind: [user.id, body.questionCount] });
    await sequelize.query(COPY_READINGS, { bind: [user.id, body.readingCount] });
  },
});
