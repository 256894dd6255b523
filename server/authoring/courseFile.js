import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { checkCourse } from '@tenleaf/content';
import { OperatorError } from '../operatorError.js';
import { countOf } from '../wording.js';
import { readCsv } from './readCsv.js';
import { readJson } from './readJson.js';

const MAX_MEGABYTES = 50;
const MAX_BYTES = MAX_MEGABYTES * 1_000_000;

async function readText(path) {
  const bytes = await buffer(createReadStream(path, { end: MAX_BYTES })).catch((error) => {
    throw new OperatorError(`Can't read the file: ${error.message}`);
  });
  if (bytes.length > MAX_BYTES) {
    throw new OperatorError(`The file is over ${MAX_MEGABYTES} MB. Load a few units at a time.`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).normalize();
  } catch {
    throw new OperatorError(
      'The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".',
    );
  }
}

const inFileOrder = new Intl.Collator('en', { numeric: true }).compare;

/** Stops with every fault at once, each at its place in the file. Faults are as `checkCourse` gives them. */
export function refuseFaults(file, courseFaults) {
  // A cell that could not be read is not also reported as missing.
  const unreadable = new Set(file.faults.map(({ where }) => where));
  const lines = courseFaults
    .map((fault) => ({ where: file.locate(fault), message: fault.message }))
    .filter(({ where }) => !unreadable.has(where))
    .concat(file.faults)
    .map(({ where, message }) => `${where}: ${message}`)
    .sort(inFileOrder);
  if (!lines.length) return;
  throw new OperatorError(
    `${lines.join('\n')}\n\n${countOf(lines.length, 'error')}. Nothing was changed.`,
  );
}

/** Reads and checks a JSON or CSV file. Gives its `course`, and the columns that it `ignored`. */
export async function readCourseFile(path) {
  const text = await readText(path);
  if (!text.trim()) throw new OperatorError('The file is empty.');
  const isJson = /\.json$/i.test(path) || text.trimStart().startsWith('{');
  const file = isJson ? readJson(text) : readCsv(text);
  refuseFaults(file, checkCourse(file.course));
  return file;
}
