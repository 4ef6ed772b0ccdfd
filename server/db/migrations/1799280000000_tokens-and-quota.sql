-- Up Migration
CREATE TABLE tokens (
  hash text PRIMARY KEY,
  member_id uuid NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON tokens (expires_at);

-- An owner is a member id, or 'all'.
CREATE TABLE backdrop_counts (
  day date,
  owner text,
  count integer NOT NULL,
  PRIMARY KEY (day, owner)
);

-- Down Migration
DROP TABLE backdrop_counts, tokens;
