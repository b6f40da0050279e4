export const sql = `
  -- No foreign key: a lease outlives its account, to keep the photos until the export ends.
  CREATE TABLE export_leases (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL,
    expires_at timestamptz NOT NULL
  );
`;
