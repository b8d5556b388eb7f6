export const REPORTS_SQL = `
CREATE TABLE reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  reporter_id record_id REFERENCES accounts ON DELETE SET NULL,
  author_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  target_kind text NOT NULL CHECK (target_kind IN ('message', 'gearPost', 'gearReply', 'fillRequest', 'profile')),
  target_id record_id NOT NULL,
  reason text NOT NULL,
  text text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'closed', 'removed')),
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON reports (target_kind, target_id, reporter_id) WHERE status = 'open';
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (author_id);
`;
