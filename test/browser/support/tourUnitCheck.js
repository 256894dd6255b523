import { deviceOfNewChild } from '../../support/apiDevice.js';
import { button, row, words } from './app.js';
import { answerProblems, openChildHome, playSession, progress } from './play.js';

/** A unit's last session, a failed check, the reviews and the retake. */
export async function tourUnitCheck({ page, server }, visit) {
  const mina = await deviceOfNewChild(server, { nickname: 'Mina', schoolGrade: 1 });
  await mina.playUntil(({ endsUnit }) => endsUnit);
  const saved = words(page, 'Saved');

  await openChildHome(page, mina.family, mina.child);
  await playSession(page, server, { correct: 8 });
  await visit('check-opening', saved);
  await button(page, 'Begin').click();
  await visit('check-problem', progress(page));
  await answerProblems(page, server, { count: 20, correct: 15 });
  await visit('check-not-yet', saved);
  await button(page, 'Done').click();
  await visit('home-review', button(page, 'Review'));
  await playSession(page, server, { start: 'Review', correct: 8 });
  await visit('summary', saved);

  await mina.play(8);
  await page.reload();
  await row(page, 'Mina').click();
  await visit('home-retake', button(page, 'Unit check'));
  await playSession(page, server, { start: 'Unit check', correct: 20 });
  await visit('check-passed', saved);
}
