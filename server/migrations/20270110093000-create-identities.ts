export const sql = `
  CREATE TABLE identities (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    provider text NOT NULL CHECK (provider IN ('google', 'apple')),
    subject text NOT NULL,
    refresh_token text,
    UNIQUE (provider, subject)
  );
  CREATE INDEX ON identities (user_id);

  CREATE TABLE used_nonces (
    nonce_hash text PRIMARY KEY,
    expires_at timestamptz NOT NULL
  );
`;
