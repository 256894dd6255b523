import { drawProblems } from './drawProblems.js';
import { MIN_PER_KIND, PROBLEMS_PER_LESSON } from './sizes.js';

const kebabCase = (name) => name.replace(/[A-Z]|\d+/g, (start) => `-${start.toLowerCase()}`);

/**
 * Each lesson fills a fixed run of the mixed lesson with fresh problems of its first few kinds, so
 * an edit to a lesson reaches its own run and leaves the others as they were.
 */
function mixedLesson(key, lessons) {
  const startOf = (index) => Math.round((index * PROBLEMS_PER_LESSON) / lessons.length);
  const problems = [];
  lessons.forEach((lesson, index) => {
    const size = startOf(index + 1) - startOf(index);
    const leading = Object.entries(lesson.kinds).slice(0, Math.floor(size / MIN_PER_KIND));
    const run = drawProblems({
      seed: `${lesson.key}/mixed`,
      kinds: Object.fromEntries(leading),
      size,
      firstTurn: startOf(index),
      avoid: [...lesson.problems, ...problems],
    });
    problems.push(...run);
  });
  const standards = [...new Set(lessons.flatMap((lesson) => lesson.standards))];
  return { key, title: 'Mixed practice', standards, problems };
}

function present({ key, title, standards, problems }, lessonIndex) {
  const keyed = problems.map((problem, index) => ({
    key: `${key}-${String(index + 1).padStart(2, '0')}`,
    ...problem,
  }));
  return { key, order: lessonIndex + 1, title, standards, problems: keyed };
}

/** Generates a unit's lessons from their kinds, and adds the mixed lesson that ends it. */
export function buildUnit({ lessons: sources, ...unit }) {
  const lessons = Object.entries(sources).map(([name, lesson]) => {
    const key = `${unit.key}-${kebabCase(name)}`;
    const { kinds, weights } = lesson;
    const problems = drawProblems({ seed: key, kinds, weights, size: PROBLEMS_PER_LESSON });
    return { ...lesson, key, problems };
  });
  return { ...unit, lessons: [...lessons, mixedLesson(`${unit.key}-mixed`, lessons)].map(present) };
}
