export const RECEIPTS_SQL = `
CREATE TABLE receipts (
  owner_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id record_id NOT NULL,
  image bytea NOT NULL,
  byte_count integer NOT NULL,
  last_referenced_at bigint NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON receipts (last_referenced_at);
CREATE INDEX ON money_entries (receipt_id) WHERE receipt_id IS NOT NULL;
`;
