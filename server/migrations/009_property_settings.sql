-- Up Migration

-- All are null for a plain property.
ALTER TABLE properties
  ADD format jsonb,
  ADD default_value jsonb,
  ADD required boolean,
  ADD formula text,
  ADD is_title boolean;
