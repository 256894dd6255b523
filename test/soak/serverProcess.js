// One real server, whose clock the process that forked it sets.
import { startDevServer } from '../../dev/server/startDevServer.js';
import { createCaughtMailer, createTestClock } from '../support/standIns.js';
import { steadyRandom } from './replay.js';

const clock = createTestClock(process.argv[2]);

// Sequelize warns of each transaction that a cut connection kept it from ending.
console.warn = () => {};
process.on('disconnect', () => process.exit());
process.on('message', (time) => {
  clock.set(time);
  process.send('set');
});

const { port } = await startDevServer({
  clock,
  random: steadyRandom,
  mailer: createCaughtMailer(),
  logger: { info() {}, error() {} },
  settings: { databaseUrl: process.env.DATABASE_URL, host: '127.0.0.1', port: 0, poolSize: 5 },
});
process.send({ port });
