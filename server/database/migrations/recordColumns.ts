/** The columns of every table of editable records. Migrations include this text, so never edit it. */
export const RECORD_COLUMNS = `
  id record_id PRIMARY KEY,
  owner_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  updated_at bigint NOT NULL,
  field_updated_at json NOT NULL,
  deleted_at bigint`;
