import { digest } from '../digest.js';

export const UNIT_FIELDS = ['key', 'grade', 'order', 'chapter', 'title', 'buildsOn'];

export const LESSON_FIELDS = ['key', 'order', 'title', 'standards'];

export const PROBLEM_FIELDS = [
  'key',
  'kind',
  'type',
  'difficulty',
  'prompt',
  'figure',
  'choices',
  'choiceFigures',
  'answer',
  'form',
  'keys',
  'unit',
  'story',
  'steps',
  'mistakes',
];

export const pick = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));

// PostgreSQL gives a figure's keys back in an order of its own.
const sortKeys = (_key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([one], [other]) => (one < other ? -1 : 1)))
    : value;

export const hashOf = (content) => digest(JSON.stringify(content, sortKeys));
