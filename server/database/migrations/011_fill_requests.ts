export const FILL_REQUESTS_SQL = `
CREATE TABLE fill_requests (
  id record_id PRIMARY KEY,
  sender_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  show_id record_id NOT NULL REFERENCES shows ON DELETE CASCADE,
  instrument text NOT NULL,
  pay_cents cents NOT NULL,
  message text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'filled', 'cancelled', 'expired')),
  -- These are copied from the show for as long as the request is open.
  sender_name text NOT NULL,
  venue_name text,
  date date NOT NULL,
  set_start time NOT NULL,
  set_end time,
  time_zone text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON fill_requests (sender_id);
CREATE INDEX ON fill_requests (show_id);
CREATE INDEX ON fill_requests (expires_at);
CREATE INDEX ON fill_requests (expires_at) WHERE status = 'open';

CREATE TABLE fill_recipients (
  request_id record_id NOT NULL REFERENCES fill_requests ON DELETE CASCADE,
  user_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  answer text CHECK (answer IN ('accept', 'decline')),
  answered_at timestamptz,
  PRIMARY KEY (request_id, user_id),
  CHECK ((answer IS NULL) = (answered_at IS NULL))
);
CREATE INDEX ON fill_recipients (user_id);
CREATE UNIQUE INDEX ON fill_recipients (request_id) WHERE answer = 'accept';
`;
