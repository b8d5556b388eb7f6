import { RECORD_COLUMNS } from './recordColumns';

export const NETWORK_SQL = `
CREATE TABLE connections (${RECORD_COLUMNS},
  to_user_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
  from_user_id record_id NOT NULL CHECK (from_user_id = owner_id),
  created_at timestamptz NOT NULL,
  CHECK (owner_id <> to_user_id)
);
CREATE UNIQUE INDEX ON connections (least(owner_id, to_user_id), greatest(owner_id, to_user_id))
  WHERE deleted_at IS NULL;
CREATE INDEX ON connections (owner_id, to_user_id);
CREATE INDEX ON connections (to_user_id);

CREATE TABLE blocks (${RECORD_COLUMNS},
  blocked_user_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name text NOT NULL,
  CHECK (owner_id <> blocked_user_id)
);
CREATE INDEX ON blocks (owner_id, blocked_user_id);
CREATE INDEX ON blocks (blocked_user_id);
`;
