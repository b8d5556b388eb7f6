import { RECORD_COLUMNS } from './recordColumns';

export const CHATS_SQL = `
CREATE TABLE chats (
  id record_id PRIMARY KEY,
  show_id record_id UNIQUE REFERENCES shows ON DELETE CASCADE,
  band_id record_id UNIQUE REFERENCES bands ON DELETE CASCADE,
  last_sequence integer NOT NULL,
  CHECK (num_nonnulls(show_id, band_id) = 1)
);

CREATE TABLE chat_members (
  chat_id record_id NOT NULL REFERENCES chats ON DELETE CASCADE,
  user_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  joined_sequence integer NOT NULL,
  PRIMARY KEY (chat_id, user_id)
);
CREATE INDEX ON chat_members (user_id);

CREATE TABLE messages (
  id record_id PRIMARY KEY,
  chat_id record_id NOT NULL REFERENCES chats ON DELETE CASCADE,
  sequence integer NOT NULL,
  sender_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  client_id record_id NOT NULL,
  text text NOT NULL,
  sent_at timestamptz NOT NULL,
  UNIQUE (chat_id, sequence),
  UNIQUE (sender_id, client_id)
);

CREATE TABLE read_markers (${RECORD_COLUMNS},
  chat_id record_id NOT NULL,
  sequence integer NOT NULL,
  UNIQUE (owner_id, chat_id)
);
`;
