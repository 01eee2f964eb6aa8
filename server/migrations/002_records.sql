-- Up Migration

CREATE TYPE presence AS ENUM ('live', 'deleted', 'erased');

-- The columns that every synced record has, copied into the tables below.
CREATE TEMPORARY TABLE synced_record (
  owner_id uuid NOT NULL,
  id text COLLATE "C" NOT NULL,
  version bigint NOT NULL,
  presence presence NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  change_id text NOT NULL,
  checksum_share integer NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON synced_record (owner_id, version, id) INCLUDE (checksum_share);

CREATE TABLE classes (
  LIKE synced_record INCLUDING ALL,
  name text NOT NULL,
  icon text NOT NULL,
  color text NOT NULL,
  import_plans jsonb NOT NULL,
  FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE properties (
  LIKE synced_record INCLUDING ALL,
  class_id text COLLATE "C" NOT NULL,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('integer', 'double', 'string', 'date', 'text', 'picture', 'movie')),
  position integer NOT NULL,
  retypes jsonb NOT NULL,
  FOREIGN KEY (owner_id, class_id) REFERENCES classes ON DELETE CASCADE
);
CREATE INDEX ON properties (owner_id, class_id);

CREATE TABLE views (
  LIKE synced_record INCLUDING ALL,
  class_id text COLLATE "C" NOT NULL,
  position smallint NOT NULL CHECK (position BETWEEN 0 AND 2),
  name text NOT NULL,
  slots jsonb NOT NULL,
  display_mode text NOT NULL,
  chart_kind text NOT NULL,
  sector_mode text NOT NULL,
  sector_slot smallint,
  plots_extra_slots boolean NOT NULL,
  rulers jsonb NOT NULL,
  UNIQUE (owner_id, class_id, position),
  FOREIGN KEY (owner_id, class_id) REFERENCES classes ON DELETE CASCADE
);

CREATE TABLE feeds (
  LIKE synced_record INCLUDING ALL,
  class_id text COLLATE "C" NOT NULL,
  url text NOT NULL,
  interval_sec integer NOT NULL,
  format text NOT NULL,
  mode text NOT NULL,
  state text NOT NULL,
  last_run_at timestamptz,
  last_message text NOT NULL,
  options jsonb NOT NULL,
  UNIQUE (owner_id, class_id),
  FOREIGN KEY (owner_id, class_id) REFERENCES classes ON DELETE CASCADE
);

CREATE TABLE objects (
  LIKE synced_record INCLUDING ALL,
  class_id text COLLATE "C" NOT NULL,
  feed_id text,
  property_values jsonb NOT NULL,
  written_as jsonb NOT NULL,
  -- Of property_values before compression, so that a pull can size its pages without reading them.
  byte_size integer NOT NULL,
  FOREIGN KEY (owner_id, class_id) REFERENCES classes ON DELETE CASCADE
);
CREATE INDEX ON objects (owner_id, class_id, presence);
CREATE INDEX ON objects (owner_id, updated_at) WHERE presence = 'deleted';
CREATE INDEX ON objects (updated_at) WHERE presence = 'erased' AND feed_id IS NOT NULL;

-- Large objects are stored a third faster with lz4, which nearly every build of PostgreSQL has.
DO $$ BEGIN
  ALTER TABLE objects ALTER property_values SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN NULL;
END $$;

DROP TABLE synced_record;
