import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { checkCourse, checkProblem } from '../index.js';

const PLAIN = { type: 'numeric', prompt: '3 ÷ 4 = ?', answer: '0.75', difficulty: 1 };
const CHOICE = { type: 'choice', choices: ['0.75', '0.34'] };

const lesson = (changes) => ({ order: 1, problems: Array(50).fill(PLAIN), ...changes });
const unit = (changes) => ({
  grade: 5,
  order: 1,
  chapter: 'Decimals',
  title: 'Dividing',
  lessons: [lesson()],
  ...changes,
});

test('accepts a file that has only the required fields', () => {
  assert.deepEqual(checkCourse({ units: [unit()] }), []);
  assert.deepEqual(checkProblem({ ...PLAIN, ...CHOICE }), []);
});

const BAD_PROBLEMS = [
  [{ prompt: undefined }, 'prompt', /is missing/],
  [{ prompt: '  ' }, 'prompt', /blank/],
  [{ prompt: 'a\0b' }, 'prompt', /cannot be stored/],
  [{ steps: ['\ud800'] }, 'steps[0]', /cannot be stored/],
  [{ type: 'essay' }, 'type', /one of numeric, choice/],
  [{ difficulty: '1' }, 'difficulty', /one of 1, 2, 3/],
  [{ answer: 7 }, 'answer', /must be text/],
  [{ answer: 'seven' }, 'answer', /must be a number/],
  [{ answer: '1/0' }, 'answer', /must be a number/],
  [{ keys: [] }, 'answer', /cannot be typed/],
  [{ answer: '6/8', form: 'lowestTerms' }, 'answer', /form asked for/],
  [{ choices: ['1', '2'] }, 'choices', /only to a choice problem/],
  [{ ...CHOICE, choices: ['0.75'] }, 'choices', /2 to 4/],
  [{ ...CHOICE, choices: ['0.75', '1 '] }, 'choices', /space/],
  [{ ...CHOICE, answer: '1' }, 'answer', /one of the choices/],
  [{ ...CHOICE, choiceFigures: [] }, 'choiceFigures', /one figure for each/],
  [{ figure: { type: 'hologram' } }, 'figure', /./],
  [{ mistakes: [{ given: '1' }] }, 'mistakes[0].mistake', /is missing/],
];

for (const [changes, field, message] of BAD_PROBLEMS) {
  test(`names ${field} for ${JSON.stringify(changes)}`, () => {
    const [fault] = checkProblem({ ...PLAIN, ...changes });
    assert.equal(fault.field, field);
    assert.match(fault.message, message);
  });
}

test('lists every fault in a file with its path', () => {
  const problems = [...Array(48).fill(PLAIN), { ...PLAIN, difficulty: 4 }];
  const units = [unit({ key: 'a' }), unit({ key: 'a', lessons: [lesson(), lesson({ problems })] })];
  assert.deepEqual(
    checkCourse({ units }).map(({ path, field, message }) => `${path}.${field} ${message}`),
    [
      'units[1].lessons[1].problems must hold exactly 50 problems, not 49',
      'units[1].lessons[1].problems[48].difficulty must be one of 1, 2, 3',
      'units[1].key is already used by units[0]',
      'units[1].order is already used by units[0]',
      'units[1].lessons[1].order is already used by units[1].lessons[0]',
    ],
  );
});

test('answers any JSON in any place with faults that can be printed', () => {
  const fields = ['units', 'lessons', 'problems', 'key', 'order', 'prompt', 'answer', 'figure'];
  const extras = ['choices', 'choiceFigures', 'form', 'keys', 'steps', 'mistakes', 'standards'];
  const anyField = fc.constantFrom(...fields, ...extras);
  const property = fc.property(anyField, fc.jsonValue(), (field, value) => {
    const odd = { [field]: value };
    const lessons = [value, lesson({ problems: [value, { ...PLAIN, ...odd }], ...odd })];
    const faults = [value, { units: [value, unit({ lessons, ...odd })], ...odd }].flatMap(
      checkCourse,
    );
    assert.ok(faults.length);
    assert.ok(faults.flatMap(Object.values).every((part) => typeof part === 'string'));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
