-- Up Migration

-- When each field last changed. Null until one does.
ALTER TABLE classes ADD changed_at jsonb;
ALTER TABLE properties ADD changed_at jsonb;
ALTER TABLE views ADD changed_at jsonb;
ALTER TABLE feeds ADD changed_at jsonb;
