import { findChild } from '../children/findChild.js';

/** What each part of the dashboard reads from. Its `query` binds `$childId` to the family's child. */
export async function openReport(context, named) {
  const [course, child] = await Promise.all([context.catalog.current(), findChild(context, named)]);
  const query = (sql, bind) => context.database.query(sql, { ...bind, childId: child.id });
  return { course, child, query };
}

export const presentUnit = ({ id, grade, order, chapter, title }) => ({
  id,
  grade,
  order,
  chapter,
  title,
});
