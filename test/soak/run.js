import { parseArgs } from 'node:util';
import { soak } from './soak.js';

const FULL_SIZE = { families: 50, answers: 20_000, days: 8 };
const TIME_LIMIT_MINUTES = 10;

const { seed } = parseArgs({ options: { seed: { type: 'string', default: '1' } } }).values;
const stopping = new AbortController();
const stopWith = (message) => () => stopping.abort(new Error(message));
process.once('SIGINT', stopWith('Stopped.'));
setTimeout(stopWith('The run did not end in time.'), TIME_LIMIT_MINUTES * 60_000).unref();

console.log(`Seed ${seed}: ${FULL_SIZE.families} families practice for ${FULL_SIZE.days} days.`);
const { work, faults, errors, clues } = await soak({ ...FULL_SIZE, seed, signal: stopping.signal });

for (const counts of [work, faults, errors]) {
  console.log();
  for (const [title, count] of Object.entries(counts)) {
    console.log(`${count.toLocaleString('en-US').padStart(7)}  ${title}`);
  }
}
const hasFailed = Object.values(errors).some(Boolean);
console.log(`\n${hasFailed ? 'FAILED' : 'Passed'} in ${Math.round(process.uptime())} s.`);
if (clues.length) console.log(`Look at: ${clues.join(', ')}`);
process.exitCode = hasFailed ? 1 : 0;
