import equations from './equations.js';
import equivalentExpressions from './equivalentExpressions.js';
import exponents from './exponents.js';
import inequalities from './inequalities.js';
import letters from './letters.js';
import twoVariables from './twoVariables.js';

export default {
  key: 'g6-u6',
  grade: 6,
  order: 6,
  chapter: 'Patterns and equations',
  title: 'Expressions and equations',
  buildsOn: 'g5-u7',
  lessons: { exponents, letters, equivalentExpressions, equations, inequalities, twoVariables },
};
