import {
  bestName,
  countByRule,
  countFamily,
  FAMILIES,
  pickByRule,
} from '../../templates/geometry/quadrilaterals.js';

const RULES = [
  FAMILIES.rectangle,
  FAMILIES.rhombus,
  { rule: 'no right angles', has: ({ right }) => right === 0 },
];

export default {
  title: 'Quadrilaterals',
  standards: ['3.G.A.1'],
  kinds: {
    countByRule: countByRule(RULES),
    countFamily: countFamily(['rectangle', 'rhombus']),
    pickByRule: pickByRule([...RULES, FAMILIES.square]),
    bestName: bestName(['square', 'rectangle', 'rhombus', 'quadrilateral']),
  },
  weights: { pickByRule: 0.6, bestName: 0.6 },
};
