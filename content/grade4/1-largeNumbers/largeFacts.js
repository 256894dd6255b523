import { facts } from '../../templates/addition/facts.js';

const EASY = { first: [1200, 5800], second: [1100, 3900], carries: 1 };
const MIDDLE = { first: [12000, 58000], second: [4000, 39000], carries: 2 };
const HARD = { first: [120000, 590000], second: [45000, 390000], carries: 4 };

export const LARGE_FACTS = facts(EASY, MIDDLE, HARD);

export const ACROSS_ZEROS = facts(
  EASY,
  { ...MIDDLE, carries: 3 },
  { ...HARD, where: ({ total }) => /00\d/.test(total) },
);
