-- Up Migration

-- All are null for a list of rows that only its slots filter and sort.
ALTER TABLE views
  ADD layout text,
  ADD filters jsonb,
  ADD row_order jsonb,
  ADD group_order jsonb,
  ADD table_columns jsonb;
