export const sql = `
  CREATE TABLE entitlements (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    plan text NOT NULL CHECK (plan IN ('free', 'premium', 'premiumPlus', 'family')),
    store text CHECK (store IN ('apple', 'google')),
    will_renew boolean NOT NULL,
    period_start timestamptz,
    period_end timestamptz,
    questions_used integer NOT NULL,
    readings_used integer NOT NULL,
    compatibility_reports_used integer NOT NULL,
    free_questions_used integer NOT NULL,
    palm_scans_used integer NOT NULL
  );

  CREATE TABLE one_off_purchases (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL CHECK (type IN ('handStars', 'kundliMatch')),
    person_ids uuid[] NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'paid', 'failed', 'refunded')),
    account_token uuid NOT NULL UNIQUE,
    store text CHECK (store IN ('apple', 'google')),
    store_key text,
    order_id text,
    needs_acknowledgement boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (store, store_key)
  );
  CREATE INDEX ON one_off_purchases (user_id);
`;
