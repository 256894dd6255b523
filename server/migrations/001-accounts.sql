-- auth_subject is the email address that signs in. A deletion request clears it and the password.
CREATE TABLE parents (
  id uuid PRIMARY KEY,
  auth_subject text UNIQUE,
  password_hash text,
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz,
  CHECK ((deletion_requested_at IS NULL) = (auth_subject IS NOT NULL AND password_hash IS NOT NULL))
);
CREATE INDEX ON parents (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE tokens (
  hash text PRIMARY KEY,
  parent_id uuid NOT NULL REFERENCES parents ON DELETE CASCADE,
  signed_in_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON tokens (parent_id);
CREATE INDEX ON tokens (last_used_at);

CREATE TABLE reset_codes (
  parent_id uuid PRIMARY KEY REFERENCES parents ON DELETE CASCADE,
  hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  tries integer NOT NULL CHECK (tries >= 0)
);

-- mail_due_at is the next try at mailing it to support, and null once it has been mailed.
CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  parent_id uuid NOT NULL REFERENCES parents ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 2000),
  created_at timestamptz NOT NULL,
  mail_due_at timestamptz
);
CREATE INDEX ON feedback (parent_id);
CREATE INDEX ON feedback (mail_due_at) WHERE mail_due_at IS NOT NULL;

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
