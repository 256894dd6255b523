import { shiftDay } from '@tenleaf/rules';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Below this a parent should take a look.
const WEAK_UNDER_PERCENT = 70;

export const percentOf = ({ correct, total }) => Math.round((correct * 100) / total);

/** "—" with no answers, which is not the same as 0%. */
export const percentText = (score) => (score.total ? `${percentOf(score)}%` : '—');

export const countText = ({ correct, total }) =>
  `${correct.toLocaleString('en-US')} of ${total.toLocaleString('en-US')}`;

export const isWeak = (score) => percentOf(score) < WEAK_UNDER_PERCENT;

export const durationText = (seconds) =>
  seconds > 0 && seconds < 60 ? `${seconds}\u00a0s` : `${Math.round(seconds / 60)}\u00a0min`;

export const listText = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : `${items[0]}`;

export const dateText = (day, today) =>
  format(parseISO(day), day > shiftDay(today, -300) ? 'MMM d' : 'MMM d, yyyy');

export function dayText(day, today) {
  if (day === today) return 'Today';
  return day === shiftDay(today, -1) ? 'Yesterday' : dateText(day, today);
}

const KIND_NAMES = {
  daily: 'Daily',
  extra: 'Extra',
  review: 'Review',
  unitCheck: 'Unit check',
};

export function kindText({ kind, status, passed }) {
  if (status === 'abandoned') return `${KIND_NAMES[kind]}, left early`;
  if (passed === null) return KIND_NAMES[kind];
  return passed ? 'Check passed' : 'Check not passed';
}
