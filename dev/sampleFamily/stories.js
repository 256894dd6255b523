const inTurn = (scores, turn) => scores[turn % scores.length];

/**
 * The sample children. `score` gives the right answers in ten for a session, from its `unit`, the
 * grade `moves` so far and the sessions already played in that unit (`turn`). The rules do the rest.
 */
export const SAMPLE_CHILDREN = [
  {
    profile: { nickname: 'Mina', schoolGrade: 4, avatarKey: 'hexagon' },
    sessions: 35,
    checkScores: [17, 18, 16],
    score({ unit, moves, turn }) {
      if (unit.chapter !== 'Fractions') return inTurn([8, 9, 8, 10, 8], turn + unit.order);
      const byMoves = [
        [6, 5, 4, 5],
        [6, 7, 9, 10, 9],
      ];
      return inTurn(byMoves[moves] ?? [6, 7, 8], turn);
    },
  },
  {
    profile: { nickname: 'Theo', schoolGrade: 2, avatarKey: 'triangle' },
    sessions: 33,
    checkScores: [19, 18, 20],
    score: ({ moves, turn }) => inTurn(moves ? [7, 8, 9, 10, 8, 9, 10, 8] : [9, 10, 10], turn),
  },
  {
    profile: { nickname: 'Ada', schoolGrade: 1, avatarKey: 'diamond' },
    sessions: 27,
    checkScores: [16, 14, 17],
    leavesEvery: 11,
    score: ({ turn }) => inTurn([6, 8, 8, 7, 9, 8], turn),
  },
];
