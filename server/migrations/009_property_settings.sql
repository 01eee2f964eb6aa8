-- Up Migration

-- All are null for a plain property.
ALTER TABLE properties
  ADD format jsonb,
  ADD default_value jsonb,
  ADD required boolean,
  ADD is_title boolean;
