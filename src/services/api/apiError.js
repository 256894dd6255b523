/**
 * Every failed call. `code` is the API's own, `offline` when no answer came in time, or
 * `unexpectedReply` when something else answered, such as a hotel's login page or a proxy.
 */
export class ApiError extends Error {
  constructor({ code, status = null, message = code, fields = {} }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}
