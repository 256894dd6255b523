import putTogether from './putTogether.js';

export default {
  key: 'g1-u1',
  grade: 1,
  order: 1,
  chapter: 'Addition and subtraction',
  title: 'Adding within 10',
  buildsOn: null,
  lessons: { putTogether },
};
