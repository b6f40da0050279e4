export const sql = `
  CREATE TABLE people (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    gender text NOT NULL CHECK (gender IN ('female', 'male', 'other')),
    birth_date date NOT NULL,
    birth_time text CHECK (birth_time ~ '^[0-2][0-9]:[0-5][0-9]$'),
    place_name text NOT NULL,
    hindi_place_name text,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    utc_offset_minutes integer NOT NULL,
    tz_name text NOT NULL,
    chart_style text NOT NULL CHECK (chart_style IN ('north', 'south')),
    is_self boolean NOT NULL,
    birth_details_version integer NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON people (user_id);
  CREATE UNIQUE INDEX people_one_self_per_user ON people (user_id) WHERE is_self;
`;
