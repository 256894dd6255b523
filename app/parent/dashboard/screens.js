import { Chapter } from './Chapter';
import { Course } from './Course';
import { Dashboard } from './Dashboard';
import { GradeChange } from './GradeChange';
import { GradeChanges } from './GradeChanges';
import { Mistake } from './Mistake';
import { SessionAnswers } from './SessionAnswers';
import { SessionLog } from './SessionLog';

const SCREENS = {
  Dashboard,
  Chapter,
  Course,
  GradeChange,
  GradeChanges,
  Mistake,
  SessionAnswers,
  SessionLog,
};

export const dashboardScreens = Object.entries(SCREENS).map(([name, component]) => ({
  name,
  component,
}));
