import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

const { ARRAY, BOOLEAN, DATE, DATEONLY, INTEGER, REAL, TEXT, UUID } = DataTypes;

const inChildsUnit = () => ({ id: uuidKey(), childId: UUID, unitId: UUID });
const sessionColumns = () => ({ ...inChildsUnit(), kind: TEXT, grade: INTEGER, lessonId: UUID });

export function definePracticeModels(sequelize) {
  sequelize.define('PlannedSession', {
    ...sessionColumns(),
    problemIds: ARRAY(UUID),
    opensAfter: UUID,
    issuedAt: DATE,
    isSettled: { type: BOOLEAN, defaultValue: false },
  });

  sequelize.define('Session', {
    ...sessionColumns(),
    clientId: TEXT,
    planId: UUID,
    status: TEXT,
    correct: INTEGER,
    total: INTEGER,
    seconds: INTEGER,
    startedAt: DATE,
    endedAt: DATE,
    day: DATEONLY,
    timeZone: TEXT,
  });

  sequelize.define('Attempt', {
    id: uuidKey(),
    sessionId: UUID,
    clientId: TEXT,
    position: INTEGER,
    problemId: UUID,
    given: TEXT,
    isCorrect: BOOLEAN,
    skipped: BOOLEAN,
    mistake: TEXT,
    ms: INTEGER,
    answeredAt: DATE,
  });

  sequelize.define('GradeAdjustment', {
    ...inChildsUnit(),
    fromGrade: INTEGER,
    toGrade: INTEGER,
    reason: TEXT,
    finishedGrade: BOOLEAN,
    sessionIds: ARRAY(UUID),
    sessionId: UUID,
    at: DATE,
    day: DATEONLY,
  });

  sequelize.define('UnitResult', {
    ...inChildsUnit(),
    sessionId: UUID,
    score: REAL,
    passed: BOOLEAN,
    at: DATE,
  });
}
