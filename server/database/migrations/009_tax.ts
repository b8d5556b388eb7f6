import { RECORD_COLUMNS } from './recordColumns';

export const TAX_SQL = `
CREATE TABLE tax_settings (${RECORD_COLUMNS},
  se_rate double precision NOT NULL CHECK (se_rate BETWEEN 0 AND 1),
  se_base double precision NOT NULL CHECK (se_base BETWEEN 0 AND 1),
  income_tax_rate double precision NOT NULL CHECK (income_tax_rate BETWEEN 0 AND 1),
  w2_wages_cents_by_year jsonb NOT NULL,
  UNIQUE (owner_id)
);

CREATE TABLE tax_payments (${RECORD_COLUMNS},
  tax_year integer NOT NULL,
  date date NOT NULL,
  amount_cents cents NOT NULL,
  note text NOT NULL
);
CREATE INDEX ON tax_payments (owner_id);
`;
