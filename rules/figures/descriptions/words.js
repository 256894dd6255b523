export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const countedIcons = (count, icon) =>
  counted(count, icon, icon === 'leaf' ? 'leaves' : undefined);

const present = (items) => items.flat(Infinity).filter((item) => item || item === 0);

/** "a, b and c", leaving out whatever is missing. */
export function listed(items) {
  const kept = present(items);
  return kept.length > 1 ? `${kept.slice(0, -1).join(', ')} and ${kept.at(-1)}` : kept.join('');
}

/** Joins clauses into sentences, leaving out whatever is missing. */
export const sentences = (...clauses) =>
  clauses
    .flat(Infinity)
    .filter(Boolean)
    .map(
      (clause) => `${String(clause).replace(/^[a-z](?=[a-z ])/, (first) => first.toUpperCase())}.`,
    )
    .join(' ');

export const named = (name, text) => (name == null ? text : `${name}: ${text}`);

/** Says where a reading is as a child would count it, so that the label doesn't do the reading. */
export function marksFrom(steps, direction, origin) {
  if (steps === 0) return `at ${origin}`;
  const marks = Number.isInteger(steps)
    ? counted(steps, 'mark')
    : `between ${Math.floor(steps)} and ${Math.ceil(steps)} marks`;
  return `${steps % 1 === 0.5 ? 'halfway ' : ''}${marks} ${direction} ${origin}`;
}
