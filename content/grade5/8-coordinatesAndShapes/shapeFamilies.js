import { an, level, list } from '../../kit/index.js';
import {
  bestName,
  countFamily,
  FAMILIES,
  markedQuadrilateral,
  QUADRILATERALS,
} from '../../templates/geometry/quadrilaterals.js';

function countTheNames(random, difficulty) {
  const name = random.pick(Object.keys(QUADRILATERALS));
  const offered = random.sample(Object.keys(FAMILIES), level(difficulty, 3, 4, 5));
  const fitting = offered.filter((family) => FAMILIES[family].has(QUADRILATERALS[name]));
  if (fitting.length === 0) return null;
  const failing = offered.find((family) => !fitting.includes(family));
  return {
    prompt: `How many names fit the shape: ${offered.join(', ')}?`,
    figure: markedQuadrilateral(random, name, difficulty),
    answer: fitting.length,
    steps: [
      `It has ${FAMILIES[name]?.rule ?? '4 sides, but not 2 pairs of parallel sides'}.`,
      failing && `It is not ${an(failing)}, which needs ${FAMILIES[failing].rule}.`,
      `Of these names, it is ${list(fitting.map(an))}. That makes ${fitting.length}.`,
    ],
    mistakes: { keepsShapeNamesApart: 1, turnsShapeRuleAround: name in FAMILIES && offered.length },
  };
}

export default {
  title: 'Families of shapes',
  standards: ['5.G.B.4', '5.G.B.3'],
  kinds: {
    countFamily: countFamily(['parallelogram', 'rectangle', 'rhombus']),
    countTheNames,
    bestName: bestName(['square', 'rectangle', 'rhombus', 'parallelogram']),
  },
  weights: { bestName: 0.6 },
};
