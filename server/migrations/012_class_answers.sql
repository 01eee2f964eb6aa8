-- Up Migration

-- Null for a class whose card has nothing pinned.
ALTER TABLE classes ADD answer jsonb;
