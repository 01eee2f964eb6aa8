-- Up Migration

ALTER TABLE properties
  -- When its type last changed, or a change of type was undone.
  ADD retyped_at timestamptz,
  -- Up to this version, its objects hold their values in the current type.
  ADD converted_version bigint NOT NULL DEFAULT 0;
UPDATE properties SET retyped_at = updated_at WHERE retypes <> '[]';
CREATE INDEX ON properties (retyped_at) WHERE retyped_at IS NOT NULL;

CREATE FUNCTION note_retype() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.retypes <> coalesce(OLD.retypes, '[]') THEN
    NEW.retyped_at = NEW.updated_at;
    NEW.converted_version = 0;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER note_retype BEFORE INSERT OR UPDATE OF retypes ON properties
  FOR EACH ROW EXECUTE FUNCTION note_retype();
