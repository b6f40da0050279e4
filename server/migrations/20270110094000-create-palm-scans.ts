export const sql = `
  CREATE TABLE palm_scans (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    person_id uuid NOT NULL REFERENCES people ON DELETE CASCADE,
    hand text NOT NULL CHECK (hand IN ('left', 'right')),
    status text NOT NULL CHECK (status IN ('capturing', 'analyzing', 'done', 'failed')),
    failure_cause text CHECK ((failure_cause IS NOT NULL) = (status = 'failed')),
    photo_kept boolean NOT NULL,
    photo_key text,
    analysis jsonb CHECK ((analysis IS NOT NULL) = (status = 'done')),
    analysis_version integer NOT NULL,
    created_at timestamptz NOT NULL,
    status_changed_at timestamptz NOT NULL
  );
  CREATE INDEX ON palm_scans (user_id);
  CREATE INDEX ON palm_scans (person_id, created_at);
  CREATE INDEX ON palm_scans (status_changed_at) WHERE status <> 'done';
`;
