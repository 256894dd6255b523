// A spreadsheet runs some cells as formulas and rewrites others: 3/8 becomes March 8, and 0.50
// becomes 0.5. An apostrophe in front keeps such a cell as text, and is taken off again on loading.

const MONTH = String.raw`(?:jan|f[eé][bv]|m[aä]r|a[bpv]r|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|d[eé][cz])\.?`;
const DATE = [
  String.raw`\d{1,4}(?<separator>[-/.])\d\d?\k<separator>\d{2,4}(?:[ T][\d:.]+Z?(?: [ap]m)?)?`,
  String.raw`\d\d?(?:[- ]|\. ?)${MONTH}(?:[-. ]\d{2,4})?`,
  String.raw`${MONTH}[- ]\d\d?`,
].join('|');

const FORMULA = String.raw`[\s=+\-@＝＋－＠].*`;
const PLAIN_NUMBER = String.raw`(?:0|[1-9]\d{0,9})$`;
const OTHER_VALUE = String.raw`(?!${PLAIN_NUMBER})[\d $%(),./:\-]+(?:[ap]\.?m\.?)?|true|false`;

const IS_DATE = new RegExp(`^(?:${DATE})$`, 'i');
const NEEDS_GUARD = new RegExp(`^'*(?:${FORMULA}|${OTHER_VALUE}|${DATE})$`, 'is');

export const looksLikeDate = (cell) => IS_DATE.test(cell);

export const guardCell = (text) => (NEEDS_GUARD.test(text) ? `'${text}` : text);

export const unguardCell = (cell) => (NEEDS_GUARD.test(cell) ? cell.replace(/^'/, '') : cell);
