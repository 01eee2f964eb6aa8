-- Up Migration

CREATE TABLE media_assets (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text COLLATE "C" NOT NULL,
  version bigint NOT NULL,
  kind text NOT NULL CHECK (kind IN ('picture', 'movie')),
  source_url text,
  byte_size integer NOT NULL DEFAULT 0,
  content_type text,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'stored', 'failed')),
  failure text,
  -- When it was found that nothing refers to the asset.
  unused_since timestamptz,

  -- Downloads run in this order, as far as their hosts allow.
  position bigint GENERATED ALWAYS AS IDENTITY,
  host text,
  has_job boolean NOT NULL DEFAULT false,
  attempts smallint NOT NULL DEFAULT 0,
  PRIMARY KEY (owner_id, key)
);
CREATE INDEX ON media_assets (owner_id, version);
CREATE INDEX ON media_assets (owner_id, position) WHERE status = 'pending';
CREATE INDEX ON media_assets (owner_id) WHERE has_job;
CREATE INDEX ON media_assets (owner_id, unused_since) WHERE unused_since IS NOT NULL;

-- Paces the requests of all accounts and processes to one host.
CREATE TABLE media_hosts (
  host text PRIMARY KEY,
  booked_until timestamptz NOT NULL
);

-- The version at which an account's references were last looked through.
CREATE TABLE media_sweeps (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  version bigint NOT NULL
);
