import { ValidationError } from 'yup';
import { invalidFields, unreadableBody } from './errors.js';

const OPTIONS = { abortEarly: false, stripUnknown: true, disableStackTrace: true };

/** A JSON reviver. yup throws a TypeError on keys such as "constructor", and no field has one. */
export const dropBuiltInNames = (key, value) => (key in Object.prototype ? undefined : value);

const namedFields = (schema, given) =>
  Object.fromEntries(Object.keys(schema.fields).map((name) => [name, given?.[name]]));

/** Gives the checked `params`, `query` and `body`, or throws with every field at fault. */
export function validateRequest(schemas = {}, request) {
  if (schemas.body && request.body?.constructor !== Object) throw unreadableBody();
  const input = {};
  const fields = {};
  for (const [part, schema] of Object.entries(schemas)) {
    try {
      input[part] = schema.validateSync(namedFields(schema, request[part]), OPTIONS);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      for (const { path, message } of error.inner) fields[path || part] ??= message;
    }
  }
  if (Object.keys(fields).length) throw invalidFields(fields);
  return input;
}
