-- Up Migration

-- The one form in which the API writes instants.
CREATE FUNCTION iso_instant(instant timestamptz) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  tier text NOT NULL DEFAULT 'none' CHECK (tier IN ('none', 't99', 't999', 't9999')),
  subscription_expires_at timestamptz,
  will_renew boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Raised by every write, which also locks the account. Devices pull the rows above the version they hold.
  version bigint NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Right to within a day.
  used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE identities (
  provider text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Encrypted, and kept only to be revoked when the account is deleted.
  sealed_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

-- What a social sign-in needs from one step to the next, under the hash of the secret that the browser carries.
CREATE TABLE sign_in_steps (
  key_hash bytea PRIMARY KEY,
  step text NOT NULL,
  details jsonb NOT NULL,
  expires_at timestamptz NOT NULL
);

-- All that has given an account a tier. The subscription columns of users are worked out from these rows.
CREATE TABLE purchases (
  store text NOT NULL CHECK (store IN ('appStore', 'googlePlay', 'operator')),
  id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- What the store needs to be asked about it again.
  reference text NOT NULL,
  tier text NOT NULL,
  -- Null for a purchase that is not paid yet, or that another has replaced.
  expires_at timestamptz,
  will_renew boolean NOT NULL,
  -- When the store was asked. An older answer never overwrites a newer one, so 'infinity' retires a row for good.
  checked_at timestamptz NOT NULL,
  next_check_at timestamptz,
  PRIMARY KEY (store, id)
);
CREATE INDEX ON purchases (user_id);
CREATE INDEX ON purchases (next_check_at);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
