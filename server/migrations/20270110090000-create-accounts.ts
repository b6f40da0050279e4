export const sql = `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text UNIQUE,
    provider text NOT NULL CHECK (provider IN ('email', 'google', 'apple')),
    password_hash text,
    language text NOT NULL CHECK (language IN ('en', 'hi')),
    home_city_id text,
    age_confirmed_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE sessions (
    token_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_id);

  CREATE TABLE email_codes (
    email_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  -- The layout that rate-limiter-flexible requires.
  CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );
`;
