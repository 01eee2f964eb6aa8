-- Up Migration

CREATE TABLE media_assets (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text COLLATE "C" NOT NULL,
  version bigint NOT NULL,
  kind text NOT NULL CHECK (kind IN ('picture', 'movie')),
  source_url text,
  byte_size integer NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'stored', 'failed')),
  failure text,
  PRIMARY KEY (owner_id, key)
);
CREATE INDEX ON media_assets (owner_id, version);
