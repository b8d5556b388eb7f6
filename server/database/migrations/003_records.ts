import { RECORD_COLUMNS } from './recordColumns';

export const RECORDS_SQL = `
CREATE TABLE users (${RECORD_COLUMNS},
  name text NOT NULL,
  instruments text[] NOT NULL,
  area_name text NOT NULL,
  home_lat double precision,
  home_lng double precision,
  radius_km double precision NOT NULL CHECK (radius_km > 0),
  looking_for_work boolean NOT NULL,
  pay_handles jsonb NOT NULL,
  has_email_alerts boolean NOT NULL,
  CHECK (id = owner_id)
);
CREATE INDEX ON users (owner_id);
CREATE INDEX ON users (home_lat, home_lng);

CREATE TABLE contacts (${RECORD_COLUMNS},
  name text NOT NULL,
  phone text,
  email text,
  role text NOT NULL,
  pay_handles jsonb NOT NULL,
  linked_user_id record_id REFERENCES accounts ON DELETE SET NULL
);
CREATE INDEX ON contacts (owner_id);
CREATE INDEX ON contacts (email) WHERE email IS NOT NULL;
CREATE INDEX ON contacts (linked_user_id) WHERE linked_user_id IS NOT NULL;

CREATE TABLE venues (${RECORD_COLUMNS},
  name text NOT NULL,
  address text NOT NULL,
  lat double precision,
  lng double precision,
  contact_id record_id REFERENCES contacts ON DELETE SET NULL,
  notes text NOT NULL,
  round_trip_miles double precision CHECK (round_trip_miles > 0)
);
CREATE INDEX ON venues (owner_id);
CREATE INDEX ON venues (contact_id) WHERE contact_id IS NOT NULL;

CREATE TABLE songs (${RECORD_COLUMNS},
  title text NOT NULL,
  key text,
  bpm integer,
  length_sec integer
);
CREATE INDEX ON songs (owner_id);

CREATE TABLE shows (${RECORD_COLUMNS},
  title text NOT NULL,
  venue_id record_id REFERENCES venues ON DELETE SET NULL,
  date date NOT NULL,
  set_start time NOT NULL,
  set_end time,
  time_zone text NOT NULL,
  fee_cents cents,
  currency text NOT NULL CHECK (currency = 'USD'),
  status text NOT NULL CHECK (status IN ('draft', 'booked', 'completed', 'cancelled')),
  notes text NOT NULL,
  client_contact_id record_id REFERENCES contacts ON DELETE SET NULL,
  series_id record_id,
  owner_name text NOT NULL,
  venue_name text,
  venue_address text NOT NULL,
  client_name text,
  auto_completed_at bigint,
  fee_installments jsonb NOT NULL
);
CREATE INDEX ON shows (owner_id, date);
CREATE INDEX ON shows (venue_id) WHERE venue_id IS NOT NULL;
CREATE INDEX ON shows (client_contact_id) WHERE client_contact_id IS NOT NULL;
CREATE INDEX ON shows (date) WHERE status = 'booked' AND deleted_at IS NULL;

CREATE TABLE lineup_members (${RECORD_COLUMNS},
  show_id record_id NOT NULL REFERENCES shows ON DELETE CASCADE,
  user_id record_id REFERENCES accounts ON DELETE SET NULL,
  contact_id record_id REFERENCES contacts ON DELETE SET NULL,
  name text NOT NULL,
  instrument text NOT NULL,
  payment_role text NOT NULL CHECK (payment_role IN ('payer', 'paidByLeader', 'paidByVenue', 'unpaid')),
  agreed_pay_cents cents,
  status text NOT NULL CHECK (status IN ('invited', 'requested', 'confirmed', 'declined', 'removed')),
  pay_handles jsonb NOT NULL
);
CREATE INDEX ON lineup_members (owner_id);
CREATE INDEX ON lineup_members (show_id);
CREATE INDEX ON lineup_members (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON lineup_members (contact_id) WHERE contact_id IS NOT NULL;

CREATE TABLE itinerary_items (${RECORD_COLUMNS},
  show_id record_id NOT NULL REFERENCES shows ON DELETE CASCADE,
  label text NOT NULL,
  time time NOT NULL,
  "order" integer NOT NULL
);
CREATE INDEX ON itinerary_items (owner_id);
CREATE INDEX ON itinerary_items (show_id);

CREATE TABLE setlist_entries (${RECORD_COLUMNS},
  show_id record_id NOT NULL REFERENCES shows ON DELETE CASCADE,
  song_id record_id NOT NULL REFERENCES songs ON DELETE CASCADE,
  "order" integer NOT NULL,
  played boolean NOT NULL,
  title text NOT NULL,
  key text,
  bpm integer,
  length_sec integer
);
CREATE INDEX ON setlist_entries (owner_id);
CREATE INDEX ON setlist_entries (show_id);
CREATE INDEX ON setlist_entries (song_id);

CREATE TABLE invoices (${RECORD_COLUMNS},
  show_id record_id NOT NULL REFERENCES shows ON DELETE CASCADE,
  number text,
  lines jsonb NOT NULL,
  due_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'sent', 'paid')),
  paid_date date,
  show_fee_cents cents
);
CREATE INDEX ON invoices (owner_id);
CREATE INDEX ON invoices (show_id);

CREATE TABLE payouts (${RECORD_COLUMNS},
  show_id record_id NOT NULL REFERENCES shows ON DELETE CASCADE,
  payee_member_id record_id NOT NULL,
  amount_cents cents NOT NULL,
  method text CHECK (method IN ('cash', 'cashapp', 'paypal', 'other')),
  status text NOT NULL CHECK (status IN ('owed', 'pending', 'paid')),
  paid_at timestamptz,
  paid_date date,
  payer_id record_id REFERENCES accounts ON DELETE SET NULL,
  payer_member_id record_id,
  payer_name text NOT NULL,
  payee_user_id record_id REFERENCES accounts ON DELETE SET NULL,
  payee_name text NOT NULL,
  show_name text NOT NULL,
  show_date date NOT NULL,
  booked_income_cents bigint NOT NULL,
  booked_expense_cents bigint NOT NULL
);
CREATE INDEX ON payouts (owner_id);
CREATE INDEX ON payouts (show_id);
CREATE INDEX ON payouts (payer_id);
CREATE INDEX ON payouts (payee_user_id);

CREATE TABLE money_entries (${RECORD_COLUMNS},
  kind text NOT NULL CHECK (kind IN ('income', 'expense')),
  amount_cents cents NOT NULL,
  date date NOT NULL,
  category text NOT NULL,
  -- No foreign key: an entry stays linked to a show whose owner deleted their account.
  show_id record_id,
  venue_id record_id REFERENCES venues ON DELETE SET NULL,
  venue_name text,
  note text NOT NULL,
  auto_categorized boolean NOT NULL,
  is_awaiting_payment boolean NOT NULL,
  payee_name text,
  travel_type text,
  miles double precision,
  receipt_id record_id,
  import_id record_id,
  is_generated boolean NOT NULL
);
CREATE INDEX ON money_entries (owner_id);
CREATE INDEX ON money_entries (show_id) WHERE show_id IS NOT NULL;
CREATE INDEX ON money_entries (venue_id) WHERE venue_id IS NOT NULL;

CREATE TABLE availabilities (${RECORD_COLUMNS},
  date date NOT NULL,
  state text NOT NULL CHECK (state IN ('available', 'busy')),
  UNIQUE (owner_id, date)
);

CREATE TABLE notifications (${RECORD_COLUMNS},
  kind text NOT NULL,
  ref_id record_id NOT NULL,
  sender_id record_id,
  title text NOT NULL,
  body text NOT NULL,
  read boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (owner_id, ref_id);
CREATE INDEX ON notifications (sender_id) WHERE sender_id IS NOT NULL;
CREATE INDEX ON notifications (created_at) WHERE read AND deleted_at IS NULL;
`;
