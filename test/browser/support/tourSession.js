import { presentSessions, problemsOfUnit } from '@tenleaf/rules';
import { createApiDevice } from '../../support/apiDevice.js';
import { wrongAnswerTo } from '../../support/playedSession.js';
import { button, heading, openAs, row, words } from './app.js';
import { enterAnswer, feedback } from './play.js';

const draws = (type) => (problem) => problem.figure?.type === type;
const isTyped = ({ type }) => type === 'numeric';

/** Ten problems that are laid out differently. Each is missed, or seen before it is checked. */
const TURNS = [
  { name: 'column', fits: [draws('column'), ({ figure }) => !figure.result], asksHow: true },
  { name: 'ten-frames', fits: [draws('tenFrames'), isTyped], asksHow: true },
  { name: 'pictures', fits: [({ choiceFigures }) => choiceFigures?.length === 4] },
  {
    name: 'area',
    fits: [draws('drawing'), isTyped, ({ prompt }) => /area.*triangle/.test(prompt)],
  },
  { name: 'story', fits: [isTyped, ({ prompt }) => prompt.length > 125], triesToLeave: true },
  { name: 'fraction', fits: [draws('fractions'), ({ choices }) => choices?.[3]?.includes('/')] },
  {
    name: 'lowest-terms',
    fits: [({ form, answer }) => form === 'lowestTerms' && answer === '2/3'],
  },
  { name: 'mixed-number', fits: [isTyped, ({ form }) => form === 'mixed'], isMissed: true },
  {
    name: 'sentences',
    fits: [({ choices }) => choices?.some((choice) => choice.length > 16)],
    isMissed: true,
  },
  { name: 'graph', fits: [draws('barGraph'), isTyped] },
];

function problemFor(course, { fits }) {
  const found = course.units.flatMap((unit) =>
    problemsOfUnit(unit)
      .filter((problem) => fits.every((fit) => fit(problem)))
      .map(({ id }) => ({ unitId: unit.id, problemIds: [id] })),
  );
  return presentSessions(course, [found[Math.floor(found.length / 2)]])[0].problems[0];
}

/** Leaves one session in this child's plan, with the problems that `change` gives for its own. */
export function planOnly(page, child, change) {
  return page.route(`**/${child.id}/plan?*`, async (route) => {
    const plan = await (await route.fetch()).json();
    const [first] = plan.sessions;
    const sessions = [{ ...first, problems: change(first.problems) }];
    await route.fulfill({ json: { ...plan, sessions } });
  });
}

async function takeTurn(page, { name, asksHow, triesToLeave, isMissed }, problem, visit) {
  await page.getByTestId(problem.id).waitFor();
  if (asksHow) {
    await button(page, 'Show me how').click();
    await visit(`help-${name}`, words(page, 'One like it'));
    await button(page, 'Back to my problem').click();
  }
  if (triesToLeave) {
    await button(page, 'Back').click();
    await visit('leaving', button(page, 'Stop'));
    await button(page, 'Keep going').click();
  }
  if (problem.form === 'lowestTerms') {
    await (await enterAnswer(page, problem, '4/6')).click();
    await visit('nudge', page.getByRole('alert'));
    for (let left = '4/6'.length; left > 0; left -= 1) await page.keyboard.press('Backspace');
  }

  const submit = await enterAnswer(
    page,
    problem,
    isMissed ? wrongAnswerTo(problem) : problem.answer,
  );
  if (!isMissed && !problem.form) await visit(`problem-${name}`, submit);
  await submit.click();
  if (isMissed || problem.form) await visit(`feedback-${name}`, feedback(page));
  await button(page, 'Next').click();
}

/** From the picker through a session played offline, to the end of what the device has cached. */
export async function tourSession({ page, server }, visit) {
  const family = await server.signUp();
  const child = await family.addChild({ nickname: 'Mina', schoolGrade: 4, waitForNext: true });
  const theo = await family.addChild({ nickname: 'Theo', schoolGrade: 2, avatarKey: 'triangle' });
  await family.addChild({ nickname: 'Ada', schoolGrade: 1, avatarKey: 'diamond' });
  const timeZone = await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
  await createApiDevice({ server, family, child, timeZone }).play(8, 7);
  await createApiDevice({ server, family, child: theo, timeZone }).play(8, 7, 8, 7);

  const course = await server.context.catalog.current();
  const problems = TURNS.map((turn) => problemFor(course, turn));
  await planOnly(page, child, () => problems);

  await openAs(page, family);
  await visit('picker', row(page, 'Theo, This week is done'));
  await row(page, 'Theo').click();
  await visit('home-week-done', button(page, 'Extra practice'));
  await button(page, 'Back').click();
  await row(page, 'Mina').click();
  await visit('home', words(page, '10 problems'));

  // The server would refuse problems that it didn't plan.
  await page.unrouteAll({ behavior: 'wait' });
  await page.context().setOffline(true);
  await button(page, 'Start').click();
  for (const [index, turn] of TURNS.entries()) await takeTurn(page, turn, problems[index], visit);

  await visit('summary-provisional', words(page, /^Provisional/));
  await row(page, 'Look at').click();
  await visit('misses', heading(page, 'Let’s look again'));
  await button(page, 'Next').click();
  await visit('misses-last', button(page, 'Got it'));
  await button(page, 'Got it').click();
  await button(page, 'Done').click();
  await visit('home-connect-for-more', words(page, 'Connect for more'));
}
