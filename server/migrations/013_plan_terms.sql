-- Up Migration

-- The lower tier that follows the present one, and when: {"tier", "at"}.
ALTER TABLE users ADD COLUMN tier_change jsonb;

-- Checks used to stop 60 days into a pause. One more finds the subscriptions that have resumed or still will.
UPDATE purchases SET next_check_at = now()
WHERE store = 'googlePlay' AND next_check_at IS NULL AND isfinite(checked_at);
