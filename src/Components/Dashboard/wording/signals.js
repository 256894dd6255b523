const SIGNALS = {
  failedChecks: ({ count }, { currentUnit }) => ({
    icon: 'refresh',
    title: `${count} unit checks in a row not passed`,
    evidence: currentUnit.title,
    advice:
      'Open the last check and go through two missed problems together on paper. Then let your child teach one back to you.',
    filter: { unitId: currentUnit.id },
  }),
  strugglingAtLowestGrade: (_signal, { window }) => ({
    icon: 'heart-outline',
    title: 'Grade 1 is hard right now',
    evidence: 'Half right or fewer, 3 sessions in a row',
    advice:
      'Sit in on the next session, with beans or blocks to count. If it stays hard for a few weeks, show these answers to the teacher.',
    filter: { from: window[0].day },
  }),
  beyondHighestGrade: (_signal, { window }) => ({
    icon: 'arrow-up',
    tone: 'mint',
    title: 'Grade 6 is coming easily',
    evidence: '90% or more, 3 sessions in a row',
    advice:
      'Tenleaf ends at grade 6, and will keep to its hardest problems. A teacher can suggest what to try beyond it.',
    filter: { from: window[0].day },
  }),
  oftenAbandons: ({ count, sessions, since }) => ({
    icon: 'exit-outline',
    title: 'Often stops before the end',
    evidence: `${count} of the last ${sessions} sessions`,
    advice:
      'Try a quieter time of day, and ask which problem made them stop. Point out “Show me how” for when they are stuck.',
    filter: { from: since },
  }),
  guessing: ({ count, since }) => ({
    icon: 'speedometer-outline',
    title: 'Some answers look like guesses',
    evidence: `${count} recent wrong answers took under 2 seconds`,
    advice:
      'Remind them that nothing is timed. Put paper and a pencil by the phone, and ask to hear one problem worked out loud.',
    filter: { from: since },
  }),
};

/** A signal in a parent's words, with the `filter` that opens the session log on its evidence. */
export const describeSignal = (signal, dashboard) => SIGNALS[signal.type](signal, dashboard);
