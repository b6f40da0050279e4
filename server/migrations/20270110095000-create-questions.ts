export const sql = `
  CREATE TABLE questions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    person_id uuid NOT NULL REFERENCES people ON DELETE CASCADE,
    mode text NOT NULL CHECK (mode IN ('chat', 'prashna')),
    text text NOT NULL,
    topic text NOT NULL,
    moment jsonb CHECK ((moment IS NOT NULL) = (mode = 'prashna')),
    answer jsonb NOT NULL,
    format_version integer NOT NULL,
    birth_details_version integer NOT NULL,
    asked_at timestamptz NOT NULL
  );
  CREATE INDEX ON questions (user_id);
  CREATE INDEX ON questions (person_id, mode, asked_at DESC, id DESC);
`;
