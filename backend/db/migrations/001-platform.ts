export const platformSchema = /* sql */ `
  CREATE EXTENSION IF NOT EXISTS btree_gist;

  CREATE TABLE installation (
    singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    mode text NOT NULL CHECK (mode IN ('demo', 'real')),
    secret text NOT NULL
  );

  CREATE TABLE rate_limits (
    key text PRIMARY KEY,
    used integer NOT NULL,
    resets_at timestamptz NOT NULL
  );

  CREATE TABLE job_turns (
    name text PRIMARY KEY,
    next_at timestamptz NOT NULL
  );

  CREATE TABLE partners (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    key_hash text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now(),
    revoked_at timestamptz
  );
`;
