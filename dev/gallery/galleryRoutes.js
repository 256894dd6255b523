import { presentSessions } from '@tenleaf/rules';
import { ApiError } from '@tenleaf/server/http/errors.js';
import { Router } from 'express';

const courseOf = (request) => request.app.locals.context.catalog.current();

/** These problems of a unit as a device would get them, each with its worked example. */
export function presentProblems(course, unit, problems) {
  const problemIds = problems.map(({ id }) => id);
  return presentSessions(course, [{ unitId: unit.id, problemIds }])[0].problems;
}

/** The loaded course, open to anyone: only the dev server is given these. */
export const galleryRoutes = Router()
  .get('/api/gallery/units', async (request, response) => {
    const { units } = await courseOf(request);
    response.json(
      units.map(({ key, grade, title, lessons }) => ({
        key,
        grade,
        title,
        lessons: lessons.map((lesson) => ({ key: lesson.key, title: lesson.title })),
      })),
    );
  })
  .get('/api/gallery/lessons/:key', async (request, response) => {
    const course = await courseOf(request);
    const lesson = [...course.lessonById.values()].find(({ key }) => key === request.params.key);
    if (!lesson) throw new ApiError('notFound');
    const unit = course.unitById.get(lesson.unitId);
    response.json({
      title: lesson.title,
      problems: presentProblems(course, unit, lesson.problems),
    });
  });
