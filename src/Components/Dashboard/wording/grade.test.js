import { moveCause, whatComesNext, whereTheMoveStands } from './grade';

const scores = (...corrects) => corrects.map((correct) => ({ correct, total: 10 }));

test.each([
  [[], {}, 'Counting starts with the next session at grade 3.'],
  [[10, 7], {}, 'No move is near: grade 3 fits for now.'],
  [[7, 9, 10], {}, '1 more session at 90% or more would bring grade 4.'],
  [[9, 9, 5], {}, '2 more sessions at 50% or less would bring grade 2.'],
  [
    [9, 9, 9],
    { stage: 'review' },
    '1 more session at 90% or more would bring grade 4, but only after the unit check is passed.',
  ],
  [
    [2, 2, 2],
    { hasMovedToday: true },
    '1 more session at 50% or less would bring grade 2, from tomorrow: the grade moves once a day at most.',
  ],
  [
    [3, 3, 3],
    { recommendedGrade: 1 },
    'Grade 1 is the lowest, so the problems get easier instead.',
  ],
  [[10], { recommendedGrade: 6 }, 'Grade 6 is the highest, so the problems get harder instead.'],
])('after %j with %j the parent reads where the next move stands', (window, state, sentence) => {
  const dashboard = { recommendedGrade: 3, stage: 'lessons', window: scores(...window), ...state };
  expect(whereTheMoveStands(dashboard)).toBe(sentence);
});

test('a move names its scores, or the grade that was finished', () => {
  expect(moveCause({ sessions: scores(9, 10, 9) })).toBe('after 9, 10 and 9 of 10');
  expect(moveCause({ sessions: [...scores(9), { correct: 9, total: 9 }] })).toBe(
    'after 9 of 10 and 9 of 9',
  );
  expect(moveCause({ finishedGrade: true, fromGrade: 3 })).toBe('finished grade 3');
});

test('the reviews before a retake are counted down', () => {
  expect(whatComesNext({ stage: 'review', reviewsOwed: 1 })).toBe(
    'One more review, then the check again',
  );
});
