export const accountSchema = /* sql */ `
  CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    auth_uid uuid NOT NULL DEFAULT gen_random_uuid(),
    display_name text NOT NULL DEFAULT '',
    email text UNIQUE,
    phone text UNIQUE,
    language text NOT NULL DEFAULT 'en',
    currency text NOT NULL DEFAULT 'MYR',
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz
  );

  CREATE TABLE sessions (
    token_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_id);

  CREATE TABLE sign_in_codes (
    address text PRIMARY KEY,
    code_hash text,
    expires_at timestamptz NOT NULL,
    wrong_tries integer NOT NULL DEFAULT 0,
    tries_reset_at timestamptz NOT NULL DEFAULT now()
  );

  CREATE TABLE demo_inbox (
    address text PRIMARY KEY,
    code text NOT NULL
  );

  CREATE TABLE saved_passengers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    full_name text NOT NULL,
    id_number text NOT NULL,
    nationality text NOT NULL,
    type text NOT NULL DEFAULT 'adult',
    passport_expiry date,
    licence_no text,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (user_id, nationality, id_number)
  );

  CREATE TABLE feedback (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid REFERENCES users,
    text text NOT NULL,
    app_version text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    reply text,
    replied_at timestamptz
  );
  CREATE INDEX ON feedback (created_at);
  CREATE INDEX ON feedback (user_id);
`;
