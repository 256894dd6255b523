import { padKeysFor } from '@tenleaf/rules';
import { sizes } from '@/theme';

const FLAT_COLUMNS = 6;
const MOST_BESIDE_CHECK = 2;

/** Two rows of digits, which leave a short screen's height to the problem. */
function flatPad([corner, ...others]) {
  const rows = [
    [...'12345', 'erase'],
    [...'67890', corner],
  ];
  return others.length > MOST_BESIDE_CHECK
    ? { rows: [others, ...rows], besideCheck: [] }
    : { rows, besideCheck: others };
}

const tallPad = ([corner, ...others]) => ({
  rows: [[...'123'], [...'456'], [...'789'], [corner, ...others, '0', 'erase']],
  besideCheck: [],
});

/** Where each key goes. On any one screen, 1 to 9 keep their places from problem to problem. */
export function arrangePad(problem, { isShort, width, gap }) {
  const extras = padKeysFor(problem).filter((key) => key.length > 1 && key !== 'erase');
  const isFlat = isShort && width >= FLAT_COLUMNS * (sizes.target + gap) - gap;
  return isFlat ? flatPad(extras) : tallPad(extras);
}
