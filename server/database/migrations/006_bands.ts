import { RECORD_COLUMNS } from './recordColumns';

const TERMS_COLUMNS = `
  instrument text NOT NULL,
  payment_role text NOT NULL CHECK (payment_role IN ('payer', 'paidByLeader', 'paidByVenue', 'unpaid')),
  agreed_pay_cents cents`;

export const BANDS_SQL = `
CREATE TABLE bands (${RECORD_COLUMNS},
  name text NOT NULL,
  owner_name text NOT NULL
);
CREATE INDEX ON bands (owner_id);

CREATE TABLE band_members (${RECORD_COLUMNS}, ${TERMS_COLUMNS},
  band_id record_id NOT NULL REFERENCES bands ON DELETE CASCADE,
  user_id record_id REFERENCES accounts ON DELETE CASCADE,
  contact_id record_id REFERENCES contacts ON DELETE CASCADE,
  name text NOT NULL,
  status text NOT NULL CHECK (status IN ('invited', 'accepted', 'declined')),
  CHECK (user_id IS NOT NULL OR contact_id IS NOT NULL)
);
CREATE INDEX ON band_members (owner_id);
CREATE INDEX ON band_members (band_id);
CREATE INDEX ON band_members (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON band_members (contact_id) WHERE contact_id IS NOT NULL;

CREATE TABLE join_requests (${RECORD_COLUMNS}, ${TERMS_COLUMNS},
  leader_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  leader_name text NOT NULL,
  player_name text NOT NULL,
  date date NOT NULL,
  venue_name text NOT NULL,
  status text NOT NULL CHECK (status IN ('requested', 'confirmed', 'declined')),
  show_id record_id REFERENCES shows ON DELETE SET NULL,
  CHECK (owner_id <> leader_id)
);
CREATE INDEX ON join_requests (owner_id);
CREATE INDEX ON join_requests (leader_id);
CREATE INDEX ON join_requests (show_id) WHERE show_id IS NOT NULL;
`;
