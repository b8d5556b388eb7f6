export const PURCHASES_SQL = `
CREATE DOMAIN store_name AS text CHECK (VALUE IN ('appStore', 'googlePlay'));

ALTER TABLE subscriptions
  ADD COLUMN trial_ends_at timestamptz,
  ADD COLUMN store store_name,
  ADD COLUMN renews_at timestamptz;
UPDATE subscriptions SET trial_ends_at = expires_at;
ALTER TABLE subscriptions ALTER COLUMN trial_ends_at SET NOT NULL;

-- The primary key makes one purchase activate one account.
CREATE TABLE purchases (
  store store_name NOT NULL,
  id text COLLATE "C" NOT NULL,
  user_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  plan text NOT NULL CHECK (plan IN ('monthly', 'annual')),
  expires_at bigint NOT NULL,
  is_renewing boolean NOT NULL,
  replaced_id text COLLATE "C",
  next_refresh_at bigint,
  PRIMARY KEY (store, id)
);
CREATE INDEX ON purchases (user_id);
CREATE INDEX ON purchases (replaced_id);
CREATE INDEX ON purchases (next_refresh_at);
`;
