import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCourse } from '../index.js';
import { auditTotals, auditUnit } from './index.js';

const {
  units: [SOUND],
} = await buildCourse({ only: ['g1-u1'] });

const report = (faults) => faults.map(({ field, message }) => `${field} ${message}`).join('\n');

function planted(plant) {
  const unit = structuredClone(SOUND);
  plant(unit);
  return unit;
}

const inLesson = (index, changesFor) => (unit) =>
  unit.lessons.at(index).problems.forEach((problem, at) => Object.assign(problem, changesFor(at)));

const tiles = (choices, answer) => ({ type: 'choice', choices, answer });

const PLANTED = {
  'too few kinds': [inLesson(0, (at) => ({ kind: `kind${at % 2}` })), /fewer than 3 kinds/],
  'a kind over half': [inLesson(0, (at) => at < 26 && { kind: 'most' }), /over half .* most/],
  'a kind with few siblings': [inLesson(0, (at) => at < 3 && { kind: 'rare' }), /only 3 .* rare/],
  'a thin difficulty': [
    inLesson(0, (at) => ({ difficulty: at < 11 ? 3 : 1 + (at % 2) })),
    /only 11 at difficulty 3/,
  ],
  'two problems alike': [
    inLesson(0, (at) => at < 2 && { prompt: '1 + 1 = ?', figure: null }),
    /-01 and .*-02 are alike/,
  ],
  'a lesson repeated in another': [
    inLesson(-1, (at) => SOUND.lessons[0].problems[at]),
    /repeat \d+ problems/,
  ],
  'a last lesson that is not mixed': [
    inLesson(-1, (at) => ({ kind: `new${at % 3}` })),
    /leaves out/,
  ],
  'a pad that follows the answer': [inLesson(0, (at) => !at && { keys: ['point'] }), /hints at/],
  'a key that is always second': [
    inLesson(0, () => tiles(['1', '2', '3'], '2')),
    /guessed: the second tile/,
  ],
  'a key that is always longest': [
    inLesson(0, (at) => tiles(['1', '2'].toSpliced(at % 3, 0, '100'), '100')),
    /guessed: the longest tile/,
  ],
  'a kind with one answer': [inLesson(1, () => ({ kind: 'sum', answer: '5' })), /guessed: "5"/],
  'no standard': [(unit) => unit.lessons[0].standards.splice(0), /standards are missing/],
  'an unknown standard': [(unit) => unit.lessons[0].standards.push('1.OA.Z.9'), /unknown 1.OA.Z.9/],
  'too few lessons': [(unit) => unit.lessons.splice(0, 2), /must be 5 to 7/],
};

for (const [name, [plant, fault]] of Object.entries(PLANTED)) {
  test(`catches ${name}`, () => assert.match(report(auditUnit(planted(plant))), fault));
}

test('catches a course that is too small or leaves standards out', () => {
  const faults = report(auditTotals({ units: [SOUND] }));
  assert.match(faults, /units number 1, under 48/);
  assert.match(faults, /lessons number 6, under 240/);
  assert.match(faults, /problems number 300, under 12000/);
  assert.match(faults, /namedMistakes number \d+, under 60/);
  assert.match(faults, /standards have no lesson: .*6\.SP\.B\.5/);
});

test('catches a course of bare tiles', () => {
  const bare = { type: 'choice', figure: null, story: false, mistakes: [] };
  const unit = planted((it) => it.lessons.forEach((_, index) => inLesson(index, () => bare)(it)));
  const faults = report(auditTotals({ units: [unit] }));
  assert.match(faults, /typed is 0%, under 70%/);
  assert.match(faults, /figure is 0%, under 35%/);
  assert.match(faults, /story is 0%, under 20%/);
  assert.match(faults, /withMistakes is 0%, under 60%/);
});

test('catches a unit that builds on nothing in the grade below', () => {
  const stray = { ...SOUND, key: 'g3-u1', grade: 3, buildsOn: 'g1-u1' };
  assert.match(report(auditTotals({ units: [SOUND, stray] })), /buildsOn of g3-u1 is not/);
});
