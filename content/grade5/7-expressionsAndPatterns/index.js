import orderOfOperations from './orderOfOperations.js';
import parentheses from './parentheses.js';
import twoPatterns from './twoPatterns.js';
import wordsToExpressions from './wordsToExpressions.js';

export default {
  key: 'g5-u7',
  grade: 5,
  order: 7,
  chapter: 'Patterns and equations',
  title: 'Expressions and patterns',
  buildsOn: 'g4-u3',
  lessons: { orderOfOperations, parentheses, wordsToExpressions, twoPatterns },
};
