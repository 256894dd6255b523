import { array, lazy, object } from 'yup';
import { MAX_ANSWER_LENGTH } from '../answers/readNumber.js';
import { flag, LIMITS, quantity, text, uuid } from './fields.js';

const MAX_INTEGER = 2 ** 31 - 1;
const ISO_TIME = /^(\d{4}|[+-]\d{6})-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

// Asking Intl is slow, and every practice call names a zone.
const knownZones = new Set();

function isTimeZone(name = '') {
  if (knownZones.has(name.toLowerCase())) return true;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
  } catch {
    return false;
  }
  knownZones.add(name.toLowerCase());
  return true;
}

const NAME_ZONE = 'Name a time zone, such as America/New_York.';

export const timeZoneSchema = text().required(NAME_ZONE).test('zone', NAME_ZONE, isTimeZone);

export const clientIdSchema = text()
  .required('This id is missing.')
  .matches(
    new RegExp(`^[\\w-]{1,${LIMITS.clientId.max}}$`),
    `Use up to ${LIMITS.clientId.max} letters, digits, - and _.`,
  );

// Any date is welcome, in any order: a device with a wrong clock must not lose its work.
const time = text()
  .required('This time is missing.')
  .test(
    'time',
    'This must be an ISO 8601 time.',
    (value) => ISO_TIME.test(value) && !Number.isNaN(Date.parse(value)),
  );

const attempt = object({
  clientId: clientIdSchema,
  problemId: uuid(),
  given: text()
    .defined('The answer is missing.')
    .max(MAX_ANSWER_LENGTH, `An answer has at most ${MAX_ANSWER_LENGTH} characters.`),
  ms: quantity(Math.round)
    .required('The time taken is missing.')
    .min(0, 'This can’t be negative.')
    .max(MAX_INTEGER, 'This is too large.'),
  answeredAt: time,
  skipped: flag(),
})
  .required('This must be an attempt.')
  .typeError('This must be an attempt.');

const allDifferIn = (field) => (attempts) => {
  const values = (attempts ?? []).map((each) => each?.[field]).filter(Boolean);
  return new Set(values).size === values.length;
};

const shortList = array()
  .typeError('This must be a list.')
  .required('The attempts are missing.')
  .max(LIMITS.attempts.max, `A session has at most ${LIMITS.attempts.max} attempts.`);

const attemptList = shortList
  .of(attempt)
  .test('problems', 'A problem is answered twice.', allDifferIn('problemId'))
  .test('ids', 'Two attempts have the same id.', allDifferIn('clientId'));

export const sessionUploadSchema = object({
  planId: uuid(),
  timeZone: timeZoneSchema,
  status: text()
    .required('The status is missing.')
    .oneOf(['completed', 'abandoned'], 'This must be completed or abandoned.'),
  startedAt: time,
  endedAt: time,
  // A list that is too long is refused unread, since checking thousands of items takes seconds.
  attempts: lazy((given) => (given?.length > LIMITS.attempts.max ? shortList : attemptList)),
});
