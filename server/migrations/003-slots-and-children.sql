-- A slot's status follows from its date, and its child from children.slot_id, so neither is stored.
-- transaction_id is the store's name for a purchase; a slot that the operator granted has none.
CREATE TABLE slots (
  id uuid PRIMARY KEY,
  parent_id uuid NOT NULL REFERENCES parents ON DELETE CASCADE,
  product_id text NOT NULL,
  transaction_id text UNIQUE,
  expires_at timestamptz NOT NULL,
  skips_grace boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  serial bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (parent_id, id)
);

CREATE TABLE children (
  id uuid PRIMARY KEY,
  parent_id uuid NOT NULL REFERENCES parents ON DELETE CASCADE,
  slot_id uuid UNIQUE,
  nickname text NOT NULL CHECK (nickname <> ''),
  avatar_key text NOT NULL,
  school_grade integer NOT NULL CHECK (school_grade BETWEEN 1 AND 6),
  recommended_grade integer NOT NULL CHECK (recommended_grade BETWEEN 1 AND 6),
  current_unit_id uuid NOT NULL REFERENCES units,
  read_aloud boolean NOT NULL,
  wait_for_next boolean NOT NULL,
  progress jsonb NOT NULL,
  plan jsonb,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  serial bigint GENERATED ALWAYS AS IDENTITY,
  -- A child holds a slot of their own family, until they are deleted.
  FOREIGN KEY (parent_id, slot_id) REFERENCES slots (parent_id, id) ON DELETE CASCADE,
  CHECK ((deleted_at IS NULL) = (slot_id IS NOT NULL))
);
CREATE INDEX ON children (parent_id);
CREATE INDEX ON children (deleted_at) WHERE deleted_at IS NOT NULL;
