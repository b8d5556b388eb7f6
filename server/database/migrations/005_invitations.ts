export const INVITATIONS_SQL = `
CREATE TABLE email_codes (
  user_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  purpose text NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

CREATE TABLE invitations (
  code_hash text COLLATE "C" PRIMARY KEY,
  member_id record_id NOT NULL REFERENCES lineup_members ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON invitations (member_id);
CREATE INDEX ON invitations (expires_at);
`;
