import { pick, UNIT_FIELDS } from './fields.js';

const presentUnit = (unit) => ({
  ...pick(unit, ['id', ...UNIT_FIELDS]),
  lessons: unit.lessons.map((lesson) => pick(lesson, ['id', 'key', 'order', 'title'])),
});

export const courseRoutes = [
  {
    method: 'get',
    path: '/units',
    access: 'signedIn',
    async handler({ catalog }) {
      const course = await catalog.current();
      return { units: course.units.map(presentUnit) };
    },
  },
];
