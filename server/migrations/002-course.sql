-- One row. The revision tells each server that its copy of the course in memory is out of date.
CREATE TABLE course_state (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  revision integer NOT NULL DEFAULT 0,
  built_in_fingerprint text
);
INSERT INTO course_state DEFAULT VALUES;

-- Units and lessons are never removed, since children's progress points at them.
-- One is an author's while its hash differs from its built_in_hash.
CREATE TABLE units (
  id uuid PRIMARY KEY,
  key text NOT NULL UNIQUE,
  grade integer NOT NULL CHECK (grade BETWEEN 1 AND 6),
  "order" integer NOT NULL CHECK ("order" >= 1),
  chapter text NOT NULL,
  title text NOT NULL,
  builds_on text,
  hash text NOT NULL,
  built_in_hash text
);

CREATE TABLE lessons (
  id uuid PRIMARY KEY,
  unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
  key text NOT NULL UNIQUE,
  "order" integer NOT NULL CHECK ("order" >= 1),
  title text NOT NULL,
  standards jsonb NOT NULL,
  hash text NOT NULL,
  built_in_hash text
);
CREATE INDEX ON lessons (unit_id);

-- What a problem says never changes: it is retired, and a new row takes its key.
CREATE TABLE problems (
  id uuid PRIMARY KEY,
  lesson_id uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
  key text NOT NULL,
  position integer NOT NULL CHECK (position >= 1),
  kind text NOT NULL,
  type text NOT NULL CHECK (type IN ('numeric', 'choice')),
  difficulty integer NOT NULL CHECK (difficulty BETWEEN 1 AND 3),
  prompt text NOT NULL,
  figure jsonb,
  choices jsonb,
  choice_figures jsonb,
  answer text NOT NULL,
  form text,
  keys jsonb NOT NULL,
  unit text,
  story boolean NOT NULL,
  steps jsonb NOT NULL,
  mistakes jsonb NOT NULL,
  hash text NOT NULL,
  origin text NOT NULL CHECK (origin IN ('builtIn', 'author')),
  retired_at timestamptz,
  CHECK (type = 'numeric' OR choices IS NOT NULL)
);
CREATE INDEX ON problems (lesson_id);
CREATE UNIQUE INDEX ON problems (key) WHERE retired_at IS NULL;
