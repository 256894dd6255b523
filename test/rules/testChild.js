import { shiftDay } from '@tenleaf/rules';
import seedrandom from 'seedrandom';
import { abstractCourse } from './abstractCourse.js';
import { createPracticeRecord } from './practiceRecord.js';

export const A_MONDAY = '2027-01-04';

/** A child who plays whatever is planned to a given score. The first answers are the right ones. */
export function testChild(schoolGrade, { course = abstractCourse, seed = 'rules' } = {}) {
  const child = createPracticeRecord({ course, schoolGrade, random: seedrandom(seed) });

  return Object.assign(child, {
    day: A_MONDAY,
    sleep: (days = 1) => (child.day = shiftDay(child.day, days)),
    next: () => child.plan(child.day)[0],

    send(planned, correct, { answered = planned.problemIds.length, day = child.day } = {}) {
      const attempts = planned.problemIds
        .slice(0, answered)
        .map((problemId, index) => ({ problemId, isCorrect: index < correct }));
      const status = answered < planned.problemIds.length ? 'abandoned' : 'completed';
      return child.store(planned, { status, day, attempts });
    },

    /** Plays one session for each score, and gives the last one's outcome. */
    play: (...scores) => scores.map((correct) => child.send(child.next(), correct)).at(-1),

    reachCheck() {
      while (child.progress.stage !== 'check') child.play(8);
    },

    passUnit(correct = 16) {
      child.reachCheck();
      return child.play(correct);
    },
  });
}
