import { countGraphemes } from 'unicode-segmenter/grapheme';
import { object } from 'yup';
import { flag, LIMITS, quantity, text } from './fields.js';

export const AVATAR_KEYS = [
  'hexagon',
  'triangle',
  'diamond',
  'circle',
  'square',
  'star',
  'pentagon',
  'drop',
];

// Controls, and the overrides that would turn the rest of a line backward.
const DISRUPTIVE = /[\0-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/;
const VISIBLE = /[^\s\xad\u115f\u1160\u200b-\u200f\u2060-\u2064\u2800\u3164\ufe00-\ufe0f]/;

const ENTER_NICKNAME = 'Enter a nickname.';
const PICK_GRADE = `Pick a grade from ${LIMITS.grade.min} to ${LIMITS.grade.max}.`;
const PICK_SHAPE = 'Pick a shape.';

const nickname = text((value) => value.replace(/\s+/g, ' ').trim())
  .matches(VISIBLE, ENTER_NICKNAME)
  .test('plain', 'This has a character that can’t be shown.', (value) => !DISRUPTIVE.test(value))
  .test(
    'short',
    `Use at most ${LIMITS.nickname.max} characters.`,
    (value = '') =>
      value.length <= LIMITS.nickname.maxCodeUnits && countGraphemes(value) <= LIMITS.nickname.max,
  );

const schoolGrade = quantity()
  .typeError(PICK_GRADE)
  .integer(PICK_GRADE)
  .min(LIMITS.grade.min, PICK_GRADE)
  .max(LIMITS.grade.max, PICK_GRADE);

const avatarKey = text().oneOf(AVATAR_KEYS, PICK_SHAPE);

export const childChangesSchema = object({
  nickname,
  schoolGrade,
  avatarKey,
  readAloud: flag(),
  waitForNext: flag(),
});

export const childSchema = childChangesSchema.shape({
  nickname: nickname.required(ENTER_NICKNAME),
  schoolGrade: schoolGrade.required(PICK_GRADE),
  avatarKey: avatarKey.required(PICK_SHAPE),
});
