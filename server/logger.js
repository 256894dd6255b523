import { pino } from 'pino';

const PROGRAMMING_ERRORS = [TypeError, RangeError, ReferenceError];

// Database and mail errors quote the values that they choked on, so only their codes are kept.
function describeError(error) {
  const source = error.parent ?? error;
  return {
    type: error.name,
    code: source.code,
    constraint: source.constraint,
    responseCode: source.responseCode,
    message: PROGRAMMING_ERRORS.includes(error.constructor) ? error.message : undefined,
    stack: error.stack?.match(/(?<=^ {4}at ).+:\d+:\d+\)?$/gm),
  };
}

/** Writes JSON lines. Log an error as `{ error }`. */
export const createLogger = (destination) =>
  pino(
    { timestamp: pino.stdTimeFunctions.isoTime, serializers: { error: describeError } },
    destination,
  );
