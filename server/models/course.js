import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

const { BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

const keyed = () => ({ id: uuidKey(), key: TEXT, hash: TEXT });

export function defineCourseModels(sequelize) {
  sequelize.define(
    'CourseState',
    { id: { type: BOOLEAN, primaryKey: true }, revision: INTEGER, builtInFingerprint: TEXT },
    { tableName: 'course_state' },
  );

  sequelize.define('Unit', {
    ...keyed(),
    grade: INTEGER,
    order: INTEGER,
    chapter: TEXT,
    title: TEXT,
    buildsOn: TEXT,
    builtInHash: TEXT,
  });

  sequelize.define('Lesson', {
    ...keyed(),
    unitId: UUID,
    order: INTEGER,
    title: TEXT,
    standards: JSONB,
    builtInHash: TEXT,
  });

  sequelize.define('Problem', {
    ...keyed(),
    lessonId: UUID,
    position: INTEGER,
    kind: TEXT,
    type: TEXT,
    difficulty: INTEGER,
    prompt: TEXT,
    figure: JSONB,
    choices: JSONB,
    choiceFigures: JSONB,
    answer: TEXT,
    form: TEXT,
    keys: JSONB,
    unit: TEXT,
    story: BOOLEAN,
    steps: JSONB,
    mistakes: JSONB,
    origin: TEXT,
    retiredAt: DATE,
  });
}
