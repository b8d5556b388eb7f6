export const GEAR_SQL = `
CREATE TABLE gear_posts (
  id record_id PRIMARY KEY,
  author_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  item text NOT NULL,
  needed_by timestamptz NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  area_name text NOT NULL,
  is_resolved boolean NOT NULL,
  notified_count integer NOT NULL
);
CREATE INDEX ON gear_posts (author_id);
CREATE INDEX ON gear_posts (lat, lng);
CREATE INDEX ON gear_posts (needed_by);

CREATE TABLE gear_replies (
  id record_id PRIMARY KEY,
  post_id record_id NOT NULL REFERENCES gear_posts ON DELETE CASCADE,
  author_id record_id NOT NULL REFERENCES accounts ON DELETE CASCADE,
  text text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON gear_replies (post_id);
CREATE INDEX ON gear_replies (author_id);

-- Deleting a post deletes the notifications that quote it.
CREATE INDEX ON notifications (ref_id);
`;
