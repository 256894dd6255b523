import { countText, dateText, isWeak, percentText } from './figures';
import { describeSignal } from './signals';

// More than this in one evening helps nobody.
const MISTAKES_SHOWN = 3;

export const weakestChapter = ({ chapters }) =>
  chapters.find((chapter) => !chapter.isThin && isWeak(chapter));

function generalAdvice(dashboard) {
  const weakest = weakestChapter(dashboard);
  if (weakest) {
    return {
      icon: 'bulb-outline',
      tone: 'amber',
      title: 'Go through a miss together',
      evidence: `${weakest.chapter}: ${percentText(weakest)}, ${countText(weakest)}`,
      advice:
        'No one mistake keeps coming back. Open one of the latest misses and read its steps aloud together.',
      opens: ['Chapter', { chapter: weakest.chapter }],
    };
  }
  return {
    icon: 'leaf-outline',
    tone: 'mint',
    title: 'Ask how they solved one',
    evidence: 'No mistake keeps coming back',
    advice:
      'Pick a problem from the last session and let your child explain it to you. Explaining makes it stick.',
    opens: ['SessionAnswers', { sessionId: dashboard.sessions[0].id }],
  };
}

/** What a parent could do, the most pressing first. `opens` is the screen with the evidence. */
export function waysToHelp(dashboard) {
  const signals = dashboard.signals.map((signal) => {
    const { filter, ...words } = describeSignal(signal, dashboard);
    const way = { tone: 'amber', ...words };
    const advice = { tone: way.tone, title: way.title, message: way.advice };
    return { ...way, opens: ['SessionLog', { filter, advice }] };
  });
  const mistakes = dashboard.mistakes.slice(0, MISTAKES_SHOWN).map((mistake) => ({
    icon: 'bulb-outline',
    tone: 'amber',
    title: mistake.title,
    evidence: `${mistake.count} times since ${dateText(mistake.since, dashboard.today)}`,
    example: mistake.answers[0],
    advice: mistake.tryAtHome,
    opens: ['Mistake', { mistakeKey: mistake.key }],
  }));
  const ways = [...signals, ...mistakes];
  return ways.length ? ways : [generalAdvice(dashboard)];
}
