import { ConnectionError, DatabaseError } from 'sequelize';

const ERRORS = {
  validation: [400, 'Some of what was sent can’t be used.'],
  wrongCredentials: [401, 'That email and password don’t match.'],
  unauthorized: [401, 'Please sign in.'],
  purchaseRefused: [402, 'The purchase could not be verified.'],
  recentSignInNeeded: [403, 'Please enter your password again first.'],
  slotExpired: [403, 'This child’s slot has expired.'],
  httpsRequired: [403, 'Use HTTPS.'],
  childNotFound: [404, 'There is no such child in this family.'],
  notFound: [404, 'There is nothing here.'],
  emailTaken: [409, 'There is already an account with that email.'],
  noFreeSlot: [409, 'There is no free slot for another child.'],
  slotUnavailable: [409, 'That slot is in use or has expired.'],
  receiptUsed: [409, 'That purchase belongs to another account.'],
  tooLarge: [413, 'That is too much to send at once.'],
  rateLimited: [429, 'Too many tries. Please wait a little.'],
  internal: [500, 'Something went wrong on our side. Please try again.'],
  unavailable: [503, 'Tenleaf is briefly unavailable. Please try again.'],
};

/** A refusal that the caller is told about, by one of the codes above. */
export class ApiError extends Error {
  constructor(code, { fields, headers = {} } = {}) {
    const [status, message] = ERRORS[code];
    super(message);
    Object.assign(this, { code, status, fields, headers });
  }
}

/** `fields` has a message for each field at fault. */
export const invalidFields = (fields) => new ApiError('validation', { fields });

export const unreadableBody = () =>
  invalidFields({ body: 'Send a JSON object, as application/json.' });

// PostgreSQL's classes for a lost connection, a deadlock, no resources and a shutdown.
const PASSING_FAULT = /^(08|40|53|57)/;

// An error with no severity came from the socket, and not from PostgreSQL.
const isDatabaseAway = (error) =>
  error instanceof ConnectionError ||
  (error instanceof DatabaseError &&
    (!error.parent.severity || PASSING_FAULT.test(error.parent.code)));

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return invalidFields({ path: 'This address can’t be read.' });
  if (error.status === 413) return new ApiError('tooLarge');
  // Express's body reader marks the faults that are the sender's.
  if (error.expose) return unreadableBody();
  return new ApiError(isDatabaseAway(error) ? 'unavailable' : 'internal');
}

export const replyToError = (logger) => (error, _request, response, _next) => {
  const { status, headers, code, message, fields } = toApiError(error);
  if (status >= 500) logger.error({ error, route: response.locals.route }, 'request failed');
  if (response.headersSent) response.destroy();
  else response.status(status).set(headers).json({ error: { code, message, fields } });
};
