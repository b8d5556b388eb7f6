export const ACCOUNTS_SQL = `
CREATE DOMAIN record_id AS text COLLATE "C";
CREATE DOMAIN cents AS bigint CHECK (VALUE > 0);

CREATE TABLE accounts (
  id record_id PRIMARY KEY,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  password_hash text NOT NULL,
  is_email_verified boolean NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text COLLATE "C" PRIMARY KEY,
  user_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- Lets a deleted account's other devices learn of the deletion. It identifies no user.
CREATE TABLE deleted_account_sessions (
  token_hash text COLLATE "C" PRIMARY KEY
);

CREATE TABLE subscriptions (
  user_id record_id PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN ('trial', 'active', 'expired')),
  plan text CHECK (plan IN ('monthly', 'annual')),
  expires_at timestamptz NOT NULL
);

-- The layout that rate-limiter-flexible requires. Counters need not survive a crash.
CREATE UNLOGGED TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
`;
