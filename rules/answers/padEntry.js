// What the number pad does, apart from any screen, so that the course checker types with it too.

export const EXTRA_PAD_KEYS = ['point', 'fraction', 'minus'];

const MAX_DIGITS = { whole: 9, top: 4, bottom: 4 };

/** `top` and `bottom` are null until the child opens the stacked boxes; `box` has the cursor. */
export const EMPTY_ENTRY = { negative: false, whole: '', top: null, bottom: null, box: 'whole' };

const isStacked = (entry) => entry.top !== null;

/** Every key on a problem's pad. A fraction pad can also start a mixed number. */
export function padKeysFor({ keys }) {
  const extras = (keys ?? []).flatMap((key) => (key === 'fraction' ? [key, 'mixed'] : key));
  return [...'1234567890', ...extras, 'erase'];
}

function typeDigit(entry, digit) {
  const typed = entry[entry.box];
  const limit = isStacked(entry) ? MAX_DIGITS.top : MAX_DIGITS[entry.box];
  return typed.replace('.', '').length < limit ? { ...entry, [entry.box]: typed + digit } : entry;
}

const canStack = ({ whole }) => !whole.includes('.') && whole.length <= MAX_DIGITS.top;

const KEY_ACTIONS = {
  minus: (entry) => ({ ...entry, negative: !entry.negative }),

  point: (entry) =>
    isStacked(entry) || entry.whole.includes('.') ? entry : { ...entry, whole: `${entry.whole}.` },

  // "3, fraction, 8" reads as it is said: what was typed becomes the top.
  fraction(entry) {
    if (isStacked(entry)) return { ...entry, box: entry.box === 'top' ? 'bottom' : 'top' };
    if (!canStack(entry)) return entry;
    const box = entry.whole ? 'bottom' : 'top';
    return { ...entry, whole: '', top: entry.whole, bottom: '', box };
  },

  mixed(entry) {
    if (isStacked(entry)) return { ...entry, box: entry.box === 'whole' ? 'top' : 'whole' };
    if (!canStack(entry)) return entry;
    return { ...entry, top: '', bottom: '', box: entry.whole ? 'top' : 'whole' };
  },

  erase(entry) {
    const { box, whole, top, bottom } = entry;
    if (entry[box]) return { ...entry, [box]: entry[box].slice(0, -1) };
    if (!isStacked(entry)) return EMPTY_ENTRY;
    if (bottom) return { ...entry, box: 'bottom' };
    if (top && whole) return { ...entry, box: 'top' };
    return { ...EMPTY_ENTRY, negative: entry.negative, whole: whole || top };
  },
};

export function pressPadKey(entry, key) {
  return key in KEY_ACTIONS ? KEY_ACTIONS[key](entry) : typeDigit(entry, key);
}

/** The entry as `markAnswer` reads it: "-4", "22.5", "3/8" or "2 1/3". */
export function entryToText(entry) {
  const stacked = isStacked(entry) ? `${entry.top || '?'}/${entry.bottom || '?'}` : '';
  return (entry.negative ? '-' : '') + [entry.whole, stacked].filter(Boolean).join(' ');
}

const KEY_FOR_CHARACTER = {
  '.': 'point',
  '/': 'fraction',
  ' ': 'mixed',
  '-': 'minus',
  '−': 'minus',
};

/** The pad key that a keyboard character stands for. */
export const padKeyForCharacter = (character) => KEY_FOR_CHARACTER[character] ?? character;

/** What the box holds after typing `text` with only the keys on this problem's pad. */
export function typeOnPad(problem, text) {
  const offered = padKeysFor(problem);
  const presses = [...text].map(padKeyForCharacter).filter((key) => offered.includes(key));
  return entryToText(presses.reduce(pressPadKey, EMPTY_ENTRY));
}
