export const sql = `
  CREATE TABLE combined_readings (
    palm_scan_id uuid PRIMARY KEY REFERENCES palm_scans ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    person_id uuid NOT NULL REFERENCES people ON DELETE CASCADE,
    birth_details_version integer NOT NULL,
    rows jsonb NOT NULL,
    rows_version integer NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON combined_readings (user_id);
  CREATE INDEX ON combined_readings (person_id);
`;
