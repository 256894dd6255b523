import { randomUUID } from 'node:crypto';
import { readNumber } from '@tenleaf/rules';
import { issuePlan } from '@tenleaf/server/practice/issuePlan.js';
import { storeSession } from '@tenleaf/server/practice/storeSession.js';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import seedrandom from 'seedrandom';
import { playedSession, wrongAnswerTo } from '../../test/support/playedSession.js';

function slip(problem) {
  if (problem.mistakes.length) return problem.mistakes[0].given;
  if (problem.choices) return wrongAnswerTo(problem);
  const offByOne = readNumber(problem.answer).value.add(1);
  return problem.keys.includes('fraction') ? offByOne.toFraction(true) : offByOne.toString();
}

/** Plays a child's story through the server's own commands, spread over the days up to today. */
export async function playHistory(context, named, story) {
  const { sessions, days = 70, checkScores, leavesEvery, profile } = story;
  const course = await context.catalog.current();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const random = seedrandom(profile.nickname);
  const at = (time) => ({ ...context, random, clock: { now: () => time } });
  const state = { unit: null, turn: 0, moves: 0, checks: 0 };

  for (let left = sessions - 1; left >= 0; left -= 1) {
    const endedAt = subDays(context.clock.now(), Math.round((left * days) / sessions));
    const [planned] = (await issuePlan(at(subMinutes(endedAt, 20)), named, timeZone)).sessions;
    const unit = course.unitById.get(planned.unitId);
    Object.assign(state, { unit, turn: unit === state.unit ? state.turn + 1 : 0 });

    const isCheck = planned.kind === 'unitCheck';
    const correct = isCheck ? checkScores[state.checks++ % checkScores.length] : story.score(state);
    const missedIds = planned.problems
      .map(({ id, difficulty }) => ({ id, risk: difficulty + random() * 3 }))
      .sort((a, b) => a.risk - b.risk)
      .slice(correct)
      .map(({ id }) => id);

    const upload = playedSession(planned, {
      timeZone,
      endedAt,
      answered: (left + 1) % leavesEvery === 0 ? 4 : undefined,
      answer: ({ id, answer, difficulty }) => ({
        given: missedIds.includes(id) ? slip(course.problemById.get(id)) : answer,
        ms: Math.round((difficulty + random() * 2) * 11_000),
      }),
    });
    const { adjustment } = await storeSession(at(endedAt), named, randomUUID(), upload);
    if (adjustment) state.moves += 1;
  }
}
