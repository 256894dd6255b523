import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  childChangesSchema,
  childSchema,
  feedbackSchema,
  resetPasswordSchema,
  sessionUploadSchema,
  signUpSchema,
} from './index.js';

const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const TIME = '2026-10-26T10:00:00.000Z';
const attempt = (number, changes) => ({
  clientId: `a${number}`,
  problemId: uuid(number),
  given: '4',
  ms: 900,
  answeredAt: TIME,
  ...changes,
});
const attempts = (length) => Array.from({ length }, (_, number) => attempt(number));

const FORMS = {
  signUp: [signUpSchema, { email: 'a@example.com', password: 'quiet mint leaf' }],
  reset: [resetPasswordSchema, { email: 'a@example.com', password: 'quiet mint leaf' }],
  child: [childSchema, { nickname: 'Mina', schoolGrade: 3, avatarKey: 'hexagon' }],
  feedback: [feedbackSchema, {}],
  upload: [
    sessionUploadSchema,
    {
      planId: uuid(1),
      timeZone: 'UTC',
      status: 'abandoned',
      startedAt: TIME,
      endedAt: TIME,
      attempts: [],
    },
  ],
};

const CASES = [
  [
    'signUp',
    'email',
    [' Ana+math@Example.COM '],
    ['', 'ana', 'a@b.co\nbcc: c@d.co', 'a@b.co,c@d.co'],
  ],
  [
    'signUp',
    'password',
    ['x'.repeat(8), 'x'.repeat(128)],
    ['x'.repeat(7), 'x'.repeat(129), 12345678],
  ],
  ['reset', 'code', ['01234567', ' 0123 4567 '], ['0123456', 'abcdefgh']],
  [
    'child',
    'nickname',
    ['M', '민아', 'ليلى', ...['x', '👨‍👩‍👧‍👦', 'e\u0301', 'कि', '𠮷'].map((one) => one.repeat(20))],
    [
      '',
      '   ',
      '\u200b',
      'x'.repeat(21),
      'a\0',
      '\ud83d',
      'a\u202eb',
      `a${'\u0301'.repeat(500)}`,
      7,
    ],
  ],
  ['child', 'schoolGrade', [1, 6], [0, 7, 2.5, '3', null]],
  ['child', 'avatarKey', ['drop'], ['cat', undefined]],
  [
    'feedback',
    'text',
    ['x'.repeat(10), 'x'.repeat(2000)],
    ['x'.repeat(9).padEnd(20), 'x'.repeat(2001)],
  ],
  ['upload', 'timeZone', ['Asia/Seoul', 'Asia/Calcutta'], ['', 'Mars/Olympus']],
  [
    'upload',
    'endedAt',
    ['1970-01-01T00:00:00.000Z', '2100-01-01T09:00:00+09:00'],
    ['yesterday', '2026-13-01T00:00:00Z', '2026-10-26T10:00:00', 0],
  ],
  [
    'upload',
    'attempts',
    [[], attempts(20), [attempt(1, { ms: 12.5, given: '' })]],
    [
      attempts(21),
      [attempt(1), attempt(1, { clientId: 'other' })],
      [attempt(1), attempt(2, { clientId: 'a1' })],
      [attempt(1, { ms: 2 ** 31 })],
      [attempt(1, { given: '1'.repeat(201) })],
      [null],
    ],
  ],
];

for (const [form, field, accepted, refused] of CASES) {
  test(`${form}: ${field}`, () => {
    const [schema, others] = FORMS[form];
    const isValid = (value) => schema.isValidSync({ ...others, [field]: value });
    assert.deepEqual(accepted.filter(isValid), accepted);
    assert.deepEqual(refused.filter(isValid), []);
  });
}

test('an email is tidied, and a password is left as typed', () => {
  assert.deepEqual(
    signUpSchema.validateSync({ email: ' Ana@Example.com ', password: ' Two Words ' }),
    {
      email: 'ana@example.com',
      password: ' Two Words ',
    },
  );
});

test('changes to a child hold only what was given', () => {
  assert.deepEqual(childChangesSchema.validateSync({ nickname: ' Jo  Ann ' }), {
    nickname: 'Jo Ann',
  });
});
