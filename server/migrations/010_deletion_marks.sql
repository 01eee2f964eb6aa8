-- Up Migration

-- The hashes of a deleted account's id and tokens, by which its devices learn that they should remove their copies.
CREATE TABLE deletion_marks (
  hash bytea PRIMARY KEY
);
