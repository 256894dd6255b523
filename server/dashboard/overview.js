import { canMoveOn, currentPlace, shiftDay, WINDOW_LENGTH } from '@tenleaf/rules';
import { readAccuracy, readPace } from './accuracy.js';
import { listAdjustments } from './adjustments.js';
import { listChapters } from './chapters.js';
import { presentUnit } from './openReport.js';
import { listRepeatedMistakes } from './repeatedMistakes.js';
import { listSessions, readChart } from './sessionLog.js';
import { listSignals } from './signals.js';

const LATEST_ADJUSTMENTS = 20;
const LATEST_SESSIONS = 5;

function presentPlace({ course, child: { progress, schoolGrade } }, today) {
  const { unit, lesson, lessonNumber } = currentPlace(course, progress);
  return {
    schoolGrade,
    recommendedGrade: progress.grade,
    currentUnit: presentUnit(unit),
    currentLesson: { title: lesson.title, number: lessonNumber, of: unit.lessons.length },
    stage: progress.stage,
    reviewsOwed: progress.reviewsOwed,
    hasMovedToday: !canMoveOn(progress, today),
  };
}

async function readWindow(report) {
  const ids = report.child.progress.window.map(({ sessionId }) => sessionId);
  const sessions = await listSessions(report, { ids, limit: WINDOW_LENGTH });
  return ids.map((id) => sessions.find((session) => session.id === id));
}

/** A child's whole tab, in a fixed number of queries, none of which reads their whole history. */
export async function readOverview(report, today) {
  const parts = {
    accuracy: readAccuracy(report, today),
    week: readPace(report, today),
    window: readWindow(report),
    chart: readChart(report, shiftDay(today, -29)),
    chapters: listChapters(report),
    mistakes: listRepeatedMistakes(report),
    signals: listSignals(report),
    adjustments: listAdjustments(report, { limit: LATEST_ADJUSTMENTS }),
    sessions: listSessions(report, { limit: LATEST_SESSIONS }),
  };
  const read = await Promise.all(
    Object.entries(parts).map(async ([name, part]) => [name, await part]),
  );
  return { today, ...presentPlace(report, today), ...Object.fromEntries(read) };
}
