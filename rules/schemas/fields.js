import { boolean, number, string } from 'yup';

export const LIMITS = {
  email: { max: 254 },
  password: { min: 8, max: 128 },
  resetCode: { length: 8 },
  // One character on screen can be many code units, so the stored length has a limit of its own.
  nickname: { min: 1, max: 20, maxCodeUnits: 400 },
  grade: { min: 1, max: 6 },
  feedback: { min: 10, max: 2000 },
  attempts: { max: 20 },
  clientId: { max: 64 },
};

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text and nothing else: a number or a list is refused, not turned into text. */
export const text = (tidy = (value) => value) =>
  string()
    .transform((_cast, given) => (typeof given === 'string' ? tidy(given) : given))
    .typeError('This must be text.')
    .test(
      'storable',
      'This has a character that can’t be saved.',
      (value) => !UNSTORABLE.test(value),
    );

export const uuid = () =>
  text((value) => value.toLowerCase())
    .required('This id is missing.')
    .matches(UUID, 'This is not an id.');

export const flag = () => boolean().strict().typeError('This must be true or false.');

/** A number and nothing else: "3" is refused. */
export const quantity = (tidy = (value) => value) =>
  number()
    .transform((_cast, given) => (typeof given === 'number' ? tidy(given) : given))
    .typeError('This must be a number.');
