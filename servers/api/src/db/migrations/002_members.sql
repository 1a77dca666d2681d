CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  email_confirmed boolean NOT NULL DEFAULT false,
  password_hash text,
  apple_subject text UNIQUE,
  alerts boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE mailed_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('reset', 'confirm', 'unsubscribe')),
  expires_at timestamptz NOT NULL
);
CREATE INDEX mailed_tokens_user ON mailed_tokens (user_id);

-- Kept only so that Apple can be told when the account is deleted.
CREATE TABLE apple_grants (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  refresh_token text NOT NULL,
  PRIMARY KEY (user_id, client_id)
);

-- An identity token signs in once.
CREATE TABLE apple_nonces (
  nonce text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE favorites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  restaurant_id text COLLATE "C" NOT NULL REFERENCES restaurants,
  grade_at_save text NOT NULL,
  last_seen_grade text NOT NULL,
  last_seen_status text NOT NULL,
  last_seen_listed boolean NOT NULL,
  last_seen_closed_date date,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, restaurant_id)
);
CREATE INDEX favorites_restaurant ON favorites (restaurant_id);

CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  message text NOT NULL,
  reply_email text,
  app_version text,
  restaurant_id text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX feedback_user ON feedback (user_id);

-- The layout is rate-limiter-flexible's.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
