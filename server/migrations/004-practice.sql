CREATE DOMAIN session_kind AS text CHECK (VALUE IN ('daily', 'extra', 'review', 'unitCheck'));
CREATE DOMAIN grade AS integer CHECK (VALUE BETWEEN 1 AND 6);

-- Every session ever issued, since a device may come back with any of them.
-- One is settled once it has counted toward the child's place in the course.
CREATE TABLE planned_sessions (
  id uuid PRIMARY KEY,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  kind session_kind NOT NULL,
  grade grade NOT NULL,
  unit_id uuid NOT NULL REFERENCES units,
  lesson_id uuid REFERENCES lessons,
  problem_ids uuid[] NOT NULL,
  opens_after uuid,
  issued_at timestamptz NOT NULL,
  is_settled boolean NOT NULL DEFAULT false
);
CREATE INDEX ON planned_sessions (child_id);

-- day is fixed on arrival, in the zone where the session was played. serial is the order of arrival.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  client_id text NOT NULL,
  plan_id uuid NOT NULL REFERENCES planned_sessions ON DELETE CASCADE,
  kind session_kind NOT NULL,
  grade grade NOT NULL,
  unit_id uuid NOT NULL REFERENCES units,
  lesson_id uuid REFERENCES lessons,
  status text NOT NULL CHECK (status IN ('inProgress', 'completed', 'abandoned')),
  correct integer NOT NULL,
  total integer NOT NULL,
  seconds integer NOT NULL CHECK (seconds >= 0),
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  day date NOT NULL,
  time_zone text NOT NULL,
  serial bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (child_id, client_id),
  CHECK (correct BETWEEN 0 AND total),
  CHECK (ended_at >= started_at),
  CHECK ((ended_at IS NULL) = (status = 'inProgress'))
);
CREATE INDEX ON sessions (child_id, day, serial);
CREATE INDEX ON sessions (child_id, unit_id, day, serial);
CREATE INDEX ON sessions (plan_id);

-- A skipped attempt is a problem that the device could not draw. It is in no score.
CREATE TABLE attempts (
  id uuid PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  client_id text NOT NULL,
  position integer NOT NULL CHECK (position >= 1),
  problem_id uuid NOT NULL REFERENCES problems,
  given text NOT NULL,
  is_correct boolean NOT NULL,
  skipped boolean NOT NULL,
  mistake text,
  ms integer NOT NULL CHECK (ms >= 0),
  answered_at timestamptz NOT NULL,
  UNIQUE (session_id, client_id),
  CHECK (NOT (is_correct AND (skipped OR mistake IS NOT NULL)))
);

-- session_ids caused the move. session_id is the one whose arrival made it, if a plan request did not.
CREATE TABLE grade_adjustments (
  id uuid PRIMARY KEY,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  from_grade grade NOT NULL,
  to_grade grade NOT NULL,
  reason text NOT NULL CHECK (reason IN ('highAccuracy', 'struggling')),
  finished_grade boolean NOT NULL,
  unit_id uuid NOT NULL REFERENCES units,
  session_ids uuid[] NOT NULL,
  session_id uuid UNIQUE REFERENCES sessions ON DELETE CASCADE,
  at timestamptz NOT NULL,
  day date NOT NULL,
  UNIQUE (child_id, day),
  CHECK (to_grade - from_grade = CASE reason WHEN 'highAccuracy' THEN 1 ELSE -1 END)
);

CREATE TABLE unit_results (
  id uuid PRIMARY KEY,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  unit_id uuid NOT NULL REFERENCES units,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  score real NOT NULL CHECK (score BETWEEN 0 AND 1),
  passed boolean NOT NULL,
  at timestamptz NOT NULL
);
CREATE INDEX ON unit_results (child_id, unit_id, at);

-- These two sum the attempts up as each session is stored, so no request reads a whole history.
CREATE TABLE unit_histories (
  child_id uuid REFERENCES children ON DELETE CASCADE,
  unit_id uuid REFERENCES units,
  answers jsonb NOT NULL,
  PRIMARY KEY (child_id, unit_id)
);

CREATE TABLE lesson_tallies (
  child_id uuid REFERENCES children ON DELETE CASCADE,
  lesson_id uuid REFERENCES lessons,
  correct integer NOT NULL,
  total integer NOT NULL,
  PRIMARY KEY (child_id, lesson_id),
  CHECK (correct BETWEEN 0 AND total)
);
