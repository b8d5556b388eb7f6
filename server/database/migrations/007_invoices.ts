import { RECORD_COLUMNS } from './recordColumns';

export const INVOICES_SQL = `
ALTER TABLE invoices
  ADD COLUMN bill_to_name text NOT NULL DEFAULT '',
  ADD COLUMN bill_to_details text NOT NULL DEFAULT '',
  ADD COLUMN note text NOT NULL DEFAULT '',
  ADD COLUMN issue_date date;

CREATE TABLE invoice_settings (${RECORD_COLUMNS},
  start_number integer NOT NULL CHECK (start_number > 0),
  business_name text NOT NULL,
  business_address text NOT NULL,
  payment_instructions text NOT NULL
);
CREATE INDEX ON invoice_settings (owner_id);

-- invoice_id has no foreign key: a number is reserved before its invoice syncs, and outlives it.
CREATE TABLE invoice_numbers (
  owner_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  number text NOT NULL,
  sequence bigint NOT NULL,
  invoice_id record_id NOT NULL,
  PRIMARY KEY (owner_id, number)
);
`;
