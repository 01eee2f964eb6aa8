-- Up Migration

-- What values count toward the account's limit, as byteSizeOf does in core.
CREATE FUNCTION value_bytes(property_values jsonb) RETURNS integer LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT coalesce(sum(
    CASE jsonb_typeof(value) WHEN 'string' THEN octet_length(value #>> '{}') WHEN 'number' THEN 8 END
  ), 0)::integer FROM jsonb_each(property_values)
$$;

DROP INDEX objects_owner_id_class_id_presence_idx;
ALTER TABLE objects
  ADD value_bytes integer NOT NULL DEFAULT 0,
  -- A device that holds the object as of previous_version is sent only last_patch, where that is kept.
  ADD previous_version bigint,
  ADD last_patch text;
UPDATE objects SET value_bytes = value_bytes(property_values) WHERE presence <> 'erased';
CREATE INDEX ON objects (owner_id, class_id, presence) INCLUDE (value_bytes);

-- The newest version among the tombstones that have been dropped.
ALTER TABLE users ADD forgotten_version bigint NOT NULL DEFAULT 0;
CREATE INDEX ON objects (owner_id, updated_at) WHERE presence = 'erased' AND feed_id IS NULL;

-- A push that arrives in several requests. Its parts wait here until the last has come.
CREATE TABLE transfers (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  received integer NOT NULL DEFAULT 0,
  byte_size bigint NOT NULL DEFAULT 0,
  -- Kept for a sender that did not get it.
  answer json,
  touched_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, id)
);

CREATE TABLE transfer_parts (
  owner_id uuid NOT NULL,
  transfer_id text NOT NULL,
  position integer NOT NULL,
  batches json NOT NULL,
  PRIMARY KEY (owner_id, transfer_id, position),
  FOREIGN KEY (owner_id, transfer_id) REFERENCES transfers ON DELETE CASCADE
);
