export const sql = `
  CREATE TABLE subscriptions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    store text NOT NULL CHECK (store IN ('apple', 'google')),
    store_key text NOT NULL,
    order_id text,
    plan text NOT NULL CHECK (plan IN ('premium', 'premiumPlus', 'family')),
    status text NOT NULL
      CHECK (status IN ('paid', 'pending', 'failed', 'expired', 'refunded', 'replaced')),
    will_renew boolean NOT NULL,
    period_start timestamptz NOT NULL,
    period_end timestamptz,
    next_check_at timestamptz,
    UNIQUE (store, store_key)
  );
  CREATE INDEX ON subscriptions (user_id);
  CREATE INDEX ON subscriptions (next_check_at);
`;
