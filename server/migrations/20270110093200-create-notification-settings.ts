export const sql = `
  CREATE TABLE notification_preferences (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    daily_tip boolean NOT NULL,
    retrograde boolean NOT NULL,
    full_moon boolean NOT NULL,
    local_hour integer NOT NULL CHECK (local_hour BETWEEN 0 AND 23)
  );

  CREATE TABLE device_tokens (
    session_token_hash text PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token text NOT NULL,
    platform text NOT NULL CHECK (platform IN ('ios', 'android'))
  );
  CREATE INDEX ON device_tokens (user_id);
`;
